import type {Period} from '@domain/ledger/earnings';
import type {PayoutStatus} from '@domain/ledger/ledger';
import {addDays, instantOf, weekOf} from '@domain/time';
import {LONGEST_LIST, type Query} from '@/shared/firebase/query';

export const weeksIn = (
  uid: string,
  {first, last}: Period,
): Query<'earnings'> => ({
  from: 'earnings',
  where: [
    ['providerId', '==', uid],
    ['week', '>=', weekOf(first)],
    ['week', '<=', last],
  ],
  orderBy: ['week', 'desc'],
  limit: LONGEST_LIST,
});

const payouts = (
  uid: string,
  where: Query<'payouts'>['where'],
  limit: number,
): Query<'payouts'> => ({
  from: 'payouts',
  where: [['providerId', '==', uid], ...where],
  orderBy: ['createdAt', 'desc'],
  limit,
});

export const latestPayouts = (
  uid: string,
  status: PayoutStatus | null,
): Query<'payouts'> =>
  payouts(uid, status ? [['status', '==', status]] : [], 20);

export const payoutsIn = (
  uid: string,
  {first, last}: Period,
): Query<'payouts'> =>
  payouts(
    uid,
    [
      ['createdAt', '>=', instantOf(first)],
      ['createdAt', '<', instantOf(addDays(last, 1))],
    ],
    LONGEST_LIST,
  );
