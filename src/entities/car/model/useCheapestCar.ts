import type {Paise} from '@domain/money';
import type {RentalCar} from '@domain/rentals/car';
import {daysCharged, rentalTotal} from '@domain/rentals/period';
import {useFreeCars, type CarSearch} from './useFreeCars';

export interface PricedCar {
  car: RentalCar;
  days: number;
  total: Paise;
}

/** Null while it is being looked for, and when no car is free. */
export function useCheapestCar(search: CarSearch | null): PricedCar | null {
  const [car] = useFreeCars(search, 3).items;
  return search && car
    ? {car, days: daysCharged(search), total: rentalTotal(car, search)}
    : null;
}
