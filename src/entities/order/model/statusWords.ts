import type {Ending, Order, Side} from '@domain/orders/order';
import type {ProviderKind} from '@domain/providers/provider';
import {type Instant} from '@domain/time';
import {isRental, type Rental} from '@domain/rentals/rental';
import {formatWhen} from '@domain/when';
import type {Tone} from '@/shared/theme/tones';
import {PROVIDER_NOUNS} from './partyWords';
import {isScheduled} from './stages';

export interface Label {
  /** A word or three, for a badge. */
  label: string;
  tone: Exclude<Tone, 'brand'>;
}

export interface StatusWords extends Label {
  /** One sentence on where things stand. */
  detail: string;
}

type Row = [
  label: string,
  tone: Label['tone'],
  customer: string,
  provider?: string,
];

function endingRow(order: Order, ending: Ending): Row {
  const done: Record<ProviderKind, Row> = {
    driver: ['Completed', 'success', 'The trip is complete.'],
    delivery: ['Completed', 'success', 'The parcel was delivered.'],
    owner: [
      'Returned',
      'success',
      'The car is back with its owner.',
      'You have the car back.',
    ],
  };
  const rows: Record<Ending, Row> = {
    done: done[order.kind],
    returned: [
      'Returned to sender',
      'warning',
      'Nobody took the parcel, so it went back to the sender.',
    ],
    unpaid: ['Cancelled', 'info', 'This order was not paid in time.'],
    by_customer: [
      'Cancelled',
      'danger',
      'You cancelled this order.',
      'The customer cancelled this order.',
    ],
    by_owner: [
      'Cancelled',
      'danger',
      'The owner cancelled this rental.',
      'You cancelled this rental.',
    ],
    by_operator: ['Cancelled', 'danger', 'Chowk support cancelled this order.'],
    no_show: [
      'Cancelled',
      'danger',
      `Your ${PROVIDER_NOUNS[order.kind]} waited at the pick-up, and nobody came.`,
      'You reported that the customer didn’t come.',
    ],
    nobody: [
      `No ${PROVIDER_NOUNS[order.kind]} found`,
      'warning',
      'Nobody nearby was free to take this order.',
    ],
    declined: [
      'Declined',
      'danger',
      'The owner declined this request.',
      'You declined this request.',
    ],
    expired: [
      'Expired',
      'info',
      'The owner didn’t answer in time.',
      'This request was not answered in time.',
    ],
    unavailable: [
      'Declined',
      'danger',
      'The car is no longer available on these dates.',
    ],
  };
  // The operator can close an order either way.
  return ending === 'by_operator' && order.status === 'completed'
    ? rows.done
    : rows[ending];
}

function rentalRow({status, scheduledAt, returnAt}: Rental, now: Instant): Row {
  switch (status) {
    case 'searching':
      return [
        'Requested',
        'warning',
        'Waiting for the owner to answer.',
        'A customer wants to rent your car.',
      ];
    case 'assigned':
      return [
        'Approved',
        'success',
        `Collect the car ${formatWhen(scheduledAt, now)}. Bring your driving licence.`,
        `The renter collects the car ${formatWhen(scheduledAt, now)}.`,
      ];
    default:
      return [
        'Car handed over',
        'info',
        `It is due back ${formatWhen(returnAt, now)}.`,
      ];
  }
}

function tripRow(order: Order, now: Instant): Row {
  const noun = PROVIDER_NOUNS[order.kind];
  if (isScheduled(order, now)) {
    const start = formatWhen(order.search?.startsAt ?? now, now);
    return [
      'Scheduled',
      'info',
      `No ${noun} is confirmed yet. The search starts ${start}.`,
    ];
  }
  if (order.turnedAt) {
    return [
      'On the trip',
      'info',
      'You are on your way back.',
      'Drive your rider back.',
    ];
  }
  switch (order.status) {
    case 'searching':
      return [
        'Searching',
        'warning',
        order.formerProviderIds.length > 0
          ? `Your ${noun} can’t make it, so we are finding another.`
          : `Finding the nearest ${noun}.`,
      ];
    case 'assigned':
      return [
        'Assigned',
        'info',
        `Your ${noun} is on the way to the pick-up.`,
        'Go to the pick-up.',
      ];
    case 'arrived':
      return [
        'Arrived',
        'info',
        `Your ${noun} is at the pick-up.`,
        'You are at the pick-up.',
      ];
    default:
      return order.service === 'courier'
        ? [
            'Picked up',
            'info',
            'Your parcel is on its way.',
            'Take the parcel to the drop-off.',
          ]
        : [
            'On the trip',
            'info',
            'You are on your way.',
            'Drive to the drop-off.',
          ];
  }
}

function rowOf(order: Order, now: Instant): Row {
  if (order.ending) {
    return endingRow(order, order.ending);
  }
  if (order.status === 'awaiting_payment') {
    return ['Awaiting payment', 'warning', 'Pay to confirm this order.'];
  }
  return isRental(order) ? rentalRow(order, now) : tripRow(order, now);
}

/** Where an order stands, as told to one of its sides. */
export function statusWords(
  order: Order,
  side: Side,
  now: Instant,
): StatusWords {
  const [label, tone, customer, provider = customer] = rowOf(order, now);
  return {label, tone, detail: side === 'customer' ? customer : provider};
}
