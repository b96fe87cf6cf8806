import {providerShare} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {dayOf, weekOf} from '@domain/time';
import {plus, type Work} from '../core/work';
import {openDue} from './dues';

/** Books a completed order: its payout, the provider's totals, and any cash that they now owe. */
export function payOut(work: Work, order: Order, providerId: string): void {
  const {id: orderId, service, payMethod, fareEstimate: fare} = order;
  const amount = providerShare(fare);
  const createdAt = order.endedAt ?? work.now;
  const status = payMethod === 'cash' ? 'paid' : 'pending';
  work.change('orders', order, {fareFinal: fare});
  work.put('payouts', {
    id: orderId,
    orderId,
    providerId,
    service,
    payMethod,
    fare,
    amount,
    status,
    countedAs: status,
    createdAt,
  });

  const day = dayOf(createdAt);
  const week = weekOf(day);
  work.tally('earnings', `${providerId}_${week}`, {
    providerId,
    week,
    days: {[day]: {amount: plus(amount), jobs: plus(1)}},
  });

  if (payMethod === 'cash') {
    openDue(work, {
      id: `${orderId}:cash`,
      userId: providerId,
      orderId,
      kind: 'cash',
      amount: order.total - amount,
    });
  } else {
    work.tally('balances', providerId, {payouts: plus(amount)});
  }
}
