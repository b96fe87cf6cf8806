import {randomUUID} from 'node:crypto';
import type {Booking} from '@domain/contract/booking';
import type {Input} from '@domain/contract/callables';
import {choiceOf} from '@domain/fares/quote';
import {addDays, dayOf, instantOf, type Instant} from '@domain/time';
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

/** Quotes and confirms a booking, and gives the request that pays for it online. */
export async function placed(
  call: Call,
  booking: Booking,
  id?: string,
): Promise<Input<'payOrder'>> {
  const request = await quoted(call, booking, id);
  await call('placeOrder', request);
  return {orderId: request.orderId, total: request.total, method: 'online'};
}

export const tenInTheMorning = (daysAhead: number): Instant =>
  instantOf(addDays(dayOf(Date.now()), daysAhead), '10:00');
