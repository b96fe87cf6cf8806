import {noop} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {SECOND} from '@domain/time';
import {isRefusal} from '../actions/failure';
import type {KeyValueStore} from '../ports/ports';
import {laneOf, nextBatch, withItem, type Batch, type Item} from './items';

export interface Refused {
  item: Item;
  /** The server's reason, as a sentence. */
  message: string;
}

export interface OutboxState {
  waiting: Item[];
  /** Kept until the user has seen why. */
  refused: Refused[];
}

interface Outbox {
  store: StoreApi<OutboxState>;
  /** Reads what an earlier run left, and sends until `stop`. */
  start(): Promise<void>;
  stop(): void;
  /** Resolves once the item is stored. It rejects only if its attachment can't be. */
  add(item: Item, attachment?: string): Promise<void>;
  /** Tries again now, whatever the backoff. */
  flush(): void;
  dismiss(id: string): void;
  clear(): Promise<void>;
}

interface Parts {
  storage: KeyValueStore;
  /** A `Refusal` drops the batch; any other error keeps it for another try. */
  send(batch: Batch, attachment: string | null): Promise<unknown>;
}

const KEY = 'outbox.1';
const EMPTY: OutboxState = {waiting: [], refused: []};
const MOST_REFUSED = 20;

// A photo is stored apart, or each ping would write it out again.
const attachmentKey = (item: Item): string => `${KEY}.${item.id}`;

const backoff = (failures: number): number =>
  Math.min(SECOND * 2 ** failures, 30 * SECOND);

export function createOutbox({storage, send}: Parts): Outbox {
  const store = createStore(() => EMPTY);
  const sending = new Set<string>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();
  let running = false;
  let opening: Promise<void> | undefined;

  const open = (): Promise<void> =>
    (opening ??= storage
      .getItem(KEY)
      .then(kept => store.setState(kept ? JSON.parse(kept) : EMPTY))
      .catch(noop));

  /** On a full disk the items still go, from memory. */
  function change(
    update: (state: OutboxState) => Partial<OutboxState>,
  ): Promise<void> {
    store.setState(update);
    return storage.setItem(KEY, JSON.stringify(store.getState())).catch(noop);
  }

  async function remove(items: Item[], refused: Refused[]): Promise<void> {
    const gone = new Set(items);
    await change(({waiting}) => ({
      waiting: waiting.filter(item => !gone.has(item)),
      refused: refused.slice(-MOST_REFUSED),
    }));
    for (const photo of items.filter(item => item.kind === 'photo')) {
      await storage.removeItem(attachmentKey(photo)).catch(noop);
    }
  }

  async function deliver(batch: Batch): Promise<void> {
    const [item] = batch;
    const news: Refused[] = [];
    try {
      await send(
        batch,
        item.kind === 'photo'
          ? await storage.getItem(attachmentKey(item))
          : null,
      );
    } catch (error) {
      // Work done before a sign-in lapsed still counts after the next one.
      if (!isRefusal(error) || error.reason === 'signed_out') {
        throw error;
      }
      // A refused ping only means that its job is over, which the order says.
      if (item.kind !== 'ping' && store.getState().waiting.includes(item)) {
        news.push({item, message: error.message});
      }
    }
    await remove(batch, [...store.getState().refused, ...news]);
  }

  async function drain(lane: string, failures = 0): Promise<void> {
    const batch = nextBatch(store.getState().waiting, lane);
    if (!batch || !running || sending.has(lane) || resting.has(lane)) {
      return;
    }
    sending.add(lane);
    try {
      await deliver(batch);
    } catch {
      const tryAgain = (): void => {
        resting.delete(lane);
        drain(lane, failures + 1);
      };
      resting.set(lane, setTimeout(tryAgain, backoff(failures)));
    }
    sending.delete(lane);
    drain(lane);
  }

  function flush(): void {
    resting.forEach(timer => clearTimeout(timer));
    resting.clear();
    new Set(store.getState().waiting.map(laneOf)).forEach(lane => drain(lane));
  }

  return {
    store,
    flush,
    async start() {
      running = true;
      await open();
      flush();
    },
    stop() {
      running = false;
      flush();
    },
    async add(item, attachment) {
      await open();
      if (attachment !== undefined) {
        await storage.setItem(attachmentKey(item), attachment);
      }
      if (!store.getState().waiting.some(({id}) => id === item.id)) {
        await change(({waiting}) => ({waiting: withItem(waiting, item)}));
        drain(laneOf(item));
      }
    },
    dismiss: id =>
      change(({refused}) => ({
        refused: refused.filter(({item}) => item.id !== id),
      })),
    async clear() {
      await open();
      await remove(store.getState().waiting, []);
    },
  };
}
