import NetInfo from '@react-native-community/netinfo';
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
