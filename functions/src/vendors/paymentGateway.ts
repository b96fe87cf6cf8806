import type {Paise} from '@domain/money';

export type ChargeResult =
  {status: 'paid'; paymentId: string} | {status: 'declined'};

/**
 * Both calls must be idempotent, because the server settles an unknown outcome
 * (a rejection, or 8 seconds of silence) by asking again.
 */
export interface PaymentGateway {
  /**
   * At most one charge succeeds for each id, and a repeat reports that one.
   * `declined` promises that no earlier try can still succeed; the same id may
   * then be tried again, with another amount.
   */
  charge(orderId: string, amount: Paise): Promise<ChargeResult>;
  /** Returns the whole payment, once. */
  refund(paymentId: string): Promise<void>;
}
