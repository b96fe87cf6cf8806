import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import type {Server} from '../../functions/src/core/server';
import {Work} from '../../functions/src/core/work';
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

/** More documents than any collection on the emulators holds. */
const ALL = 1_000_000;

export const read: Work['read'] = (name, id) =>
  new Work(localServer).read(name, id);

export const find = <Name extends CollectionName>(
  name: Name,
  equal: Partial<Collections[Name]> = {},
): Promise<Collections[Name][]> => new Work(localServer).find(name, equal, ALL);
