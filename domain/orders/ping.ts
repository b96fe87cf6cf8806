import {TIMES} from '../limits';
import type {Point} from '../places/geo';
import type {Instant} from '../time';
import type {Order} from './order';

/** Its id is `<orderId>_<at>`, so sending it twice stores it once. */
export interface LocationPing extends Point {
  id: string;
  orderId: string;
  providerId: string;
  /** Lets the rules admit the customer's listener without a billed look-up. */
  customerId: string;
  heading: number;
  at: Instant;
  /** Exactly `at` plus `TIMES.keepPings`. */
  purgeAt: Instant;
}

export const pingOf = (
  job: Pick<Order, 'id' | 'customerId' | 'providerId'>,
  {lat, lng, heading = 0}: Point & {heading?: number},
  at: Instant,
): LocationPing => ({
  id: `${job.id}_${at}`,
  orderId: job.id,
  providerId: job.providerId ?? '',
  customerId: job.customerId,
  lat,
  lng,
  heading,
  at,
  purgeAt: at + TIMES.keepPings,
});
