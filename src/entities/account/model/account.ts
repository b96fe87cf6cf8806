import type {Role, User} from '@domain/accounts/user';
import {keptStore} from '@/shared/storage/keptStore';

interface Account {
  /** Null while signed out. */
  uid: string | null;
  /** Null until the server first sends it. */
  user: User | null;
  /** The role whose screens are showing. */
  role: Role;
  /** Whose drafts and unsent work the phone holds; it outlasts a sign-in that lapses. */
  keptFor: string | null;
}

export const useAccount = keptStore<Account>(
  {name: 'account', version: 1},
  {uid: null, user: null, role: 'customer', keptFor: null},
);

/** For screens behind the sign-in. It is empty only as they close. */
export const useUid = (): string => useAccount(({uid}) => uid ?? '');
export const currentUid = (): string => useAccount.getState().uid ?? '';

export const useUser = (): User | null => useAccount(({user}) => user);
export const useRole = (): Role => useAccount(({role}) => role);

export function switchRole(role: Role): void {
  useAccount.setState({role});
}
