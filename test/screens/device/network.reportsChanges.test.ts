import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {network} from '@/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('only a known loss of the network counts as offline', () => {
  const heard = jest.fn();
  network.watch(heard);

  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  [null, false, true].forEach(isConnected => report({isConnected}));

  expect(heard.mock.calls.flat()).toEqual([true, false, true]);
});

test('the network is read afresh each time the app comes to the front', () => {
  network.watch(jest.fn());

  const [, changeTo] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  changeTo('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  changeTo('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
