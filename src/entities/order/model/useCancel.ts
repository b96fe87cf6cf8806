import {useState} from 'react';
import {formatRupees, type Paise} from '@domain/money';
import {cancellationFee} from '@domain/orders/cancellation';
import type {Order} from '@domain/orders/order';
import {serverNow} from '@/shared/clock/serverClock';
import {call} from '@/shared/firebase/call';
import {useKeptPings} from './latestPing';
import {PROVIDER_NOUNS} from './partyWords';

function termsOf(order: Order, fee: Paise): string {
  const paid = order.paymentState === 'paid';
  const refund = `your ${formatRupees(order.total)} is refunded in full`;
  if (fee === 0) {
    return `Cancelling is free${paid ? `, and ${refund}` : ''}.`;
  }
  const why =
    order.service === 'rental'
      ? 'The owner has kept the car for you'
      : `Your ${PROVIDER_NOUNS[order.kind]} has already set out`;
  return paid
    ? `${why}, so ${refund} and a fee is charged on its own.`
    : `${why}, so a fee is added to your next order.`;
}

/** Reads the ping that tracking keeps, without drawing again at each one. */
const feeNow = (order: Order): Paise =>
  cancellationFee(
    order,
    useKeptPings.getState()[order.id]?.at ?? null,
    serverNow(),
  );

interface Cancelling {
  asking: boolean;
  fee: Paise;
  terms: string;
  ask: () => void;
  keep: () => void;
  confirm: () => Promise<unknown>;
}

export function useCancel(order: Order): Cancelling {
  // The fee is fixed on asking, so that it can't rise under the customer's thumb.
  const [{asking, fee}, setQuestion] = useState({asking: false, fee: 0});
  const keep = (): void => setQuestion({asking: false, fee});
  if (asking && feeNow(order) !== fee && order.open) {
    keep();
  }

  return {
    asking,
    fee,
    terms: termsOf(order, fee),
    ask: () => setQuestion({asking: true, fee: feeNow(order)}),
    keep,
    confirm: () => call('cancelOrder', {orderId: order.id, fee}),
  };
}
