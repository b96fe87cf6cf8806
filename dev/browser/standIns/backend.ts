import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Backend, FirebaseServices} from '@/shared/ports/ports';
import {FIREBASE_OPTIONS, HOST} from '../../emulators/addresses';
import {thisPhone} from '../phoneAddress';

let announceStart: (services: FirebaseServices) => void;

/** Settles once the app has read what the phone kept, and turns to Firebase. */
export const started = new Promise<FirebaseServices>(resolve => {
  announceStart = resolve;
});

export const backend: Backend = {
  // Auth files a sign-in under the API key, so each phone in a tab gets its own.
  options: {...FIREBASE_OPTIONS, apiKey: thisPhone().id},
  connect({auth, db, functions}) {
    const {link} = thisPhone();
    connectAuthEmulator(auth, `http://${HOST}:${link.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, HOST, link.firestore);
    connectFunctionsEmulator(functions, HOST, link.functions);
    announceStart({auth, db, functions});
  },
};
