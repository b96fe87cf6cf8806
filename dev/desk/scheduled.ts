import {TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import {toStored} from '@domain/records/stored';
import {find, localServer} from '../functions/localServer';

/** The trips and parcels whose search has not started. */
export async function scheduledOrders(): Promise<Order[]> {
  const orders = await find('orders', {status: 'searching'});
  return orders.filter(
    ({service, search}) =>
      service !== 'rental' && !!search && search.startsAt > Date.now(),
  );
}

/** Stands for the hours of waiting: the order is now half an hour off, so its search starts. */
export async function bringForward(orderId: string): Promise<void> {
  const now = Date.now();
  await localServer.db.doc(`orders/${orderId}`).update(
    toStored({
      scheduledAt: now + TIMES.lead,
      search: {startsAt: now, endsAt: now + TIMES.search},
      dueAt: now,
    }),
  );
}
