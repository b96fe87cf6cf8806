import type {Order} from '../orders/order';
import {DAY, type Day, type Instant} from '../time';
import type {RentalCar} from './car';

/** The days that are charged: each 24 hours begun, and at least one. */
export const rentalDays = (start: Instant, end: Instant): number =>
  Math.max(1, Math.ceil((end - start) / DAY));

type Calendar = Pick<RentalCar, 'blockedDates' | 'rentedDates'>;

export const takenDates = (car: Calendar): Day[] =>
  car.blockedDates.concat(car.rentedDates);

/** A rental occupies every date that it touches, the first and last included. */
export const isCarFree = (car: Calendar, first: Day, last: Day): boolean =>
  !takenDates(car).some(day =>
    occupies({rentalStart: first, rentalEnd: last}, day),
  );

export const occupies = (
  {rentalStart, rentalEnd}: Pick<Order, 'rentalStart' | 'rentalEnd'>,
  day: Day,
): boolean =>
  rentalStart !== null &&
  rentalEnd !== null &&
  rentalStart <= day &&
  day <= rentalEnd;
