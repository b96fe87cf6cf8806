import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {getAuth, signInWithCustomToken} from 'firebase/auth';
import {
  doc,
  getFirestore,
  onSnapshot,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import {getFunctions, httpsCallable} from 'firebase/functions';
import {REGION, type Envelope} from '@domain/contract/callables';
import type {Offer} from '@domain/orders/offer';
import type {LocationPing} from '@domain/orders/ping';
import {fromStored, toStored} from '@domain/records/stored';
import {askDesk} from '../desk/client';
import {emulatorBackend} from '../emulators/emulatorBackend';
import type {Call} from './people';

/** Reaches Firebase as the app does: through its SDK, signed in, under the rules. */
export interface HeadlessPhone {
  uid: string;
  call: Call;
  ping(ping: LocationPing): Promise<void>;
  onOffer(listener: (offer: Offer) => void): () => void;
  switchOff(): Promise<void>;
}

// A ping that races a cancellation is refused, which the SDK would log as an error.
setLogLevel('silent');

export async function headlessPhone(phone: string): Promise<HeadlessPhone> {
  const backend = emulatorBackend();
  const app = initializeApp(backend.options, randomUUID());
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app, REGION);
  backend.connect({auth, db, functions});
  const token = await askDesk('signInToken', phone);
  const {uid} = (await signInWithCustomToken(auth, token)).user;

  return {
    uid,
    async call(name, input) {
      const {data} = await httpsCallable(functions, name)(input);
      return (data as Envelope<typeof name>).reply;
    },
    ping: ({id, ...ping}) =>
      setDoc(doc(db, 'locationPings', id), toStored(ping)),
    onOffer: listener =>
      onSnapshot(doc(db, 'offers', uid), snapshot => {
        if (snapshot.exists()) {
          listener(fromStored(snapshot) as Offer);
        }
      }),
    switchOff: () => deleteApp(app),
  };
}
