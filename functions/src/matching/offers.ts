import {pick, round} from 'es-toolkit';
import {TIMES} from '@domain/limits';
import {wayTo} from '@domain/orders/eta';
import {OFFERED_FIELDS} from '@domain/orders/offer';
import {earningsOf, type Order} from '@domain/orders/order';
import {
  positionOf,
  profileId,
  type ProviderProfile,
} from '@domain/providers/provider';
import type {Work} from '../core/work';
import {updatePresence} from '../providers/presence';

/** Holding the profile is the claim: of two orders that want one person, one commit fails. */
export function makeOffer(
  work: Work,
  order: Order,
  profile: ProviderProfile,
): void {
  const expiresAt = work.now + TIMES.offer;
  const way = wayTo(order, positionOf(profile), order.pickup);
  updatePresence(work, profile, {heldBy: order.id});
  work.put('offers', {
    ...pick(order, OFFERED_FIELDS),
    id: profile.userId,
    providerId: profile.userId,
    orderId: order.id,
    metresToPickup: round(way.km * 1000),
    earnings: earningsOf(order),
    expiresAt,
  });
  work.change('orders', order, {
    offer: {providerId: profile.userId, expiresAt},
    askedIds: [...order.askedIds, profile.userId],
    dueAt: expiresAt,
  });
}

export async function freeProvider(
  work: Work,
  order: Order,
  userId: string,
): Promise<void> {
  const profile = await work.read(
    'providerProfiles',
    profileId(userId, order.kind),
  );
  if (profile) {
    updatePresence(work, profile, {heldBy: null});
  }
}

/** Ends the live offer, if any. Its provider stays held only if they now have the job. */
export async function withdrawOffer(work: Work, order: Order): Promise<void> {
  const {offer} = order;
  if (offer) {
    work.remove('offers', offer.providerId);
    work.change('orders', order, {offer: null});
    if (offer.providerId !== order.providerId) {
      await freeProvider(work, order, offer.providerId);
    }
  }
}
