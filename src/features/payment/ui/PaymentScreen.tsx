import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Loading} from '@/shared/ui/Loading';
import {useLeaveForOrder} from '../model/useLeaveForOrder';
import {Checkout} from './Checkout';
import {NeverBooked} from './NeverBooked';

function Booked({order}: {order: Order}): ReactNode {
  useLeaveForOrder(order);
  return <Loading />;
}

export function PaymentScreen({route}: ScreenProps<'Payment'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => {
        if (order.search) {
          return <Booked order={order} />;
        }
        return order.open ? (
          <Checkout order={order} />
        ) : (
          <NeverBooked order={order} />
        );
      }}
    </LoadedOrder>
  );
}
