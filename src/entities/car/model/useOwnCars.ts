import {sortBy} from 'es-toolkit';
import {carName, type RentalCar} from '@domain/rentals/car';
import {useUid} from '@/entities/account/model/account';
import {useLiveQuery, type Live} from '@/shared/firebase/useLive';
import {carsOf} from '../api/queries';

/** By name. */
export function useOwnCars(): Live<RentalCar[]> {
  const uid = useUid();
  const live = useLiveQuery(uid ? carsOf(uid) : null);
  return {...live, data: live.data && sortBy(live.data, [carName])};
}
