import type {PaymentGateway} from './vendors/paymentGateway';
import type {SmsSender} from './vendors/smsSender';

export interface Vendors {
  sms?: SmsSender;
  payments?: PaymentGateway;
}

/**
 * Hand in your SMS sender and payment gateway here. Without the first nobody
 * can sign in, and without the second nobody can pay online.
 */
export const vendors: Vendors = {};
