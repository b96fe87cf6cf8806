import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Order} from '@domain/orders/order';
import {routeOf} from './routeOf';

/** Opens the order once it is booked, with only Home under it, so Back never returns to a form. */
export function useLeaveWhenBooked(order: Order | undefined): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const orderId = order?.id;
  const name = order?.search ? routeOf(order, order.customerId) : null;

  useEffect(() => {
    if (name && focused) {
      navigation.reset({
        index: 1,
        routes: [{name: 'Main'}, {name, params: {orderId}}],
      });
    }
  }, [navigation, focused, name, orderId]);
}
