import {orderBy} from 'es-toolkit';
import {useShallow} from 'zustand/react/shallow';
import type {Role} from '@domain/accounts/user';
import {sideOf, type Order, type Side} from '@domain/orders/order';
import {useUid} from '@/entities/account/model/account';
import {useLiveDoc, type Live} from '@/shared/firebase/useLive';
import {usePages, type Pages} from '@/shared/firebase/usePages';
import {orderHistory} from '../api/queries';
import {useKnownOrders} from './knownOrders';

/** Live, from its last known state on. Null if it is not, or no longer, this person's. */
export function useOrder(id: string): Live<Order | null> {
  const known = useKnownOrders(orders => orders[id]);
  // The session already listens to every open order.
  const live = useLiveDoc('orders', known?.open ? null : id);
  return known && live.status !== 'ready'
    ? {...live, data: known, status: 'ready'}
    : live;
}

function useKeptOrders(side: Side, open: boolean): Order[] {
  const uid = useUid();
  return useKnownOrders(
    useShallow(known =>
      orderBy(
        Object.values(known).filter(
          order => order.open === open && sideOf(order, uid) === side,
        ),
        ['createdAt'],
        ['desc'],
      ),
    ),
  );
}

/** The person's open orders on one side, newest first, with or without a network. */
export const useActiveOrders = (side: Side): Order[] =>
  useKeptOrders(side, true);

/** The last few that this phone saw end. */
export const useKeptEndedOrders = (side: Side): Order[] =>
  useKeptOrders(side, false);

/** Every order of the person in that role, newest first. */
export function useOrderHistory(role: Role, pageSize = 20): Pages<Order> {
  const uid = useUid();
  return usePages(uid ? orderHistory(uid, role, pageSize) : null);
}
