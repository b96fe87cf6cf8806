import fc from 'fast-check';
import {timesAfterLapse} from '@domain/orders/lapsedSlot';
import {startProblem} from '@domain/orders/scheduling';
import {DAY, instantOf, MINUTE} from '@domain/time';

const NOW = instantOf('2027-06-01', '10:00');

test.each([
  ['an order for now', null],
  ['a start exactly 30 minutes off', NOW + 30 * MINUTE],
  ['a start too far ahead', NOW + 31 * DAY],
])('%s has not lapsed', (_, scheduledAt) => {
  expect(timesAfterLapse({service: 'courier', scheduledAt}, NOW)).toBeNull();
});

test('a start 29 minutes off moves to the next slot, and a later return stays', () => {
  const trip = {scheduledAt: NOW + 29 * MINUTE, returnAt: NOW + DAY};
  expect(timesAfterLapse({service: 'outstation', ...trip}, NOW)).toEqual({
    scheduledAt: instantOf('2027-06-01', '10:45'),
  });
});

test('the times on offer can always be booked', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('outstation' as const, 'rental' as const),
      fc.integer({min: 1, max: 5 * DAY}),
      fc.integer({min: 1, max: 5 * DAY}),
      (service, ago, stay) => {
        const lapsed = {
          service,
          scheduledAt: NOW - ago,
          returnAt: NOW - ago + stay,
        };
        const moved = {...lapsed, ...timesAfterLapse(lapsed, NOW)};
        expect(startProblem(service, moved.scheduledAt, NOW)).toBeNull();
        expect(moved.returnAt).toBeGreaterThan(moved.scheduledAt);
      },
    ),
    {seed: 1},
  );
});
