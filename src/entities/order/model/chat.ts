import {v4 as uuid} from 'uuid';
import {otherSide, sideOf, type Order} from '@domain/orders/order';
import {currentUid, useUid} from '@/entities/account/model/account';
import {serverNow} from '@/shared/clock/serverClock';
import {isKind, type Item} from '@/shared/outbox/items';
import {outbox, useOutbox} from '@/shared/outbox/outbox';
import {keptStore} from '@/shared/storage/keptStore';

interface Seen {
  /** A new provider starts a new conversation. */
  providerId: string | null;
  count: number;
}

/** By order id. */
export const useSeenMessages = keptStore<Partial<Record<string, Seen>>>(
  {name: 'seenMessages', version: 1},
  {},
);

const receivedCount = (order: Order, uid: string): number =>
  order.messages[otherSide(sideOf(order, uid) ?? 'customer')];

export function useUnreadCount(order: Order): number {
  const received = receivedCount(order, useUid());
  const seen = useSeenMessages(all => all[order.id]);
  const read = seen?.providerId === order.providerId ? seen.count : 0;
  return order.open ? Math.max(0, received - read) : 0;
}

export function markChatRead(order: Order): void {
  const count = receivedCount(order, currentUid());
  useSeenMessages.setState({[order.id]: {providerId: order.providerId, count}});
}

export const queueMessage = (orderId: string, text: string): Promise<void> =>
  outbox.add({kind: 'message', id: uuid(), orderId, text, at: serverNow()});

export const useQueuedMessages = (orderId: string): Item<'message'>[] =>
  useOutbox(({waiting}) =>
    waiting.filter(isKind('message')).filter(item => item.orderId === orderId),
  );
