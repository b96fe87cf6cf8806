import type {Rated} from '../accounts/rating';
import type {Point} from '../places/geo';
import type {Instant} from '../time';
import type {Slot} from './hours';
import {VEHICLE_CLASSES, type Vehicle, type VehicleClass} from './vehicle';

/** The kinds that go online and take jobs. */
export const WORKER_KINDS = ['driver', 'delivery'] as const;
export const PROVIDER_KINDS = [...WORKER_KINDS, 'owner'] as const;
export type WorkerKind = (typeof WORKER_KINDS)[number];
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const APPROVAL_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'suspended',
] as const;
export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];

export const TRAVEL_MODES = ['foot', 'bicycle', 'vehicle'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Only a delivery person on foot or bicycle gives no licence and no vehicle. */
export const needsVehicle = (kind: ProviderKind, mode: TravelMode): boolean =>
  kind !== 'delivery' || mode === 'vehicle';

/** An owner's vehicle is the first car that they mean to list. */
export const classesFor = (kind: ProviderKind): VehicleClass[] =>
  VEHICLE_CLASSES.filter(each => kind !== 'owner' || each !== 'bike');

/** The two fields that the operator edits. */
export interface Approval {
  status: ApprovalStatus;
  /** Why it was rejected or suspended. May be empty. */
  reason: string;
}

/** It shares its profile's id. */
export interface ProviderVehicle extends Vehicle, Approval {
  id: string;
  providerId: string;
  seats: number;
}

export interface ProviderProfile extends Approval, Rated {
  id: string;
  userId: string;
  kind: ProviderKind;
  /** Null for an owner. */
  mode: TravelMode | null;
  licenceNo: string | null;
  idPhotoKey: string;
  /** The server's copy of the vehicle's record, so that matching reads one document. */
  vehicle: (Vehicle & Approval) | null;
  /** The server's copy of the weekly hours, for the same reason. */
  hours: Slot[];
  online: boolean;
  lastLat: number;
  lastLng: number;
  lastSeen: Instant;
  /** The order that this person is offered or is working on. */
  heldBy: string | null;
  /** Where matching finds this provider; null while they can't take an offer. */
  cell: string | null;
  dueAt: Instant | null;
}

export const profileId = (userId: string, kind: ProviderKind): string =>
  `${userId}_${kind}`;

export const positionOf = (profile: ProviderProfile): Point => ({
  lat: profile.lastLat,
  lng: profile.lastLng,
});

/**
 * Where the person and their vehicle stand together: the worse of the two. A
 * status that the operator mistyped counts as pending.
 */
export function standingOf(profile: ProviderProfile): Approval {
  const parts: Approval[] = profile.vehicle
    ? [profile, profile.vehicle]
    : [profile];
  const barred =
    parts.find(part => part.status === 'suspended') ??
    parts.find(part => part.status === 'rejected');
  if (barred) {
    return {status: barred.status, reason: barred.reason};
  }
  const approved = parts.every(part => part.status === 'approved');
  return {status: approved ? 'approved' : 'pending', reason: ''};
}

export const isApproved = (profile: ProviderProfile): boolean =>
  standingOf(profile).status === 'approved';
