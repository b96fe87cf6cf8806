import {range, sumBy} from 'es-toolkit';
import type {Paise} from '../money';
import {addDays, formatDay, monthOf, weekOf, type Day} from '../time';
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

/** India's tax year runs from 1 April. */
function taxYearOf(day: Day): Day {
  const year = Number(formatDay(day, 'YYYY'));
  return `${day < `${year}-04-01` ? year - 1 : year}-04-01`;
}

/** The periods that people ask a statement for, by name. */
export function usualPeriods(today: Day): Record<string, Period> {
  const upTo = (last: Day, startOf: (day: Day) => Day): Period => ({
    first: startOf(last),
    last,
  });
  return {
    'This month': upTo(today, monthOf),
    'Last month': upTo(addDays(monthOf(today), -1), monthOf),
    'This tax year': upTo(today, taxYearOf),
    'Last tax year': upTo(addDays(taxYearOf(today), -1), taxYearOf),
  };
}

/** Chosen dates reach back three years, whose weeks fit in one query. */
export const earliestDay = (today: Day): Day => addDays(today, -3 * 365);

const DATE = 'D\u00A0MMM';
const WITH_YEAR = `${DATE}\u00A0YYYY`;

/** "1 Dec – 31 Dec 2026", with both years when they differ. It wraps only between dates. */
export function formatPeriod({first, last}: Period): string {
  const end = formatDay(last, WITH_YEAR);
  const oneYear = formatDay(first, 'YYYY') === formatDay(last, 'YYYY');
  return first === last
    ? end
    : `${formatDay(first, oneYear ? DATE : WITH_YEAR)} – ${end}`;
}
