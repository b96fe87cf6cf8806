import {useShallow} from 'zustand/react/shallow';
import {pick} from 'es-toolkit';
import type {RentalCar} from '@domain/rentals/car';
import {useFreeCars} from '@/entities/car/model/useFreeCars';
import {
  useWantedPeriod,
  type WantedPeriod,
} from '@/entities/car/model/wantedPeriod';
import {
  useRentalSearch,
  type RentalSearch,
} from '@/entities/order/model/drafts';
import type {Pages} from '@/shared/firebase/usePages';
import {useLikelyCity} from './useLikelyCity';

export const NO_FILTERS = {
  category: null,
  leastSeats: null,
  mostDailyRate: null,
};

export type Filters = Pick<RentalSearch, keyof typeof NO_FILTERS>;

export interface Browse {
  city: string | null;
  wanted: WantedPeriod;
  filters: Filters;
  change: (search: Partial<RentalSearch>) => void;
  /** Null until there is a city, and dates that can be booked. */
  cars: Pages<RentalCar> | null;
}

export function useBrowse(): Browse {
  useLikelyCity();
  const wanted = useWantedPeriod();
  const {city, ...filters} = useRentalSearch(
    useShallow(search =>
      pick(search, ['city', 'category', 'leastSeats', 'mostDailyRate']),
    ),
  );
  const search =
    city && !wanted.problem ? {city, ...filters, ...wanted.period} : null;
  const cars = useFreeCars(search);
  return {
    city,
    wanted,
    filters,
    change: useRentalSearch.setState,
    cars: search && cars,
  };
}
