import {randomUUID} from 'node:crypto';
import type {Booking} from '@domain/contract/booking';
import type {Input} from '@domain/contract/callables';
import {needsPhoto, needsPin, type JobStep} from '@domain/orders/jobSteps';
import type {Order, PayMethod} from '@domain/orders/order';
import {read} from '../functions/localServer';
import type {Call} from '../steps/call';
import {placed} from '../steps/ordering';
import {upload, type Person} from './people';
import {carPictures} from './pictures/car';
import {parcel} from './pictures/things';

export async function orderOf(orderId: string): Promise<Order> {
  const order = await read('orders', orderId);
  if (!order) {
    throw new Error(`There is no order ${orderId}.`);
  }
  return order;
}

/** Gets a quote, confirms it and pays, unless the method is null. Returns the order's id. */
export async function book(
  {call}: Person,
  form: Partial<Booking>,
  method: PayMethod | null = 'online',
): Promise<string> {
  const {orderId, total} = await placed(call, form as Booking);
  if (method) {
    await call('payOrder', {orderId, method, total});
  }
  return orderId;
}

/** Takes one step of a job, with the photo and the customer's PIN if it needs them. */
export async function takeStep(
  provider: {call: Call},
  orderId: string,
  step: JobStep,
  at = Date.now(),
): Promise<void> {
  const order = await orderOf(orderId);
  if (needsPin(order, step)) {
    const told = await read('orderPins', orderId);
    await provider.call('checkPin', {orderId, pin: told?.pin});
  }
  const photoKey = needsPhoto(order, step)
    ? await upload(provider, 'order', parcel, orderId)
    : null;
  await provider.call('advanceJob', {orderId, step, at, photoKey});
}

export type Listing = Omit<
  Input<'saveCar'>,
  'carId' | 'photoKeys' | 'blockedDates'
> & {paint: string; photos?: number; blockedDates?: string[]};

export async function listCar(
  owner: Person,
  {paint, photos, ...form}: Listing,
): Promise<string> {
  const photoKeys = [];
  for (const picture of carPictures(form.category, paint).slice(0, photos)) {
    photoKeys.push(await upload(owner, 'car', picture));
  }
  const carId = randomUUID();
  await owner.call('saveCar', {...form, carId, photoKeys});
  return carId;
}
