import type {Backend, FirebaseServices} from '@/shared/ports/ports';
import {FIREBASE_OPTIONS} from '../../emulators/addresses';
import {connectEmulators} from '../../emulators/connectEmulators';
import {thisPhone} from '../phoneAddress';

let announceStart: (services: FirebaseServices) => void;

/** Settles once the app has read what the phone kept, and turns to Firebase. */
export const started = new Promise<FirebaseServices>(resolve => {
  announceStart = resolve;
});

export const backend: Backend = {
  // Auth files a sign-in under the API key, so each phone in a tab gets its own.
  options: {...FIREBASE_OPTIONS, apiKey: thisPhone().id},
  connect(services) {
    connectEmulators(services, thisPhone().link);
    announceStart(services);
  },
};
