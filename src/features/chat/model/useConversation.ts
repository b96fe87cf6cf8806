import {differenceBy, isEqual, sortBy, unionBy, uniqBy} from 'es-toolkit';
import {useState} from 'react';
import type {Order} from '@domain/orders/order';
import type {Instant} from '@domain/time';
import {useUid} from '@/entities/account/model/account';
import {messagesOf} from '@/entities/order/api/queries';
import {queueMessage, useQueuedMessages} from '@/entities/order/model/chat';
import {useLiveQuery, type Live} from '@/shared/firebase/useLive';
import {outbox, useOutbox} from '@/shared/outbox/outbox';

interface Said {
  id: string;
  orderId: string;
  text: string;
  at: Instant;
}

export type Line = Said &
  (
    {state: 'received' | 'sent' | 'sending'} | {state: 'failed'; reason: string}
  );

const idOf = ({id}: Said): string => id;

/** A message may leave the outbox before the listener brings it, and mustn't blink out between. */
function useUnsettled(queued: Said[], settled: Said[]): Said[] {
  const [held, setHeld] = useState(queued);
  const unsettled = differenceBy(unionBy(held, queued, idOf), settled, idOf);
  if (!isEqual(unsettled, held)) {
    setHeld(unsettled);
  }
  return unsettled;
}

export function useConversation(
  order: Order,
): Omit<Live<unknown>, 'data'> & {lines: Line[]} {
  const uid = useUid();
  const {data: stored = [], ...live} = useLiveQuery(messagesOf(order));
  const refused = useOutbox(state => state.refused);
  const settled = uniqBy(
    [
      ...stored.map((message): Line => ({
        ...message,
        state: message.authorId === uid ? 'sent' : 'received',
      })),
      ...refused.flatMap(({item, message: reason}): Line[] =>
        item.kind === 'message' && item.orderId === order.id
          ? [{...item, state: 'failed', reason}]
          : [],
      ),
    ],
    idOf,
  );
  const sending = useUnsettled(useQueuedMessages(order.id), settled).map(
    (said): Line => ({...said, state: 'sending'}),
  );
  return {...live, lines: [...sortBy(settled, ['at']), ...sending]};
}

export const discard = ({id}: Line): void => outbox.dismiss(id);

export async function sendAgain(line: Line): Promise<void> {
  await queueMessage(line.orderId, line.text);
  discard(line);
}
