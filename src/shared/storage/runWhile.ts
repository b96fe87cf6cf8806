import type {StoreApi} from 'zustand';

/** Runs a task while a store holds a value for it, and afresh when that value changes. */
export function runWhile<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | null,
  start: (value: Value) => () => void,
): () => void {
  let current: Value | null = null;
  let stop: (() => void) | undefined;

  function follow(value: Value | null): void {
    if (value !== current) {
      current = value;
      stop?.();
      stop = value === null ? undefined : start(value);
    }
  }

  const unsubscribe = store.subscribe(state => follow(select(state)));
  follow(select(store.getState()));
  return () => {
    unsubscribe();
    follow(null);
  };
}
