import {range} from 'es-toolkit';
import {
  addDays,
  clockTimeOf,
  formatDay,
  formatTime,
  instantOf,
  MINUTE,
  type ClockTime,
} from '../time';
import {A_SUNDAY, lengthOf, type Slot} from './hours';

/** In the order that a working week is shown. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const weekdayName = (weekday: number): string =>
  formatDay(addDays(A_SUNDAY, weekday), 'dddd');

const IN_DAY = 24 * 60;
const IN_WEEK = 7 * IN_DAY;

const minutesOf = (time: ClockTime): number =>
  (instantOf(A_SUNDAY, time) - instantOf(A_SUNDAY)) / MINUTE;

const timeOf = (minute: number): ClockTime =>
  clockTimeOf(instantOf(A_SUNDAY) + minute * MINUTE);

export const slotMinutes = (slot: Omit<Slot, 'weekday'>): number =>
  lengthOf(slot) / MINUTE;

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
    formatTime(instantOf(A_SUNDAY, time));
  if (end === '00:00') {
    return start === end ? 'All day' : `${spoken(start)} – midnight`;
  }
  return `${spoken(start)} – ${spoken(end)}${end <= start ? ' next day' : ''}`;
}
