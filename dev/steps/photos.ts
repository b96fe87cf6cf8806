import {randomUUID} from 'node:crypto';
import {JPEG_URL, type PhotoPurpose} from '@domain/photo';
import type {Call} from './call';

export const asDataUrl = (jpeg: Buffer): string =>
  JPEG_URL + jpeg.toString('base64');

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
