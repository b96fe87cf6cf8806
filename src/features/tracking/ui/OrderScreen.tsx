import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {SERVICE_NAMES, type Order} from '@domain/orders/order';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Loading} from '@/shared/ui/Loading';
import {useRememberTracking} from '../model/resumeTracking';
import {useFinishAtRating} from '../model/useFinishAtRating';
import {FellThrough} from './FellThrough';
import {Tracking} from './Tracking';

function OrderState({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const title = SERVICE_NAMES[order.service];
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  useFinishAtRating(order);

  switch (order.status) {
    case 'awaiting_payment':
      return <Loading label="Confirming your order…" />;
    case 'completed':
      return null;
    case 'cancelled':
    case 'no_provider':
      return <FellThrough order={order} />;
    default:
      return <Tracking order={order} />;
  }
}

export function OrderScreen({route}: ScreenProps<'Order'>): ReactNode {
  useRememberTracking(route.params.orderId);
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <OrderState order={order} />}
    </LoadedOrder>
  );
}
