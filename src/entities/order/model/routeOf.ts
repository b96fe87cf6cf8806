import type {Order} from '@domain/orders/order';
import {isJobOf} from './stages';

type OrderScreen = 'Payment' | 'Rental' | 'Job' | 'Order' | 'Receipt';

/** The screen that opens this order for this person. Each takes `{orderId}`. */
export function routeOf(order: Order, uid: string): OrderScreen {
  if (order.status === 'awaiting_payment') {
    return 'Payment';
  }
  if (order.service === 'rental') {
    return 'Rental';
  }
  if (order.customerId === uid && order.status !== 'completed') {
    return 'Order';
  }
  return isJobOf(order, uid) ? 'Job' : 'Receipt';
}
