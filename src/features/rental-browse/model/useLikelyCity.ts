import {useEffect} from 'react';
import type {Point} from '@domain/places/geo';
import {useRentalSearch} from '@/entities/order/model/drafts';
import {loadPlaceList} from '@/entities/place/model/placeList';
import {useRecentPlaces} from '@/entities/place/model/recentPlaces';
import {ports} from '@/shared/ports/ports';

async function findHere(): Promise<Point | null> {
  const reading = await ports().location.read();
  return 'fault' in reading ? null : reading.fix;
}

async function guessCity(): Promise<void> {
  const point = (await findHere()) ?? useRecentPlaces.getState().places[0];
  if (point) {
    const {label} = (await loadPlaceList()).nearestTown(point);
    useRentalSearch.setState(({city}) => ({city: city ?? label}));
  }
}

/** Until the customer has chosen a city, takes the one where they are, or else where they last went. */
export function useLikelyCity(): void {
  useEffect(() => {
    if (!useRentalSearch.getState().city) {
      guessCity();
    }
  }, []);
}
