import type {Instant} from './time';

/** Every member sees a `car` photo, both sides an `order` photo, and only its owner the others. */
export const PHOTO_PURPOSES = ['id', 'car', 'order', 'report'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** A photo, or its thumbnail under the same id. */
export interface Photo {
  id: string;
  ownerId: string;
  purpose: PhotoPurpose;
  orderId: string | null;
  dataUrl: string;
  /** Set while an ID or car photo belongs to no profile or listing. */
  purgeAt: Instant | null;
}

/** What comes before a photo's bytes, in base 64, in its `dataUrl`. */
export const JPEG_URL = 'data:image/jpeg;base64,';
