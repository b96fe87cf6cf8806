import {randomUUID} from 'node:crypto';
import type {PhotoPurpose} from '@domain/photo';
import type {Call} from './call';

export const asDataUrl = (jpeg: Buffer): string =>
  `data:image/jpeg;base64,${jpeg.toString('base64')}`;

/** Returns the photo's key. */
export async function uploadJpeg(
  call: Call,
  purpose: PhotoPurpose,
  jpeg: Buffer,
  orderId: string | null = null,
): Promise<string> {
  const photoKey = randomUUID();
  const dataUrl = asDataUrl(jpeg);
  await call('uploadPhoto', {photoKey, purpose, orderId, dataUrl});
  return photoKey;
}
