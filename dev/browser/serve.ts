import {once} from 'node:events';
import path from 'node:path';
import {serveStatic} from '@hono/node-server/serve-static';
import spawn from 'cross-spawn';
import {Hono} from 'hono';
import {HOST, PORTS} from '../emulators/addresses';
import {listen} from '../emulators/listen';
import {STACK_DIR} from '../emulators/paths';
import {SetupProblem} from '../emulators/prerequisites';

const configFile = path.join(__dirname, 'vite.config.mts');
const BUILT = path.join(STACK_DIR, 'page');

export async function buildPage(): Promise<void> {
  const script = path.join(__dirname, 'build.mts');
  const vite = spawn('tsx', [script, BUILT], {stdio: 'inherit'});
  await once(vite, 'exit');
  if (vite.exitCode !== 0) {
    throw new SetupProblem('The page did not build.');
  }
}

export const serveBuiltPage = (): Promise<void> =>
  listen('page', new Hono().use(serveStatic({root: BUILT})));

/** Serves the page from its source, and reloads it at each change. */
export async function serveLivePage(): Promise<void> {
  const {createServer} = await import('vite');
  const server = {host: HOST, port: PORTS.page, strictPort: true};
  await (await createServer({configFile, server, logLevel: 'warn'})).listen();
}
