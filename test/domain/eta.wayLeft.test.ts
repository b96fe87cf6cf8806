import {STARTING_RATES} from '@domain/fares/rates';
import {wayLeft} from '@domain/orders/eta';
import type {Order} from '@domain/orders/order';
import {HOUR} from '@domain/time';

const bengaluru = {lat: 12.9716, lng: 77.5946};
const mysuru = {lat: 12.2958, lng: 76.6394};
const trip = (fields: Partial<Order>) =>
  ({
    service: 'outstation',
    status: 'in_progress',
    rates: STARTING_RATES,
    pickup: bengaluru,
    dropoff: mysuru,
    minutes: 170,
    startedAt: 0,
    returnAt: null,
    ...fields,
  }) as Order;

test('an outstation driver comes at town speed, and goes on at highway speed', () => {
  const near = {...bengaluru, lat: 13, at: 0};
  expect(wayLeft(trip({status: 'assigned'}), near)).toEqual({
    km: 4.1,
    minutes: 10,
  });
  expect(wayLeft(trip({}), {...bengaluru, at: 0})).toEqual({
    km: 156.2,
    minutes: 170,
  });
});

test('a driver who has arrived has no ETA', () => {
  expect(wayLeft(trip({status: 'arrived'}), {...bengaluru, at: 0})).toBeNull();
});

test('a round trip has no ETA while it may be staying at its destination', () => {
  const roundTrip = trip({roundTrip: true});
  const midway = {lat: 12.6, lng: 77.1};
  expect(wayLeft(roundTrip, {...midway, at: HOUR})).not.toBeNull();
  expect(wayLeft(roundTrip, {...midway, at: 28 * HOUR})).toBeNull();
});

test('a round trip that has turned counts down to where it began', () => {
  const turned = trip({roundTrip: true, turnedAt: 30 * HOUR});
  const at = 31 * HOUR;
  expect(wayLeft(turned, {...turned.dropoff!, at})?.km).toBe(156.2);
  expect(wayLeft(turned, {...bengaluru, at})?.km).toBe(0);
});
