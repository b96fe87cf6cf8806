import {readdirSync, readFileSync} from 'node:fs';
import {isIndexed} from '../support/indexes';

const period = {first: '2027-06-01', last: '2027-06-30'};
const order = {id: 'order', customerId: 'customer', providerId: 'provider'};

const carFilters = ['suv', null].flatMap(category =>
  [5, null].flatMap(leastSeats =>
    [2000_00, null].map(mostDailyRate => [
      {city: 'Pune', category, leastSeats, mostDailyRate},
    ]),
  ),
);

/** The arguments that give each of the app's queries each of its shapes. */
const CALLS = {
  listedCars: carFilters,
  orderHistory: [
    ['uid', 'customer'],
    ['uid', 'driver'],
  ],
  openOrders: [
    ['uid', 'customer'],
    ['uid', 'provider'],
  ],
  latestPayouts: [
    ['uid', null],
    ['uid', 'paid'],
  ],
  latestPing: [[order]],
  messagesOf: [[order]],
  weeksIn: [['uid', period]],
  payoutsIn: [['uid', period]],
};

const sources = (folder: string, pattern: RegExp) =>
  readdirSync(folder, {recursive: true})
    .map(file => `${folder}/${file}`)
    .filter(
      file => /\.tsx?$/.test(file) && pattern.test(readFileSync(file, 'utf8')),
    );

const queryFiles = sources('src', /\bwhere: /).filter(
  file => file !== 'src/shared/firebase/query.ts',
);

test('the app builds queries only where this test finds them', () => {
  expect(queryFiles.filter(file => !file.endsWith('/api/queries.ts'))).toEqual(
    [],
  );
  expect(sources('src', /\bcollection\(/)).toEqual([
    'src/shared/firebase/query.ts',
  ]);
});

test.each(queryFiles.flatMap(file => Object.entries(require(`../../${file}`))))(
  '%s has its index',
  (name, build) => {
    const queries = (CALLS[name] ?? [['uid', 'id']]).map(args =>
      build(...args),
    );
    expect(queries.filter(query => !isIndexed(query))).toEqual([]);
  },
);

test('a query that production would refuse is told apart', () => {
  expect(
    isIndexed({
      from: 'payouts',
      where: [['providerId', '==']],
      orderBy: ['amount'],
    }),
  ).toBe(false);
  expect(
    isIndexed({
      from: 'orders',
      where: [['customerId', '==']],
      orderBy: ['createdAt', 'asc'],
    }),
  ).toBe(false);
  expect(isIndexed({from: 'photos', where: [['purpose', '==']]})).toBe(false);
});
