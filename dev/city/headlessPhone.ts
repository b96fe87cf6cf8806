import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {getAuth, signInWithCustomToken} from 'firebase/auth';
import {doc, getFirestore, setDoc, type Firestore} from 'firebase/firestore';
import {getFunctions, httpsCallable} from 'firebase/functions';
import {REGION, type Envelope} from '@domain/contract/callables';
import {toStored} from '@domain/records/stored';
import {emulatorBackend} from '../emulators/emulatorBackend';
import type {Call} from '../steps/call';

/** Reaches Firebase as the app does: through its SDK, signed in, under the rules. */
export interface HeadlessPhone {
  uid: string;
  db: Firestore;
  call: Call;
  /** Calls a function that need not be one of Chowk's own. */
  post(name: string, input?: object): Promise<{data: unknown}>;
  write<Stored extends {id: string}>(to: string, record: Stored): Promise<void>;
  switchOff(): Promise<void>;
}

export async function headlessPhone(
  token: string,
  backend = emulatorBackend(),
): Promise<HeadlessPhone> {
  const app = initializeApp(backend.options, randomUUID());
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app, REGION);
  backend.connect({auth, db, functions});
  const {uid} = (await signInWithCustomToken(auth, token)).user;
  const post: HeadlessPhone['post'] = (name, input) =>
    httpsCallable(functions, name)(input);

  return {
    uid,
    db,
    post,
    call: async (name, input) =>
      ((await post(name, input)).data as Envelope<typeof name>).reply,
    write: (to, {id, ...fields}) => setDoc(doc(db, to, id), toStored(fields)),
    switchOff: () => deleteApp(app),
  };
}
