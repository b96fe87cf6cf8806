import type {QueryDocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import {PACES} from '@domain/limits';
import {nearestTown} from '@domain/places/nearestTown';
import type {Place} from '@domain/places/place';
import {profileId, PROVIDER_KINDS} from '@domain/providers/provider';
import type {CollectionName, Collections} from '@domain/records/collections';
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

/** Goes on until nothing matches, so `write` must take each document out of the query. */
async function sweep(
  {db}: Server,
  [name, field]: Link,
  uid: string,
  write: (batch: WriteBatch, doc: QueryDocumentSnapshot) => void,
): Promise<void> {
  // Photos are large, and a commit counts the size of what it deletes.
  const size = name === 'photos' ? 8 : PAGE;
  const page = db
    .collection(name)
    .where(field, '==', uid)
    .select('pickup', 'dropoff')
    .limit(size);
  for (
    let {docs} = await page.get();
    docs.length > 0;
    {docs} = await page.get()
  ) {
    const batch = db.batch();
    docs.forEach(doc => write(batch, doc));
    await batch.commit();
  }
}

/** Safe to run again after a crash: the user's record, which asks for that, goes last. */
export async function erase(server: Server, uid: string): Promise<void> {
  const {db, auth} = server;
  await auth.deleteUser(uid).catch((error: {code?: string}) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
  await Promise.all([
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
