import {LIMITS} from '@domain/limits';
import type {SavedPlace} from '@domain/places/place';
import {currentUid} from '@/entities/account/model/account';
import type {Query} from '@/shared/firebase/query';
import {write} from '@/shared/firebase/write';

export const savedPlacesOf = (uid: string): Query<'savedPlaces'> => ({
  from: 'savedPlaces',
  where: [['userId', '==', uid]],
  limit: LIMITS.savedPlaces,
});

export function savePlace(
  saved: Omit<SavedPlace, 'id' | 'userId'>,
): Promise<void> {
  const userId = currentUid();
  return write(writes =>
    writes.set('savedPlaces', {
      ...saved,
      userId,
      id: `${userId}_${saved.slot}`,
    }),
  );
}

export const removeSavedPlace = ({id}: SavedPlace): Promise<void> =>
  write(writes => writes.remove('savedPlaces', id));
