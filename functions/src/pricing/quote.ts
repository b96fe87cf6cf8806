import type {Trip} from '@domain/contract/booking';
import {Refusal} from '@domain/contract/refusal';
import {
  courierFare,
  outstationFare,
  rentalFare,
  taxiFare,
  totalOf,
  type FarePart,
} from '@domain/fares/fare';
import type {Price, Quote} from '@domain/fares/quote';
import type {Rates} from '@domain/fares/rates';
import {routeBetween, type Route} from '@domain/fares/route';
import type {Due} from '@domain/ledger/ledger';
import {LIMITS} from '@domain/limits';
import {SERVICE_NAMES, SIZES} from '@domain/orders/order';
import {OUTSTATION_CLASSES, VEHICLE_CLASSES} from '@domain/providers/vehicle';
import {rentalDays} from '@domain/rentals/dates';
import {dayOf} from '@domain/time';
import {command} from '../core/atomically';
import type {Work} from '../core/work';
import {feesToCarry} from '../money/dues';
import {rentableCar} from '../rentals/requests';
import {ratesInForce} from './rates';

function routeOf(rates: Rates, trip: Trip): Route {
  if (trip.service === 'rental') {
    return {km: 0, minutes: 0};
  }
  const terrain = trip.service === 'outstation' ? 'outstation' : 'town';
  const route = routeBetween(rates, terrain, trip.pickup, trip.dropoff);
  const most = LIMITS[`${terrain}Km`];
  if (route.km > most) {
    const [km, limit] = [route.km, most].map(figure =>
      figure.toLocaleString('en-IN'),
    );
    throw new Refusal(
      'too_far',
      `This trip is ${km} km. ${SERVICE_NAMES[trip.service]} trips go up to ${limit} km.`,
      'dropoff',
    );
  }
  return route;
}

async function faresOf(
  work: Work,
  uid: string,
  trip: Trip,
  rates: Rates,
  route: Route,
): Promise<[Price['choice'], FarePart[]][]> {
  switch (trip.service) {
    case 'courier':
      return SIZES.map(size => [size, courierFare(rates, route, size)]);
    case 'taxi':
      return VEHICLE_CLASSES.map(kind => [kind, taxiFare(rates, route, kind)]);
    case 'outstation':
      return OUTSTATION_CLASSES.map(kind => [
        kind,
        outstationFare(rates, route, trip, kind),
      ]);
    case 'rental': {
      const car = await rentableCar(work, {
        customerId: uid,
        rentalCarId: trip.carId,
        rentalStart: dayOf(trip.scheduledAt),
        rentalEnd: dayOf(trip.returnAt),
      });
      return [
        [
          'car',
          rentalFare(
            car.dailyRate,
            rentalDays(trip.scheduledAt, trip.returnAt),
          ),
        ],
      ];
    }
  }
}

export interface Priced extends Quote {
  rates: Rates;
  fees: Due[];
}

/** Today's price of each way to make this trip, with the fees that the order would carry. */
export async function priceTrip(
  work: Work,
  uid: string,
  trip: Trip,
  orderId: string | null,
): Promise<Priced> {
  const [rates, fees] = await Promise.all([
    ratesInForce(work),
    feesToCarry(work, uid, orderId),
  ]);
  const route = routeOf(rates, trip);
  const carried = fees.map(({amount}) => ({
    label: 'Earlier cancellation fee',
    amount,
  }));
  const prices = (await faresOf(work, uid, trip, rates, route)).map(
    ([choice, fare]) => {
      const parts = [...fare, ...carried];
      return {choice, parts, fare: totalOf(fare), total: totalOf(parts)};
    },
  );
  return {...route, prices, rates, fees};
}

export const quote = command<'quote'>(async (work, uid, {trip, orderId}) => {
  const {km, minutes, prices} = await priceTrip(work, uid, trip, orderId);
  return {km, minutes, prices};
});
