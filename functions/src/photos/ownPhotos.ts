import {difference} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import type {Photo} from '@domain/photo';
import type {Work} from '../core/work';

type Claim = Pick<Photo, 'ownerId' | 'purpose'> &
  Partial<Pick<Photo, 'orderId'>>;

/** The thumbnails of photos that this person uploaded for this purpose. */
export function ownPhotos(
  work: Work,
  {ownerId, purpose, orderId = null}: Claim,
  keys: readonly string[],
): Promise<Photo[]> {
  return Promise.all(
    keys.map(async key => {
      const photo = await work.read('thumbnails', key);
      const expired = (photo?.purgeAt ?? Infinity) <= work.now;
      if (
        photo?.ownerId !== ownerId ||
        photo.purpose !== purpose ||
        photo.orderId !== orderId ||
        expired
      ) {
        throw new Refusal(
          'invalid',
          'A photo didn’t reach us. Remove it and add it again.',
          purpose === 'id' ? 'idPhotoKey' : 'photoKeys',
        );
      }
      return photo;
    }),
  );
}

/** Keeps the photos that a profile or listing now uses, and deletes those it no longer does. */
export async function replacePhotos(
  work: Work,
  claim: Claim,
  before: readonly string[],
  after: readonly string[],
): Promise<Photo[]> {
  const kept = await ownPhotos(work, claim, after);
  for (const name of ['photos', 'thumbnails'] as const) {
    kept
      .filter(photo => photo.purgeAt !== null)
      .forEach(({id}) => work.change(name, {id}, {purgeAt: null}));
    difference(before, after).forEach(key => work.remove(name, key));
  }
  return kept;
}
