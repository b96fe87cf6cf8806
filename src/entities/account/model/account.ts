import type {Role, User} from '@domain/accounts/user';
import {PROVIDER_KINDS, type ProviderKind} from '@domain/providers/provider';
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

export const earningRoleAmong = (roles: readonly Role[]): ProviderKind | null =>
  PROVIDER_KINDS.find(kind => roles.includes(kind)) ?? null;

/** Someone who earns with Chowk signs in to their work, and not to booking. */
export function receiveUser(user: User): void {
  useAccount.setState(({user: known, role}) => ({
    user,
    role:
      known || role !== 'customer'
        ? role
        : (earningRoleAmong(user.roles) ?? role),
  }));
}
