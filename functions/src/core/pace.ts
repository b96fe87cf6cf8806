import {Refusal} from '@domain/contract/refusal';
import {PACES} from '@domain/limits';
import {formatMinutes, MINUTE, SECOND, type Instant} from '@domain/time';
import type {Work} from './work';

export type Act = keyof typeof PACES;

export const paceId = (act: Act, who: string): string => `${who}_${act}`;

/** Refuses if `who` has done this as often as is allowed; else gives the times that still count. */
export async function checkPace(
  work: Work,
  act: Act,
  who: string,
): Promise<Instant[]> {
  const {most, per, excess} = PACES[act];
  const record = await work.read('paces', paceId(act, who));
  const times = record?.times.filter(time => time > work.now - per) ?? [];
  if (times.length >= most) {
    const wait = Math.min(...times) + per - work.now;
    const span =
      wait < MINUTE
        ? `${Math.ceil(wait / SECOND)} s`
        : formatMinutes(Math.ceil(wait / MINUTE));
    throw new Refusal('too_many', `${excess} Try again in ${span}.`);
  }
  return times;
}

/** Counts one more, or refuses. */
export async function keepPace(
  work: Work,
  act: Act,
  who: string,
): Promise<void> {
  const times = await checkPace(work, act, who);
  work.put('paces', {
    id: paceId(act, who),
    times: [...times, work.now],
    purgeAt: work.now + PACES[act].per,
  });
}
