import type {RentalCar} from '@domain/rentals/car';
import {
  periodProblem,
  suggestedPeriod,
  type RentalPeriod,
} from '@domain/rentals/period';
import {dayOf, MINUTE} from '@domain/time';
import {useRentalSearch} from '@/entities/order/model/drafts';
import {useNow} from '@/shared/clock/useNow';

export interface WantedPeriod {
  period: RentalPeriod;
  /** Why it can't be booked, if it can't. */
  problem: string | null;
  change: (period: RentalPeriod) => void;
}

const change = (period: RentalPeriod): void => useRentalSearch.setState(period);

/** The dates that the customer is looking at. Those left from an earlier day give way to a suggestion. */
export function useWantedPeriod(car?: RentalCar): WantedPeriod {
  const now = useNow(MINUTE);
  const scheduledAt = useRentalSearch(search => search.scheduledAt);
  const returnAt = useRentalSearch(search => search.returnAt);
  const period =
    scheduledAt && returnAt && dayOf(scheduledAt) >= dayOf(now)
      ? {scheduledAt, returnAt}
      : suggestedPeriod(now);
  return {period, problem: periodProblem(period, now, car), change};
}
