import {useLayoutEffect, useState} from 'react';
import {ROLE_NAMES} from '@domain/accounts/user';
import type {ProviderProfile} from '@domain/providers/provider';
import {switchRole} from '@/entities/account/model/account';
import {useProfile, useStanding} from '@/entities/provider/model/profiles';
import type {ScreenProps} from '@/shared/navigation/routes';

interface Onboarding {
  /** Null before the first application, and undefined until that is known. */
  profile: ProviderProfile | null | undefined;
  showsForm: boolean;
  edit: () => void;
  stopEditing: () => void;
  goHome: () => void;
}

export function useOnboarding({
  navigation,
  route,
}: ScreenProps<'Onboarding'>): Onboarding {
  const {kind} = route.params;
  const standing = useStanding(kind);
  const [editing, setEditing] = useState(false);
  useLayoutEffect(
    () => navigation.setOptions({title: `${ROLE_NAMES[kind]} details`}),
    [navigation, kind],
  );

  return {
    profile: useProfile(kind),
    showsForm: editing || standing === null || standing?.status === 'rejected',
    edit: () => setEditing(true),
    stopEditing: () => setEditing(false),
    goHome() {
      switchRole(kind);
      navigation.popTo('Main', {screen: 'Home'});
    },
  };
}
