import {once} from 'es-toolkit';
import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {REGION} from '@domain/contract/callables';
import {ports, type FirebaseServices} from '../ports/ports';

export const firebase = once((): FirebaseServices => {
  const {backend, authPersistence} = ports();
  // Firestore logs each lost connection as an error; the Offline banner says it.
  setLogLevel('silent');
  const app = initializeApp(backend.options);
  const services = {
    auth: initializeAuth(app, {persistence: authPersistence}),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
  backend.connect?.(services);
  return services;
});
