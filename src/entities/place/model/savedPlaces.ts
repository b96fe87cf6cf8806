import {sortBy} from 'es-toolkit';
import {useEffect, useMemo} from 'react';
import type {SavedPlace} from '@domain/places/place';
import {SLOTS} from '@domain/places/savedPlaces';
import {useUid} from '@/entities/account/model/account';
import {useLiveQuery, type Live} from '@/shared/firebase/useLive';
import {keptStore} from '@/shared/storage/keptStore';
import {savedPlacesOf} from '../api/queries';

const useLastKnown = keptStore<{places: SavedPlace[] | null}>(
  {name: 'savedPlaces', version: 1},
  {places: null},
);

/** Home and Work first. With no network, they are as the phone last saw them. */
export function useSavedPlaces(): Live<SavedPlace[]> {
  const live = useLiveQuery(savedPlacesOf(useUid()));
  useEffect(() => {
    if (live.data) useLastKnown.setState({places: live.data});
  }, [live.data]);

  const places = useLastKnown(state => state.places);
  const data = useMemo(
    () => places && sortBy(places, [({slot}) => SLOTS.indexOf(slot)]),
    [places],
  );
  return data ? {...live, data, status: 'ready'} : live;
}
