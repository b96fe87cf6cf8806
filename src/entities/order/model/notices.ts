import {
  otherSide,
  SERVICE_NAMES,
  sideOf,
  type Ending,
  type Order,
  type Side,
} from '@domain/orders/order';
import type {Instant} from '@domain/time';
import type {Notice} from '@/shared/ports/notifier';
import {partyName} from './partyWords';
import {statusWords} from './statusWords';

/** The endings that each side brings about, and so needn't be told of. */
const OWN_ENDINGS: Record<Side, readonly Ending[]> = {
  customer: ['by_customer'],
  provider: [
    'done',
    'returned',
    'no_show',
    'by_owner',
    'declined',
    'unavailable',
  ],
};

function isNews(before: Order | undefined, order: Order, side: Side): boolean {
  if (before?.status === order.status) {
    return false;
  }
  if (order.ending) {
    return !OWN_ENDINGS[side].includes(order.ending);
  }
  if (order.status === 'searching') {
    // A rental request for an owner, or a customer's provider backing out.
    return side === 'provider' || Boolean(before?.providerId);
  }
  return side === 'customer' && before !== undefined;
}

/** What a person should hear of a change to one of their orders. */
export function noticesOf(
  before: Order | undefined,
  order: Order,
  uid: string,
  now: Instant,
): Notice[] {
  const side = sideOf(order, uid) ?? 'provider';
  const other = otherSide(side);
  const service = SERVICE_NAMES[order.service];
  const notices: Notice[] = [];
  if (isNews(before, order, side)) {
    const {label, detail} = statusWords(order, side, now);
    notices.push({
      id: order.id,
      title: `${service}: ${label.toLowerCase()}`,
      body: detail,
    });
  }
  if (before && order.messages[other] > before.messages[other]) {
    notices.push({
      id: `${order.id}:chat`,
      title: `Message from ${partyName(order, other)}`,
      body: `Open your ${service.toLowerCase()} order to read it.`,
    });
  }
  return notices;
}

export const lostJobNotice = (order: Order): Notice => ({
  id: order.id,
  title: 'This job is no longer yours',
  body: `You needn’t go to ${order.pickup.label}.`,
});
