import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Order, PaymentState} from '@domain/orders/order';
import {draftFromOrder} from '@/entities/order/model/draftFromOrder';
import {statusWords} from '@/entities/order/model/statusWords';
import {serverNow} from '@/shared/clock/serverClock';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

const MONEY: Record<PaymentState, string> = {
  declined: 'Nothing was charged.',
  charging: 'If the payment goes through, it is refunded in full.',
  paid: 'Your payment is being refunded.',
  refunding: 'Your payment is being refunded.',
  refunded: 'Your payment was refunded.',
};

/** An order that ended before it was paid. */
export function NeverBooked({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const {detail} = statusWords(order, 'customer', serverNow());

  async function bookAgain(): Promise<void> {
    const [name, params] = await draftFromOrder(order);
    navigation.reset({index: 1, routes: [{name: 'Main'}, {name, params}]});
  }

  return (
    <Screen>
      <EmptyState
        icon="close-circle-outline"
        title="Order cancelled"
        message={`${detail} ${MONEY[order.paymentState ?? 'declined']}`}
        action={{label: 'Book again', onPress: bookAgain}}
      />
    </Screen>
  );
}
