import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ProviderKind} from '@domain/providers/provider';
import {switchRole} from '@/entities/account/model/account';
import {keptStore} from '@/shared/storage/keptStore';

/** Profile setup closes the moment the name is saved, so it leaves its next step here. */
export const firstOnboarding = keptStore<{kind: ProviderKind | null}>(
  {name: 'firstOnboarding', version: 1},
  {kind: null},
);

/** As the app opens, takes someone who signed up to earn on to Onboarding. */
export function useFirstOnboarding(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const {kind} = firstOnboarding.getState();
    if (kind) {
      firstOnboarding.setState({kind: null});
      switchRole(kind);
      navigation.navigate('Onboarding', {kind});
    }
  }, [navigation]);
}
