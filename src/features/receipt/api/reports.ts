import {LONGEST_LIST, type Query} from '@/shared/firebase/query';

export const ownReports = (orderId: string, uid: string): Query<'reports'> => ({
  from: 'reports',
  where: [
    ['orderId', '==', orderId],
    ['authorId', '==', uid],
  ],
  limit: LONGEST_LIST,
});
