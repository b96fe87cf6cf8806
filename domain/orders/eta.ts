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

/** The way to one of an order's stops, by the same sum that priced the order. */
export function wayTo(order: Order, from: Point, stop: Point): Route {
  const highway =
    order.status === 'in_progress' && order.service === 'outstation';
  return routeBetween(order.rates, highway ? 'outstation' : 'town', from, stop);
}

/** What is left of the way to the next stop, while there is one to reach. */
export function wayLeft(
  order: Order,
  from: Point & {at: Instant},
): Route | null {
  const carrying = order.status === 'in_progress';
  if (carrying ? mayBeStaying(order, from.at) : order.status !== 'assigned') {
    return null;
  }
  return wayTo(order, from, nextStop(order));
}
