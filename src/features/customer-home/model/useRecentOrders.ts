import {useEffect} from 'react';
import type {Order} from '@domain/orders/order';
import {useUid} from '@/entities/account/model/account';
import {endedOrders} from '@/entities/order/api/queries';
import {useLiveQuery, type Live} from '@/shared/firebase/useLive';
import {keptStore} from '@/shared/storage/keptStore';

const SHOWN = 3;

const useLastKnown = keptStore<{orders: Order[] | null}>(
  {name: 'recentOrders', version: 1},
  {orders: null},
);

/** The customer's last few ended orders. Home opens on them, before any network. */
export function useRecentOrders(): Live<Order[]> {
  const uid = useUid();
  const live = useLiveQuery(uid ? endedOrders(uid, SHOWN) : null);
  useEffect(() => {
    if (live.data) {
      useLastKnown.setState({orders: live.data});
    }
  }, [live.data]);

  const data = useLastKnown(({orders}) => orders);
  return data ? {...live, data, status: 'ready'} : live;
}
