import type {Day} from '@domain/time';

export interface DayRange {
  start: Day;
  /** Missing between the first tap and the second. */
  end?: Day;
}

/** A tap ends an open range, unless it falls before the start; any other tap begins anew. */
export function extendRange(
  range: DayRange | null | undefined,
  day: Day,
): DayRange {
  return range && !range.end && day >= range.start
    ? {start: range.start, end: day}
    : {start: day};
}
