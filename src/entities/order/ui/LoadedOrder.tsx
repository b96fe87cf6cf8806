import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {Loaded} from '@/shared/firebase/Loaded';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useOrder} from '../model/useOrders';

interface Props {
  orderId: string;
  children: (order: Order) => ReactNode;
}

export function LoadedOrder({orderId, children}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded
      key={orderId}
      live={useOrder(orderId)}
      missing={
        <EmptyState
          icon="file-hidden"
          title="This order is no longer yours"
          message="It may have gone to someone else. Your own are under Orders."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      }>
      {children}
    </Loaded>
  );
}
