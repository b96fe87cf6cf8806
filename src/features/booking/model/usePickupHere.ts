import {useEffect, useState} from 'react';
import {LIMITS} from '@domain/limits';
import {metresBetween, type Point} from '@domain/places/geo';
import type {AddressedPlace} from '@domain/places/place';
import {loadPlaceList} from '@/entities/place/model/placeList';
import {ports} from '@/shared/ports/ports';

async function findPlaceHere(): Promise<AddressedPlace | null> {
  const reading = await ports().location.read();
  if ('fault' in reading) {
    return null;
  }
  const {lat, lng} = reading.fix;
  const {label} = (await loadPlaceList()).describePoint({lat, lng});
  return {lat, lng, label, address: '', placeId: null};
}

/** Where the phone was when the screen opened. Null if it can't say, or the trip ends there. */
export function usePickupHere(dropoff: Point | null): AddressedPlace | null {
  const [here, setHere] = useState<AddressedPlace | null>(null);
  useEffect(() => {
    findPlaceHere().then(setHere);
  }, []);
  const endsHere =
    here &&
    dropoff &&
    metresBetween(here, dropoff) <= LIMITS.shortestTripMetres;
  return endsHere ? null : here;
}
