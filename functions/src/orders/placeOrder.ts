import {createHash} from 'node:crypto';
import {Refusal} from '@domain/contract/refusal';
import {LIMITS} from '@domain/limits';
import {formatRupees, type Paise} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {namedMember} from '../accounts/member';
import {command} from '../core/atomically';
import {keepPace} from '../core/pace';
import type {Work} from '../core/work';
import {priceTrip} from '../pricing/quote';
import {newContacts, newOrder} from './newOrder';
import {issuePin} from './pins';

export function checkTotal(order: Order, shown: Paise): void {
  if (order.total !== shown) {
    throw new Refusal(
      'price_changed',
      `The price is now ${formatRupees(order.total)}. Check it and confirm again.`,
    );
  }
}

const isEditable = ({status, paymentState}: Order): boolean =>
  status === 'awaiting_payment' &&
  (paymentState === null || paymentState === 'declined');

async function checkRoom(
  work: Work,
  uid: string,
  isNew: boolean,
): Promise<void> {
  // The pace record is read first: rival bookings all write it, so the count can't go stale.
  await keepPace(work, 'orders', uid);
  const open = isNew
    ? await work.find(
        'orders',
        {customerId: uid, open: true},
        LIMITS.openOrders,
      )
    : [];
  if (open.length === LIMITS.openOrders) {
    throw new Refusal(
      'too_many',
      `You can have ${LIMITS.openOrders} active orders at a time. Finish or cancel one first.`,
    );
  }
}

export const placeOrder = command<'placeOrder'>(
  async (work, uid, {orderId, booking, total}) => {
    const fingerprint = createHash('sha256')
      .update(JSON.stringify([orderId, booking, total]))
      .digest('base64url');
    const placed = await work.read('orders', orderId);
    if (
      placed?.customerId === uid &&
      placed.open &&
      placed.fingerprint === fingerprint
    ) {
      return;
    }
    if (placed && (placed.customerId !== uid || !isEditable(placed))) {
      throw new Refusal('order_placed', 'This order has already been placed.');
    }

    const [customer, priced] = await Promise.all([
      namedMember(work, uid),
      priceTrip(work, uid, booking, orderId),
      checkRoom(work, uid, !placed),
    ]);
    const order = await newOrder(work, {
      id: orderId,
      fingerprint,
      customer,
      booking,
      priced,
    });
    checkTotal(order, total);

    work.put('orders', order);
    work.put('orderContacts', newContacts(orderId, customer, booking));
    priced.fees.forEach(fee => work.change('dues', fee, {carriedBy: orderId}));
    if (order.pin) {
      issuePin(work, order);
    }
  },
);
