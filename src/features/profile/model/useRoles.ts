import {useNavigation} from '@react-navigation/native';
import {ROLES, type Role, type User} from '@domain/accounts/user';
import {
  PROVIDER_KINDS,
  standingOf,
  type ProviderKind,
} from '@domain/providers/provider';
import {switchRole, useRole} from '@/entities/account/model/account';
import {useOnlineKind, useProfiles} from '@/entities/provider/model/profiles';
import {STANDING_NAMES} from '@/entities/provider/model/standingWords';
import {ONLINE, useWaitingRequests, type News} from './news';

interface HeldRole {
  role: Role;
  standing?: string;
  news?: News;
}

interface Roles {
  current: Role;
  held: HeldRole[];
  /** The roles that this person may still apply for. */
  open: ProviderKind[];
  switchTo: (role: Role) => void;
  openDetails: (kind: ProviderKind) => void;
}

export function useRoles({roles}: User): Roles {
  const navigation = useNavigation();
  const profiles = useProfiles(state => state.profiles);
  const onlineAs = useOnlineKind();
  const waiting = useWaitingRequests();

  function standingIn(role: Role): string | undefined {
    if (role === 'customer' || !profiles) return undefined;
    const profile = profiles.find(({kind}) => kind === role);
    return profile
      ? STANDING_NAMES[standingOf(profile).status]
      : 'Details needed';
  }

  function newsIn(role: Role): News | undefined {
    if (role === 'owner') return waiting;
    return role === onlineAs ? ONLINE : undefined;
  }

  return {
    current: useRole(),
    held: ROLES.filter(role => roles.includes(role)).map(role => ({
      role,
      standing: standingIn(role),
      news: newsIn(role),
    })),
    open: PROVIDER_KINDS.filter(kind => !roles.includes(kind)),
    switchTo(role) {
      navigation.navigate('Main', {screen: 'Home'});
      switchRole(role);
    },
    openDetails: kind => navigation.navigate('Onboarding', {kind}),
  };
}
