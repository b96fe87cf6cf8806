import {rentalFare, totalOf} from '../fares/fare';
import type {Paise} from '../money';
import {dayOf, type Instant} from '../time';
import type {RentalCar} from './car';
import {isCarFree, rentalDays} from './dates';

/** When a car is taken, and when it is brought back. */
export interface RentalPeriod {
  scheduledAt: Instant;
  returnAt: Instant;
}

export const daysCharged = ({scheduledAt, returnAt}: RentalPeriod): number =>
  rentalDays(scheduledAt, returnAt);

export const rentalTotal = (car: RentalCar, period: RentalPeriod): Paise =>
  totalOf(rentalFare(car.dailyRate, daysCharged(period)));

export const isFreeDuring = (car: RentalCar, period: RentalPeriod): boolean =>
  isCarFree(car, dayOf(period.scheduledAt), dayOf(period.returnAt));
