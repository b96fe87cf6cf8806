import type {DeliveryPref, PayMethod} from '../orders/order';
import {PROVIDER_KINDS} from '../providers/provider';
import type {VehicleClass} from '../providers/vehicle';
import type {Instant} from '../time';
import type {Rated} from './rating';

export const ROLES = ['customer', ...PROVIDER_KINDS] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  customer: 'Customer',
  driver: 'Driver',
  delivery: 'Delivery person',
  owner: 'Car owner',
};

/** The fields that a person writes on their own record. */
export interface Preferences {
  /** Empty until the profile is set up. */
  name: string;
  defaultVehicleClass: VehicleClass | null;
  deliveryPref: DeliveryPref;
  payMethod: PayMethod;
  wantsPin: boolean;
}

/** Its rating is the one that providers gave this person as a customer. */
export interface User extends Preferences, Rated {
  id: string;
  phone: string;
  roles: Role[];
  createdAt: Instant;
  /** Deletion waits while money is owed either way, and can be called off until it erases. */
  deletion: 'waiting' | 'erasing' | null;
  dueAt: Instant | null;
}
