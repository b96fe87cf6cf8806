import {type ValidationError} from 'yup';
import {TRIPS} from '../contract/booking';
import {rentalFare, totalOf} from '../fares/fare';
import {LIMITS} from '../limits';
import type {Paise} from '../money';
import {
  addDays,
  clockTimeOf,
  dayOf,
  instantOf,
  type Day,
  type Instant,
} from '../time';
import type {RentalCar} from './car';
import {isCarFree, rentalDays} from './dates';

/** When a car is taken, and when it is brought back. */
export interface RentalPeriod {
  scheduledAt: Instant;
  returnAt: Instant;
}

export const UNAVAILABLE =
  'This car is unavailable on those dates. Choose other dates or another car.';

export const daysCharged = ({scheduledAt, returnAt}: RentalPeriod): number =>
  rentalDays(scheduledAt, returnAt);

export const rentalTotal = (car: RentalCar, period: RentalPeriod): Paise =>
  totalOf(rentalFare(car.dailyRate, daysCharged(period)));

export const isFreeDuring = (car: RentalCar, period: RentalPeriod): boolean =>
  isCarFree(car, dayOf(period.scheduledAt), dayOf(period.returnAt));

/** The first and last dates that a rental booked now can occupy. */
export const rentableDays = (now: Instant): {min: Day; max: Day} => ({
  min: dayOf(now),
  max: addDays(dayOf(now), LIMITS.rentalDaysAhead + LIMITS.rentalDays),
});

/** Two days from tomorrow morning. */
export const suggestedPeriod = (now: Instant): RentalPeriod => ({
  scheduledAt: instantOf(addDays(dayOf(now), 1), '10:00'),
  returnAt: instantOf(addDays(dayOf(now), 3), '10:00'),
});

/** The same period if it is still to come, or else as long a one from the same time tomorrow. */
export function periodAgain(
  {scheduledAt, returnAt}: RentalPeriod,
  now: Instant,
): RentalPeriod {
  const start =
    scheduledAt > now
      ? scheduledAt
      : instantOf(addDays(dayOf(now), 1), clockTimeOf(scheduledAt));
  return {scheduledAt: start, returnAt: returnAt + start - scheduledAt};
}

const bookable = TRIPS.rental.pick(['scheduledAt', 'returnAt']);

/** Why that period can't be booked, in any car or in the one given. */
export function periodProblem(
  period: RentalPeriod,
  now: Instant,
  car?: RentalCar,
): string | null {
  try {
    bookable.validateSync(period, {context: {now: () => now}});
  } catch (error) {
    return (error as ValidationError).message;
  }
  return car && !isFreeDuring(car, period) ? UNAVAILABLE : null;
}
