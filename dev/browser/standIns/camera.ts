import type {CameraPort, Picked} from '@/shared/ports/camera';
import {LIMITS} from '@domain/limits';
import {device} from './device';

const JPEG_QUALITY = 0.7;

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
    multiple,
  });
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

/** Decoding applies the EXIF rotation, and a canvas keeps no tags. */
async function shrink(file: File): Promise<Picked> {
  const picture = await createImageBitmap(file).catch(() => null);
  if (!picture) {
    return {fault: 'not_a_picture'};
  }
  const longer = Math.max(picture.width, picture.height);
  const scale = Math.min(1, LIMITS.photoPixels / longer);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(picture.width * scale),
    height: Math.round(picture.height * scale),
  });
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return {dataUrl: canvas.toDataURL('image/jpeg', JPEG_QUALITY)};
}

export const camera: CameraPort = {
  async pick(source, most) {
    const {camera: access} = device.getState();
    if (access !== 'granted') {
      return [{fault: access}];
    }
    const files = await chooseFiles(source === 'library' && most > 1);
    return Promise.all(files.slice(0, most).map(shrink));
  },
};
