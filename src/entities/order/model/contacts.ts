import {useEffect} from 'react';
import type {Order, OrderContacts} from '@domain/orders/order';
import {useUid} from '@/entities/account/model/account';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {keptStore} from '@/shared/storage/keptStore';
import {isUnderWay} from './stages';

/** By order id, so that a door can be found and a call made with no network. */
export const useKeptContacts = keptStore<
  Partial<Record<string, OrderContacts>>
>({name: 'contacts', version: 1}, {});

/** Numbers and addresses. Null while they load, and for a provider once the order ends. */
export function useContacts(
  order: Order | null | undefined,
): OrderContacts | null {
  const uid = useUid();
  const id =
    order && (order.customerId === uid || isUnderWay(order)) ? order.id : null;
  const open = order?.open;
  const {data} = useLiveDoc('orderContacts', id);
  const kept = useKeptContacts(all => (id ? all[id] : null));

  useEffect(() => {
    if (data && open) {
      useKeptContacts.setState({[data.id]: data});
    }
  }, [data, open]);

  return data === undefined ? (kept ?? null) : data;
}

/** For what the two sides share only from assignment to the end. */
export const useSharedContacts = (order: Order): OrderContacts | null =>
  useContacts(isUnderWay(order) ? order : null);
