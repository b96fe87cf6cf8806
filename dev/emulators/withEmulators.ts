// Runs a command beside the Auth and Firestore emulators, and exits with its code.
import {once} from 'node:events';
import spawn from 'cross-spawn';
import {EMULATOR_ENV} from './addresses';
import {exitWith, SetupProblem} from './prerequisites';
import {startEmulators} from './startEmulators';

async function main([command, ...args]: string[]): Promise<void> {
  if (!command) {
    throw new SetupProblem('Usage: withEmulators.ts COMMAND [ARGUMENT...]');
  }
  const stop = await startEmulators();
  try {
    const child = spawn(command, args, {
      env: {...process.env, ...EMULATOR_ENV},
      stdio: 'inherit',
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => child.kill(signal));
    }
    await once(child, 'exit');
    process.exitCode = child.exitCode ?? 1;
  } finally {
    await stop();
  }
}

main(process.argv.slice(2)).catch(exitWith);
