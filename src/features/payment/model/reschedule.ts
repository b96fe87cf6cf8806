import {choiceOf} from '@domain/fares/quote';
import type {LaterTimes} from '@domain/orders/lapsedSlot';
import type {Order} from '@domain/orders/order';
import {bookingOf} from '@/entities/order/model/bookingOf';
import {moveDraftOf} from '@/entities/order/model/draftOrders';
import {call} from '@/shared/firebase/call';

/** Moves an unpaid order to later times at today's price, which then shows before it is paid. */
export async function reschedule(
  order: Order,
  times: LaterTimes,
): Promise<void> {
  const booking = {...(await bookingOf(order)), ...times};
  const {prices} = await call('quote', {orderId: order.id, trip: booking});
  const chosen = choiceOf(order);
  const {total} = prices.find(({choice}) => choice === chosen) ?? order;
  await call('placeOrder', {orderId: order.id, booking, total});
  moveDraftOf(order, times);
}
