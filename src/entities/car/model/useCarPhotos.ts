import type {ControllerFieldState} from 'react-hook-form';
import {LIMITS} from '@domain/limits';
import type {PhotoPurpose} from '@domain/photo';
import {
  usePhotoUploads,
  type PhotoUploads,
} from '@/entities/photo/model/usePhotoUploads';

interface KeysField {
  field: {value: string[]; onChange: (keys: string[]) => void};
  fieldState: ControllerFieldState;
}

export interface CarPhotos {
  uploads: PhotoUploads;
  error: string | undefined;
}

/** The photos of a car, for its listing or an inspection, as one field of a form. */
export function useCarPhotos(
  {field, fieldState}: KeysField,
  use: {purpose: PhotoPurpose; orderId?: string},
): CarPhotos {
  const uploads = usePhotoUploads({
    ...use,
    most: LIMITS.carPhotos,
    keys: field.value,
    onChange: field.onChange,
  });
  return {uploads, error: fieldState.error?.message};
}
