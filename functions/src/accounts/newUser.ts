import {UNRATED} from '@domain/accounts/rating';
import type {User} from '@domain/accounts/user';
import type {Instant} from '@domain/time';

/** Someone who has just signed in, and has yet to set up their profile. */
export const newUser = (id: string, phone: string, now: Instant): User => ({
  id,
  phone,
  name: '',
  roles: ['customer'],
  defaultVehicleClass: null,
  deliveryPref: 'hand_over',
  payMethod: 'online',
  wantsPin: false,
  ...UNRATED,
  createdAt: now,
  deletion: null,
  dueAt: null,
});
