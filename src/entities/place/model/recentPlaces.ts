import {compact, uniqWith} from 'es-toolkit';
import {metresBetween} from '@domain/places/geo';
import type {AddressedPlace} from '@domain/places/place';
import {keptStore} from '@/shared/storage/keptStore';

const MOST = 8;
const SAME_DOOR_METRES = 30;

export const useRecentPlaces = keptStore<{places: AddressedPlace[]}>(
  {name: 'recentPlaces', version: 1},
  {places: []},
);

export const isSamePlace = (a: AddressedPlace, b: AddressedPlace): boolean =>
  a.address === b.address && metresBetween(a, b) < SAME_DOOR_METRES;

/** Puts these at the top of the picker's recent places. */
export function rememberPlaces(
  used: readonly (AddressedPlace | null | undefined)[],
): void {
  useRecentPlaces.setState(({places}) => ({
    places: uniqWith([...compact(used), ...places], isSamePlace).slice(0, MOST),
  }));
}

export function forgetRecentPlaces(): void {
  useRecentPlaces.setState({places: []});
}
