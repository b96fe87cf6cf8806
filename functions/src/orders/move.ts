import {Refusal} from '@domain/contract/refusal';
import {canMove, isOpen, type Actor} from '@domain/orders/lifecycle';
import type {Order, OrderStatus} from '@domain/orders/order';
import {occupies} from '@domain/rentals/dates';
import type {Work} from '../core/work';
import {freeProvider, withdrawOffer} from '../matching/offers';
import {reopenCarriedDues, settleCarriedDues} from '../money/dues';
import {refund} from '../money/gateway';
import {payOut} from '../money/payOut';
import {clearTask} from '../operator/queue';

const WHERE_IT_STANDS: Record<OrderStatus, string> = {
  awaiting_payment: 'This order isn’t paid yet.',
  searching: 'Nobody has taken this order yet.',
  assigned: 'That can’t be done before the pick-up.',
  arrived: 'The pick-up comes next.',
  in_progress: 'That can’t be done after the pick-up.',
  completed: 'This order is already completed.',
  cancelled: 'This order was cancelled.',
  no_provider: 'This order has already ended.',
};

export const outOfTurn = (order: Order, actor: Actor): Refusal =>
  new Refusal(
    'conflict',
    actor === 'provider' && order.ending === 'by_customer'
      ? 'The customer cancelled this order.'
      : WHERE_IT_STANDS[order.status],
  );

/** Parts an order from whoever took it: their time or their car's dates, and both phone numbers. */
async function dismissProvider(
  work: Work,
  order: Order,
  providerId: string,
): Promise<void> {
  work.change(
    'orderContacts',
    {id: order.id},
    {providerId: null, providerPhone: null, car: null},
  );
  clearTask(
    work,
    order.rentalCarId ? 'overdue_rental' : 'silent_trip',
    `orders/${order.id}`,
  );
  if (order.rentalCarId) {
    const car = await work.need('rentalCars', order.rentalCarId);
    work.change('rentalCars', car, {
      rentedDates: car.rentedDates.filter(day => !occupies(order, day)),
    });
  } else {
    await freeProvider(work, order, providerId);
  }
}

async function closeBooks(work: Work, order: Order): Promise<void> {
  work.change('orders', order, {
    endedAt: order.endedAt ?? work.now,
    dueAt: null,
    notes: '',
  });
  if (order.status === 'completed' && order.providerId) {
    payOut(work, order, order.providerId);
    await settleCarriedDues(work, order);
  } else {
    await Promise.all([
      reopenCarriedDues(work, order),
      order.paymentState === 'paid' && refund(work, order, order.id),
    ]);
  }
}

/** The only way that a status changes. All that follows from it joins the same commit. */
export async function move(
  work: Work,
  order: Order,
  to: OrderStatus,
  actor: Actor,
  fields: Partial<Order> = {},
): Promise<void> {
  if (!canMove(order, to, actor)) {
    throw outOfTurn(order, actor);
  }
  const takenBy = order.assignedAt === null ? null : order.providerId;
  const open = isOpen(to);
  work.change('orders', order, {...fields, status: to, open});
  await Promise.all([
    withdrawOffer(work, order),
    takenBy &&
      (!open || to === 'searching') &&
      dismissProvider(work, order, takenBy),
    !open && closeBooks(work, order),
  ]);
}
