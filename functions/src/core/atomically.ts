import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus} from 'firebase-admin/firestore';
import type {CallableName, Input, Reply} from '@domain/contract/callables';
import {Refusal} from '@domain/contract/refusal';
import type {Handler, Server} from './server';
import {Work} from './work';

const MOST_CONFLICTS = 30;
const LOST_A_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Runs a step and commits it, starting over on fresh reads whenever a rival got in first. */
export async function atomically<Result>(
  server: Server,
  step: (work: Work) => Promise<Result>,
  earlier?: Work,
): Promise<Result> {
  for (let conflicts = 0; ; conflicts++) {
    const work = new Work(
      server,
      conflicts,
      conflicts === 0 ? earlier : undefined,
    );
    const result = await step(work);
    try {
      await work.commit();
    } catch (error) {
      if (
        conflicts === MOST_CONFLICTS ||
        !LOST_A_RACE.includes((error as {code?: unknown}).code)
      ) {
        throw error;
      }
      await sleep(Math.random() * 20 * conflicts);
      continue;
    }
    await work.runEffects();
    return result;
  }
}

/**
 * A callable that is one atomic step. A step that throws writes nothing; one
 * that must both write and refuse, as for a wrong guess, returns its Refusal.
 */
export const command =
  <Name extends CallableName>(
    step: (
      work: Work,
      uid: string,
      input: Input<Name>,
    ) => Promise<Reply<Name> | Refusal>,
  ): Handler<Name> =>
  async (server, {uid}, input) => {
    const reply = await atomically(server, work => step(work, uid, input));
    if (reply instanceof Refusal) {
      throw reply;
    }
    return reply;
  };
