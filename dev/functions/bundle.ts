import {watch} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {Worker} from 'node:worker_threads';
import {debounce} from 'es-toolkit';
import {context} from 'esbuild';
import {STACK_DIR} from '../emulators/paths';
import type {Stop} from '../emulators/startEmulators';
import {SIGN_IN_SECRET} from './vendors';

export const FUNCTIONS_DIR = path.join(STACK_DIR, 'functions');

const MANIFEST = {
  main: 'index.js',
  engines: {node: '22'},
  dependencies: {'firebase-admin': '*', 'firebase-functions': '*'},
};

/** Builds the server for the emulator, now and whenever its source changes. */
export async function bundleFunctions(entry = 'index.ts'): Promise<Stop> {
  const put = (name: string, text: string): Promise<void> =>
    writeFile(path.join(FUNCTIONS_DIR, name), text);
  await mkdir(FUNCTIONS_DIR, {recursive: true});
  await put('package.json', JSON.stringify(MANIFEST));
  await put('.secret.local', `SIGN_IN_SECRET=${SIGN_IN_SECRET}`);
  const builder = await context({
    absWorkingDir: __dirname,
    entryPoints: {index: entry, deadlineLoop: 'deadlineLoop.ts'},
    outdir: FUNCTIONS_DIR,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await builder.rebuild();
  await builder.watch();
  return () => builder.dispose();
}

/** Runs the deadline loop, afresh after each rebuild. */
export function keepDeadlines(): Stop {
  const script = path.join(FUNCTIONS_DIR, 'deadlineLoop.js');
  const start = (): Worker =>
    new Worker(script, {execArgv: []}).on('error', console.error);
  let loop = start();
  const restart = debounce(() => {
    loop.terminate();
    loop = start();
  }, 500);
  const rebuilds = watch(script, restart);
  return async () => {
    rebuilds.close();
    restart.cancel();
    await loop.terminate();
  };
}
