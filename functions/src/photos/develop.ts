import {Refusal} from '@domain/contract/refusal';
import {LIMITS, TEXT_LIMITS} from '@domain/limits';
import {JPEG_URL} from '@domain/photo';

/** How every JPEG's bytes begin, in base 64. No other format reaches the decoder. */
const JPEG_START = '/9j/';
const THUMBNAIL_PIXELS = 400;
const MOST_PIXELS = 25_000_000;

const notAPicture = (): Refusal =>
  new Refusal('invalid', 'This file is not a picture that Chowk can read.');

/** Redraws an uploaded JPEG, so that what is stored is upright, in size and free of EXIF. */
export async function develop(
  dataUrl: string,
): Promise<{photo: string; thumbnail: string}> {
  if (!dataUrl.startsWith(JPEG_URL + JPEG_START)) {
    throw notAPicture();
  }
  // Loaded here, so that no other function pays for it on a cold start.
  const {default: sharp} = await import('sharp');
  const bytes = Buffer.from(dataUrl.slice(JPEG_URL.length), 'base64');
  const draw = async (pixels: number, quality: number): Promise<string> => {
    const jpeg = await sharp(bytes, {limitInputPixels: MOST_PIXELS})
      .rotate()
      .resize(pixels, pixels, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality})
      .toBuffer()
      .catch(() => Promise.reject(notAPicture()));
    const url = JPEG_URL + jpeg.toString('base64');
    return url.length <= TEXT_LIMITS.photo
      ? url
      : draw(pixels, Math.ceil(quality / 2));
  };
  const [photo, thumbnail] = await Promise.all([
    draw(LIMITS.photoPixels, 76),
    draw(THUMBNAIL_PIXELS, 64),
  ]);
  return {photo, thumbnail};
}
