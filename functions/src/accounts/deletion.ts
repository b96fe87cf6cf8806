import type {User} from '@domain/accounts/user';
import {Refusal} from '@domain/contract/refusal';
import {SERVICE_NAMES} from '@domain/orders/order';
import {HOUR, MINUTE} from '@domain/time';
import {command} from '../core/atomically';
import {paceId} from '../core/pace';
import type {Work} from '../core/work';
import {clearTask, raiseTask} from '../operator/queue';
import {endShifts} from '../providers/shift';
import {carsOf} from '../rentals/listings';
import {erase} from './erase';

async function hasMoneyOpen(work: Work, uid: string): Promise<boolean> {
  // Payments come first, as a fee that is declined moves from them to the balance.
  const unsettled = await Promise.all([
    work.find('payments', {customerId: uid, state: 'charging'}, 1),
    work.find('payments', {customerId: uid, state: 'refunding'}, 1),
  ]);
  const {id, ...amounts} = (await work.read('balances', uid)) ?? {};
  return (
    unsettled.flat().length > 0 ||
    Object.values(amounts).some(amount => amount !== 0)
  );
}

/** Erases the account if no money is owed either way, and otherwise looks again later. */
export async function pursueDeletion(work: Work, user: User): Promise<void> {
  const about = `balances/${user.id}`;
  if (user.deletion !== 'erasing' && (await hasMoneyOpen(work, user.id))) {
    work.change('users', user, {deletion: 'waiting', dueAt: work.now + HOUR});
    await raiseTask(
      work,
      'deletion',
      about,
      'This person asked to be deleted. Settle their dues and pay their pending payouts.',
    );
    return;
  }
  work.change('users', user, {deletion: 'erasing', dueAt: work.now + MINUTE});
  clearTask(work, 'deletion', about);
  work.after(() => erase(work.server, user.id));
}

/** Has a waiting deletion looked at again, now that some of its money is settled. */
export async function hastenDeletion(work: Work, uid: string): Promise<void> {
  const user = await work.read('users', uid);
  if (user?.deletion === 'waiting') {
    work.change('users', user, {dueAt: work.now});
  }
}

export const deleteAccount = command<'deleteAccount'>(async (work, uid) => {
  const user = await work.read('users', uid);
  if (!user) {
    return {outcome: 'deleted'};
  }
  // Each way of getting an order writes one of these documents. Writing them
  // here too means that no order can slip in after the queries below.
  const paceOfOrders = paceId('orders', uid);
  const [pace, profiles, cars] = await Promise.all([
    work.read('paces', paceOfOrders),
    endShifts(work, uid),
    carsOf(work, uid),
  ]);
  work.put('paces', pace ?? {id: paceOfOrders, times: [], purgeAt: work.now});
  cars.forEach(car =>
    work.change('rentalCars', car, {active: false, listed: false}),
  );

  const [[own], [job]] = await Promise.all([
    work.find('orders', {customerId: uid, open: true}, 1),
    work.find('orders', {providerId: uid, open: true}, 1),
  ]);
  const active = own ?? job;
  if (active || profiles.some(profile => profile.heldBy)) {
    const what = active
      ? `${SERVICE_NAMES[active.service].toLowerCase()} order`
      : 'job';
    throw new Refusal(
      'conflict',
      `You have an active ${what}. Finish or cancel it before you delete your account.`,
    );
  }
  await pursueDeletion(work, user);
  return {outcome: user.deletion === 'waiting' ? 'waiting' : 'deleted'};
});

export const keepAccount = command<'keepAccount'>(async (work, uid) => {
  const user = await work.read('users', uid);
  if (user?.deletion === 'waiting') {
    work.change('users', user, {deletion: null, dueAt: null});
    clearTask(work, 'deletion', `balances/${uid}`);
  }
});
