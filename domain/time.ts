import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A date in India, as `YYYY-MM-DD`. */
export type Day = string;
/** A time of day in India, as `HH:mm`. */
export type ClockTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// India has one offset all year. Shifting a UTC date by it keeps the phone's
// own zone, and that zone's clock changes, out of every sum.
const INDIA = 5.5 * HOUR;
const DAY_FORMAT = 'YYYY-MM-DD';
const inIndia = (at: Instant): Dayjs => dayjs.utc(at + INDIA);

export const dayOf = (at: Instant): Day => inIndia(at).format(DAY_FORMAT);

export const clockTimeOf = (at: Instant): ClockTime =>
  inIndia(at).format('HH:mm');

export const instantOf = (day: Day, time: ClockTime = '00:00'): Instant =>
  dayjs.utc(`${day}T${time}`).valueOf() - INDIA;

export const addDays = (day: Day, days: number): Day =>
  dayjs.utc(day).add(days, 'day').format(DAY_FORMAT);

export const daysBetween = (from: Day, to: Day): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Every day from the first to the last, both included. */
export const eachDay = (first: Day, last: Day): Day[] =>
  Array.from({length: daysBetween(first, last) + 1}, (_, n) =>
    addDays(first, n),
  );

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

/** The Monday on which that day's week starts. */
export const weekOf = (day: Day): Day =>
  addDays(day, -((weekdayOf(day) + 6) % 7));

export const formatDay = (day: Day, pattern = 'ddd, D MMM'): string =>
  dayjs.utc(day).format(pattern);

/** The first day of that day's month. */
export const monthOf = (day: Day): Day => formatDay(day, 'YYYY-MM-01');

export const formatTime = (at: Instant): string =>
  inIndia(at).format('h:mm\u00A0a');

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today, 4:30 pm" or "Tue, 1 Jun, 10:00 am", with the year when it isn't this one. */
export function formatMoment(at: Instant, now: Instant): string {
  const day = dayOf(at);
  const thisYear = inIndia(at).year() === inIndia(now).year();
  const date =
    NEAR_DAYS[daysBetween(dayOf(now), day)] ??
    formatDay(day, thisYear ? undefined : 'D MMM YYYY');
  return `${date}, ${formatTime(at)}`;
}

/** "45 min", "2 h" or "2 h 5 min". */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) {
    return `${rest} min`;
  }
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
