import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {isWithinHours} from '@domain/providers/hours';
import {formatSlot, mergeSlots, slotMinutes} from '@domain/providers/schedule';
import {clockTimeOf, MINUTE} from '@domain/time';

const slots = (...written) =>
  written.map(text => {
    const [weekday, start, end] = text.split(' ');
    return {weekday: Number(weekday), start, end};
  });

test.each([
  ['overlapping slots', ['1 09:00 13:00', '1 12:00 18:00'], ['1 09:00 18:00']],
  ['touching slots', ['1 13:00 18:00', '1 09:00 13:00'], ['1 09:00 18:00']],
  [
    'Saturday night and Sunday morning',
    ['6 22:00 02:00', '0 01:00 06:00'],
    ['6 22:00 06:00'],
  ],
  [
    'more than a day on end',
    ['1 09:00 09:00', '2 08:00 12:00'],
    ['1 09:00 00:00', '2 00:00 12:00'],
  ],
])('merges %s', (_, given, merged) => {
  expect(mergeSlots(slots(...given))).toEqual(slots(...merged));
});

test('merging covers the same times, each once', () => {
  const halfHours = range(7 * 48).map(n => n * 30 * MINUTE);
  const time = fc.constantFrom(...halfHours.slice(0, 48).map(clockTimeOf));
  const slot = fc.record({weekday: fc.nat(6), start: time, end: time});
  fc.assert(
    fc.property(fc.array(slot, {minLength: 1}), given => {
      const merged = mergeSlots(given);
      const covered = hours => halfHours.filter(at => isWithinHours(hours, at));
      expect(covered(merged)).toEqual(covered(given));
      expect(sumBy(merged, slotMinutes)).toBe(covered(given).length * 30);
    }),
    {
      seed: 1,
      numRuns: 25,
      examples: [
        [range(7).map(weekday => ({weekday, start: '06:00', end: '06:00'}))],
      ],
    },
  );
});

test('a slot that crosses midnight says so', () => {
  expect(
    slots('1 22:00 06:00', '1 18:00 00:00', '1 00:00 00:00').map(formatSlot),
  ).toEqual([
    '10:00\u00A0pm – 6:00\u00A0am next day',
    '6:00\u00A0pm – midnight',
    'All day',
  ]);
});
