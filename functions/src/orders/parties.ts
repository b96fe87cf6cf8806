import {Refusal} from '@domain/contract/refusal';
import {sideOf, type Order, type Side} from '@domain/orders/order';
import type {Work} from '../core/work';

/** A stranger learns nothing, not even that the order exists. */
export const noSuchOrder = (): Refusal =>
  new Refusal('not_found', 'This order isn’t one of yours.');

export async function orderAndSide(
  work: Work,
  uid: string,
  orderId: string,
): Promise<{order: Order; side: Side}> {
  const order = await work.read('orders', orderId);
  const side = order && sideOf(order, uid);
  if (!order || !side) {
    throw noSuchOrder();
  }
  return {order, side};
}

export async function orderOf(
  work: Work,
  wanted: Side,
  uid: string,
  orderId: string,
): Promise<Order> {
  const {order, side} = await orderAndSide(work, uid, orderId);
  if (side !== wanted) {
    throw new Refusal('forbidden', `Only the order’s ${wanted} can do this.`);
  }
  return order;
}
