import {TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import {currentUid} from '@/entities/account/model/account';
import {serverNow} from '@/shared/clock/serverClock';
import {outbox} from '@/shared/outbox/outbox';
import type {Fix} from '@/shared/ports/location';

export function queuePing(job: Order, {lat, lng, heading}: Fix): Promise<void> {
  const at = serverNow();
  return outbox.add({
    kind: 'ping',
    id: `${job.id}_${at}`,
    orderId: job.id,
    providerId: currentUid(),
    customerId: job.customerId,
    lat,
    lng,
    heading,
    at,
    purgeAt: at + TIMES.keepPings,
  });
}
