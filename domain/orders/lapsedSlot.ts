import type {Instant} from '../time';
import type {Service} from './order';
import {nextSlot, startProblem} from './scheduling';

export interface Times {
  scheduledAt?: Instant | null;
  returnAt?: Instant | null;
}

export interface LaterTimes {
  scheduledAt: Instant;
  returnAt?: Instant;
}

/**
 * What to offer in place of a start that has become too soon; null while it
 * can still be booked. The return moves only if the new start overtakes it.
 */
export function timesAfterLapse(
  {service, scheduledAt, returnAt}: Times & {service: Service},
  now: Instant,
): LaterTimes | null {
  const next = nextSlot(service, now);
  if (
    !scheduledAt ||
    scheduledAt >= next ||
    !startProblem(service, scheduledAt, now)
  ) {
    return null;
  }
  return returnAt && returnAt <= next
    ? {scheduledAt: next, returnAt: returnAt + next - scheduledAt}
    : {scheduledAt: next};
}
