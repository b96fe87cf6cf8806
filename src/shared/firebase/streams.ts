import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type FirestoreError,
} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import {firebase} from './client';

export const isDenied = (error: unknown): boolean =>
  (error as Partial<FirestoreError>).code === 'permission-denied';

/**
 * Whether the listeners' stream carries an answer. The rules refuse this
 * document, and a refusal is an answer that is not billed.
 */
export const probeStream = (): Promise<boolean> =>
  getDocFromServer(doc(firebase().db, 'probes/stream')).then(
    () => true,
    isDenied,
  );

export const reachServer = (): Promise<boolean> =>
  httpsCallable(firebase().functions, 'hello')().then(
    () => true,
    () => false,
  );

/** Left to itself, the SDK takes half a minute to give up on a dead stream. */
export async function restartStreams(): Promise<void> {
  await disableNetwork(firebase().db);
  await enableNetwork(firebase().db);
}
