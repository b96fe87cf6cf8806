import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {HOST, PORT_BASE, PORTS, type PortName} from './addresses';

/** Something that the developer has to mend, told in one line. */
export class SetupProblem extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}

const PROGRAMS = {
  java: 'Java is missing. Install Java 17 or later, which the Firestore emulator needs.',
  firebase:
    'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
};

export function requirePrograms(): void {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, {nothrow: true})) {
      throw new SetupProblem(advice);
    }
  }
}

export async function requireFreePorts(
  names: readonly PortName[],
): Promise<void> {
  if (!Number.isInteger(PORT_BASE) || PORT_BASE < 1024 || PORT_BASE > 65400) {
    throw new SetupProblem(
      'CHOWK_PORT_BASE must be a whole number from 1024 to 65400.',
    );
  }
  for (const name of names) {
    const probe = createServer().listen(PORTS[name], HOST);
    await once(probe, 'listening').catch(() => {
      throw new SetupProblem(
        `Port ${PORTS[name]} is busy. Stop what uses it, or move all of Chowk's ports with CHOWK_PORT_BASE=${PORT_BASE + 100}.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
