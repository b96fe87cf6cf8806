import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStore} from '@/shared/ports/ports';

export const keychain: KeyValueStore = {
  async getItem(service) {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async setItem(service, value) {
    // A locked phone must renew its token to go on sending pings, and no backup
    // may carry that token to another phone.
    await setGenericPassword('chowk', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
