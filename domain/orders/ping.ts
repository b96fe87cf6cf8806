import type {Point} from '../places/geo';
import type {Instant} from '../time';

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
