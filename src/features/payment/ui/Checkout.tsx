import type {ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {CancelOrder} from '@/entities/order/ui/CancelOrder';
import {FareBreakdown} from '@/entities/order/ui/FareBreakdown';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {usePayment} from '../model/usePayment';
import {BookingSummary} from './BookingSummary';
import {MethodChoice} from './MethodChoice';

export function Checkout({order}: {order: Order}): ReactNode {
  const {now, method, chooseMethod, undecided, formerTotal, step} =
    usePayment(order);
  const {notice, ...button} = step;

  return (
    <Screen
      footer={
        <>
          {formerTotal !== null && !notice && (
            <Notice
              tone="warning"
              message={`The price has changed from ${formatRupees(formerTotal)} to ${formatRupees(order.total)}.`}
            />
          )}
          {notice && <Notice {...notice} />}
          <Button {...button} />
        </>
      }>
      <Card variant="summary">
        <BookingSummary order={order} now={now} />
        <Divider />
        <FareBreakdown parts={order.parts} />
      </Card>
      <MethodChoice
        order={order}
        value={method}
        locked={undecided}
        onChange={chooseMethod}
      />
      <CancelOrder order={order} />
    </Screen>
  );
}
