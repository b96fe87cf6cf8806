import {isEqual, keyBy, omit, orderBy, partition, pickBy} from 'es-toolkit';
import type {Order} from '@domain/orders/order';
import {keptStore, type KeptStore} from '@/shared/storage/keptStore';

const ENDED_KEPT = 5;

/** The last known state of each open order on either side, and of the last few to end. */
export const useKnownOrders = keptStore<Record<string, Order>>(
  {name: 'orders', version: 1},
  {},
);

export function rememberOrders(orders: readonly Order[]): void {
  const known = useKnownOrders.getState();
  const changed = orders.filter(order => !isEqual(order, known[order.id]));
  const [open, ended] = partition(
    Object.values({...known, ...keyBy(changed, order => order.id)}),
    order => order.open,
  );
  const recent = orderBy(ended, ['endedAt'], ['desc']).slice(0, ENDED_KEPT);
  useKnownOrders.setState(
    keyBy([...open, ...recent], order => order.id),
    true,
  );
}

export function forgetOrder(id: string): void {
  useKnownOrders.setState(known => omit(known, [id]), true);
}

/** Drops what a store holds, by order id, for orders that are no longer open. */
export function keepOnlyOpen<Value>(
  store: KeptStore<Partial<Record<string, Value>>>,
): void {
  const known = useKnownOrders.getState();
  store.setState(
    held => pickBy(held, (_, id) => known[id]?.open === true),
    true,
  );
}
