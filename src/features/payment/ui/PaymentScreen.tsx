import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {useLeaveWhenBooked} from '@/entities/order/model/useLeaveWhenBooked';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Loading} from '@/shared/ui/Loading';
import {Checkout} from './Checkout';
import {NeverBooked} from './NeverBooked';

function Payment({order}: {order: Order}): ReactNode {
  useLeaveWhenBooked(order);
  if (order.search) {
    return <Loading />;
  }
  return order.open ? (
    <Checkout order={order} />
  ) : (
    <NeverBooked order={order} />
  );
}

export function PaymentScreen({route}: ScreenProps<'Payment'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <Payment order={order} />}
    </LoadedOrder>
  );
}
