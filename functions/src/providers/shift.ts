import type {Input} from '@domain/contract/callables';
import {Refusal} from '@domain/contract/refusal';
import type {ProviderProfile} from '@domain/providers/provider';
import {member} from '../accounts/member';
import {command} from '../core/atomically';
import type {Work} from '../core/work';
import {dispatch} from '../matching/dispatch';
import {updatePresence} from './presence';
import {approvedProfile, workerProfiles} from './profiles';

function sighting(
  work: Work,
  {lat, lng, mocked}: Input<'goOnline'>,
): Partial<ProviderProfile> {
  if (mocked) {
    throw new Refusal(
      'forbidden',
      'Another app is supplying your location. Switch mock locations off to go online.',
    );
  }
  return {lastLat: lat, lastLng: lng, lastSeen: work.now};
}

/** Takes a profile offline. Its live offer passes to the next person; a job goes on. */
export async function endShift(
  work: Work,
  profile: ProviderProfile,
): Promise<void> {
  updatePresence(work, profile, {online: false});
  const order =
    profile.heldBy === null ? null : await work.read('orders', profile.heldBy);
  if (order?.offer?.providerId === profile.userId) {
    await dispatch(work, order);
  }
}

export async function endShifts(
  work: Work,
  uid: string,
): Promise<ProviderProfile[]> {
  const profiles = await workerProfiles(work, uid);
  await Promise.all(profiles.map(profile => endShift(work, profile)));
  return profiles;
}

export const goOffline = command<'goOffline'>(async (work, uid) => {
  await endShifts(work, uid);
});

/** A person is online in one role at a time, which is what keeps them to one offer or job. */
export const goOnline = command<'goOnline'>(async (work, uid, input) => {
  const [profiles] = await Promise.all([
    workerProfiles(work, uid),
    member(work, uid),
  ]);
  const profile = await approvedProfile(work, uid, input.kind);
  for (const other of profiles.filter(({kind}) => kind !== input.kind)) {
    if (other.heldBy) {
      throw new Refusal(
        'conflict',
        'Finish the offer or job in your other role first.',
      );
    }
    updatePresence(work, other, {online: false});
  }
  updatePresence(work, profile, {...sighting(work, input), online: true});
});

export const reportPosition = command<'reportPosition'>(
  async (work, uid, input) => {
    const profile = await approvedProfile(work, uid, input.kind);
    if (profile.online) {
      updatePresence(work, profile, sighting(work, input));
    }
  },
);
