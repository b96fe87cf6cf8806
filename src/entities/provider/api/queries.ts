import type {Period} from '@domain/ledger/earnings';
import type {PayoutStatus} from '@domain/ledger/ledger';
import {LIMITS} from '@domain/limits';
import {PROVIDER_KINDS} from '@domain/providers/provider';
import {WEEKDAYS} from '@domain/providers/schedule';
import {addDays, instantOf, weekOf} from '@domain/time';
import {LONGEST_LIST, type Query} from '@/shared/firebase/query';

export const profilesOf = (uid: string): Query<'providerProfiles'> => ({
  from: 'providerProfiles',
  where: [['userId', '==', uid]],
  limit: PROVIDER_KINDS.length,
});

/**
 * A query, though there is one document at most. The SDK dates a missing document
 * afresh at each snapshot, and ignores its creation if that is heard out of order.
 */
export const offersTo = (uid: string): Query<'offers'> => ({
  from: 'offers',
  where: [['providerId', '==', uid]],
  limit: 1,
});

export const availabilityOf = (uid: string): Query<'availability'> => ({
  from: 'availability',
  where: [['providerId', '==', uid]],
  limit: WEEKDAYS.length * LIMITS.slotsPerDay,
});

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
