import type {Preferences} from '@domain/accounts/user';
import {write} from '@/shared/firebase/write';
import {currentUid} from '../model/account';

export const savePreferences = (changes: Partial<Preferences>): Promise<void> =>
  write(writes => writes.update('users', currentUid(), changes));
