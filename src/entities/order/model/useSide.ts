import type {Order, Side} from '@domain/orders/order';
import {useUid} from '@/entities/account/model/account';

/** The signed-in person's side of one of their orders. */
export const useSide = (order: Order): Side =>
  order.customerId === useUid() ? 'customer' : 'provider';
