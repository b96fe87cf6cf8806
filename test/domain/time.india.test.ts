import fc from 'fast-check';
import {nextSlot, startProblem} from '@domain/orders/scheduling';
import {isWithinHours, nextEdgeOfHours} from '@domain/providers/hours';
import {isCarFree, rentalDays} from '@domain/rentals/dates';
import {
  clockTimeOf,
  DAY,
  dayOf,
  eachDay,
  formatMoment,
  instantOf,
  MINUTE,
  weekOf,
} from '@domain/time';

const moment = fc
  .integer({min: 30_000_000, max: 33_000_000})
  .map(minutes => minutes * MINUTE);

test('days and weeks turn at India’s midnight', () => {
  const midnight = Date.parse('2027-06-06T18:30:00Z');
  expect([dayOf(midnight - 1), dayOf(midnight)]).toEqual([
    '2027-06-06',
    '2027-06-07',
  ]);
  expect([weekOf('2027-06-06'), weekOf('2027-06-07')]).toEqual([
    '2027-05-31',
    '2027-06-07',
  ]);
  expect(formatMoment(midnight, midnight - 1)).toBe('Tomorrow, 12:00\u00A0am');
  fc.assert(
    fc.property(moment, at => instantOf(dayOf(at), clockTimeOf(at)) === at),
    {seed: 1},
  );
});

test('a rental costs each 24 hours begun, and occupies every date that it touches', () => {
  expect(
    rentalDays(
      instantOf('2027-06-01', '10:00'),
      instantOf('2027-06-03', '10:00'),
    ),
  ).toBe(2);
  fc.assert(
    fc.property(
      moment,
      fc.integer({min: 1, max: 90 * 24 * 60}),
      (start, minutes) => {
        const end = start + minutes * MINUTE;
        const days = rentalDays(start, end);
        expect(
          (days - 1) * DAY < end - start && end - start <= days * DAY,
        ).toBe(true);

        const dates = eachDay(dayOf(start - DAY), dayOf(end + DAY));
        const free = dates.filter(day =>
          isCarFree(
            {blockedDates: [day], rentedDates: []},
            dayOf(start),
            dayOf(end),
          ),
        );
        expect(free).toEqual([dates[0], dates.at(-1)]);
        expect([days, days + 1]).toContain(dates.length - 2);
      },
    ),
    {seed: 1},
  );
});

test('the next slot can still be booked five minutes later', () => {
  fc.assert(
    fc.property(
      moment,
      fc.constantFrom('courier', 'rental'),
      (now, service) =>
        startProblem(service, nextSlot(service, now), now + 5 * MINUTE) ===
        null,
    ),
    {seed: 1},
  );
});

test('weekly hours may cross midnight and the week’s end, and none means any time', () => {
  const saturdayNight = [{weekday: 6, start: '22:00', end: '02:00'}];
  const times = [
    ['2027-06-05', '21:59'],
    ['2027-06-05', '22:00'],
    ['2027-06-06', '01:59'],
    ['2027-06-06', '02:00'],
  ].map(([day, time]) => instantOf(day, time));
  expect(times.map(at => isWithinHours(saturdayNight, at))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(times.map(at => nextEdgeOfHours(saturdayNight, at))).toEqual([
    times[1],
    times[3],
    times[3],
    times[1] + 7 * DAY,
  ]);
  expect(isWithinHours([], times[0])).toBe(true);
});
