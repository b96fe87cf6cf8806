import {booking, type Booking} from '@domain/contract/booking';
import type {Order} from '@domain/orders/order';
import {readDoc} from '@/shared/firebase/read';

/** The form that its customer filled in to place this order. */
export async function bookingOf(order: Order): Promise<Booking> {
  const contacts = await readDoc('orderContacts', order.id);
  return booking.cast(
    {
      ...order,
      pickup: {...order.pickup, address: contacts?.pickupAddress},
      dropoff: {...order.dropoff, address: contacts?.dropoffAddress},
      recipient: contacts?.recipient,
      wantsPin: order.pin !== null,
      carId: order.rentalCarId,
    },
    {stripUnknown: true},
  );
}
