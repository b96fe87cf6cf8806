import {DAY, instantOf, type ClockTime, type Instant} from '../time';

/** A slot whose end is not after its start runs past midnight. */
export interface Slot {
  /** 0 is Sunday. */
  weekday: number;
  start: ClockTime;
  end: ClockTime;
}

/** Its id is `<providerId>_<weekday>_<0 to 5>`. The hours serve all of a person's roles. */
export interface Availability extends Slot {
  id: string;
  providerId: string;
}

const WEEK = 7 * DAY;
export const A_SUNDAY = '1970-01-04';

const wrap = (value: number, period: number): number =>
  ((value % period) + period) % period;

export function lengthOf({start, end}: Omit<Slot, 'weekday'>): number {
  return (
    wrap(instantOf(A_SUNDAY, end) - instantOf(A_SUNDAY, start), DAY) || DAY
  );
}

const sinceStart = (slot: Slot, now: Instant): number =>
  wrap(now - instantOf(A_SUNDAY, slot.start) - slot.weekday * DAY, WEEK);

/** No hours set means any time. */
export const isWithinHours = (hours: readonly Slot[], now: Instant): boolean =>
  hours.length === 0 ||
  hours.some(slot => sinceStart(slot, now) < lengthOf(slot));

/** When a slot next starts or ends; Infinity with no hours set. */
export function nextEdgeOfHours(hours: readonly Slot[], now: Instant): Instant {
  const waits = hours.map(slot => {
    const since = sinceStart(slot, now);
    return (since < lengthOf(slot) ? lengthOf(slot) : WEEK) - since;
  });
  return now + Math.min(...waits);
}
