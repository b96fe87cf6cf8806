import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Order} from '@domain/orders/order';
import {useWithTakenSteps} from '@/entities/order/model/jobProgress';
import {useOrder} from '@/entities/order/model/useOrders';
import type {Live} from '@/shared/firebase/useLive';

/** The job with its queued steps done. Once the server has it as completed, Rating takes over. */
export function useJob(orderId: string): Live<Order | null> {
  const navigation = useNavigation();
  const live = useOrder(orderId);
  const finished = useIsFocused() && live.data?.status === 'completed';

  useEffect(() => {
    if (finished) {
      navigation.dispatch(StackActions.replace('Rating', {orderId}));
    }
  }, [finished, navigation, orderId]);

  return {...live, data: useWithTakenSteps(live.data)};
}
