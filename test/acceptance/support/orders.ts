import type {Booking} from '@domain/contract/booking';
import {STEP_RESULTS} from '@domain/orders/jobSteps';
import type {PayMethod} from '@domain/orders/order';
import {pingOf} from '@domain/orders/ping';
import type {Point} from '@domain/places/geo';
import type {WorkerKind} from '@domain/providers/provider';
import {book, orderOf, takeStep} from '../../../dev/city/errands';
import type {Person} from '../../../dev/city/people';
import {localServer} from '../../../dev/functions/localServer';
import {store} from '../../../dev/steps/store';
import type {Area} from './area';

/** Fields of the booking form. A null `method` leaves the order unpaid. */
type Choices = Partial<Booking> & {method?: PayMethod | null};
type JobStatus = 'assigned' | 'arrived' | 'in_progress' | 'completed';

/** Takes orders through the server for people who have no screen. */
export function ordersOf({pickup, dropoff}: Area) {
  const place = (
    customer: Person,
    usual: Partial<Booking>,
    {method, ...form}: Choices = {},
  ) => book(customer, {pickup, dropoff, ...usual, ...form} as Booking, method);

  const taxi = (customer: Person, choices?: Choices) =>
    place(customer, {service: 'taxi', vehicleClass: 'mini'}, choices);

  const courier = (customer: Person, choices?: Choices) =>
    place(
      customer,
      {
        service: 'courier',
        itemType: 'parcel',
        size: 'M',
        deliveryPref: 'hand_over',
        recipient: {name: 'Shobha Rao', phone: '+919700000001'},
      },
      choices,
    );

  const goOnline = (provider: Person, at: Point = pickup) =>
    provider.call('goOnline', {...at, kind: provider.role as WorkerKind});

  /** Takes each step of an accepted job that it still needs to reach that status. */
  async function advance(provider: Person, orderId: string, until: JobStatus) {
    for (const step of ['arrive', 'start', 'complete'] as const) {
      const order = await orderOf(orderId);
      if (order.status !== until && order[STEP_RESULTS[step].time] === null) {
        await takeStep(provider, orderId, step);
      }
    }
  }

  /** A taxi for a driver or a courier for a delivery person, booked and taken that far. */
  async function job(
    customer: Person,
    provider: Person,
    until: JobStatus = 'assigned',
    choices?: Choices,
  ) {
    await goOnline(provider);
    const orderId = await (provider.role === 'driver'
      ? taxi(customer, {
          vehicleClass: provider.vehicle?.class,
          ...choices,
        } as Choices)
      : courier(customer, choices));
    await provider.call('acceptOffer', {orderId});
    await advance(provider, orderId, until);
    return orderId;
  }

  async function ping(orderId: string, position: Point, at = Date.now()) {
    const job = await orderOf(orderId);
    await store(localServer, 'locationPings', [pingOf(job, position, at)]);
  }

  return {book, taxi, courier, goOnline, job, advance, ping};
}

export type Orders = ReturnType<typeof ordersOf>;
