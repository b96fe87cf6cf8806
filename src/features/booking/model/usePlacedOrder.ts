import {useState} from 'react';
import type {Order, Service} from '@domain/orders/order';
import {useDraftOrder} from '@/entities/order/model/draftOrders';
import {useKnownOrders} from '@/entities/order/model/knownOrders';
import {useLeaveWhenBooked} from '@/entities/order/model/useLeaveWhenBooked';

/**
 * The unpaid order that this form has placed. If a slow payment goes through
 * after the customer came back here, the order opens; a form that just emptied
 * would invite a second booking.
 */
export function usePlacedOrder(service: Service): Order | undefined {
  const unpaid = useDraftOrder(service);
  // The draft lets go of its order the moment that it is booked.
  const [lastId, setLastId] = useState('');
  if (unpaid && unpaid.id !== lastId) {
    setLastId(unpaid.id);
  }
  useLeaveWhenBooked(useKnownOrders(known => known[lastId]));
  return unpaid;
}
