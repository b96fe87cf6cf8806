import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Linking, Platform, Share, Vibration} from 'react-native';
import FileShare from 'react-native-share';
import type {Point} from '@domain/places/geo';
import type {HandsetPort} from '@/shared/ports/ports';

/** Android alternates waiting and vibrating; iOS reads each figure as a wait. */
const BUZZ_PATTERN_MS = [0, 600, 600];

const SHARED = `${CachesDirectoryPath}/shared`;

/** Google Maps where it is installed, and otherwise what every phone can open. */
async function directionsTo({lat, lng}: Point): Promise<string> {
  const to = `${lat},${lng}`;
  const [googleMaps, builtIn] =
    Platform.OS === 'ios'
      ? [
          `comgooglemaps://?daddr=${to}&directionsmode=driving`,
          `https://maps.apple.com/?daddr=${to}&dirflg=d`,
        ]
      : [
          `google.navigation:q=${to}`,
          `https://www.google.com/maps/dir/?api=1&destination=${to}`,
        ];
  return (await Linking.canOpenURL(googleMaps)) ? googleMaps : builtIn;
}

export const handset: HandsetPort = {
  dial: phone => Linking.openURL(`tel:${phone}`),
  navigateTo: async point => Linking.openURL(await directionsTo(point)),
  async shareText(title, message) {
    await Share.share({title, message}, {subject: title});
  },
  async shareFile(name, type, text) {
    const path = `${SHARED}/${name}`;
    await mkdir(SHARED);
    await writeFile(path, text, 'utf8');
    await FileShare.open({
      url: encodeURI(`file://${path}`),
      type,
      failOnCancel: false,
    });
  },
  async forgetSharedFiles() {
    if (await exists(SHARED)) {
      await unlink(SHARED);
    }
  },
  buzz() {
    Vibration.vibrate(BUZZ_PATTERN_MS, true);
    return () => Vibration.cancel();
  },
};
