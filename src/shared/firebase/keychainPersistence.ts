import {noop} from 'es-toolkit';
import type {Persistence} from 'firebase/auth';
import type {KeyValueStore} from '../ports/ports';

/** What `getReactNativePersistence` returns, which Auth's browser build leaves out. */
export function keychainPersistence(keychain: KeyValueStore): Persistence {
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';
    _isAvailable = async () => true;
    _set = (key: string, value: unknown) =>
      keychain.setItem(key, JSON.stringify(value));
    _get = async (key: string) =>
      JSON.parse((await keychain.getItem(key)) ?? 'null');
    _remove = (key: string) => keychain.removeItem(key);
    _addListener = noop;
    _removeListener = noop;
  };
}
