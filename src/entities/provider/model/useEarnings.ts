import type {Period} from '@domain/ledger/earnings';
import type {WeekEarnings} from '@domain/ledger/ledger';
import {useUid} from '@/entities/account/model/account';
import {useLiveQuery, type Live} from '@/shared/firebase/useLive';
import {weeksIn} from '../api/queries';

/** The weeks that a period touches: one read each, however many jobs they hold. */
export function useEarnings(period: Period): Live<WeekEarnings[]> {
  const uid = useUid();
  return useLiveQuery(uid ? weeksIn(uid, period) : null);
}
