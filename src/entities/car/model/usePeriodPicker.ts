import {useState} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {
  periodProblem,
  rentableDays,
  type RentalPeriod,
} from '@domain/rentals/period';
import {
  clockTimeOf,
  dayOf,
  instantOf,
  MINUTE,
  type ClockTime,
  type Day,
} from '@domain/time';
import {useNow} from '@/shared/clock/useNow';
import {extendRange, type DayRange} from '@/shared/ui/dayRange';

interface TimeChoice {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

interface PeriodPicker {
  calendar: {min: Day; max: Day; range: DayRange; onPick: (day: Day) => void};
  startTime: TimeChoice;
  endTime: TimeChoice;
  /** Null between the tap on the first date and the tap on the last. */
  period: RentalPeriod | null;
  problem: string | null;
}

export function usePeriodPicker(
  {scheduledAt, returnAt}: RentalPeriod,
  car?: RentalCar,
): PeriodPicker {
  const now = useNow(MINUTE);
  const [range, setRange] = useState<DayRange>({
    start: dayOf(scheduledAt),
    end: dayOf(returnAt),
  });
  const [startTime, setStartTime] = useState(clockTimeOf(scheduledAt));
  const [endTime, setEndTime] = useState(clockTimeOf(returnAt));
  const period = range.end
    ? {
        scheduledAt: instantOf(range.start, startTime),
        returnAt: instantOf(range.end, endTime),
      }
    : null;

  return {
    calendar: {
      ...rentableDays(now),
      range,
      onPick: day => setRange(extendRange(range, day)),
    },
    startTime: {value: startTime, onChange: setStartTime},
    endTime: {value: endTime, onChange: setEndTime},
    period,
    problem: period && periodProblem(period, now, car),
  };
}
