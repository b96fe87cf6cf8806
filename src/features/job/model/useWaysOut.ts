import {StackActions, useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {awaitsPickup} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import {formatTime, SECOND} from '@domain/time';
import {useNow} from '@/shared/clock/useNow';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import type {IconName} from '@/shared/ui/Icon';
import {toast} from '@/shared/ui/toast';

interface WayOut {
  icon: IconName;
  title: string;
  /** When to choose it. */
  when: string;
  /** What follows from it. */
  outcome: string;
  /** Why it can't be done yet. */
  obstacle: string | null;
  take: () => unknown;
}

/** What a provider can do when a job can't go on as booked. */
export function useWaysOut(
  job: Order,
  returning: boolean,
  setReturning: (returning: boolean) => void,
): WayOut[] {
  const navigation = useNavigation();
  const now = useNow(5 * SECOND);
  const unreachable = useOnline() ? null : 'This needs a connection.';
  const {id: orderId, status, noShowAt} = job;
  const tooSoon =
    noShowAt && now < noShowAt
      ? `Please wait until ${formatTime(noShowAt)}.`
      : null;
  const carrying = status === 'in_progress' && job.service === 'courier';

  return compact<WayOut | false>([
    status === 'arrived' && {
      icon: 'account-clock-outline',
      title: 'Report a no-show',
      when: 'Nobody came within 10 minutes',
      outcome:
        'The order is cancelled. The customer pays a fee, and you earn nothing, so try calling them first.',
      obstacle: tooSoon ?? unreachable,
      take: () => call('reportNoShow', {orderId}),
    },
    awaitsPickup(job) && {
      icon: 'exit-run',
      title: 'Release job',
      when: 'You can’t do this pick-up',
      outcome: 'The job goes to someone else, and you earn nothing for it.',
      obstacle: unreachable,
      async take() {
        await call('releaseJob', {orderId});
        toast('You released the job.');
        navigation.dispatch(StackActions.popToTop());
      },
    },
    carrying &&
      !returning && {
        icon: 'keyboard-return',
        title: 'Return to sender',
        when: 'Nobody takes the parcel',
        outcome:
          'The pick-up becomes your next stop. Try calling the recipient first.',
        obstacle: null,
        take: () => setReturning(true),
      },
    carrying &&
      returning && {
        icon: 'package-variant-closed-check',
        title: 'Deliver after all',
        when: 'The recipient has turned up',
        outcome: 'The drop-off becomes your next stop again.',
        obstacle: null,
        take: () => setReturning(false),
      },
  ]);
}
