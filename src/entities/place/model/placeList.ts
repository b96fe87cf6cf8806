import {once} from 'es-toolkit';
import {useEffect, useState} from 'react';

export type PlaceList = typeof import('@domain/places/describePoint') &
  typeof import('@domain/places/nearestTown') &
  typeof import('@domain/places/searchPlaces') &
  typeof import('@domain/places/towns') &
  typeof import('@domain/rentals/city');

let loaded: PlaceList | null = null;

/** The app's one way to the bundled places, so that starting up never loads them. */
export const loadPlaceList = once(async (): Promise<PlaceList> => {
  const [describe, nearest, search, towns, city] = await Promise.all([
    import('@domain/places/describePoint'),
    import('@domain/places/nearestTown'),
    import('@domain/places/searchPlaces'),
    import('@domain/places/towns'),
    import('@domain/rentals/city'),
  ]);
  loaded = {...describe, ...nearest, ...search, ...towns, ...city};
  return loaded;
});

/** Null for the moment that the first load takes. */
export function usePlaceList(): PlaceList | null {
  const [list, setList] = useState(loaded);
  useEffect(() => {
    loadPlaceList().then(setList);
  }, []);
  return list;
}
