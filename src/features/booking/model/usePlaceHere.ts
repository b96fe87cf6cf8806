import {useEffect, useState} from 'react';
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

/** Where the phone was when the screen opened. Null if it can't or may not say. */
export function usePlaceHere(): AddressedPlace | null {
  const [here, setHere] = useState<AddressedPlace | null>(null);
  useEffect(() => {
    findPlaceHere().then(setHere);
  }, []);
  return here;
}
