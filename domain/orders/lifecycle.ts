import {
  OPEN_STATUSES,
  SERVICES,
  type Order,
  type OrderStatus,
  type Service,
  type Side,
} from './order';

export type Actor = Side | 'operator' | 'server';

type Row = readonly [
  services: readonly Service[],
  from: readonly OrderStatus[],
  to: OrderStatus,
  by: readonly Actor[],
];

const TRIPS = ['courier', 'taxi', 'outstation'] as const;
const RENTAL = ['rental'] as const;

/** Every move that an order can make, and who may make it. */
const LIFECYCLE: readonly Row[] = [
  [SERVICES, ['awaiting_payment'], 'searching', ['server']],
  [SERVICES, ['searching'], 'assigned', ['provider']],
  [TRIPS, ['assigned'], 'arrived', ['provider']],
  [TRIPS, ['arrived'], 'in_progress', ['provider']],
  [RENTAL, ['assigned'], 'in_progress', ['provider']],
  [SERVICES, ['in_progress'], 'completed', ['provider', 'operator']],

  [
    TRIPS,
    ['assigned', 'arrived'],
    'searching',
    ['provider', 'customer', 'operator'],
  ],
  [SERVICES, ['searching'], 'no_provider', ['server']],
  [RENTAL, ['searching'], 'no_provider', ['provider']],

  [SERVICES, ['awaiting_payment'], 'cancelled', ['customer', 'server']],
  [SERVICES, ['searching', 'assigned', 'arrived'], 'cancelled', ['customer']],
  [TRIPS, ['arrived'], 'cancelled', ['provider']],
  [RENTAL, ['assigned'], 'cancelled', ['provider']],
  [SERVICES, OPEN_STATUSES, 'cancelled', ['operator']],
];

type Staged = Pick<Order, 'service' | 'status'>;

export const canMove = (
  order: Staged,
  to: OrderStatus,
  actor: Actor,
): boolean =>
  LIFECYCLE.some(
    ([services, from, target, by]) =>
      target === to &&
      services.includes(order.service) &&
      from.includes(order.status) &&
      by.includes(actor),
  );

export const isOpen = (status: OrderStatus): boolean =>
  OPEN_STATUSES.some(open => open === status);

/** Someone has taken the order, and hasn't picked up or handed over yet. */
export const awaitsPickup = ({status}: Pick<Order, 'status'>): boolean =>
  status === 'assigned' || status === 'arrived';
