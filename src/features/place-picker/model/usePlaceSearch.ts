import {useLayoutEffect, useState} from 'react';
import {isAreaName} from '@domain/places/area';
import {isLandmark, type ListedPlace} from '@domain/places/gazetteer';
import type {AddressedPlace} from '@domain/places/place';
import {
  FIXED_SLOTS,
  SLOT_NAMES,
  type FixedSlot,
} from '@domain/places/savedPlaces';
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

/** Words that search couldn't place go on to the pin's form, and in private when in doubt. */
const carriedOver = (words: string): Pick<PinStart, 'label' | 'address'> =>
  isAreaName(words) ? {label: words} : {address: words};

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

  const found = findPlaces(
    text,
    {saved: slot ? [] : saved, recent},
    list,
    known,
  );
  const typedBefore = (place: ListedPlace): string =>
    list?.wordsBefore(place, text) ?? '';

  function pinIn(place: ListedPlace): void {
    const words = typedBefore(place);
    pinAt({
      lat: place.lat,
      lng: place.lng,
      ...(place.kind === 'town'
        ? {...carriedOver(words), zoom: 'city'}
        : {label: isLandmark(place) ? place.label : '', address: words}),
    });
  }

  return {
    ...found,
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
    pinIn,
    pinHere: async () => pinAt(await locate()),
    async pinNearby() {
      const [best] = found.listed;
      const endsInBest = best && !['', text].includes(typedBefore(best));
      if (endsInBest) return pinIn(best);
      const point = known ?? (await locate()) ?? best;
      if (point) {
        pinAt({
          lat: point.lat,
          lng: point.lng,
          ...carriedOver(text),
          zoom: 'city',
        });
      }
    },
  };
}
