import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {WorkerKind} from '@domain/providers/provider';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

const NEEDS: Record<WorkerKind, string> = {
  driver: 'Have your ID, driving licence and number plate at hand.',
  delivery:
    'Have your ID at hand, and your licence if you use a motor vehicle.',
};

export function NotYetApplied({kind}: {kind: WorkerKind}): ReactNode {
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
