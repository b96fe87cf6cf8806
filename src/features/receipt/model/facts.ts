import {compact} from 'es-toolkit';
import {formatPlate} from '@domain/input/plate';
import {
  DELIVERY_PREF_NAMES,
  ITEM_NAMES,
  SIZE_NAMES,
  type Order,
} from '@domain/orders/order';
import type {ProviderKind} from '@domain/providers/provider';
import {CLASS_NAMES} from '@domain/providers/vehicle';
import {dayOf, formatDay, formatTime, type Instant} from '@domain/time';
import {routeWords} from '@/entities/order/model/routeWords';
import {statusWords} from '@/entities/order/model/statusWords';

export interface Fact {
  label: string;
  value: string;
}

/** A receipt is kept and passed on, so it never says "Today". */
export const formatStamp = (at: Instant): string =>
  `${formatDay(dayOf(at), 'D MMM YYYY')}, ${formatTime(at)}`;

const fact = (label: string, value?: string | false | null): Fact | null =>
  value ? {label, value} : null;

const moment = (label: string, at: Instant | null): Fact | null =>
  fact(label, at !== null && formatStamp(at));

const PIN_NAMES: Record<NonNullable<Order['pin']>, string> = {
  required: 'Asked for',
  locked: 'Locked',
  verified: 'Checked',
  waived: 'Waived',
  unchecked: 'Not checked',
};

const tripFacts = (order: Order): (Fact | null)[] => [
  fact('Item', order.itemType && ITEM_NAMES[order.itemType]),
  fact('Size', order.size && SIZE_NAMES[order.size]),
  fact(
    'Delivery',
    order.deliveryPref && DELIVERY_PREF_NAMES[order.deliveryPref],
  ),
  fact('Vehicle', order.vehicleClass && CLASS_NAMES[order.vehicleClass]),
  fact('Passengers', order.passengers?.toString()),
  fact(order.roundTrip ? 'Each way' : 'Distance', routeWords(order)),
  moment('Scheduled for', order.scheduledAt),
  moment('Return', order.returnAt),
  fact('PIN', order.pin && PIN_NAMES[order.pin]),
];

const rentalFacts = (order: Order): (Fact | null)[] => [
  fact('Car', order.car?.name),
  fact('City', order.pickup.label),
  moment('From', order.scheduledAt),
  moment('Until', order.returnAt),
  fact(
    'Driven',
    order.handover &&
      order.handback &&
      `${order.handback.odometerKm - order.handover.odometerKm} km`,
  ),
  fact(
    'Fuel',
    order.handover &&
      order.handback &&
      `${order.handover.fuelPercent}% out, ${order.handback.fuelPercent}% back`,
  ),
];

/** What was ordered. */
export const factsOf = (order: Order): Fact[] =>
  compact(order.service === 'rental' ? rentalFacts(order) : tripFacts(order));

/** What the screen draws as a route and a person, for a receipt in plain text. */
export const placesOf = ({pickup, dropoff, vehicle}: Order): Fact[] =>
  compact([
    fact('From', dropoff && pickup.label),
    fact('To', dropoff?.label),
    fact('Plate', vehicle && formatPlate(vehicle.plate)),
  ]);

const START_NAMES: Record<ProviderKind, string> = {
  driver: 'Trip started',
  delivery: 'Picked up',
  owner: 'Car handed over',
};

/** What has happened so far, and when. */
export const timelineOf = (order: Order): Fact[] =>
  compact([
    moment('Booked', order.createdAt),
    moment(order.kind === 'owner' ? 'Approved' : 'Accepted', order.assignedAt),
    moment('Arrived at the pick-up', order.arrivedAt),
    moment(START_NAMES[order.kind], order.startedAt),
    moment('Started back', order.turnedAt ?? null),
    order.endedAt !== null &&
      moment(
        statusWords(order, 'customer', order.endedAt).label,
        order.endedAt,
      ),
  ]);
