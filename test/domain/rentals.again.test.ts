import {periodAgain} from '@domain/rentals/period';
import {instantOf} from '@domain/time';

const weekend = {
  scheduledAt: instantOf('2027-06-04', '18:30'),
  returnAt: instantOf('2027-06-07', '09:00'),
};

test('a period that is still to come is asked for again as it was', () => {
  const now = instantOf('2027-06-04', '12:00');
  expect(periodAgain(weekend, now)).toEqual(weekend);
});

test.each(['00:10', '23:50'])(
  'at %s in India, a past period moves to tomorrow with its times and length',
  time => {
    expect(periodAgain(weekend, instantOf('2027-06-30', time))).toEqual({
      scheduledAt: instantOf('2027-07-01', '18:30'),
      returnAt: instantOf('2027-07-04', '09:00'),
    });
  },
);
