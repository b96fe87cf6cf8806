import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Order} from '@domain/orders/order';
import type {ScreenProps} from '@/shared/navigation/routes';

/** Waits for focus, so that a chat or a report being typed is not snatched away. */
export function useFinishAtRating({id, status, stars}: Order): void {
  const navigation = useNavigation<ScreenProps<'Order'>['navigation']>();
  const next = stars.customer === null ? 'Rating' : 'Receipt';
  useFocusEffect(
    useCallback(() => {
      if (status === 'completed') {
        navigation.replace(next, {orderId: id});
      }
    }, [navigation, status, next, id]),
  );
}
