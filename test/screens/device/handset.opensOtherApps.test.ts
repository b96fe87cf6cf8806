import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import FileShare from 'react-native-share';
import {handset} from '@/device/handset';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

test.each([
  {
    installed: true,
    android: 'google.navigation:q=12.9,77.6',
    ios: 'comgooglemaps://?daddr=12.9,77.6&directionsmode=driving',
  },
  {
    installed: false,
    android: 'https://www.google.com/maps/dir/?api=1&destination=12.9,77.6',
    ios: 'https://maps.apple.com/?daddr=12.9,77.6&dirflg=d',
  },
])('directions open (Google Maps installed: $installed)', async row => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(row.installed);
  await handset.navigateTo({lat: 12.9, lng: 77.6});
  expect(Linking.openURL).toHaveBeenLastCalledWith(row[Platform.OS]);
});

test('a statement is shared as a named file, which signing out deletes', async () => {
  await handset.shareFile('June earnings.csv', 'text/csv', 'Total,₹120');

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared/June earnings.csv',
    'Total,₹120',
    'utf8',
  );
  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/June%20earnings.csv',
    type: 'text/csv',
    failOnCancel: false,
  });

  await handset.forgetSharedFiles();
  expect(unlink).toHaveBeenCalledWith('/cache/shared');
});
