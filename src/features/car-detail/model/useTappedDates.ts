import {useState} from 'react';
import {clockTimeOf, dayOf, instantOf, type Day} from '@domain/time';
import type {WantedPeriod} from '@/entities/car/model/wantedPeriod';
import {extendRange, type DayRange} from '@/shared/ui/dayRange';

/** Two taps on the calendar move the rental to those dates, at the same times of day. */
export function useTappedDates({period, change}: WantedPeriod): {
  range: DayRange;
  onPick: (day: Day) => void;
} {
  const [begun, setBegun] = useState<DayRange | null>(null);
  const {scheduledAt, returnAt} = period;
  return {
    range: begun ?? {start: dayOf(scheduledAt), end: dayOf(returnAt)},
    onPick(day) {
      const {start, end} = extendRange(begun, day);
      setBegun(end ? null : {start});
      if (end) {
        change({
          scheduledAt: instantOf(start, clockTimeOf(scheduledAt)),
          returnAt: instantOf(end, clockTimeOf(returnAt)),
        });
      }
    },
  };
}
