import type {Paise} from '../money';
import type {Instant} from '../time';
import type {Order} from './order';

/** All of an order that someone sees before they accept it. */
export const OFFERED_FIELDS = [
  'service',
  'kind',
  'pickup',
  'dropoff',
  'km',
  'minutes',
  'scheduledAt',
  'returnAt',
  'itemType',
  'size',
  'passengers',
  'payMethod',
] as const;

/** Its id is the provider's user id, as a person has one offer at a time. */
export interface Offer extends Pick<Order, (typeof OFFERED_FIELDS)[number]> {
  id: string;
  providerId: string;
  orderId: string;
  /** By road. */
  metresToPickup: number;
  earnings: Paise;
  expiresAt: Instant;
}
