import {formatRupees} from '@domain/money';
import type {Order, PaymentState, Side} from '@domain/orders/order';
import type {Label} from './statusWords';

const PAYMENT_LABELS: Record<PaymentState, Label> = {
  charging: {label: 'Confirming payment', tone: 'warning'},
  declined: {label: 'Payment failed', tone: 'danger'},
  paid: {label: 'Paid online', tone: 'success'},
  refunding: {label: 'Refund pending', tone: 'warning'},
  refunded: {label: 'Refunded', tone: 'info'},
};

/** Whether it is paid, or cash is due. */
export function paymentWords(order: Order, side: Side): Label {
  const {status, open, payMethod, paymentState} = order;
  if (payMethod === 'online' && paymentState) {
    return PAYMENT_LABELS[paymentState];
  }
  if (status === 'awaiting_payment') {
    return {label: 'Not paid yet', tone: 'warning'};
  }
  if (open) {
    const label = side === 'customer' ? 'Cash due' : 'Cash to collect';
    return {label, tone: 'warning'};
  }
  return status === 'completed'
    ? {label: 'Paid in cash', tone: 'success'}
    : {label: 'Fare not charged', tone: 'info'};
}

const FEE_FATES: Record<PaymentState, string> = {
  charging: 'is being charged',
  declined: 'will be added to your next order',
  paid: 'was charged',
  refunding: 'is being refunded',
  refunded: 'was refunded',
};

/** What became of the customer's cancellation fee, if there was one. */
export const feeWords = ({fee}: Order): string | null =>
  fee &&
  `A 10% cancellation fee of ${formatRupees(fee.amount)} ${FEE_FATES[fee.state]}.`;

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
