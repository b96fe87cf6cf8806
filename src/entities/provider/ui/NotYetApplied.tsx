import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {ProviderKind} from '@domain/providers/provider';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

const NEEDS: Record<ProviderKind, string> = {
  driver: 'Have your ID, driving licence and number plate at hand.',
  delivery:
    'Have your ID at hand, and your licence if you use a motor vehicle.',
  owner: 'Have your ID, driving licence and first car’s number plate at hand.',
};

export function NotYetApplied({kind}: {kind: ProviderKind}): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button
          label="Add your details"
          onPress={() => navigation.navigate('Onboarding', {kind})}
        />
      }>
      <EmptyState
        icon="card-account-details-outline"
        title="Finish signing up"
        message={`${NEEDS[kind]} Once approved, you can start earning.`}
      />
    </Screen>
  );
}
