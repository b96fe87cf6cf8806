import fc from 'fast-check';
import {
  courierFare,
  nightsOf,
  outstationFare,
  taxiFare,
  totalOf,
} from '@domain/fares/fare';
import {STARTING_RATES} from '@domain/fares/rates';
import {readRates} from '@domain/fares/readRates';
import {routeBetween} from '@domain/fares/route';
import {formatRupees, providerShare} from '@domain/money';
import {VEHICLE_CLASSES} from '@domain/providers/vehicle';
import {instantOf} from '@domain/time';

const route = {km: 5, minutes: 13};

test('each service follows its formula', () => {
  expect(
    VEHICLE_CLASSES.map(kind => totalOf(taxiFare(STARTING_RATES, route, kind))),
  ).toEqual([83_70, 139_50, 181_35, 237_15]);
  expect(courierFare(STARTING_RATES, route, 'M')).toEqual([
    {label: 'Base fare (medium)', amount: 60_00},
    {label: '5.0 km × ₹10', amount: 50_00},
  ]);
  const journey = {
    scheduledAt: instantOf('2027-06-01', '23:30'),
    returnAt: instantOf('2027-06-03', '00:15'),
  };
  expect(
    outstationFare(STARTING_RATES, {km: 150, minutes: 164}, journey, 'suv'),
  ).toEqual([
    {label: '300.0 km × ₹18', amount: 5400_00},
    {label: 'Driver allowance, 2 nights × ₹300', amount: 600_00},
  ]);
  expect(
    nightsOf({
      scheduledAt: instantOf('2027-06-01', '00:10'),
      returnAt: instantOf('2027-06-01', '23:50'),
    }),
  ).toBe(0);
});

test('a route is the straight line times the road factor, rounded before pricing', () => {
  const [from, to] = [
    {lat: 12, lng: 77},
    {lat: 12.1, lng: 77},
  ];
  expect(routeBetween(STARTING_RATES, 'town', from, to)).toEqual({
    km: 14.5,
    minutes: 36,
  });
  expect(routeBetween(STARTING_RATES, 'outstation', from, to)).toEqual({
    km: 13.6,
    minutes: 15,
  });
});

test('whatever the rates, a taxi’s parts are whole paise that add up to the exact sum, rounded', () => {
  const halfUp = (value: bigint, by: bigint) => (2n * value + by) / (2n * by);
  const amounts = fc.record({
    tenths: fc.integer({min: 1, max: 1000}),
    minutes: fc.integer({min: 1, max: 250}),
    perKm: fc.integer({min: 140, max: 14_000}),
    percent: fc.integer({min: 13, max: 1300}),
  });
  fc.assert(
    fc.property(amounts, ({tenths, minutes, perKm, percent}) => {
      const rates = {
        ...STARTING_RATES,
        taxiPerKmPaise: perKm,
        sedanFactor: percent / 100,
      };
      const parts = taxiFare(rates, {km: tenths / 10, minutes}, 'sedan');
      const plain =
        5000n + halfUp(BigInt(tenths * perKm), 10n) + BigInt(minutes * 150);
      const exact = halfUp(plain * BigInt(percent), 100n);
      expect(parts.every(part => Number.isInteger(part.amount))).toBe(true);
      expect(totalOf(parts)).toBe(Number(exact));
      expect(providerShare(totalOf(parts))).toBe(
        Number(halfUp(exact * 4n, 5n)),
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('rupees are grouped as in India', () => {
  expect([1_50_000_00, 19_05, 0, -55_80].map(formatRupees)).toEqual([
    '₹1,50,000',
    '₹19.05',
    '₹0',
    '−₹55.80',
  ]);
});

test('a slip in the rates is understood or named, never misread', () => {
  const read = change => readRates({...STARTING_RATES, ...change});
  expect(read({taxiPerKmPaise: ' 1400 ', suvFactor: '1.7'})).toEqual({
    ok: true,
    value: STARTING_RATES,
  });
  for (const change of [
    {taxiPerKmPaise: 14},
    {taxiPerKmPaise: '1.400'},
    {taxiPerKmPaise: 0},
    {taxiBasePaise: 5000.5},
    {townKmph: null},
    {townRoadFactor: 0.9},
    {taxiPerKm: 1400},
  ]) {
    expect(read(change)).toEqual({
      ok: false,
      reason: expect.stringContaining(Object.keys(change)[0]),
    });
  }
});
