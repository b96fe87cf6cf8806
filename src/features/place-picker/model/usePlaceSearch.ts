import {useLayoutEffect, useState} from 'react';
import {isAreaName} from '@domain/places/area';
import type {ListedPlace} from '@domain/places/gazetteer';
import type {AddressedPlace} from '@domain/places/place';
import {
  FIXED_SLOTS,
  SLOT_NAMES,
  type FixedSlot,
} from '@domain/places/savedPlaces';
import {foldName} from '@domain/places/spelling';
import {usePlaceList} from '@/entities/place/model/placeList';
import {deliverPick} from '@/entities/place/model/placePicker';
import {useRecentPlaces} from '@/entities/place/model/recentPlaces';
import {useSavedPlaces} from '@/entities/place/model/savedPlaces';
import type {PinStart} from '@/shared/navigation/placeRoutes';
import type {ScreenProps} from '@/shared/navigation/routes';
import type {LocationFault} from '@/shared/ports/location';
import {closePicker} from './closePicker';
import {findPlaces, type Found} from './findPlaces';
import {useMyLocation} from './useMyLocation';

export interface PlaceSearch extends Found {
  text: string;
  search: (text: string) => void;
  /** Home and Work, while they are not saved yet. */
  emptySlots: FixedSlot[];
  fill: (slot: FixedSlot) => void;
  choose: (place: AddressedPlace) => void;
  pinAt: (start: PinStart) => void;
  pinIn: (place: ListedPlace) => void;
  pinHere: () => Promise<void>;
  pinNearby: () => Promise<void>;
  fault: LocationFault | null;
}

/** "12 MG Road, Pune" is an address, as it has words before the town; "Poona" is not. */
function isAddressIn({name, otherNames}: ListedPlace, text: string): boolean {
  const typed = foldName(text);
  const names = [foldName(name), ...otherNames];
  return (
    !names.includes(typed) && names.some(each => typed.includes(` ${each}`))
  );
}

export function usePlaceSearch({
  navigation,
  route,
}: ScreenProps<'PlaceSearch'>): PlaceSearch {
  const {title, current, near, slot} = route.params;
  const [text, search] = useState('');
  const {data: saved = [], status} = useSavedPlaces();
  const recent = useRecentPlaces(({places}) => places);
  const list = usePlaceList();
  const {locate, fault} = useMyLocation();
  const known = current ?? near ?? recent[0] ?? saved[0]?.place;
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  function pinAt(start: PinStart | null): void {
    // A position may arrive after the user has given up on it.
    if (start && navigation.isFocused()) {
      navigation.navigate('PlacePin', {start, slot});
    }
  }

  return {
    ...findPlaces(text, {saved: slot ? [] : saved, recent}, list, known),
    text,
    search,
    fault,
    emptySlots:
      slot || text || status !== 'ready'
        ? []
        : FIXED_SLOTS.filter(fixed => saved.every(each => each.slot !== fixed)),
    fill: fixed =>
      navigation.push('PlaceSearch', {
        title: `Add ${SLOT_NAMES[fixed]}`,
        near,
        slot: fixed,
      }),
    choose(place) {
      if (slot) return pinAt(place);
      deliverPick(place);
      closePicker(navigation);
    },
    pinAt,
    pinIn: place =>
      pinAt({
        lat: place.lat,
        lng: place.lng,
        label: place.kind === 'airport' ? place.label : undefined,
        address: isAddressIn(place, text) ? text : '',
        zoom: place.kind === 'town' ? 'city' : 'street',
      }),
    pinHere: async () => pinAt(await locate()),
    async pinNearby() {
      const point = known ?? (await locate());
      const words = isAreaName(text) ? {label: text} : {address: text};
      pinAt(point && {lat: point.lat, lng: point.lng, ...words, zoom: 'city'});
    },
  };
}
