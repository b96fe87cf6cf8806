import {clamp, delay, noop, withTimeout} from 'es-toolkit';
import {SECOND} from '@domain/time';

interface Link {
  /** Whether the server answers. On a dead connection it may never settle. */
  probe(): Promise<boolean>;
  restart(): Promise<void>;
  report(answering: boolean): void;
}

interface Recovery {
  /** Something is late or failed: probe, and restart only if that goes unanswered. */
  check(): void;
  /** The same, at once and with little patience, whatever the backoff. */
  checkNow(): void;
  /** Restart without asking first. */
  reconnect(): void;
  /** The server was heard from, so there is nothing to mend. */
  heard(): void;
  stop(): void;
}

const PATIENCE = {usual: 4 * SECOND, brief: SECOND, restart: 3 * SECOND};

/** Each try waits a quarter of the outage so far, so a short cut is mended fast. */
const backoff = (outage: number): number =>
  clamp(outage / 4, SECOND, 20 * SECOND);

export function createRecovery({probe, restart, report}: Link): Recovery {
  let current: AbortController | null = null;

  const answers = (patience: number): Promise<boolean> =>
    withTimeout(probe, patience).catch(() => false);

  function stop(): void {
    current?.abort();
    current = null;
  }

  function heard(): void {
    stop();
    report(true);
  }

  async function mend(patience: number, signal: AbortSignal): Promise<void> {
    let answered = patience > 0 && (await answers(patience));
    const since = Date.now();
    while (!answered && !signal.aborted) {
      const wait = backoff(Date.now() - since);
      const nextTryAt = Date.now() + wait;
      await restart();
      answered = await answers(Math.max(wait, PATIENCE.restart));
      if (!answered && !signal.aborted) {
        report(false);
        await delay(clamp(nextTryAt - Date.now(), 0, wait), {signal});
      }
    }
    if (!signal.aborted) {
      heard();
    }
  }

  function begin(patience: number): void {
    stop();
    current = new AbortController();
    mend(patience, current.signal).catch(noop);
  }

  return {
    check() {
      if (!current) {
        begin(PATIENCE.usual);
      }
    },
    checkNow: () => begin(current ? 0 : PATIENCE.brief),
    reconnect: () => begin(0),
    heard,
    stop,
  };
}
