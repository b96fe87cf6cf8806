import {uniq} from 'es-toolkit';
import {TEXT_LIMITS} from '@domain/limits';
import type {PhotoSource} from '@/shared/ports/camera';
import {ports} from '@/shared/ports/ports';
import {PICK_FAULTS} from './pickFaults';

const TOO_LARGE = 'That photo is too large. The limit is about 650 KB.';

/** The good pictures, as data URLs, and what was wrong with any others. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<{photos: string[]; fault: string | null}> {
  const photos: string[] = [];
  const faults: string[] = [];
  for (const picked of await ports().camera.pick(source, most)) {
    if ('fault' in picked) {
      faults.push(PICK_FAULTS[source][picked.fault]);
    } else if (picked.dataUrl.length > TEXT_LIMITS.photo) {
      faults.push(TOO_LARGE);
    } else if (photos.length === most) {
      faults.push(`There was room for only ${most} of those photos.`);
    } else {
      photos.push(picked.dataUrl);
    }
  }
  return {photos, fault: uniq(faults).join(' ') || null};
}
