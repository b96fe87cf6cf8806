import {range} from 'es-toolkit';
import {formatTime, instantOf, type ClockTime} from '../time';
import type {Slot} from './hours';

const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** In the order that a working week is shown. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const weekdayName = (weekday: number): string =>
  DAY_NAMES[weekday] ?? '';

const IN_DAY = 24 * 60;
const IN_WEEK = 7 * IN_DAY;

const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const timeOf = (minute: number): ClockTime =>
  [Math.floor(minute / 60) % 24, minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const slotMinutes = ({start, end}: Omit<Slot, 'weekday'>): number =>
  (minutesOf(end) - minutesOf(start) + IN_DAY) % IN_DAY || IN_DAY;

/** A slot holds a day at most, so a longer stretch is cut at midnight. */
function slotsBetween(from: number, to: number): Slot[] {
  const day = Math.floor(from / IN_DAY);
  const until = to - from > IN_DAY ? (day + 1) * IN_DAY : to;
  const slot = {weekday: day % 7, start: timeOf(from), end: timeOf(until)};
  return until === to ? [slot] : [slot, ...slotsBetween(until, to)];
}

/** The same hours with overlapping and touching slots joined, also across midnight. */
export function mergeSlots(slots: readonly Slot[]): Slot[] {
  const worked = new Set(
    slots.flatMap(slot => {
      const from = slot.weekday * IN_DAY + minutesOf(slot.start);
      return range(from, from + slotMinutes(slot)).map(
        minute => minute % IN_WEEK,
      );
    }),
  );
  if (worked.size === IN_WEEK) {
    return slotsBetween(0, IN_WEEK);
  }
  const works = (minute: number): boolean =>
    worked.has((minute + IN_WEEK) % IN_WEEK);
  return range(IN_WEEK)
    .filter(minute => works(minute) && !works(minute - 1))
    .flatMap(from => {
      let to = from;
      while (works(to)) {
        to += 1;
      }
      return slotsBetween(from, to);
    });
}

/** "9:00 am – 5:00 pm", "10:00 pm – 6:00 am next day" or "All day". */
export function formatSlot({start, end}: Omit<Slot, 'weekday'>): string {
  const spoken = (time: ClockTime): string =>
    formatTime(instantOf('2000-01-01', time));
  if (end === '00:00') {
    return start === end ? 'All day' : `${spoken(start)} – midnight`;
  }
  return `${spoken(start)} – ${spoken(end)}${end <= start ? ' next day' : ''}`;
}
