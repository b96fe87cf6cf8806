import type {Input, Reply} from '@domain/contract/callables';
import {Refusal} from '@domain/contract/refusal';
import type {Payment} from '@domain/ledger/ledger';
import {takesCash, type Order} from '@domain/orders/order';
import {startProblem} from '@domain/orders/scheduling';
import {atomically} from '../core/atomically';
import type {Handler} from '../core/server';
import type {Work} from '../core/work';
import {startSearch} from '../matching/dispatch';
import {ask, chargeFare, type OnPaid} from '../money/gateway';
import {checkRequestable, sendRequest} from '../rentals/requests';
import {outOfTurn} from './move';
import {orderOf} from './parties';
import {checkTotal} from './placeOrder';

const confirm: OnPaid = (work, order) =>
  order.service === 'rental'
    ? sendRequest(work, order)
    : startSearch(work, order, 'server');

/** Settles a charge or refund whose outcome is unknown. */
export function askAgain(work: Work, payment: Payment): void {
  ask(work, payment, confirm);
}

async function checkStillBookable(work: Work, order: Order): Promise<void> {
  if (
    order.scheduledAt !== null &&
    startProblem(order.service, order.scheduledAt, work.now)
  ) {
    throw new Refusal(
      'slot_lapsed',
      'The time that you chose is now too soon. Choose a later one.',
      'scheduledAt',
    );
  }
  if (order.service === 'rental') {
    await checkRequestable(work, order);
  }
}

async function pay(
  work: Work,
  uid: string,
  {orderId, method, total}: Input<'payOrder'>,
  onPaid: OnPaid,
): Promise<Order> {
  const [order, payment] = await Promise.all([
    orderOf(work, 'customer', uid, orderId),
    work.read('payments', orderId),
  ]);
  if (order.status !== 'awaiting_payment') {
    return order;
  }
  if (order.paymentState === 'charging') {
    if (method === 'cash') {
      throw new Refusal(
        'conflict',
        'Your online payment may still go through. You can choose cash once it has failed.',
      );
    }
    if (payment?.state === 'charging' && !payment.asking) {
      askAgain(work, payment);
    }
    return order;
  }

  checkTotal(order, total);
  await checkStillBookable(work, order);
  work.change('orders', order, {payMethod: method, paymentState: null});
  if (method === 'online') {
    if (!work.server.payments) {
      throw new Refusal('not_set_up', 'Chowk can’t take online payments yet.');
    }
    await chargeFare(work, order, onPaid);
  } else if (takesCash(order.service)) {
    await confirm(work, order);
  } else {
    throw new Refusal(
      'invalid',
      'Cash is for taxi and outstation trips only.',
      'method',
    );
  }
  return order;
}

function outcomeOf(order: Order): Reply<'payOrder'> {
  if (order.search) {
    return {outcome: 'confirmed'};
  }
  if (!order.open) {
    throw outOfTurn(order, 'customer');
  }
  return {outcome: order.paymentState === 'charging' ? 'unknown' : 'declined'};
}

export const payOrder: Handler<'payOrder'> = async (server, {uid}, input) => {
  // The gateway's answer is recorded by a step of its own.
  let paid: Order | undefined;
  const onPaid: OnPaid = (work, order) => {
    work.after(async () => (paid = order));
    return confirm(work, order);
  };
  const order = await atomically(server, work => pay(work, uid, input, onPaid));
  if (order.paymentState !== 'charging') {
    return outcomeOf(order);
  }
  return outcomeOf(
    paid ?? (await atomically(server, work => work.need('orders', order.id))),
  );
};
