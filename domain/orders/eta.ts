import {routeBetween, type Route} from '../fares/route';
import type {Point} from '../places/geo';
import type {Place} from '../places/place';
import {MINUTE, type Instant} from '../time';
import {awaitsTurn} from './jobSteps';
import type {Order} from './order';

export const nextStop = ({status, pickup, dropoff, turnedAt}: Order): Place =>
  status === 'in_progress' && !turnedAt ? (dropoff ?? pickup) : pickup;

/** Once its outward leg could be over, a round trip has no stop until it turns. */
const mayBeStaying = (order: Order, now: Instant): boolean =>
  awaitsTurn(order) && now > (order.startedAt ?? now) + order.minutes * MINUTE;

/** What is left of the way to the next stop, by the same sum that priced the order. */
export function wayLeft(
  order: Order,
  from: Point & {at: Instant},
): Route | null {
  const carrying = order.status === 'in_progress';
  if (carrying ? mayBeStaying(order, from.at) : order.status !== 'assigned') {
    return null;
  }
  const terrain =
    carrying && order.service === 'outstation' ? 'outstation' : 'town';
  return routeBetween(order.rates, terrain, from, nextStop(order));
}
