import {withTimeout} from 'es-toolkit';
import {feeId, type Payment} from '@domain/ledger/ledger';
import type {Paise} from '@domain/money';
import type {Order, PaymentState} from '@domain/orders/order';
import {MINUTE, SECOND} from '@domain/time';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {clearTask, raiseTask} from '../operator/queue';
import type {ChargeResult} from '../vendors/paymentGateway';
import {oweFee} from './dues';

const PATIENCE = 8 * SECOND;
/** Longer than a callable can live, so whoever takes over knows that the last asker is gone. */
const TURN = 40 * SECOND;
const TRIES_BEFORE_OPERATOR = 5;

const pauseAfter = (tries: number): number =>
  Math.min(5 * SECOND * 2 ** tries, 10 * MINUTE);

type Outcome = ChargeResult | {status: 'refunded' | 'unknown'};

/** What a fare's successful charge leads to, in the step that records it. */
export type OnPaid = (work: Work, order: Order) => Promise<void>;

function setState(
  work: Work,
  order: Order,
  payment: Payment,
  state: PaymentState,
): void {
  if (payment.tries >= TRIES_BEFORE_OPERATOR) {
    clearTask(work, 'stuck_payment', `payments/${payment.id}`);
  }
  work.change('payments', payment, {
    state,
    asking: false,
    tries: 0,
    dueAt: null,
  });
  work.change(
    'orders',
    order,
    payment.id === order.id
      ? {paymentState: state, paymentId: payment.paymentId}
      : {fee: {amount: payment.amount, state}},
  );
}

async function put(
  {payments}: Server,
  {id, amount, paymentId}: Payment,
): Promise<Outcome> {
  if (!payments) {
    return {status: 'unknown'};
  }
  if (paymentId === null) {
    return payments.charge(id, amount);
  }
  await payments.refund(paymentId);
  return {status: 'refunded'};
}

async function tryLater(work: Work, payment: Payment): Promise<void> {
  const tries = payment.tries + 1;
  work.change('payments', payment, {
    asking: false,
    tries,
    dueAt: work.now + pauseAfter(tries),
  });
  if (tries === TRIES_BEFORE_OPERATOR) {
    const what = payment.state === 'refunding' ? 'refund' : 'charge';
    await raiseTask(
      work,
      'stuck_payment',
      `payments/${payment.id}`,
      `The gateway keeps failing on this ${what}. The server goes on trying; ask the gateway why.`,
    );
  }
}

async function record(
  work: Work,
  asked: Payment,
  outcome: Outcome,
  onPaid?: OnPaid,
): Promise<void> {
  const [payment, order] = await Promise.all([
    work.need('payments', asked.id),
    work.need('orders', asked.orderId),
  ]);
  const isFare = payment.id === order.id;
  const stillOurTurn =
    payment.asking &&
    payment.state === asked.state &&
    payment.dueAt === asked.dueAt;

  if (outcome.status === 'paid' && payment.paymentId === null) {
    const wanted =
      payment.state === 'charging' &&
      payment.amount === asked.amount &&
      (!isFare || order.status === 'awaiting_payment');
    work.change('payments', payment, {
      paymentId: outcome.paymentId,
      amount: asked.amount,
    });
    setState(work, order, payment, 'paid');
    if (!wanted) {
      await refund(work, order, payment.id);
    } else if (isFare) {
      await onPaid?.(work, order);
    }
  } else if (outcome.status === 'refunded') {
    setState(work, order, payment, 'refunded');
  } else if (outcome.status === 'declined' && stillOurTurn) {
    setState(work, order, payment, 'declined');
    if (!isFare) {
      oweFee(work, order, payment.amount);
    }
  } else if (outcome.status === 'unknown' && stillOurTurn) {
    await tryLater(work, payment);
  }
}

/**
 * Asks the gateway once this step has committed, so the question is on record
 * first. If the function dies, `dueAt` brings someone back to ask again.
 */
export function ask(work: Work, payment: Payment, onPaid?: OnPaid): void {
  work.change('payments', payment, {asking: true, dueAt: work.now + TURN});
  const asked = {...payment};
  work.after(async () => {
    const outcome = await withTimeout(
      () => put(work.server, asked),
      PATIENCE,
    ).catch((): Outcome => ({status: 'unknown'}));
    await atomically(
      work.server,
      next => record(next, asked, outcome, onPaid),
      work,
    );
  });
}

async function charge(
  work: Work,
  order: Order,
  id: string,
  amount: Paise,
  onPaid?: OnPaid,
): Promise<void> {
  await work.read('payments', id);
  const payment = work.put('payments', {
    id,
    orderId: order.id,
    customerId: order.customerId,
    amount,
    state: 'charging',
    paymentId: null,
    asking: false,
    tries: 0,
    dueAt: null,
  });
  setState(work, order, payment, 'charging');
  ask(work, payment, onPaid);
}

export const chargeFare = (
  work: Work,
  order: Order,
  onPaid: OnPaid,
): Promise<void> => charge(work, order, order.id, order.total, onPaid);

export async function chargeFee(
  work: Work,
  order: Order,
  amount: Paise,
): Promise<void> {
  if (order.payMethod === 'cash') {
    oweFee(work, order, amount);
  } else {
    await charge(work, order, feeId(order.id), amount);
  }
}

/** Gives back a paid charge of this order: its fare or its fee. */
export async function refund(
  work: Work,
  order: Order,
  id: string,
): Promise<void> {
  const payment = await work.need('payments', id);
  setState(work, order, payment, 'refunding');
  ask(work, payment);
}
