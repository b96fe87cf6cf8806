import {useEffect} from 'react';
import {useRentalSearch} from '@/entities/order/model/drafts';
import {loadPlaceList} from '@/entities/place/model/placeList';
import {useRecentPlaces} from '@/entities/place/model/recentPlaces';

/** Until the customer has chosen a city, takes the one where they last booked. */
export function useLikelyCity(): void {
  useEffect(() => {
    const [place] = useRecentPlaces.getState().places;
    if (place && !useRentalSearch.getState().city) {
      loadPlaceList().then(({nearestTown}) =>
        useRentalSearch.setState(({city}) => ({
          city: city ?? nearestTown(place).label,
        })),
      );
    }
  }, []);
}
