import type {PaymentGateway} from './vendors/paymentGateway';
import type {SmsSender} from './vendors/smsSender';

export interface Vendors {
  sms?: SmsSender;
  payments?: PaymentGateway;
  /** The names of their keys in Secret Manager. Each is in `process.env` during a call. */
  secrets?: string[];
}

/**
 * Hand in your SMS sender and payment gateway here. Without the first nobody
 * can sign in, and without the second nobody can pay online.
 */
export const vendors: Vendors = {};
