import {randomUUID} from 'node:crypto';
import {DAY, MINUTE} from '@domain/time';
import {edit} from '../platform';

const act = (day, action, target, more = {}) =>
  edit(day, 'operatorActions', randomUUID(), {
    action,
    target: target ?? '',
    ...more,
  });

const CHORES = [
  (day, dice) =>
    act(
      day,
      dice.any(['refund', 'Cancel ', 'complete']),
      dice.any(day.copy.all('orders').slice(-30))?.id,
    ),
  (day, dice) => act(day, 'settle', dice.any(day.copy.all('dues'))?.id),
  (day, dice) =>
    edit(day, 'config', 'rates', {
      taxiPerKmPaise: dice.any([1400, 1437, '1501', 14, 'lots']),
    }),
  async (day, dice) => {
    const payout = dice.any(day.copy.all('payouts'));
    return (
      payout &&
      edit(day, 'payouts', payout.id, {
        status: dice.any(['paid', 'Paid ', 'payed']),
      })
    );
  },
  async (day, dice) => {
    const {id} = dice.any(day.copy.all('providerProfiles'));
    await edit(day, 'providerProfiles', id, {status: 'suspended'});
    await day.sleep(2 * MINUTE);
    await edit(day, 'providerProfiles', id, {status: 'Approved'});
  },
];

export async function meddle(day) {
  const dice = day.dice.of('meddling');
  while (day.world.now < day.shiftsEndAt - 10 * MINUTE) {
    await dice.any(CHORES)(day, dice);
    await day.sleep(dice.between(0, 1) * MINUTE);
  }
}

export async function workTheQueue(day) {
  const dice = day.dice.of('queue');
  const handled = new Set();
  const next = () =>
    day.copy.all('operatorQueue').find(task => !handled.has(task));
  while (!day.over) {
    const task = await day.until(() => day.over || next(), DAY);
    handled.add(task);
    const id = task?.about?.split('/')[1];
    if (task?.kind === 'silent_trip' || task?.kind === 'overdue_rental') {
      const started = day.copy.get('orders', id).status === 'in_progress';
      await act(day, started && dice.chance(0.5) ? 'complete' : 'cancel', id);
    } else if (task?.kind === 'refused_step') {
      await act(day, 'compensate', id, {to: 'provider', rupees: 20});
    } else if (task?.kind === 'report') {
      await act(day, 'refund', day.copy.get('reports', id)?.orderId);
      await act(day, 'reply', id, {text: 'Sorry.'});
    }
  }
}
