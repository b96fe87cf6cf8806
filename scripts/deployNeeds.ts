import type {Vendors} from '../functions/src/vendors';

export const SECRET = 'SIGN_IN_SECRET';

interface Deployment {
  project: string | undefined;
  vendors: Vendors;
  /** Rejects with Firebase's reason if the project has no such secret or can't be asked. */
  findSecret(project: string): Promise<unknown>;
}

async function secretNeed({project, findSecret}: Deployment) {
  const remedy = `firebase functions:secrets:set ${SECRET} --project ${project || '<id>'}`;
  if (!project) {
    return `The secret ${SECRET} in that project: ${remedy}`;
  }
  return findSecret(project).then(
    () => null,
    (error: Error) => `The secret ${SECRET}: ${remedy}\n  (${error.message})`,
  );
}

/** All that a deployment still lacks, each with its remedy. */
export async function unmetNeeds(deployment: Deployment): Promise<string[]> {
  const {project, vendors} = deployment;
  const needs = [
    !project && 'A Firebase project: set FIREBASE_PROJECT_ID in .env.',
    !vendors.sms && 'An SMS sender: set `sms` in functions/src/vendors.ts.',
    !vendors.payments &&
      'A payment gateway: set `payments` in functions/src/vendors.ts.',
    await secretNeed(deployment),
  ];
  return needs.filter(need => typeof need === 'string');
}
