import type {PhotoSource, Picked} from '@/shared/ports/camera';

type PickFault = Extract<Picked, {fault: unknown}>['fault'];

const NOT_A_PICTURE = 'That file is not a picture. Choose a photo.';

export const PICK_FAULTS: Record<PhotoSource, Record<PickFault, string>> = {
  camera: {
    denied:
      'Chowk needs the camera for this. Allow it in your phone’s settings.',
    unavailable:
      'The camera didn’t open. Close other apps that use it, and try again.',
    not_a_picture: NOT_A_PICTURE,
  },
  library: {
    denied:
      'Chowk needs access to your photos. Allow it in your phone’s settings.',
    unavailable: 'Your photos didn’t open. Please try again.',
    not_a_picture: NOT_A_PICTURE,
  },
};
