import {StackActions, useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import {earningsOf, type Order} from '@domain/orders/order';
import {statusWords} from '@/entities/order/model/statusWords';
import {UnsentNotice} from '@/entities/order/ui/UnsentNotice';
import {serverNow} from '@/shared/clock/serverClock';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

function outcomeOf(job: Order | null): ComponentProps<typeof EmptyState> {
  if (!job) {
    return {
      icon: 'account-switch-outline',
      title: 'This job is no longer yours',
      message:
        'Chowk is finding someone else for it. You are free for the next job.',
    };
  }
  return job.status === 'completed'
    ? {
        icon: 'check-decagram',
        tone: 'success',
        title: 'Job finished',
        message: `You earned ${formatRupees(earningsOf(job))}.`,
      }
    : {
        icon: 'close-circle-outline',
        tone: 'danger',
        title: 'Job cancelled',
        message: `${statusWords(job, 'provider', serverNow()).detail} You are free for the next job.`,
      };
}

/** With no job, it was released or given to someone else. */
export function JobOver({job}: {job: Order | null}): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button
          label="Back to Home"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Main', {screen: 'Home'}))
          }
        />
      }>
      <EmptyState {...outcomeOf(job)} />
      <UnsentNotice />
    </Screen>
  );
}
