import {
  dayOf,
  daysBetween,
  formatMoment,
  formatTime,
  type Instant,
} from './time';

/** A moment inside a sentence: "today at 4:30 pm" or "on Tue, 1 Jun at 10:00 am". */
export function formatWhen(at: Instant, now: Instant): string {
  const time = formatTime(at);
  const moment = formatMoment(at, now).replace(`, ${time}`, ` at ${time}`);
  const near = Math.abs(daysBetween(dayOf(now), dayOf(at))) <= 1;
  return near ? moment.toLowerCase() : `on ${moment}`;
}
