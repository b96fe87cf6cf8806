import {TIMES} from '../limits';
import {percentOf, type Paise} from '../money';
import type {Instant} from '../time';
import {awaitsPickup} from './lifecycle';
import type {Order} from './order';

export const fullFee = (order: Order): Paise =>
  percentOf(order.fareEstimate, 10);

/** The provider's latest sign of life: a ping or a step. */
export const lastHeardAt = (
  order: Order,
  lastPingAt: Instant | null,
): Instant =>
  Math.max(
    lastPingAt ?? 0,
    order.turnedAt ??
      order.startedAt ??
      order.arrivedAt ??
      order.assignedAt ??
      0,
  );

/** The provider has gone silent before pick-up, or the owner is an hour late. */
export function isLetDown(
  order: Order,
  lastPingAt: Instant | null,
  now: Instant,
): boolean {
  const from =
    order.service === 'rental'
      ? (order.scheduledAt ?? 0) + TIMES.lateHandover
      : lastHeardAt(order, lastPingAt) + TIMES.jobSilence;
  return awaitsPickup(order) && now >= from;
}

/** What it costs the customer to cancel now. */
export const cancellationFee = (
  order: Order,
  lastPingAt: Instant | null,
  now: Instant,
): Paise =>
  awaitsPickup(order) && !isLetDown(order, lastPingAt, now)
    ? fullFee(order)
    : 0;
