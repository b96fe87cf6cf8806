import type {Booking} from '@domain/contract/booking';
import type {PayMethod} from '@domain/orders/order';
import type {AddressedPlace} from '@domain/places/place';
import type {WorkerKind} from '@domain/providers/provider';
import {DAY, HOUR, MINUTE, SECOND, type Instant} from '@domain/time';
import {book, orderOf, takeStep, type Listing} from './errands';
import {upload, type Person} from './people';
import {carPictures} from './pictures/car';

interface PastJob {
  customer: Person;
  provider: Person;
  booking: Partial<Booking> & {pickup: AddressedPlace};
  method: PayMethod;
  at: Instant;
  stars: number;
}

/** Plays a whole job through the server, with its clock turned back. */
export async function replayJob(job: PastJob): Promise<void> {
  const {customer, provider, booking, method, at, stars} = job;
  const kind = provider.role as WorkerKind;
  await provider.at(at).call('goOnline', {...booking.pickup, kind});
  const orderId = await book(customer.at(at), booking, method);
  await provider.at(at + 10 * SECOND).call('acceptOffer', {orderId});

  const start = at + 7 * MINUTE;
  const end = start + (await orderOf(orderId)).minutes * MINUTE;
  for (const [step, when] of [
    ['arrive', start - 2 * MINUTE],
    ['start', start],
    ['complete', end],
  ] as const) {
    await takeStep(provider.at(when), orderId, step, when);
  }
  await provider.at(end).call('goOffline');
  await customer.at(end).call('rateOrder', {orderId, stars});
  await provider.at(end).call('rateOrder', {orderId, stars: 5});
}

/** Plays a two-day rental that began at `start`. */
export async function replayRental(
  renter: Person,
  owner: Person,
  {carId, category, paint}: Listing & {carId: string},
  start: Instant,
): Promise<void> {
  const end = start + 2 * DAY;
  const orderId = await book(renter.at(start - DAY), {
    service: 'rental',
    carId,
    scheduledAt: start,
    returnAt: end,
  });
  await owner.at(start - DAY + HOUR).call('approveRental', {orderId});
  const [picture = ''] = carPictures(category, paint);
  for (const [stage, when, odometerKm, fuelPercent] of [
    ['handover', start, 18_240, 100],
    ['return', end, 18_565, 75],
  ] as const) {
    const photoKeys = [await upload(owner.at(when), 'order', picture, orderId)];
    await owner
      .at(when)
      .call('inspectCar', {orderId, stage, odometerKm, fuelPercent, photoKeys});
  }
  await renter.at(end).call('rateOrder', {orderId, stars: 5});
}
