import type {Role} from '@domain/accounts/user';
import {WORKER_KINDS} from '@domain/providers/provider';

/** What to call the things that earned the money, as one total covers all of a person's roles. */
export function workNoun(roles: readonly Role[]): string {
  if (!roles.includes('owner')) {
    return 'job';
  }
  return WORKER_KINDS.some(kind => roles.includes(kind)) ? 'order' : 'rental';
}
