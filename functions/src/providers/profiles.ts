import {compact} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {
  profileId,
  standingOf,
  WORKER_KINDS,
  type ProviderKind,
  type ProviderProfile,
} from '@domain/providers/provider';
import type {Work} from '../core/work';

const NOT_APPROVED = {
  pending:
    'Awaiting approval. You can start once your details have been checked.',
  rejected: 'Your application was not approved. Mend it and submit it again.',
  suspended: 'Your account is suspended.',
};

export async function approvedProfile(
  work: Work,
  uid: string,
  kind: ProviderKind,
): Promise<ProviderProfile> {
  const profile = await work.read('providerProfiles', profileId(uid, kind));
  if (!profile) {
    throw new Refusal('forbidden', 'Apply for this role first.');
  }
  const {status} = standingOf(profile);
  if (status !== 'approved') {
    throw new Refusal('forbidden', NOT_APPROVED[status]);
  }
  return profile;
}

/** A person's profiles as a driver and as a delivery person. */
export const workerProfiles = async (
  work: Work,
  uid: string,
): Promise<ProviderProfile[]> =>
  compact(
    await Promise.all(
      WORKER_KINDS.map(kind =>
        work.read('providerProfiles', profileId(uid, kind)),
      ),
    ),
  );
