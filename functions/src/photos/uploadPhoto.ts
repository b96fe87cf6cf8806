import {Refusal} from '@domain/contract/refusal';
import {sideOf} from '@domain/orders/order';
import {DAY} from '@domain/time';
import {member} from '../accounts/member';
import {atomically} from '../core/atomically';
import {keepPace} from '../core/pace';
import type {Handler} from '../core/server';
import type {Work} from '../core/work';
import {noSuchOrder} from '../orders/parties';
import {develop} from './develop';

/** How long a draft can hold a photo before its form is submitted. */
const UNCLAIMED = 30 * DAY;

/** A former provider's queued photo is taken too: it is their evidence for the operator. */
async function checkInvolved(
  work: Work,
  uid: string,
  orderId: string | null,
): Promise<void> {
  const order = orderId === null ? null : await work.read('orders', orderId);
  if (
    !order ||
    !(sideOf(order, uid) || order.formerProviderIds.includes(uid))
  ) {
    throw noSuchOrder();
  }
}

export const uploadPhoto: Handler<'uploadPhoto'> = (
  server,
  {uid},
  {photoKey, purpose, orderId, dataUrl},
) => {
  let developed: ReturnType<typeof develop> | undefined;
  return atomically(server, async work => {
    const forOrder = purpose === 'order' || purpose === 'report';
    const [stored] = await Promise.all([
      work.read('thumbnails', photoKey),
      member(work, uid),
      forOrder && checkInvolved(work, uid, orderId),
    ]);
    if (stored?.ownerId === uid) {
      return;
    }
    if (stored) {
      throw new Refusal('invalid', 'Another photo has this id.');
    }
    await keepPace(work, 'photos', uid);
    const {photo, thumbnail} = await (developed ??= develop(dataUrl));
    const record = {
      id: photoKey,
      ownerId: uid,
      purpose,
      orderId: forOrder ? orderId : null,
      purgeAt: forOrder ? null : work.now + UNCLAIMED,
    };
    work.put('photos', {...record, dataUrl: photo});
    work.put('thumbnails', {...record, dataUrl: thumbnail});
  });
};
