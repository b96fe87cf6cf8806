import {useState} from 'react';
import {
  barPeriods,
  chartPeriod,
  earnedIn,
  formatPeriod,
  type Earned,
  type Grain,
  type Period,
} from '@domain/ledger/earnings';
import {statementCsv} from '@domain/ledger/statement';
import {dayOf, MINUTE, type Day} from '@domain/time';
import {currentUid, useUser} from '@/entities/account/model/account';
import {payoutsIn} from '@/entities/provider/api/queries';
import {useEarnings} from '@/entities/provider/model/useEarnings';
import {useNow} from '@/shared/clock/useNow';
import {readAll} from '@/shared/firebase/read';
import type {LoadStatus} from '@/shared/firebase/useLive';
import {ports} from '@/shared/ports/ports';
import {workNoun} from './workNoun';

export interface EarningsChart {
  grain: Grain;
  setGrain: (grain: Grain) => void;
  /** Dates of the person's own, which are totalled with no chart. */
  chosen: Period | null;
  choose: (period: Period) => void;
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  title: string;
  /** Such as "job" or "rental". */
  noun: string;
  today: Day;
  status: LoadStatus;
  retry: () => void;
  total: Earned;
  bars: Earned[];
  isLatest: boolean;
  /** Goes so many charts into the past. */
  goBack: (charts: 1 | -1) => void;
  shareStatement: () => Promise<void>;
}

const LATEST_TITLES: Record<Grain, string> = {
  day: 'This week',
  week: 'Last 6 weeks',
};

export function useEarningsChart(): EarningsChart {
  const [{grain, back}, show] = useState({grain: 'day' as Grain, back: 0});
  const [chosen, setChosen] = useState<Period | null>(null);
  const [choosing, setChoosing] = useState(false);
  const today = dayOf(useNow(MINUTE));
  const period = chosen ?? chartPeriod(grain, today, back);
  const {first, last} = period;
  const {data: weeks = [], status, retry} = useEarnings(period);

  return {
    grain,
    chosen,
    choosing,
    setChoosing,
    today,
    status,
    retry,
    noun: workNoun(useUser()?.roles ?? []),
    title: chosen || back > 0 ? formatPeriod(period) : LATEST_TITLES[grain],
    total: earnedIn(weeks, period),
    bars: chosen
      ? []
      : barPeriods(grain, period).map(bar => earnedIn(weeks, bar)),
    isLatest: back === 0,
    setGrain(next) {
      setChosen(null);
      show({grain: next, back: 0});
    },
    choose(next) {
      setChosen(next);
      setChoosing(false);
    },
    goBack: charts => show({grain, back: back + charts}),
    async shareStatement() {
      const payouts = await readAll(payoutsIn(currentUid(), period));
      await ports().handset.shareFile(
        `chowk-earnings-${first}-to-${last}.csv`,
        'text/csv',
        statementCsv(payouts),
      );
    },
  };
}
