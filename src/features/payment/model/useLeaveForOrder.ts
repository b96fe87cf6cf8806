import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Order} from '@domain/orders/order';
import {routeOf} from '@/entities/order/model/routeOf';

/** Once an order is booked, only Home lies under it, so Back never returns to a form. */
export function useLeaveForOrder(order: Order): void {
  const navigation = useNavigation();
  const orderId = order.id;
  const name = routeOf(order, order.customerId);

  useEffect(() => {
    navigation.reset({
      index: 1,
      routes: [{name: 'Main'}, {name, params: {orderId}}],
    });
  }, [navigation, name, orderId]);
}
