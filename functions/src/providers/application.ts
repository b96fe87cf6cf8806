import {union} from 'es-toolkit';
import {UNRATED} from '@domain/accounts/rating';
import {Refusal} from '@domain/contract/refusal';
import {
  profileId,
  PROVIDER_KINDS,
  standingOf,
  type Approval,
} from '@domain/providers/provider';
import {CLASS_SEATS} from '@domain/providers/vehicle';
import {namedMember} from '../accounts/member';
import {command} from '../core/atomically';
import {keepPace} from '../core/pace';
import {applyStanding} from '../operator/reviewProvider';
import {replacePhotos} from '../photos/ownPhotos';
import {hoursOf} from './copyHours';

const NEVER_ONLINE = {
  ...UNRATED,
  vehicle: null,
  online: false,
  lastLat: 0,
  lastLng: 0,
  lastSeen: 0,
  heldBy: null,
  cell: null,
  dueAt: null,
};

/** A decision stands while the details behind it do. A rejection is reopened by asking again. */
function approvalAfter<Details extends object>(
  before: (Approval & Details) | null,
  details: Details,
): Approval {
  const same =
    before &&
    (Object.keys(details) as (keyof Details)[]).every(
      key => before[key] === details[key],
    );
  return same && before.status !== 'rejected'
    ? {status: before.status, reason: before.reason}
    : {status: 'pending', reason: ''};
}

export const applyAsProvider = command<'applyAsProvider'>(
  async (work, uid, {kind, vehicle, ...form}) => {
    const id = profileId(uid, kind);
    const [user, before, vehicleBefore, hours] = await Promise.all([
      namedMember(work, uid),
      work.read('providerProfiles', id),
      work.read('providerVehicles', id),
      kind === 'owner' ? [] : hoursOf(work, uid),
      keepPace(work, 'applications', uid),
    ]);
    if (before && standingOf(before).status === 'suspended') {
      throw new Refusal(
        'forbidden',
        'Your account is suspended, so its details can’t be changed.',
      );
    }
    if (before?.heldBy) {
      throw new Refusal(
        'conflict',
        'Finish your current job before you change your details.',
      );
    }

    // One ID photo may serve several roles, so an old one goes only when none uses it.
    const profiles = await work.find(
      'providerProfiles',
      {userId: uid},
      PROVIDER_KINDS.length,
    );
    const used = profiles
      .filter(profile => profile.id !== id)
      .map(profile => profile.idPhotoKey);
    const old =
      before && !used.includes(before.idPhotoKey) ? [before.idPhotoKey] : [];
    await replacePhotos(work, {ownerId: uid, purpose: 'id'}, old, [
      form.idPhotoKey,
    ]);

    if (vehicle) {
      work.put('providerVehicles', {
        ...vehicle,
        ...approvalAfter(vehicleBefore, vehicle),
        id,
        providerId: uid,
        seats: CLASS_SEATS[vehicle.class],
      });
    } else if (vehicleBefore) {
      work.remove('providerVehicles', id);
    }
    const mode = {driver: 'vehicle' as const, delivery: form.mode, owner: null}[
      kind
    ];
    const papers = {licenceNo: form.licenceNo, idPhotoKey: form.idPhotoKey};
    const profile = work.put('providerProfiles', {
      ...(before ?? NEVER_ONLINE),
      ...papers,
      ...approvalAfter(before, papers),
      id,
      userId: uid,
      kind,
      mode,
      hours,
    });
    work.change('users', user, {roles: union(user.roles, [kind])});
    await applyStanding(work, profile);
  },
);
