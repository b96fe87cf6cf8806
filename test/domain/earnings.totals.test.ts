import Papa from 'papaparse';
import {
  barPeriods,
  chartPeriod,
  earliestDay,
  earnedIn,
  formatPeriod,
  usualPeriods,
} from '@domain/ledger/earnings';
import {statementCsv} from '@domain/ledger/statement';

const WEEKS = [
  {
    days: {
      '2026-12-31': {amount: 100_00, jobs: 1},
      '2027-01-03': {amount: 50_50, jobs: 2},
    },
  },
  {days: {'2027-01-04': {amount: 7_00, jobs: 1}}},
];

const chart = (grain, back) =>
  barPeriods(grain, chartPeriod(grain, '2027-01-07', back)).map(
    bar => earnedIn(WEEKS, bar).amount,
  );

test('a week’s chart runs from Monday to Sunday, across a new year', () => {
  expect(chart('day', 0)).toEqual([7_00, 0, 0, 0, 0, 0, 0]);
  expect(chart('day', 1)).toEqual([0, 0, 0, 100_00, 0, 0, 50_50]);
});

test('the chart of weeks ends with this one', () => {
  expect(chart('week', 0)).toEqual([0, 0, 0, 0, 150_50, 7_00]);
});

test.each([
  ['2027-01-07', 'This month', '1 Jan – 7 Jan 2027'],
  ['2027-01-07', 'Last month', '1 Dec – 31 Dec 2026'],
  ['2028-03-31', 'Last month', '1 Feb – 29 Feb 2028'],
  ['2027-03-31', 'This tax year', '1 Apr 2026 – 31 Mar 2027'],
  ['2027-03-31', 'Last tax year', '1 Apr 2025 – 31 Mar 2026'],
  ['2027-04-01', 'This tax year', '1 Apr 2027'],
  ['2027-04-01', 'Last tax year', '1 Apr 2026 – 31 Mar 2027'],
])('on %s, "%s" is %s', (today, name, dates) => {
  const period = usualPeriods(today)[name];
  expect(formatPeriod(period).replace(/\s/g, ' ')).toBe(dates);
  expect(period.first >= earliestDay(today)).toBe(true);
});

test('chosen dates count both ends, and no other day of their weeks', () => {
  expect(
    earnedIn(WEEKS, {first: '2027-01-03', last: '2027-01-04'}),
  ).toMatchObject({amount: 57_50, jobs: 3});
});

const payout = {
  orderId: 'order-1',
  service: 'taxi',
  payMethod: 'cash',
  fare: 1_50_000_01,
  amount: 1_20_000_01,
  countedAs: 'paid',
  createdAt: Date.parse('2027-01-06T19:00:00Z'),
};
const rowOf = given => Papa.parse(statementCsv([given])).data[1];

test('a statement gives India’s time and plain numbers that add up', () => {
  expect(rowOf(payout)).toEqual([
    '2027-01-07',
    '00:30',
    'order-1',
    'Taxi',
    'Cash',
    '150000.01',
    '30000.00',
    '120000.01',
    'Paid',
  ]);
});

test('an order id that a spreadsheet would take for a formula stays text', () => {
  expect(rowOf({...payout, orderId: '-A1-B2-C3'})[2]).toBe("'-A1-B2-C3");
});
