import {awaitsPickup} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import type {Instant} from '@domain/time';

/** Someone has taken the order, and it has not ended. */
export const isUnderWay = (order: Pick<Order, 'status'>): boolean =>
  awaitsPickup(order) || order.status === 'in_progress';

/** Booked for later: the search has yet to start. */
export const isScheduled = (order: Order, now: Instant): boolean =>
  order.status === 'searching' &&
  order.service !== 'rental' &&
  order.scheduledAt !== null &&
  (order.search?.startsAt ?? 0) > now;

/** A trip that this person is driving or carrying. A rental is no job. */
export const isJobOf = (order: Order, uid: string): boolean =>
  order.providerId === uid && order.service !== 'rental' && isUnderWay(order);
