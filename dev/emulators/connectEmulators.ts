import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseServices} from '@/shared/ports/ports';
import {HOST, PORTS} from './addresses';

export function connectEmulators(
  {auth, db, functions}: FirebaseServices,
  ports: Record<'auth' | 'firestore' | 'functions', number> = PORTS,
): void {
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
