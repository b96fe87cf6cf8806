import {HOUR, instantOf} from '@domain/time';
import {useProfiles} from '@/entities/provider/model/profiles';
import {remindOfHours} from '@/features/shift/model/remindOfHours';
import {installPorts} from '@/shared/ports/ports';

const DRIVER = {
  kind: 'driver',
  status: 'approved',
  online: false,
  hours: [{weekday: 1, start: '09:00', end: '10:00'}],
};

afterEach(() => jest.useRealTimers());

test.each([
  ['a driver who is off duty', {}, 1],
  ['one who is online already', {online: true}, 0],
  ['one who is suspended', {status: 'suspended'}, 0],
  ['one with no hours', {hours: []}, 0],
])('reminders on a Monday morning for %s', (_, fields, reminders) => {
  jest.useFakeTimers({now: instantOf('2027-01-04', '08:00')});
  const notify = jest.fn(async () => {});
  installPorts({notifier: {notify}});
  useProfiles.setState({profiles: [{...DRIVER, ...fields}]});

  const stop = remindOfHours();
  jest.advanceTimersByTime(3 * HOUR);
  stop();
  expect(notify).toHaveBeenCalledTimes(reminders);
});
