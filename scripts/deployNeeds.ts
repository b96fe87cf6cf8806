import type {Vendors} from '../functions/src/vendors';

interface Deployment {
  project: string | undefined;
  vendors: Vendors;
  /** Rejects with Firebase's reason if the project has no such secret or can't be asked. */
  findSecret(project: string, name: string): Promise<unknown>;
}

async function secretNeed({project, findSecret}: Deployment, name: string) {
  const remedy = `firebase functions:secrets:set ${name} --project ${project || '<id>'}`;
  if (!project) {
    return `The secret ${name} in that project: ${remedy}`;
  }
  return findSecret(project, name).then(
    () => null,
    (error: Error) => `The secret ${name}: ${remedy}\n  (${error.message})`,
  );
}

/** All that a deployment still lacks, each with its remedy. */
export async function unmetNeeds(deployment: Deployment): Promise<string[]> {
  const {project, vendors} = deployment;
  const secrets = ['SIGN_IN_SECRET', ...(vendors.secrets ?? [])];
  const needs = [
    !project && 'A Firebase project: set FIREBASE_PROJECT_ID in .env.',
    !vendors.sms && 'An SMS sender: set `sms` in functions/src/vendors.ts.',
    !vendors.payments &&
      'A payment gateway: set `payments` in functions/src/vendors.ts.',
    ...(await Promise.all(secrets.map(name => secretNeed(deployment, name)))),
  ];
  return needs.filter(need => typeof need === 'string');
}
