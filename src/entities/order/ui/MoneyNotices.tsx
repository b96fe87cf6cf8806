import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {Notice} from '@/shared/ui/Notice';
import {feeWords, refundWords} from '../model/moneyWords';

/** The customer's refund and cancellation fee, where there are any. */
export function MoneyNotices({order}: {order: Order}): ReactNode {
  const refund = refundWords(order);
  const fee = feeWords(order);
  return (
    <>
      {refund && <Notice icon="cash-refund" {...refund} />}
      {!!fee && <Notice icon="cash-minus" message={fee} />}
    </>
  );
}
