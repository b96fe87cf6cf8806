import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {otherSide, type Order} from '@domain/orders/order';
import {markChatRead} from '@/entities/order/model/chat';
import {useSharedContacts} from '@/entities/order/model/contacts';
import {partyName, PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {useSide} from '@/entities/order/model/useSide';

interface Chat {
  name: string;
  phone: string | null;
  /** Why nothing can be sent, if so. */
  closed: string | null;
}

function whyClosed({open, providerId, kind}: Order): string | null {
  if (!open) {
    return 'This order has ended, so the chat is closed. Messages are kept for 30 days.';
  }
  return providerId
    ? null
    : `Chat opens once a ${PROVIDER_NOUNS[kind]} takes this order.`;
}

export function useChat(order: Order): Chat {
  const other = otherSide(useSide(order));
  const contacts = useSharedContacts(order);
  useFocusEffect(useCallback(() => markChatRead(order), [order]));
  return {
    name: partyName(order, other),
    phone: contacts?.[`${other}Phone`] ?? null,
    closed: whyClosed(order),
  };
}
