import {setTimeout as sleep} from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import type {Collections} from '@domain/records/collections';
import {SECOND} from '@domain/time';
import {pursueDeletion} from './accounts/deletion';
import {atomically} from './core/atomically';
import type {Server} from './core/server';
import type {Work} from './core/work';
import {attendOrder} from './orders/attendOrder';
import {askAgain} from './orders/payOrder';
import {updatePresence} from './providers/presence';

type Timed = 'orders' | 'payments' | 'providerProfiles' | 'users';
type Attend<Name extends Timed> = (
  work: Work,
  doc: Collections[Name],
) => unknown;

/** What to do when a document's `dueAt` comes. Each sets the next one, or clears it. */
const WHEN_DUE: {[Name in Timed]: Attend<Name>} = {
  orders: attendOrder,
  payments: askAgain,
  providerProfiles: updatePresence,
  users: pursueDeletion,
};
const TIMED = Object.keys(WHEN_DUE) as Timed[];

const TICK = SECOND;
export const DUE_AT_ONCE = 100;
const AFTER_FAULT = 5 * SECOND;

function ifStillDue<Name extends Timed>(
  server: Server,
  name: Name,
  snapshot: FirebaseFirestore.DocumentSnapshot,
  attend: Attend<Name>,
): Promise<void> {
  return atomically(server, async work => {
    if (work.conflicts === 0) {
      work.note(snapshot);
    }
    const doc = await work.read(name, snapshot.id);
    if (doc && doc.dueAt !== null && doc.dueAt <= work.now) {
      await attend(work, doc);
    }
  });
}

async function drain<Name extends Timed>(
  server: Server,
  name: Name,
  attend: Attend<Name> = WHEN_DUE[name],
): Promise<void> {
  const due = server.db
    .collection(name)
    .where('dueAt', '<=', new Date(server.clock()))
    .orderBy('dueAt')
    .limit(DUE_AT_ONCE);
  for (let more = true; more;) {
    const {docs} = await due.get();
    await Promise.all(
      docs.map(snapshot =>
        ifStillDue(server, name, snapshot, attend).catch((error: unknown) => {
          logger.error(`The deadline of ${snapshot.ref.path} failed.`, error);
          // Put off, so that one broken document can't hold up the rest.
          return ifStillDue<Timed>(server, name, snapshot, (work, doc) =>
            work.change<Timed>(name, doc, {dueAt: work.now + AFTER_FAULT}),
          );
        }),
      ),
    );
    more = docs.length === DUE_AT_ONCE;
  }
}

/** Does all that is due now. Two runs may overlap safely. */
export async function drainDeadlines(server: Server): Promise<void> {
  await Promise.all(TIMED.map(name => drain(server, name)));
}

/** Drains each collection every second at its own pace, so a slow gateway delays no offer. */
export async function runDeadlineLoop(
  server: Server,
  signal: AbortSignal,
): Promise<void> {
  await Promise.all(
    TIMED.map(async name => {
      while (!signal.aborted) {
        await Promise.all([
          drain(server, name).catch((error: unknown) =>
            logger.error(`Draining ${name} failed.`, error),
          ),
          sleep(TICK),
        ]);
      }
    }),
  );
}
