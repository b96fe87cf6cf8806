import {LIMITS, TIMES} from '../limits';
import {DAY, type Instant} from '../time';
import type {Service} from './order';

const leadOf = (service: Service): number =>
  service === 'rental' ? 0 : TIMES.lead;

/** Why an order can't start at that time, if it can't. */
export function startProblem(
  service: Service,
  at: Instant,
  now: Instant,
): string | null {
  const rental = service === 'rental';
  const furthest = rental ? LIMITS.rentalDaysAhead * DAY : TIMES.furthestAhead;
  if (at < now + leadOf(service)) {
    return rental
      ? 'That time has passed. Choose a later one.'
      : 'Choose a time at least 30 minutes from now.';
  }
  return at > now + furthest
    ? `You can book up to ${furthest / DAY} days ahead.`
    : null;
}

/** The first quarter of an hour that leaves five minutes or more to book it. */
export const nextSlot = (service: Service, now: Instant): Instant =>
  Math.ceil((now + leadOf(service) + TIMES.slot / 3) / TIMES.slot) * TIMES.slot;
