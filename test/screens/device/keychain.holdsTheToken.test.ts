import {NativeModules} from 'react-native';

const entries = new Map();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, _, password) =>
    entries.set(options.service, {...options, password}),
  getGenericPasswordForOptions: async ({service}) =>
    entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) => entries.delete(service),
};
const {keychain} = require('@/device/keychain');

test('each key has its own entry, and a missing one reads as null', async () => {
  await keychain.setItem('user', 'token');
  await keychain.setItem('probe', '1');
  await keychain.removeItem('probe');

  expect(await keychain.getItem('user')).toBe('token');
  expect(await keychain.getItem('probe')).toBeNull();
});

test('the token is readable while locked, and stays out of backups', async () => {
  await keychain.setItem('user', 'token');
  expect(entries.get('user').accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});
