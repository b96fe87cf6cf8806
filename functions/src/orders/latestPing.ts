import type {Order} from '@domain/orders/order';
import type {LocationPing} from '@domain/orders/ping';
import {fromStored} from '@domain/records/stored';
import type {Instant} from '@domain/time';
import type {Work} from '../core/work';

export async function latestPing(
  work: Work,
  order: Order,
): Promise<LocationPing | null> {
  if (order.service === 'rental' || order.assignedAt === null) {
    return null;
  }
  const {docs} = await work.server.db
    .collection('locationPings')
    .where('orderId', '==', order.id)
    .where('customerId', '==', order.customerId)
    .where('providerId', '==', order.providerId)
    .orderBy('at', 'desc')
    .limit(1)
    .get();
  return docs[0] ? (fromStored(docs[0]) as LocationPing) : null;
}

export const lastPingAt = async (
  work: Work,
  order: Order,
): Promise<Instant | null> => (await latestPing(work, order))?.at ?? null;
