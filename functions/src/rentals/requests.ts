import {Refusal} from '@domain/contract/refusal';
import {LIMITS, TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import type {RentalCar} from '@domain/rentals/car';
import {isCarFree} from '@domain/rentals/dates';
import {UNAVAILABLE} from '@domain/rentals/period';
import type {Work} from '../core/work';
import {move} from '../orders/move';

type Wish = Pick<
  Order,
  'customerId' | 'rentalCarId' | 'rentalStart' | 'rentalEnd'
>;

export const isFreeFor = (
  car: RentalCar,
  {rentalStart, rentalEnd}: Wish,
): boolean =>
  rentalStart !== null &&
  rentalEnd !== null &&
  isCarFree(car, rentalStart, rentalEnd);

const carOf = async (
  work: Work,
  {rentalCarId}: Wish,
): Promise<RentalCar | null> =>
  rentalCarId === null ? null : work.read('rentalCars', rentalCarId);

const waitingRequests = (work: Work, car: RentalCar): Promise<Order[]> =>
  work.find(
    'orders',
    {rentalCarId: car.id, status: 'searching'},
    LIMITS.requestsPerCar,
  );

const hasRoom = async (work: Work, car: RentalCar): Promise<boolean> =>
  (await waitingRequests(work, car)).length < LIMITS.requestsPerCar;

export async function rentableCar(work: Work, wish: Wish): Promise<RentalCar> {
  const car = await carOf(work, wish);
  if (!car?.listed) {
    throw new Refusal('not_found', 'This car is no longer listed.');
  }
  if (car.ownerId === wish.customerId) {
    throw new Refusal('forbidden', 'This is your own car.');
  }
  if (!isFreeFor(car, wish)) {
    throw new Refusal('conflict', UNAVAILABLE);
  }
  return car;
}

/** Refuses before any money moves. */
export async function checkRequestable(
  work: Work,
  order: Order,
): Promise<void> {
  if (!(await hasRoom(work, await rentableCar(work, order)))) {
    throw new Refusal(
      'too_many',
      `This car already has ${LIMITS.requestsPerCar} requests waiting. Choose another car.`,
    );
  }
}

/** Puts a paid rental before the owner, or refunds it if the car went while it was being paid. */
export async function sendRequest(work: Work, order: Order): Promise<void> {
  const endsAt = Math.min(
    work.now + TIMES.rentalRequest,
    order.scheduledAt ?? Infinity,
  );
  await move(work, order, 'searching', 'server', {
    search: {startsAt: work.now, endsAt},
    dueAt: endsAt,
  });
  const car = await carOf(work, order);
  if (car?.listed && isFreeFor(car, order) && (await hasRoom(work, car))) {
    work.change('rentalCars', car, {requests: car.requests + 1});
    work.change('orders', order, {
      providerId: car.ownerId,
      provider: car.owner,
    });
  } else {
    await move(work, order, 'no_provider', 'server', {ending: 'unavailable'});
  }
}

/** Declines and refunds the waiting requests that the car can no longer meet: all, if it is `barred`. */
export async function dropUnmeetable(
  work: Work,
  car: RentalCar,
  barred = false,
): Promise<void> {
  const requests = await waitingRequests(work, car);
  const lost = requests.filter(
    order => order.status === 'searching' && (barred || !isFreeFor(car, order)),
  );
  await Promise.all(
    lost.map(order =>
      move(work, order, 'no_provider', 'server', {ending: 'unavailable'}),
    ),
  );
}
