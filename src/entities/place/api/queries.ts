import {LIMITS} from '@domain/limits';
import type {Query} from '@/shared/firebase/query';

export const savedPlacesOf = (uid: string): Query<'savedPlaces'> => ({
  from: 'savedPlaces',
  where: [['userId', '==', uid]],
  limit: LIMITS.savedPlaces,
});
