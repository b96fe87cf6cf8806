import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {rentalTotal, type RentalPeriod} from '@domain/rentals/period';
import {draftOrderId} from '@/entities/order/model/draftOrders';
import {placeDraft} from '@/entities/order/model/placeDraft';
import {useAction, type Action} from '@/shared/actions/useAction';
import {call} from '@/shared/firebase/call';

export function useRequest(car: RentalCar, period: RentalPeriod): Action {
  const navigation = useNavigation();
  const request = useAction(async () => {
    const trip = {service: 'rental', carId: car.id, ...period} as const;
    // Only the server knows of earlier fees. Payment lists them before any money moves.
    const {prices} = await call('quote', {
      trip,
      orderId: draftOrderId('rental'),
    });
    const total = prices[0]?.total ?? rentalTotal(car, period);
    navigation.navigate('Payment', {orderId: await placeDraft(trip, total)});
  });

  const {reset} = request;
  useEffect(reset, [reset, period.scheduledAt, period.returnAt]);
  return request;
}
