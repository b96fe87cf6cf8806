import {range} from 'es-toolkit';
import {LIMITS} from '@domain/limits';
import type {Paise} from '@domain/money';
import {CAR_SEATS, type CarCategory} from '@domain/rentals/car';
import type {Query} from '@/shared/firebase/query';

type CarQuery = Query<'rentalCars'>;

export interface CarFilter {
  city: string;
  category?: CarCategory | null;
  leastSeats?: number | null;
  mostDailyRate?: Paise | null;
}

/** Cheapest first. */
export function listedCars(
  {city, category, leastSeats, mostDailyRate}: CarFilter,
  limit: number,
): CarQuery {
  const where: CarQuery['where'][number][] = [
    ['listed', '==', true],
    ['city', '==', city],
  ];
  if (category) {
    where.push(['category', '==', category]);
  }
  if (leastSeats) {
    // A second range would scan the index; a list of values seeks in it.
    where.push(['seats', 'in', range(leastSeats, CAR_SEATS.most + 1)]);
  }
  if (mostDailyRate) {
    where.push(['dailyRate', '<=', mostDailyRate]);
  }
  return {from: 'rentalCars', where, orderBy: ['dailyRate', 'asc'], limit};
}

export const carsOf = (ownerId: string): CarQuery => ({
  from: 'rentalCars',
  where: [['ownerId', '==', ownerId]],
  limit: LIMITS.cars,
});
