import type {Backend, FirebaseServices} from '@/shared/ports/ports';
import {emulatorBackend} from '../../emulators/emulatorBackend';
import {thisPhone} from '../phoneAddress';

let announceStart: (services: FirebaseServices) => void;

/** Settles once the app has read what the phone kept, and turns to Firebase. */
export const started = new Promise<FirebaseServices>(resolve => {
  announceStart = resolve;
});

const emulators = emulatorBackend(thisPhone().link);

export const backend: Backend = {
  ...emulators,
  // Auth files a sign-in under the API key, so each phone in a tab gets its own.
  options: {...emulators.options, apiKey: thisPhone().id},
  connect(services) {
    emulators.connect(services);
    announceStart(services);
  },
};
