import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {REGION} from '@domain/contract/callables';
import type {Backend} from '@/shared/ports/ports';
import {FIREBASE_OPTIONS, HOST, PORTS, PROJECT_ID} from './addresses';

export const emulatorBackend = (
  ports: Record<'auth' | 'firestore' | 'functions', number> = PORTS,
): Required<Backend> => ({
  options: FIREBASE_OPTIONS,
  functionsUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`,
  connect({auth, db, functions}) {
    connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, HOST, ports.firestore);
    connectFunctionsEmulator(functions, HOST, ports.functions);
  },
});
