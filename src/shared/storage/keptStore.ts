import {noop} from 'es-toolkit';
import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import {ports} from '../ports/ports';

export type KeptStore<State> = UseBoundStore<StoreApi<State>>;

interface Keeping<State> {
  name: string;
  /** Raise it when the state changes shape, and say in `migrate` how the old becomes the new. */
  version: number;
  migrate?: (kept: unknown, version: number) => State;
  /** For what belongs to the phone rather than to the account, such as the theme. */
  survivesSignOut?: boolean;
}

const INDEX = 'kept';
const OF_ACCOUNT = 'account.';
const OF_PHONE = 'phone.';

// Metro loads a module when it is first used, so a store may be made long after
// start-up, or never. With all that was kept read into this copy at the start,
// a late store still opens at once, and signing out clears one never loaded.
const copy = new Map<string, string>();
const stores = new Map<string, {open(): unknown; reset(): void}>();
let opened = false;

const writeIndex = (): Promise<void> =>
  ports().storage.setItem(INDEX, [...copy.keys()].join('\n'));

const writeThrough: StateStorage = {
  getItem: key => copy.get(key) ?? null,
  setItem(key, value) {
    const before = copy.get(key);
    if (!opened || before === value) {
      return;
    }
    copy.set(key, value);
    // On a full disk the app goes on from memory.
    Promise.all([
      before === undefined && writeIndex(),
      ports().storage.setItem(key, value),
    ]).catch(noop);
  },
  removeItem(key) {
    copy.delete(key);
    return ports().storage.removeItem(key);
  },
};

/** A store of plain JSON data that outlasts a restart. Change it with `setState`. */
export function keptStore<State extends object>(
  {name, version, migrate, survivesSignOut = false}: Keeping<State>,
  initialState: State,
): KeptStore<State> {
  const key = (survivesSignOut ? OF_PHONE : OF_ACCOUNT) + name;
  const store = create<State>()(
    persist(() => initialState, {
      name: key,
      version,
      migrate,
      storage: createJSONStorage(() => writeThrough),
    }),
  );
  stores.set(key, {
    open: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Fills every kept store, made now or later. Await it once, before the first screen. */
export async function openKeptStores(): Promise<void> {
  const read = (key: string): Promise<string | null> =>
    ports()
      .storage.getItem(key)
      .catch(() => null);
  const keys = (await read(INDEX))?.split('\n').filter(Boolean) ?? [];
  await Promise.all(
    keys.map(async key => {
      const value = await read(key);
      if (value !== null) {
        copy.set(key, value);
      }
    }),
  );
  opened = true;
  stores.forEach(store => store.open());
}

/** Forgets all that the phone kept for the account. */
export async function clearKeptStores(): Promise<void> {
  const ofAccount = (key: string): boolean => key.startsWith(OF_ACCOUNT);
  stores.forEach((store, key) => ofAccount(key) && store.reset());
  await Promise.all(
    [...copy.keys()].filter(ofAccount).map(writeThrough.removeItem),
  );
}
