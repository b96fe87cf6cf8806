import {isEqual, pick} from 'es-toolkit';
import {LIMITS} from '@domain/limits';
import type {Slot} from '@domain/providers/hours';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {updatePresence} from './presence';
import {workerProfiles} from './profiles';

export async function hoursOf(work: Work, providerId: string): Promise<Slot[]> {
  const slots = await work.find(
    'availability',
    {providerId},
    7 * LIMITS.slotsPerDay,
  );
  return slots.map(slot => pick(slot, ['weekday', 'start', 'end']));
}

/** Copies a person's weekly hours onto their profiles after one of their slots changed. */
export const copyHours = (server: Server, slotId: string): Promise<void> =>
  atomically(server, async work => {
    const uid = slotId.replace(/_\d_\d$/, '');
    const profiles = await workerProfiles(work, uid);
    const hours = await hoursOf(work, uid);
    const stale = profiles.filter(profile => !isEqual(profile.hours, hours));
    stale.forEach(profile => updatePresence(work, profile, {hours}));
    if (stale.length > 0) {
      // Nothing guards the slots, so look once more in case they changed meanwhile.
      work.after(() => copyHours(server, slotId));
    }
  });
