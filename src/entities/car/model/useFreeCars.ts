import {useEffect} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {isFreeDuring, type RentalPeriod} from '@domain/rentals/period';
import {useUid} from '@/entities/account/model/account';
import {usePages, type Pages} from '@/shared/firebase/usePages';
import {listedCars, type CarFilter} from '../api/queries';

export type CarSearch = CarFilter & RentalPeriod;

/** Other people's cars that are free for the whole period, cheapest first. */
export function useFreeCars(
  search: CarSearch | null,
  pageSize = 12,
): Pages<RentalCar> {
  const uid = useUid();
  const pages = usePages(search && listedCars(search, pageSize));
  const {items, hasMore, loadingMore, loadMore} = pages;
  const isOnOffer = (car: RentalCar): boolean =>
    search !== null && car.ownerId !== uid && isFreeDuring(car, search);

  // Firestore can't ask for "none of these dates", so a whole page may be taken.
  // Such a page adds no row to scroll to, so the next one is read unasked.
  const barren = hasMore && !items.slice(-pageSize).some(isOnOffer);
  useEffect(() => {
    if (barren) {
      loadMore();
    }
  }, [barren, items.length, loadMore]);

  return {
    ...pages,
    items: items.filter(isOnOffer),
    loadingMore: loadingMore || barren,
  };
}
