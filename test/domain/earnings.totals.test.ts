import Papa from 'papaparse';
import {barPeriods, chartPeriod, earnedIn} from '@domain/ledger/earnings';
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
