import type {Role} from '@domain/accounts/user';
import {LIMITS} from '@domain/limits';
import type {Order, Side} from '@domain/orders/order';
import {LONGEST_LIST, type Query} from '@/shared/firebase/query';

export const openOrders = (uid: string, side: Side): Query<'orders'> => ({
  from: 'orders',
  where: [
    [`${side}Id`, '==', uid],
    ['open', '==', true],
  ],
  limit: LONGEST_LIST,
});

export const orderHistory = (
  uid: string,
  role: Role,
  limit: number,
): Query<'orders'> => ({
  from: 'orders',
  where:
    role === 'customer'
      ? [['customerId', '==', uid]]
      : [
          ['providerId', '==', uid],
          ['kind', '==', role],
        ],
  orderBy: ['createdAt', 'desc'],
  limit,
});

export const latestPing = (
  order: Pick<Order, 'id' | 'customerId' | 'providerId'>,
): Query<'locationPings'> => ({
  from: 'locationPings',
  where: [
    ['orderId', '==', order.id],
    ['customerId', '==', order.customerId],
    ['providerId', '==', order.providerId],
  ],
  orderBy: ['at', 'desc'],
  limit: 1,
});

export const messagesOf = ({id, providerId}: Order): Query<'messages'> => ({
  from: 'messages',
  where: [
    ['orderId', '==', id],
    ['providerId', '==', providerId],
  ],
  orderBy: ['at', 'desc'],
  limit: LIMITS.messagesPerOrder,
});

export const ownReports = (orderId: string, uid: string): Query<'reports'> => ({
  from: 'reports',
  where: [
    ['orderId', '==', orderId],
    ['authorId', '==', uid],
  ],
  limit: LONGEST_LIST,
});

export const reportsBy = (uid: string): Query<'reports'> => ({
  from: 'reports',
  where: [['authorId', '==', uid]],
  limit: LONGEST_LIST,
});

export const endedOrders = (uid: string, limit: number): Query<'orders'> => ({
  from: 'orders',
  where: [
    ['customerId', '==', uid],
    ['open', '==', false],
  ],
  orderBy: ['createdAt', 'desc'],
  limit,
});
