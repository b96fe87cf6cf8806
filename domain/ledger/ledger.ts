import type {Paise} from '../money';
import type {PaymentState, PayMethod, Service} from '../orders/order';
import type {Day, Instant} from '../time';

/** What was, or is about to be, asked of the gateway. Its id is `<orderId>` or `<orderId>:fee`. */
export interface Payment {
  id: string;
  orderId: string;
  customerId: string;
  amount: Paise;
  state: PaymentState;
  /** The gateway's name for the successful charge. */
  paymentId: string | null;
  /** A function is asking the gateway, and no other may until `dueAt`. */
  asking: boolean;
  /** Tries since the state last changed. */
  tries: number;
  dueAt: Instant | null;
}

export const PAYOUT_STATUSES = ['pending', 'paid'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** It shares its order's id. */
export interface Payout {
  id: string;
  providerId: string;
  orderId: string;
  service: Service;
  payMethod: PayMethod;
  fare: Paise;
  amount: Paise;
  status: PayoutStatus;
  /** The status that the provider's balance reflects. */
  countedAs: PayoutStatus;
  /** When the order was completed. */
  createdAt: Instant;
}

/**
 * A customer owes a `fee`, a provider owes the `cash` they hold beyond their
 * share, and the platform owes `compensation`.
 */
type DueKind = 'fee' | 'cash' | 'compensation';

/** Its id is `<orderId>:<kind>`, and for compensation `:<userId>` after that. */
export interface Due {
  id: string;
  userId: string;
  orderId: string;
  kind: DueKind;
  amount: Paise;
  settled: boolean;
  /** The later order that collects a fee. */
  carriedBy: string | null;
  createdAt: Instant;
}

/** A person's unsettled dues and pending payouts, summed. Its id is their user id. */
export interface Balance extends Record<DueKind | 'payouts', Paise> {
  id: string;
}

/** What a person earned in one week, in all their roles. Its id is `<providerId>_<week>`. */
export interface WeekEarnings {
  id: string;
  providerId: string;
  /** The Monday. */
  week: Day;
  days: Record<Day, {amount: Paise; jobs: number}>;
}

export const feeId = (orderId: string): string => `${orderId}:fee`;
