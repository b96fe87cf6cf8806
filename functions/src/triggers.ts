import type {Server} from './core/server';
import {carryOutAction} from './operator/carryOutAction';
import {reviewPayout} from './operator/reviewPayout';
import {reviewProvider} from './operator/reviewProvider';
import {reviewRates} from './pricing/rates';
import {copyHours} from './providers/copyHours';
import {refreshListings} from './rentals/listings';

/**
 * What follows a write that the server didn't make. Each reads the document as
 * it is now, so it doesn't matter how often or in what order they arrive.
 */
export const TRIGGERS = {
  availability: copyHours,
  config: reviewRates,
  operatorActions: carryOutAction,
  payouts: reviewPayout,
  providerProfiles: reviewProvider,
  providerVehicles: reviewProvider,
  users: refreshListings,
} satisfies Record<string, (server: Server, id: string) => Promise<void>>;

export type Watched = keyof typeof TRIGGERS;

/** The server writes these collections too, so only an edit of these fields counts. */
export const WATCHED_FIELDS: Partial<Record<Watched, string[]>> = {
  payouts: ['status'],
  providerProfiles: ['status', 'reason'],
  providerVehicles: ['status', 'reason'],
  users: ['name'],
};
