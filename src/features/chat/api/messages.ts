import {LIMITS} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import type {Query} from '@/shared/firebase/query';

export const messagesOf = ({id, providerId}: Order): Query<'messages'> => ({
  from: 'messages',
  where: [
    ['orderId', '==', id],
    ['providerId', '==', providerId],
  ],
  orderBy: ['at', 'desc'],
  limit: LIMITS.messagesPerOrder,
});
