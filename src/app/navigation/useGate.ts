import {useAccount} from '@/entities/account/model/account';

/** The screen that stands between a person and the app, if any does. */
export type Gate = 'SignIn' | 'AccountLoading' | 'ProfileSetup' | 'open';

export const useGate = (): Gate =>
  useAccount(({uid, user}) => {
    if (!uid) {
      return 'SignIn';
    }
    if (!user) {
      return 'AccountLoading';
    }
    return user.name ? 'open' : 'ProfileSetup';
  });
