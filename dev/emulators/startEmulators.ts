import {once} from 'node:events';
import {mkdir, mkdtemp, open, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {stripVTControlCharacters} from 'node:util';
import spawn from 'cross-spawn';
import {delay} from 'es-toolkit';
import {HOST, PORTS, PROJECT_ID, type PortName} from './addresses';
import {EMULATOR_LOG, ROOT, STACK_DIR} from './paths';
import {requireFreePorts, requirePrograms, SetupProblem} from './prerequisites';

export type Stop = () => Promise<void>;

const at = (name: PortName): object => ({host: HOST, port: PORTS[name]});

const configWith = (functionsDir?: string): object => ({
  firestore: {rules: path.join(ROOT, 'firestore.rules')},
  functions: functionsDir && {source: path.relative(STACK_DIR, functionsDir)},
  emulators: {
    auth: at('auth'),
    firestore: {...at('firestore'), websocketPort: PORTS.firestoreWebsocket},
    functions: at('functionsEmulator'),
    hub: at('hub'),
    logging: at('logging'),
    eventarc: at('eventarc'),
    tasks: at('tasks'),
    ui: {enabled: false},
    // Test files keep apart by each taking a project of their own.
    singleProjectMode: false,
  },
});

const CLI_ENV = {
  // Left alone, the JVM grows to a quarter of the machine's memory.
  JAVA_TOOL_OPTIONS: '-Xmx1536m -XX:+UseSerialGC',
  // Each call in flight takes a worker process of its own.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Otherwise the CLI lists the functions through a port of its own choosing.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

// The CLI keeps the emulators for as long as this script runs, and the script
// ends when its input closes. So they stop with us, even if we are killed.
const HOLD_OPEN = 'node -e "process.stdin.resume()"';

const readLog = async (): Promise<string> =>
  stripVTControlCharacters(await readFile(EMULATOR_LOG, 'utf8'));

/** Starts Auth and Firestore, and Functions too if given a folder to serve. */
export async function startEmulators(functionsDir?: string): Promise<Stop> {
  requirePrograms();
  await requireFreePorts(['auth', 'firestore', 'firestoreWebsocket', 'hub']);
  await mkdir(STACK_DIR, {recursive: true});
  await writeFile(
    path.join(STACK_DIR, 'firebase.json'),
    JSON.stringify(configWith(functionsDir), null, 2),
  );
  // The CLI names its temporary files after the project, which all stacks share.
  const temp = await mkdtemp(path.join(tmpdir(), 'chowk-'));
  const log = await open(EMULATOR_LOG, 'w');
  const only = functionsDir ? 'auth,firestore,functions' : 'auth,firestore';
  const cli = spawn(
    'firebase',
    ['emulators:exec', '--only', only, '--project', PROJECT_ID, HOLD_OPEN],
    {
      cwd: STACK_DIR,
      env: {...CLI_ENV, ...process.env, TMPDIR: temp, TEMP: temp},
      stdio: ['pipe', log.fd, log.fd],
      // A second Ctrl-C would make the CLI quit and leave the JVM running.
      detached: true,
    },
  );
  const exited = once(cli, 'exit');
  await log.close();

  const stop = async (): Promise<void> => {
    cli.stdin?.destroy();
    await exited;
    await rm(temp, {recursive: true, force: true});
  };

  while (!(await readLog()).includes('Running script')) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      await stop();
      const cause = (await readLog()).match(/^Error: (.*)/m)?.[1] ?? '';
      throw new SetupProblem(
        `The emulators did not start. ${cause} See ${EMULATOR_LOG}`,
      );
    }
    await delay(100);
  }
  return stop;
}
