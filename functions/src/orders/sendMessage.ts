import {Refusal} from '@domain/contract/refusal';
import {LIMITS, TIMES} from '@domain/limits';
import {command} from '../core/atomically';
import {keepPace} from '../core/pace';
import {orderAndSide} from './parties';

export const sendMessage = command<'sendMessage'>(
  async (work, uid, {orderId, messageId, text}) => {
    const [{order, side}, sent] = await Promise.all([
      orderAndSide(work, uid, orderId),
      work.read('messages', messageId),
    ]);
    if (sent?.authorId === uid) {
      return;
    }
    if (sent) {
      throw new Refusal('invalid', 'Another message has this id.');
    }
    if (!order.open || !order.providerId) {
      throw new Refusal(
        'conflict',
        'Chat is open only while the order is active.',
      );
    }
    if (order.messages[side] >= LIMITS.messagesPerOrder / 2) {
      throw new Refusal(
        'too_many',
        `You can send ${LIMITS.messagesPerOrder / 2} messages on one order. Please call instead.`,
      );
    }
    await keepPace(work, 'messages', uid);
    work.put('messages', {
      id: messageId,
      orderId,
      providerId: order.providerId,
      authorId: uid,
      text,
      at: work.now,
      purgeAt: Math.max(work.now, order.returnAt ?? 0) + TIMES.keepMessages,
    });
    work.change('orders', order, {
      messages: {...order.messages, [side]: order.messages[side] + 1},
    });
  },
);
