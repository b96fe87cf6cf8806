import {feeId, type Due} from '@domain/ledger/ledger';
import type {Paise} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {plus, type Work} from '../core/work';

const MOST_CARRIED = 50;

export function openDue(
  work: Work,
  due: Pick<Due, 'id' | 'userId' | 'orderId' | 'kind' | 'amount'>,
): void {
  work.put('dues', {
    ...due,
    settled: false,
    carriedBy: null,
    createdAt: work.now,
  });
  work.tally('balances', due.userId, {[due.kind]: plus(due.amount)});
}

/** Leaves a fee that can't be collected now for a later order to carry. */
export function oweFee(work: Work, order: Order, amount: Paise): void {
  work.change('orders', order, {fee: {amount, state: 'declined'}});
  openDue(work, {
    id: feeId(order.id),
    userId: order.customerId,
    orderId: order.id,
    kind: 'fee',
    amount,
  });
}

export function setSettled(work: Work, due: Due, settled: boolean): void {
  if (due.settled !== settled) {
    work.change('dues', due, {settled});
    work.tally('balances', due.userId, {
      [due.kind]: plus(settled ? -due.amount : due.amount),
    });
  }
}

/** The customer's unpaid fees that no order but this one is collecting. */
export async function feesToCarry(
  work: Work,
  userId: string,
  orderId: string | null,
): Promise<Due[]> {
  const fees = await work.find(
    'dues',
    {userId, kind: 'fee', settled: false},
    MOST_CARRIED,
  );
  return fees.filter(
    fee => fee.carriedBy === null || fee.carriedBy === orderId,
  );
}

const carriedDues = (work: Work, order: Order): Promise<Due[]> =>
  Promise.all(order.dueIds.map(id => work.need('dues', id)));

export async function settleCarriedDues(
  work: Work,
  order: Order,
): Promise<void> {
  for (const due of await carriedDues(work, order)) {
    setSettled(work, due, true);
  }
}

export async function reopenCarriedDues(
  work: Work,
  order: Order,
): Promise<void> {
  for (const due of await carriedDues(work, order)) {
    setSettled(work, due, false);
    work.change('dues', due, {carriedBy: null});
  }
}
