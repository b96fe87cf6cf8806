import {useEffect, useState} from 'react';
import type {Instant} from '@domain/time';
import {serverNow} from './serverClock';

/** The server's time, drawn again every so often. Use it in the smallest part that needs it. */
export function useNow(everyMs: number): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
