import type {SavedPlace} from '@domain/places/place';
import {currentUid} from '@/entities/account/model/account';
import {write} from '@/shared/firebase/write';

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
