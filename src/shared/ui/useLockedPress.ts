import {useRef, useState} from 'react';
import {messageOf} from '../actions/failure';
import {toast} from './toast';

/**
 * Ignores further presses until the promise that a press returned has settled.
 * A failure that the caller left uncaught is shown, so that none is silent.
 */
export function useLockedPress(onPress?: () => unknown): {
  locked: boolean;
  press: () => void;
} {
  // State alone would let a second tap through before the next render.
  const running = useRef(false);
  const [locked, setLocked] = useState(false);

  function lock(on: boolean): void {
    running.current = on;
    setLocked(on);
  }

  function press(): void {
    const outcome = running.current ? undefined : onPress?.();
    if (outcome instanceof Promise) {
      lock(true);
      outcome
        .catch(error => toast(messageOf(error)))
        .finally(() => lock(false));
    }
  }

  return {locked, press};
}
