import {chunk} from 'es-toolkit';
import type {QueryDocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import {PACES} from '@domain/limits';
import {nearestTown} from '@domain/places/nearestTown';
import type {Place} from '@domain/places/place';
import {profileId, PROVIDER_KINDS} from '@domain/providers/provider';
import type {CollectionName, Collections} from '@domain/records/collections';
import {toStored} from '@domain/records/stored';
import {paceId, type Act} from '../core/pace';
import type {Server} from '../core/server';
import {taskId} from '../operator/queue';

const PAGE = 200;

/** A collection, and the field in it that names a person. */
type Link = {
  [Name in CollectionName]: [Name, keyof Collections[Name] & string];
}[CollectionName];

const PERSONAL: Link[] = [
  ['providerProfiles', 'userId'],
  ['providerVehicles', 'providerId'],
  ['availability', 'providerId'],
  ['savedPlaces', 'userId'],
  ['rentalCars', 'ownerId'],
  ['carDetails', 'ownerId'],
  ['orderContacts', 'customerId'],
  ['orderPins', 'customerId'],
  ['locationPings', 'customerId'],
  ['locationPings', 'providerId'],
  ['messages', 'authorId'],
  ['reports', 'authorId'],
  ['photos', 'ownerId'],
  ['thumbnails', 'ownerId'],
  ['earnings', 'providerId'],
];

function cityOf(place: Place | null): Place | null {
  if (!place) {
    return null;
  }
  const {name, lat, lng} = nearestTown(place);
  return {label: name, lat, lng, placeId: null};
}

const NOBODY = {name: '', rating: null};

/** Records that someone else or the books still need, and what is wiped from them. */
const SHARED: [Link, ((doc: QueryDocumentSnapshot) => object)?][] = [
  [
    ['orders', 'customerId'],
    doc => ({
      customer: NOBODY,
      pickup: cityOf(doc.get('pickup')),
      dropoff: cityOf(doc.get('dropoff')),
      fingerprint: '',
    }),
  ],
  [
    ['orders', 'providerId'],
    () => ({
      provider: NOBODY,
      vehicle: null,
      proofPhotoKey: null,
      dropoffPhotoKey: null,
      handover: null,
      handback: null,
    }),
  ],
  [['ratings', 'fromUserId'], () => ({comment: ''})],
  [['ratings', 'toUserId']],
  [['messages', 'providerId']],
  [['payments', 'customerId']],
  [['payouts', 'providerId']],
  [['dues', 'userId']],
];

/**
 * Does one page, and says whether there may be more. `write` must take each
 * document out of the query.
 */
async function sweep(
  {db}: Server,
  [name, field]: Link,
  uid: string,
  write: (batch: WriteBatch, doc: QueryDocumentSnapshot) => void,
): Promise<boolean> {
  const {docs} = await db
    .collection(name)
    .where(field, '==', uid)
    .select('pickup', 'dropoff')
    .limit(PAGE)
    .get();
  // Photos are large, and a commit counts the size of what it deletes.
  const commits = chunk(docs, name === 'photos' ? 8 : PAGE).map(some => {
    const batch = db.batch();
    some.forEach(doc => write(batch, doc));
    return batch.commit();
  });
  await Promise.all(commits);
  return docs.length === PAGE;
}

/**
 * Erases a page of each kind of record, and leaves a longer history to the next
 * tick. Safe to run again after a crash: the user's record, which asks for that, goes last.
 */
export async function erase(server: Server, uid: string): Promise<void> {
  const {db, auth} = server;
  await auth.deleteUser(uid).catch((error: {code?: string}) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
  const more = await Promise.all([
    ...PERSONAL.map(link =>
      sweep(server, link, uid, (batch, {ref}) => {
        batch.delete(ref);
        if (link[0] === 'reports') {
          batch.delete(db.doc(`operatorQueue/${taskId('report', ref.path)}`));
        }
      }),
    ),
    ...SHARED.map(([link, wipe]) =>
      sweep(server, link, uid, (batch, doc) =>
        batch.update(doc.ref, {...wipe?.(doc), [link[1]]: `deleted-${uid}`}),
      ),
    ),
  ]);
  if (more.includes(true)) {
    await db.doc(`users/${uid}`).update(toStored({dueAt: server.clock()}));
    return;
  }
  const last = db.batch();
  const paces = (Object.keys(PACES) as Act[]).map(
    act => `paces/${paceId(act, uid)}`,
  );
  [...paces, `balances/${uid}`, `users/${uid}`].forEach(path =>
    last.delete(db.doc(path)),
  );
  for (const kind of PROVIDER_KINDS) {
    for (const name of ['providerProfiles', 'providerVehicles']) {
      const about = `${name}/${profileId(uid, kind)}`;
      last.delete(db.doc(`operatorQueue/${taskId('approval', about)}`));
    }
  }
  await last.commit();
}
