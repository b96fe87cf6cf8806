import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import type {CollectionName, Collections} from '@domain/records/collections';
import {useOnline} from '../connectivity/connectivity';
import {watchDoc, watchQuery, type Stop} from './listen';
import type {Query} from './query';

/** `offline` is `loading` with no network: it goes on by itself when that returns. */
export type LoadStatus = 'loading' | 'offline' | 'failed' | 'ready';

export interface Live<Value> {
  /** Undefined until it is `ready`. */
  data: Value | undefined;
  status: LoadStatus;
  retry: () => void;
}

/** Listens while mounted, afresh whenever the key changes, and not while it is null. */
export function useLive<Value>(
  key: string | null,
  watch: (onValue: (value: Value) => void, onError: () => void) => Stop,
): Live<Value> {
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{
    key: string;
    status: LoadStatus;
    data?: Value;
  }>();
  const start = useEffectEvent(watch);

  useEffect(() => {
    if (key === null) {
      return;
    }
    const stop = start(
      data => setAnswer({key, status: 'ready', data}),
      () => setAnswer({key, status: 'failed'}),
    );
    return () => {
      stop();
      setAnswer(undefined);
    };
  }, [key, tries]);

  const retry = useCallback(() => setTries(count => count + 1), []);
  return answer?.key === key
    ? {data: answer.data, status: answer.status, retry}
    : {data: undefined, status: online ? 'loading' : 'offline', retry};
}

/** Its data is null for a document that doesn't exist, or is not this person's. */
export function useLiveDoc<Name extends CollectionName>(
  from: Name,
  id: string | null,
): Live<Collections[Name] | null> {
  return useLive(id ? `${from}/${id}` : null, (onValue, onError) =>
    watchDoc(from, id as string, onValue, onError),
  );
}

export function useLiveQuery<Name extends CollectionName>(
  query: Query<Name> | null,
): Live<Collections[Name][]> {
  return useLive(query && JSON.stringify(query), (onValue, onError) =>
    watchQuery(query as Query<Name>, onValue, onError),
  );
}
