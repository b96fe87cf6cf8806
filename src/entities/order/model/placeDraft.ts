import type {Booking} from '@domain/contract/booking';
import type {Paise} from '@domain/money';
import {isRefusal} from '@/shared/actions/failure';
import {call} from '@/shared/firebase/call';
import {draftOrderId, renewDraftOrderId} from './draftOrders';

/** Places a draft at the total that the customer saw, and gives the id of the order to pay. */
export async function placeDraft(
  booking: Booking,
  total: Paise,
): Promise<string> {
  async function place(): Promise<string> {
    const orderId = draftOrderId(booking.service);
    await call('placeOrder', {orderId, booking, total});
    return orderId;
  }

  try {
    return await place();
  } catch (thrown) {
    if (!isRefusal(thrown, 'order_placed')) {
      throw thrown;
    }
    renewDraftOrderId(booking.service);
    return place();
  }
}
