import {TIMES} from '@domain/limits';
import type {Actor} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import type {Work} from '../core/work';
import {move} from '../orders/move';
import {issuePin} from '../orders/pins';
import {poolOf} from '../providers/presence';
import {nearestProvider} from './nearestProvider';
import {makeOffer, withdrawOffer} from './offers';

/** In a crowd, stop fighting over one provider, so that the rest of the step can commit. */
const MOST_LOST_CLAIMS = 10;

/** The one matching step: offer to the nearest, or give up, or name when to look again. */
export async function dispatch(work: Work, order: Order): Promise<void> {
  const {now} = work;
  await withdrawOffer(work, order);
  if (!order.search || now >= order.search.endsAt) {
    return move(work, order, 'no_provider', 'server', {ending: 'nobody'});
  }
  const {startsAt, endsAt} = order.search;
  if (now < startsAt || work.conflicts > MOST_LOST_CLAIMS) {
    return work.change('orders', order, {dueAt: Math.max(startsAt, now + 1)});
  }
  const pool = poolOf(order.kind, order.vehicleClass);
  const nearest = await nearestProvider(work.server, pool, order.pickup, [
    order.customerId,
    ...order.askedIds,
  ]);
  if (!nearest) {
    return work.change('orders', order, {
      dueAt: Math.min(now + TIMES.lookAgain, endsAt),
    });
  }
  work.note(nearest.found.snapshot);
  makeOffer(
    work,
    order,
    await work.need('providerProfiles', nearest.found.profile.id),
  );
}

/** Starts the three minutes: after payment, or afresh when a provider drops out. */
export async function startSearch(
  work: Work,
  order: Order,
  actor: Actor,
): Promise<void> {
  const startsAt = Math.max(work.now, (order.scheduledAt ?? 0) - TIMES.lead);
  const former = order.providerId;
  await move(work, order, 'searching', actor, {
    search: {startsAt, endsAt: startsAt + TIMES.search},
    ...(former && {
      providerId: null,
      provider: null,
      vehicle: null,
      assignedAt: null,
      arrivedAt: null,
      noShowAt: null,
      formerProviderIds: [...order.formerProviderIds, former],
      messages: {customer: 0, provider: 0},
    }),
  });
  // A former provider may have heard the PIN, or used up its guesses.
  if (former && order.pin && order.pin !== 'waived') {
    issuePin(work, order);
  }
  await dispatch(work, order);
}
