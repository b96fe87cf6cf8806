import {randomUUID} from 'node:crypto';
import type {Booking} from '@domain/contract/booking';
import type {Input} from '@domain/contract/callables';
import {choiceOf} from '@domain/fares/quote';
import type {Call} from './call';

/** Gets a quote, and gives the request that places the order at that price. */
export async function quoted(
  call: Call,
  booking: Booking,
  orderId: string = randomUUID(),
): Promise<Input<'placeOrder'>> {
  const {prices} = await call('quote', {trip: booking, orderId});
  const price = prices.find(({choice}) => choice === choiceOf(booking));
  if (!price) {
    throw new Error(`The quote has no price for ${choiceOf(booking)}.`);
  }
  return {orderId, booking, total: price.total};
}
