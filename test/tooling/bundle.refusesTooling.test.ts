import {resolve} from 'node:path';
import {refuseTooling} from '../../scripts/shipped';

test.each([
  'dev/phone/notifier.ts',
  'test/support/sms.ts',
  'node_modules/@notifee/react-native/dist/index.js',
])('a release that holds %s is refused by name', file => {
  expect(() => refuseTooling('app', ['index.js', resolve(file)])).toThrow(file);
});

test('files that only look like tooling may ship', () => {
  const files = ['src/device/camera.ts', 'node_modules/yup/test/index.js'];
  expect(() => refuseTooling('app', files)).not.toThrow();
});
