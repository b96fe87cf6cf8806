import {TIMES} from '@domain/limits';
import {cellOf} from '@domain/matching/cell';
import {isWithinHours, nextEdgeOfHours} from '@domain/providers/hours';
import {
  isApproved,
  positionOf,
  type ProviderKind,
  type ProviderProfile,
} from '@domain/providers/provider';
import type {VehicleClass} from '@domain/providers/vehicle';
import type {Instant} from '@domain/time';
import type {Work} from '../core/work';

/** Drivers are pooled by their vehicle's class, and delivery persons all together. */
export const poolOf = (
  kind: ProviderKind,
  vehicleClass?: VehicleClass | null,
): string => (kind === 'driver' && vehicleClass ? vehicleClass : kind);

const silentAt = (profile: ProviderProfile): Instant =>
  profile.lastSeen + TIMES.idleSilence;

const isWaiting = (profile: ProviderProfile, now: Instant): boolean =>
  profile.online &&
  profile.heldBy === null &&
  now < silentAt(profile) &&
  isApproved(profile);

export const canTakeOffer = (profile: ProviderProfile, now: Instant): boolean =>
  isWaiting(profile, now) && isWithinHours(profile.hours, now);

/**
 * Only someone who can take an offer has a `cell`, so matching reads nobody who
 * is busy, silent or off duty. `dueAt` is when time alone may change that.
 */
export function presenceOf(
  profile: ProviderProfile,
  now: Instant,
): Pick<ProviderProfile, 'cell' | 'dueAt'> {
  const pool = poolOf(profile.kind, profile.vehicle?.class);
  return {
    cell: canTakeOffer(profile, now)
      ? cellOf(pool, positionOf(profile), profile.userId)
      : null,
    dueAt: isWaiting(profile, now)
      ? Math.min(silentAt(profile), nextEdgeOfHours(profile.hours, now))
      : null,
  };
}

/** Every change to a profile that bears on matching goes through here. */
export function updatePresence(
  work: Work,
  profile: ProviderProfile,
  fields: Partial<ProviderProfile> = {},
): void {
  work.change('providerProfiles', profile, {
    ...fields,
    ...presenceOf({...profile, ...fields}, work.now),
  });
}
