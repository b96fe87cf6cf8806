import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Backend} from '@/shared/ports/ports';
import {FIREBASE_OPTIONS, HOST} from '../../emulators/addresses';
import {thisPhone} from '../phoneAddress';

export const backend: Backend = {
  options: FIREBASE_OPTIONS,
  connect({auth, db, functions}) {
    const {link} = thisPhone();
    connectAuthEmulator(auth, `http://${HOST}:${link.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, HOST, link.firestore);
    connectFunctionsEmulator(functions, HOST, link.functions);
  },
};
