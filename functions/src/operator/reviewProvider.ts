import {pick} from 'es-toolkit';
import {readWord} from '@domain/operator/slips';
import {awaitsPickup} from '@domain/orders/lifecycle';
import {
  APPROVAL_STATUSES,
  standingOf,
  type ProviderProfile,
  type ProviderVehicle,
} from '@domain/providers/provider';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {startSearch} from '../matching/dispatch';
import {updatePresence} from '../providers/presence';
import {endShift} from '../providers/shift';
import {refreshListings} from '../rentals/listings';
import {clearTask, raiseTask} from './queue';

const TO_CHECK = {
  providerProfiles: 'Check the ID photo and licence',
  providerVehicles: 'Check the vehicle',
};

/** Mends a slip in the status, and lists the record for as long as it needs a decision. */
async function tidy(
  work: Work,
  name: keyof typeof TO_CHECK,
  doc: ProviderProfile | ProviderVehicle,
): Promise<void> {
  const about = `${name}/${doc.id}`;
  const status = readWord(doc.status, APPROVAL_STATUSES);
  work.change(name, doc, {
    ...(status && {status}),
    reason: String(doc.reason ?? ''),
  });
  if (status === null) {
    await raiseTask(
      work,
      'approval',
      about,
      `The status "${doc.status}" is none of ${APPROVAL_STATUSES.join(', ')}. It counts as pending.`,
    );
  } else if (status === 'pending') {
    const todo = `${TO_CHECK[name]}, then set status to approved, or to rejected with a reason.`;
    await raiseTask(
      work,
      'approval',
      about,
      todo,
      'idPhotoKey' in doc ? doc.idPhotoKey : null,
    );
  } else {
    clearTask(work, 'approval', about);
  }
}

/** Brings all that hangs on a provider's approval into line with it. */
export async function applyStanding(
  work: Work,
  profile: ProviderProfile,
): Promise<void> {
  const vehicle = await work.read('providerVehicles', profile.id);
  await tidy(work, 'providerProfiles', profile);
  if (vehicle) {
    await tidy(work, 'providerVehicles', vehicle);
  } else {
    clearTask(work, 'approval', `providerVehicles/${profile.id}`);
  }
  updatePresence(work, profile, {
    vehicle:
      vehicle && pick(vehicle, ['class', 'plate', 'model', 'status', 'reason']),
  });

  const {status} = standingOf(profile);
  if (status !== 'approved') {
    await endShift(work, profile);
  }
  if (profile.heldBy && (status === 'suspended' || status === 'rejected')) {
    // After pick-up the job goes on, as a rider or a parcel is on board.
    const job = await work.need('orders', profile.heldBy);
    if (job.providerId === profile.userId && awaitsPickup(job)) {
      await startSearch(work, job, 'operator');
    }
  }
  if (profile.kind === 'owner') {
    work.after(() => refreshListings(work.server, profile.userId));
  }
}

export const reviewProvider = (server: Server, id: string): Promise<void> =>
  atomically(server, async work => {
    const profile = await work.read('providerProfiles', id);
    if (profile) {
      await applyStanding(work, profile);
    }
  });
