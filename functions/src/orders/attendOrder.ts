import {lastHeardAt} from '@domain/orders/cancellation';
import type {Order} from '@domain/orders/order';
import {DAY, formatMinutes, MINUTE} from '@domain/time';
import type {Work} from '../core/work';
import {dispatch} from '../matching/dispatch';
import {clearTask, raiseTask} from '../operator/queue';
import {lastPingAt} from './latestPing';
import {move} from './move';

export const WORRYING_SILENCE = 30 * MINUTE;

/** Silence takes no job away, but the operator hears of a long one. */
async function listenForSilence(work: Work, order: Order): Promise<void> {
  // On a trip of several days the phone may well be off all night.
  const allowed =
    order.service === 'outstation' && order.status === 'in_progress'
      ? DAY
      : WORRYING_SILENCE;
  const pingedAt = await lastPingAt(work, order);
  const worryAt = lastHeardAt(order, pingedAt) + allowed;
  const about = `orders/${order.id}`;
  if (work.now < worryAt) {
    clearTask(work, 'silent_trip', about);
    work.change('orders', order, {dueAt: worryAt});
  } else {
    const todo = `The provider has been silent for over ${formatMinutes(allowed / MINUTE)}. Call both sides (see orderContacts), then cancel or complete the order if it can't go on.`;
    await raiseTask(work, 'silent_trip', about, todo);
    work.change('orders', order, {dueAt: work.now + WORRYING_SILENCE});
  }
}

async function attendRental(work: Work, order: Order): Promise<void> {
  if (order.status === 'searching') {
    await move(work, order, 'no_provider', 'server', {ending: 'expired'});
    return;
  }
  const missed = order.status === 'assigned' ? 'handed over' : 'returned';
  await raiseTask(
    work,
    'overdue_rental',
    `orders/${order.id}`,
    `The rental's time is over and the car was not ${missed}. Call both sides (see orderContacts), then cancel or complete the order.`,
  );
  work.change('orders', order, {dueAt: null});
}

/** Does what an order's `dueAt` stands for in its present status. */
export async function attendOrder(work: Work, order: Order): Promise<void> {
  if (order.status === 'awaiting_payment') {
    await move(work, order, 'cancelled', 'server', {ending: 'unpaid'});
  } else if (order.service === 'rental') {
    await attendRental(work, order);
  } else if (order.status === 'searching') {
    await dispatch(work, order);
  } else {
    await listenForSilence(work, order);
  }
}
