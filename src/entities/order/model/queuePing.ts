import type {Order} from '@domain/orders/order';
import {pingOf} from '@domain/orders/ping';
import {serverNow} from '@/shared/clock/serverClock';
import {outbox} from '@/shared/outbox/outbox';
import type {Fix} from '@/shared/ports/location';

export const queuePing = (job: Order, fix: Fix): Promise<void> =>
  outbox.add({kind: 'ping', ...pingOf(job, fix, serverNow())});
