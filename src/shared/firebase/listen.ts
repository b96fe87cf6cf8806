import {isEqual} from 'es-toolkit';
import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {fromStored} from '@domain/records/stored';
import {SECOND} from '@domain/time';
import {connection} from '../connectivity/connectivity';
import {firebase} from './client';
import {toFirestoreQuery, type Query} from './query';
import {contentOf} from './read';
import {isDenied} from './streams';

export type Stop = () => void;

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

const WITH_METADATA = {includeMetadataChanges: true};
const FIRST_ANSWER = 8 * SECOND;
const AFTER_FAILURE = 10 * SECOND;

/**
 * Passes on each change, from the server's first answer on. Before that the
 * SDK has only its empty cache, which must not replace what the phone kept.
 */
function listen<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  subscribe: (
    next: (snapshot: Snapshot) => void,
    fail: (error: Error) => void,
  ) => Stop,
  read: (snapshot: Snapshot) => Value,
  onValue: (value: Value) => void,
  onError: (error: Error) => void,
): Stop {
  let last: Value | undefined;
  let current = false;
  const late = setTimeout(connection.check, FIRST_ANSWER);
  const unsubscribe = subscribe(
    snapshot => {
      const wasCurrent = current;
      current = !snapshot.metadata.fromCache;
      if (last === undefined && !current) {
        return;
      }
      clearTimeout(late);
      if (last !== undefined && current !== wasCurrent) {
        (current ? connection.heard : connection.check)();
      }
      const value = read(snapshot);
      if (!isEqual(value, last)) {
        last = value;
        onValue(value);
      }
    },
    error => {
      clearTimeout(late);
      onError(error);
    },
  );
  return stopAll(unsubscribe, () => clearTimeout(late));
}

/** The SDK ends a listener that fails, and one behind the screens has no Retry button. */
function persistently(watch: (onError: () => void) => Stop): Stop {
  let stop = watch(pause);
  function pause(): void {
    const timer = setTimeout(() => (stop = watch(pause)), AFTER_FAILURE);
    stop = () => clearTimeout(timer);
  }
  return () => stop();
}

/**
 * Gives null for a document that doesn't exist, or is not this person's to read.
 * With no `onError`, it starts again after a failure.
 */
export function watchDoc<Name extends CollectionName>(
  from: Name,
  id: string,
  onValue: (value: Collections[Name] | null) => void,
  onError?: (error: Error) => void,
): Stop {
  if (!onError) {
    return persistently(fail => watchDoc(from, id, onValue, fail));
  }
  return listen<DocumentSnapshot, Collections[Name] | null>(
    (next, fail) =>
      onSnapshot(doc(firebase().db, from, id), WITH_METADATA, next, fail),
    contentOf,
    onValue,
    error => (isDenied(error) ? onValue(null) : onError(error)),
  );
}

/** With no `onError`, it starts again after a failure. */
export function watchQuery<Name extends CollectionName>(
  query: Query<Name>,
  onValue: (items: Collections[Name][]) => void,
  onError?: (error: Error) => void,
): Stop {
  if (!onError) {
    return persistently(fail => watchQuery(query, onValue, fail));
  }
  return listen<QuerySnapshot, Collections[Name][]>(
    (next, fail) =>
      onSnapshot(toFirestoreQuery(query), WITH_METADATA, next, fail),
    snapshot => snapshot.docs.map(fromStored) as Collections[Name][],
    onValue,
    onError,
  );
}
