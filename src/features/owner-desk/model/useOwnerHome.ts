import {partition, sumBy} from 'es-toolkit';
import type {Paise} from '@domain/money';
import {earningsOf} from '@domain/orders/order';
import type {RentalCar} from '@domain/rentals/car';
import {nextMeeting, type Rental} from '@domain/rentals/rental';
import {dayOf, MINUTE} from '@domain/time';
import {useOwnCars} from '@/entities/car/model/useOwnCars';
import {useOwnersRentals} from '@/entities/car/model/useOwnersRentals';
import {useNow} from '@/shared/clock/useNow';

export interface OwnerHome {
  requests: Rental[];
  /** Hand-overs and returns due today, or overdue. */
  today: Rental[];
  later: Rental[];
  /** What the approved rentals will pay. */
  booked: Paise;
  /** Undefined until they have loaded. */
  cars: RentalCar[] | undefined;
}

export function useOwnerHome(): OwnerHome {
  const day = dayOf(useNow(MINUTE));
  const {requests, approved} = useOwnersRentals();
  const [today, later] = partition(
    approved,
    rental => dayOf(nextMeeting(rental).at) <= day,
  );
  return {
    requests,
    today,
    later,
    booked: sumBy(approved, earningsOf),
    cars: useOwnCars().data,
  };
}
