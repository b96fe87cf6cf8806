import {instantOf} from '@domain/time';
import {placed} from '../../dev/steps/ordering';
import {CENTRE, customer, north, worker, type Person} from './people';
import type {World} from './world';

/** 5.0 km by road, and 13 minutes. */
const ends = {
  pickup: {...CENTRE, address: 'Flat 4B, Palm Court'},
  dropoff: north(3846, 'Hebbal'),
};

/** ₹50 + 5 × ₹14 + 13 × ₹1.50. */
export const TAXI_FARE = 139_50;

export const taxi = (more = {}) => ({
  service: 'taxi',
  ...ends,
  vehicleClass: 'mini',
  ...more,
});

export const courier = (more = {}) => ({
  service: 'courier',
  ...ends,
  itemType: 'parcel',
  size: 'M',
  deliveryPref: 'hand_over',
  recipient: {name: 'Kiran Shah', phone: '99887 76655'},
  ...more,
});

export const outstation = (scheduledAt, more = {}) => ({
  service: 'outstation',
  pickup: ends.pickup,
  dropoff: north(100_000, 'Hindupur'),
  vehicleClass: 'mini',
  passengers: 2,
  scheduledAt,
  ...more,
});

/** Dates are `MM-DD` in 2027, at ten in the morning. */
export const rental = (carId, from, to) => ({
  service: 'rental',
  carId,
  scheduledAt: instantOf(`2027-${from}`, '10:00'),
  returnAt: instantOf(`2027-${to}`, '10:00'),
});

/** Quotes and confirms a booking, which then awaits payment. */
export async function place(person: Person, booking, id?: string) {
  const {orderId, total} = await placed(person.call, booking, id);
  return {
    orderId,
    total,
    pay: (method = 'online') =>
      person.call('payOrder', {orderId, method, total}),
  };
}

export async function book(person: Person, booking, method = 'online') {
  const {orderId, pay} = await place(person, booking);
  await pay(method);
  return orderId;
}

/** A paid trip that a provider has accepted. */
export async function assignedTrip(
  world: World,
  booking = taxi(),
  method = 'online',
) {
  const kind = booking.service === 'courier' ? 'delivery' : 'driver';
  const [rider, driver] = await Promise.all([
    customer(world),
    worker(world, {kind}),
  ]);
  const orderId = await book(rider, booking, method);
  await driver.call('acceptOffer', {orderId});
  return {rider, driver, orderId, order: () => world.read(`orders/${orderId}`)};
}

export async function finish(driver, orderId: string) {
  for (const step of ['arrive', 'start', 'complete']) {
    await driver.step(orderId, step);
  }
}
