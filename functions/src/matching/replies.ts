import {pick} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {command} from '../core/atomically';
import {assign} from '../orders/assign';
import {WORRYING_SILENCE} from '../orders/attendOrder';
import {approvedProfile, workerProfiles} from '../providers/profiles';
import {dispatch} from './dispatch';

export const acceptOffer = command<'acceptOffer'>(
  async (work, uid, {orderId}) => {
    // All that the step may need is read at once, as the customer is waiting.
    const [order] = await Promise.all([
      work.read('orders', orderId),
      work.read('users', uid),
      workerProfiles(work, uid),
    ]);
    if (order?.providerId === uid && order.assignedAt !== null) {
      return;
    }
    if (order?.offer?.providerId !== uid || work.now >= order.offer.expiresAt) {
      throw new Refusal(
        'conflict',
        'Sorry, this offer has ended. Stay online for the next one.',
      );
    }
    const profile = await approvedProfile(work, uid, order.kind);
    await assign(work, order, profile, {
      vehicle:
        profile.vehicle && pick(profile.vehicle, ['class', 'plate', 'model']),
      dueAt: work.now + WORRYING_SILENCE,
    });
  },
);

export const declineOffer = command<'declineOffer'>(
  async (work, uid, {orderId}) => {
    const order = await work.read('orders', orderId);
    if (order?.offer?.providerId === uid) {
      await dispatch(work, order);
    }
  },
);
