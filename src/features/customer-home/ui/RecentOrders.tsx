import {useDeferredValue, type ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {Button} from '@/shared/ui/Button';

interface Props {
  orders: Order[];
  onBookAgain: (order: Order) => Promise<void>;
}

export function RecentOrders({orders, onBookAgain}: Props): ReactNode {
  // Only the first fits on the screen, so the rest follow a frame later.
  const count = useDeferredValue(Infinity, 1);
  return orders.slice(0, count).map(order => (
    <OrderCard key={order.id} order={order}>
      <Button
        variant="quiet"
        icon="repeat"
        label="Book again"
        onPress={() => onBookAgain(order)}
      />
    </OrderCard>
  ));
}
