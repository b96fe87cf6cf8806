import type {Vendors} from '../../functions/src/vendors';
import {consoleSms} from '../../test/support/consoleSms';
import {askDesk} from '../desk/client';

export const SIGN_IN_SECRET = 'only-for-the-emulators';

/** Like real vendors, these keep their records outside the server's processes. */
export const localVendors: Vendors = {
  sms: consoleSms((phone, text) => askDesk('deliverSms', phone, text)),
  payments: {
    async charge(orderId, amount) {
      const paymentId = await askDesk('charge', orderId, amount);
      return paymentId ? {status: 'paid', paymentId} : {status: 'declined'};
    },
    refund: paymentId => askDesk('refund', paymentId),
  },
};
