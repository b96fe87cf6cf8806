import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {fromStored} from '@domain/records/stored';
import type {Server} from '../../functions/src/core/server';
import {EMULATOR_ENV, PROJECT_ID} from '../emulators/addresses';
import {localVendors, SIGN_IN_SECRET} from './vendors';

Object.assign(process.env, EMULATOR_ENV);
const app = initializeApp({projectId: PROJECT_ID}, 'local');

/** Lets this process run the server's own code on the emulators' data. */
export const localServer: Server = {
  ...localVendors,
  db: getFirestore(app),
  auth: getAuth(app),
  clock: Date.now,
  secret: () => SIGN_IN_SECRET,
};

export async function read<Name extends CollectionName>(
  name: Name,
  id: string,
): Promise<Collections[Name] | null> {
  const snapshot = await localServer.db.collection(name).doc(id).get();
  return snapshot.exists ? (fromStored(snapshot) as Collections[Name]) : null;
}

/** The documents whose fields equal the given ones. */
export async function find<Name extends CollectionName>(
  name: Name,
  fields: Partial<Collections[Name]> = {},
): Promise<Collections[Name][]> {
  const query = Object.entries(fields).reduce<FirebaseFirestore.Query>(
    (narrowed, [field, value]) => narrowed.where(field, '==', value),
    localServer.db.collection(name),
  );
  return (await query.get()).docs.map(fromStored) as Collections[Name][];
}
