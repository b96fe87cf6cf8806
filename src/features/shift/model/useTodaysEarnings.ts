import {earnedIn, type Earned} from '@domain/ledger/earnings';
import {dayOf, MINUTE, weekOf} from '@domain/time';
import {useEarnings} from '@/entities/provider/model/useEarnings';
import {useNow} from '@/shared/clock/useNow';
import type {Live} from '@/shared/firebase/useLive';

export function useTodaysEarnings(): Live<{today: Earned; week: Earned}> {
  const day = dayOf(useNow(MINUTE));
  const week = {first: weekOf(day), last: day};
  const {data, ...live} = useEarnings(week);
  return {
    ...live,
    data: data && {
      today: earnedIn(data, {first: day, last: day}),
      week: earnedIn(data, week),
    },
  };
}
