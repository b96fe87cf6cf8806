import type {User} from '@domain/accounts/user';
import {Refusal} from '@domain/contract/refusal';
import type {Work} from '../core/work';

/**
 * The caller's account, for a step that stores something of theirs. The step
 * then fails if a deletion starts meanwhile, so nothing is left behind it.
 */
export async function member(work: Work, uid: string): Promise<User> {
  const user = await work.read('users', uid);
  if (!user || user.deletion === 'erasing') {
    throw new Refusal('signed_out', 'This account has been deleted.');
  }
  if (user.deletion === 'waiting') {
    throw new Refusal(
      'forbidden',
      'Your account is waiting to be deleted. To use it again, choose to keep it in Profile.',
    );
  }
  work.change('users', user, {deletion: null});
  return user;
}

/** A member whom the other side of an order can be told about. */
export async function namedMember(work: Work, uid: string): Promise<User> {
  const user = await member(work, uid);
  if (!user.name) {
    throw new Refusal('forbidden', 'Set up your profile first.');
  }
  return user;
}
