import {onSnapshot} from 'firebase/firestore';
import {offersTo} from '@/entities/provider/api/queries';
import {watchDoc, watchQuery} from '@/shared/firebase/listen';

jest.mock('firebase/firestore');
jest.mock('@/shared/firebase/client', () => ({firebase: () => ({})}));
jest.mock('@/shared/connectivity/connectivity', () => ({
  connection: {check: jest.fn()},
}));
jest.useFakeTimers();

const subscribe = onSnapshot as jest.Mock;
const unsubscribe = jest.fn();
const fail = () => subscribe.mock.lastCall[3]({code: 'failed-precondition'});

beforeEach(() => {
  jest.clearAllMocks();
  subscribe.mockReturnValue(unsubscribe);
});

test.each([
  ['a query', () => watchQuery(offersTo('ravi'), jest.fn())],
  ['a document', () => watchDoc('users', 'ravi', jest.fn())],
])('%s with nobody to retry it starts again after each failure', (_, watch) => {
  const stop = watch();
  for (const times of [2, 3]) {
    fail();
    jest.runOnlyPendingTimers();
    expect(subscribe).toHaveBeenCalledTimes(times);
  }
  stop();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('one that is stopped while it pauses stays stopped', () => {
  const stop = watchQuery(offersTo('ravi'), jest.fn());
  fail();
  stop();
  jest.runAllTimers();
  expect(subscribe).toHaveBeenCalledTimes(1);
});

test('a screen is told of its failure, and the retry is left to it', () => {
  const onError = jest.fn();
  watchQuery(offersTo('ravi'), jest.fn(), onError);
  fail();
  jest.runAllTimers();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(subscribe).toHaveBeenCalledTimes(1);
});
