import {useLayoutEffect, type ReactNode} from 'react';
import {isRental} from '@domain/rentals/rental';
import {STAGE_NAMES} from '@/entities/car/model/words';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {InspectionForm} from './InspectionForm';

export function InspectionScreen({
  navigation,
  route,
}: ScreenProps<'Inspection'>): ReactNode {
  const {orderId, stage} = route.params;
  useLayoutEffect(
    () => navigation.setOptions({title: STAGE_NAMES[stage]}),
    [navigation, stage],
  );
  return (
    <LoadedOrder orderId={orderId}>
      {order =>
        isRental(order) && order.status !== 'cancelled' ? (
          <InspectionForm rental={order} stage={stage} />
        ) : (
          <EmptyState
            icon="car-off"
            tone="danger"
            title="This rental was cancelled"
            message="There is nothing more to record."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )
      }
    </LoadedOrder>
  );
}
