import type {KeyValueStore} from '@/shared/ports/ports';
import {thisPhone} from '../phoneAddress';

/** A part of the tab's storage that only this phone uses. It outlasts a reload. */
export function phoneStorage(): KeyValueStore {
  const prefix = `${thisPhone().id}/storage/`;
  return {
    getItem: async key => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => sessionStorage.removeItem(prefix + key),
  };
}
