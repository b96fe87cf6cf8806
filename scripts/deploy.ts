import {execFileSync} from 'node:child_process';
import {vendors} from '../functions/src/vendors';
import {bundleFunctions} from './bundleFunctions';
import {unmetNeeds} from './deployNeeds';
import {run} from './run';
import {settings} from './settings';

/** Lists the secret's versions, and never reads its value. */
async function findSecret(project: string, name: string) {
  const versions = await run('firebase', [
    'functions:secrets:get',
    name,
    `--project=${project}`,
    '--non-interactive',
  ]);
  if (!versions.includes('ENABLED')) {
    throw new Error('It has no enabled version.');
  }
}

async function deploy() {
  const project = settings.FIREBASE_PROJECT_ID ?? '';
  const needs = await unmetNeeds({project, vendors, findSecret});
  if (needs.length > 0) {
    throw new Error(
      ['Nothing was deployed. Chowk still needs:', ...needs].join('\n- '),
    );
  }
  await bundleFunctions();
  execFileSync(
    'firebase',
    ['deploy', `--project=${project}`, ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
}

deploy().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
