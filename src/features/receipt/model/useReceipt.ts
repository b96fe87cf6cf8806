import {useNavigation} from '@react-navigation/native';
import {orderBy} from 'es-toolkit';
import {useLayoutEffect} from 'react';
import type {Order, OrderContacts, Side} from '@domain/orders/order';
import type {Report} from '@domain/orders/report';
import {useUid} from '@/entities/account/model/account';
import {ownReports} from '@/entities/order/api/queries';
import {useContacts} from '@/entities/order/model/contacts';
import {draftFromOrder} from '@/entities/order/model/draftFromOrder';
import {useWithTakenSteps} from '@/entities/order/model/jobProgress';
import {useSide} from '@/entities/order/model/useSide';
import {useLiveQuery} from '@/shared/firebase/useLive';
import {ports} from '@/shared/ports/ports';
import {receiptText} from './receiptText';

interface Receipt {
  order: Order;
  side: Side;
  contacts: OrderContacts | null;
  reports: Report[];
  share: () => Promise<void>;
  bookAgain: () => Promise<void>;
  open: (screen: 'Rating' | 'Chat' | 'Report') => void;
}

export function useReceipt(stored: Order): Receipt {
  const navigation = useNavigation();
  const order = useWithTakenSteps(stored);
  const side = useSide(order);
  const reports = useLiveQuery(ownReports(order.id, useUid()));

  useLayoutEffect(() => {
    navigation.setOptions({title: order.open ? 'Order details' : 'Receipt'});
  }, [navigation, order.open]);

  return {
    order,
    side,
    contacts: useContacts(order),
    reports: orderBy(reports.data ?? [], ['createdAt'], ['desc']),
    share: () =>
      ports().handset.shareText('Chowk receipt', receiptText(order, side)),
    bookAgain: async () =>
      navigation.navigate(...(await draftFromOrder(order))),
    open: screen => navigation.navigate(screen, {orderId: order.id}),
  };
}
