import {clamp, delay, noop} from 'es-toolkit';
import {SECOND} from '@domain/time';

interface Link {
  /** Whether the stream answers. On a dead connection it may never settle. */
  probe(): Promise<boolean>;
  /** Whether a request of its own gets through. This too may never settle. */
  reach(): Promise<boolean>;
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

const PATIENCE = {
  usual: 4 * SECOND,
  brief: SECOND,
  restart: 5 * SECOND,
  most: 40 * SECOND,
};
const BEFORE_BANNER = 3 * SECOND;

/** Each try waits a quarter of the outage so far, so a short cut is mended fast. */
const backoff = (outage: number): number =>
  clamp(outage / 4, SECOND, 20 * SECOND);

export function createRecovery({
  probe,
  reach,
  restart,
  report,
}: Link): Recovery {
  let current: AbortController | null = null;

  function stop(): void {
    current?.abort();
    current = null;
  }

  function heard(): void {
    stop();
    report(true);
  }

  /** Tries overlap, so that a slow answer counts as well as a quick one. */
  async function untilReached(signal: AbortSignal): Promise<void> {
    const since = Date.now();
    let reached = false;
    let wake = noop;
    while (!reached) {
      reach().then(through => (reached ||= through) && wake());
      await new Promise<void>((resolve, reject) => {
        wake = resolve;
        delay(backoff(Date.now() - since), {signal}).then(resolve, reject);
      });
    }
  }

  /** It ends when an answer, however late, aborts it. */
  async function mend(patience: number, signal: AbortSignal): Promise<void> {
    const listen = (most: number): Promise<void> => {
      probe().then(answered => answered && !signal.aborted && heard());
      return delay(most, {signal});
    };
    delay(patience + BEFORE_BANNER, {signal}).then(() => report(false), noop);
    if (patience > 0) {
      await listen(patience);
      await untilReached(signal);
    }
    // A restart throws away a stream that may be just slow, so each gets longer.
    for (let most = PATIENCE.restart; !signal.aborted; most *= 2) {
      await restart();
      await listen(Math.min(most, PATIENCE.most));
      await untilReached(signal);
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
