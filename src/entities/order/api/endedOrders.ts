import type {Query} from '@/shared/firebase/query';

export const endedOrders = (uid: string, limit: number): Query<'orders'> => ({
  from: 'orders',
  where: [
    ['customerId', '==', uid],
    ['open', '==', false],
  ],
  orderBy: ['createdAt', 'desc'],
  limit,
});
