import ImageResizer from '@bam.tech/react-native-image-resizer';
import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {noop} from 'es-toolkit';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {LIMITS, TEXT_LIMITS} from '@domain/limits';
import {JPEG_URL} from '@domain/photo';
import type {CameraPort, Picked} from '@/shared/ports/camera';

/** Tried in turn until the photo is small enough to store. */
const JPEG_QUALITIES = [80, 60, 40, 20];

/** The phone empties its cache in the end, so a file that won't go is no fault. */
const discard = (path: string) => unlink(path).catch(noop);

/** Redraws the picture, which turns it upright and leaves its EXIF behind. */
async function redraw(uri: string, quality: number): Promise<string> {
  const side = LIMITS.photoPixels;
  const [rotation, folder, keepExif] = [0, null, false];
  const {path} = await ImageResizer.createResizedImage(
    uri,
    side,
    side,
    'JPEG',
    quality,
    rotation,
    folder,
    keepExif,
    {mode: 'contain', onlyScaleDown: true},
  );
  const base64 = await readFile(path, 'base64').finally(() => discard(path));
  return JPEG_URL + base64;
}

async function prepare(uri: string): Promise<Picked> {
  try {
    for (const quality of JPEG_QUALITIES) {
      const dataUrl = await redraw(uri, quality);
      if (dataUrl.length <= TEXT_LIMITS.photo) {
        return {dataUrl};
      }
    }
    return {fault: 'not_a_picture'};
  } catch {
    return {fault: 'not_a_picture'};
  }
}

export const camera: CameraPort = {
  async pick(source, most) {
    // Android's camera app needs no permission. iOS shows a black view without it.
    if (source === 'camera' && Platform.OS === 'ios') {
      const answer = await request(PERMISSIONS.IOS.CAMERA);
      if (answer !== 'granted') {
        return [{fault: answer === 'unavailable' ? answer : 'denied'}];
      }
    }

    const {errorCode, assets = []} = await (source === 'camera'
      ? launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'})
      : launchImageLibrary({mediaType: 'photo', selectionLimit: most}));
    if (errorCode) {
      return [{fault: errorCode === 'permission' ? 'denied' : 'unavailable'}];
    }

    // Old Android pickers ignore the limit. One at a time spares a small phone's memory.
    const picked: Picked[] = [];
    for (const {uri = ''} of assets.slice(0, most)) {
      picked.push(await prepare(uri));
      if (source === 'camera') {
        await discard(uri);
      }
    }
    return picked;
  },
};
