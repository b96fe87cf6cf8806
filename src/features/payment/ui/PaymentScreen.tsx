import type {ReactNode} from 'react';
import {useOrder} from '@/entities/order/model/useOrders';
import {Loaded} from '@/shared/firebase/Loaded';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Loading} from '@/shared/ui/Loading';
import {useLeaveWhenBooked} from '../model/useLeaveWhenBooked';
import {Checkout} from './Checkout';
import {NeverBooked} from './NeverBooked';

export function PaymentScreen({route}: ScreenProps<'Payment'>): ReactNode {
  const live = useOrder(route.params.orderId);
  useLeaveWhenBooked(live.data);

  return (
    <Loaded
      live={live}
      missing={
        <EmptyState
          icon="file-question-outline"
          title="Order not found"
          message="Go back and confirm your booking again."
        />
      }>
      {order => {
        if (order.search) {
          return <Loading />;
        }
        return order.open ? (
          <Checkout order={order} />
        ) : (
          <NeverBooked order={order} />
        );
      }}
    </Loaded>
  );
}
