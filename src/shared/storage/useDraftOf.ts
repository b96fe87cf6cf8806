import {isEqual, omit} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {createStore, type StoreApi} from 'zustand';
import type {KeptStore} from './keptStore';

export type Drafts<Values> = Partial<Record<string, Values>>;

export interface Draft<Values> {
  store: StoreApi<Values>;
  /** It opened on what was typed at an earlier visit. */
  restored: boolean;
  /** Goes back to the untouched values. */
  discard: () => void;
  /** Stops keeping it, once it has been sent. */
  forget: () => void;
}

/** One of many drafts of a form, such as one for each car. It is kept while it differs from `untouched`. */
export function useDraftOf<Values extends object>(
  drafts: KeptStore<Drafts<Values>>,
  key: string,
  untouched: () => Values,
): Draft<Values> {
  const [blank] = useState(untouched);
  const [store] = useState(() =>
    createStore<Values>(() => drafts.getState()[key] ?? blank),
  );
  const [restored, setRestored] = useState(() => key in drafts.getState());

  useEffect(
    () =>
      store.subscribe(values =>
        drafts.setState(
          all =>
            isEqual(values, blank) ? omit(all, [key]) : {...all, [key]: values},
          true,
        ),
      ),
    [store, drafts, key, blank],
  );

  return {
    store,
    restored,
    discard() {
      store.setState(blank, true);
      setRestored(false);
    },
    forget() {
      drafts.setState(all => omit(all, [key]), true);
      setRestored(false);
    },
  };
}
