import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {messageOf} from './failure';

export interface Action<Args extends unknown[] = []> {
  /** Resolves to whether it succeeded, and never rejects. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, as a sentence. */
  error: string | null;
  /** What the last run threw. */
  failure: unknown;
  reset: () => void;
}

/** Something that a button does. Until it settles, a second tap does nothing. */
export function useAction<Args extends unknown[] = []>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const locked = useRef(false);
  const latest = useRef(perform);
  useLayoutEffect(() => {
    latest.current = perform;
  });

  const run = useCallback(async (...args: Args) => {
    if (locked.current) {
      return false;
    }
    locked.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await latest.current(...args);
      return true;
    } catch (thrown) {
      setFailure(thrown);
      return false;
    } finally {
      locked.current = false;
      setBusy(false);
    }
  }, []);
  const reset = useCallback(() => setFailure(null), []);

  return {
    run,
    busy,
    error: failure ? messageOf(failure) : null,
    failure,
    reset,
  };
}
