import {act, renderHook} from '@testing-library/react-native';
import {useReport} from '@/features/report/model/useReport';
import {call} from '@/shared/firebase/call';

jest.mock('@react-navigation/native', () => ({useNavigation: jest.fn()}));
jest.mock('@/shared/firebase/call', () => ({call: jest.fn()}));

test('after a lost answer, a retry is the same report and a rewording is a new one', async () => {
  call.mockRejectedValue(new Error('No answer.'));
  const {result} = renderHook(() => useReport('the-order'));

  for (const text of ['Late', 'Late', 'Late, and the box was open']) {
    await act(async () => result.current.form.setValue('text', text));
    await act(async () => result.current.submit());
  }

  const [first, retry, reworded] = call.mock.calls.map(
    ([, sent]) => sent.reportId,
  );
  expect(call).toHaveBeenCalledTimes(3);
  expect(retry).toBe(first);
  expect(reworded).not.toBe(first);
});
