import {range, sumBy} from 'es-toolkit';
import type {Paise} from '../money';
import {addDays, weekOf, type Day} from '../time';
import type {WeekEarnings} from './ledger';

/** Both days are included. */
export interface Period {
  first: Day;
  last: Day;
}

export interface Earned extends Period {
  amount: Paise;
  jobs: number;
}

/** One chart is the days of a week, or six weeks. */
const CHARTS = {day: {bars: 7, days: 1}, week: {bars: 6, days: 7}};
export type Grain = keyof typeof CHARTS;

export function earnedIn(
  weeks: readonly WeekEarnings[],
  period: Period,
): Earned {
  const days = weeks
    .flatMap(week => Object.entries(week.days))
    .filter(([day]) => period.first <= day && day <= period.last)
    .map(([, earned]) => earned);
  return {
    ...period,
    amount: sumBy(days, day => day.amount),
    jobs: sumBy(days, day => day.jobs),
  };
}

/** The period of the chart that ends with this week, or of one so many charts before it. */
export function chartPeriod(grain: Grain, today: Day, back: number): Period {
  const length = CHARTS[grain].bars * CHARTS[grain].days;
  const last = addDays(weekOf(today), 6 - back * length);
  return {first: addDays(last, 1 - length), last};
}

export function barPeriods(grain: Grain, {first}: Period): Period[] {
  const {bars, days} = CHARTS[grain];
  return range(bars).map(bar => ({
    first: addDays(first, bar * days),
    last: addDays(first, (bar + 1) * days - 1),
  }));
}
