import {formatRupees} from '@domain/money';
import type {Order} from '@domain/orders/order';

interface RefundWords {
  title: string;
  message: string;
  tone: 'success' | 'warning';
}

/** What became of the customer's online payment, if it is going back. */
export function refundWords({paymentState, total}: Order): RefundWords | null {
  const amount = formatRupees(total);
  switch (paymentState) {
    case 'refunded':
      return {
        title: `${amount} refunded`,
        message: 'It went back in full, the way you paid.',
        tone: 'success',
      };
    case 'refunding':
      return {
        title: 'Refund pending',
        message: `${amount} is on its way back to you. You needn’t do anything.`,
        tone: 'warning',
      };
    default:
      return null;
  }
}
