import {withStars} from '@domain/accounts/rating';
import {Refusal} from '@domain/contract/refusal';
import {profileId} from '@domain/providers/provider';
import {member} from '../accounts/member';
import {command} from '../core/atomically';
import {showOwnersRating} from '../rentals/listings';
import {orderAndSide} from './parties';

export const rateOrder = command<'rateOrder'>(
  async (work, uid, {orderId, stars, comment}) => {
    const [{order, side}] = await Promise.all([
      orderAndSide(work, uid, orderId),
      member(work, uid),
    ]);
    if (order.status !== 'completed' || !order.providerId) {
      throw new Refusal('conflict', 'Only a completed order can be rated.');
    }
    if (order.stars[side] === stars) {
      return;
    }
    if (order.stars[side] !== null) {
      throw new Refusal('conflict', 'You have already rated this order.');
    }

    const toUserId = side === 'customer' ? order.providerId : order.customerId;
    work.change('orders', order, {stars: {...order.stars, [side]: stars}});
    work.put('ratings', {
      id: `${orderId}_${side}`,
      orderId,
      fromUserId: uid,
      toUserId,
      stars,
      comment,
      createdAt: work.now,
    });

    const name = side === 'customer' ? 'providerProfiles' : 'users';
    const rated = await work.read(
      name,
      side === 'customer' ? profileId(toUserId, order.kind) : toUserId,
    );
    if (rated) {
      work.change(name, rated, withStars(rated, stars));
      if (side === 'customer' && order.kind === 'owner') {
        await showOwnersRating(work, toUserId, rated.rating);
      }
    }
  },
);
