import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {pingOf} from '@domain/orders/ping';
import {offset} from '../../dev/city/driving';
import {applicationOf, approve, signUp} from '../../dev/steps/joining';
import {uploadJpeg} from '../../dev/steps/photos';
import {store} from '../../dev/steps/store';
import {SAMPLE_CAR} from './sampleCar';
import type {World} from './world';

export const CENTRE = {
  label: 'MG Road',
  address: '',
  lat: 12.9756,
  lng: 77.6066,
  placeId: null,
};

export const north = (metres: number, label = 'Up the road') => ({
  ...CENTRE,
  ...offset(CENTRE, metres),
  label,
});

export const picture = (width = 32, height = 24, background = '#c03') =>
  sharp({create: {width, height, channels: 3, background}}).jpeg();

/** Someone who already has an account. */
export function personOf(world: World, uid: string) {
  const call = (callable, input = {}) => world.call(uid, callable, input);
  const upload = async (purpose, orderId?: string) =>
    uploadJpeg(call, purpose, await picture().toBuffer(), orderId);
  return {uid, call, upload};
}

let people = 0;

/** Someone who has signed in and set up their profile, through the real callables. */
export async function customer(world: World, name = 'Asha Rao') {
  const serial = ++people;
  const phone = `+9198${String(serial).padStart(8, '0')}`;
  const uid = await signUp(world.server, {name, phone, role: 'customer'});
  return {
    ...personOf(world, uid),
    phone,
    name,
    plate: `KA01AB${1000 + serial}`,
  };
}

export type Person = Awaited<ReturnType<typeof customer>>;

export async function apply(person: Person, kind, vehicleClass = 'mini') {
  const vehicle = {
    class: vehicleClass,
    model: 'Maruti Swift',
    plate: person.plate,
  };
  const application = applicationOf(
    kind,
    await person.upload('id'),
    kind === 'delivery' ? null : vehicle,
  );
  await person.call('applyAsProvider', application);
  return application;
}

export async function enrol(
  world: World,
  person: Person,
  kind,
  vehicleClass = 'mini',
) {
  const application = await apply(person, kind, vehicleClass);
  await approve(world.server, person.uid, kind);
  const profile = `providerProfiles/${person.uid}_${kind}`;
  return {...person, kind, profile, application};
}

/** An approved driver or delivery person who is online. */
export async function worker(
  world: World,
  {
    kind = 'driver',
    at = north(200),
    vehicleClass = 'mini',
    name = 'Ravi Kumar',
  } = {},
) {
  const person = await enrol(
    world,
    await customer(world, name),
    kind,
    vehicleClass,
  );
  await person.call('goOnline', {...at, kind});
  return {
    ...person,
    offer: () => world.read(`offers/${person.uid}`),
    report: (point = at) => person.call('reportPosition', {...point, kind}),
    step: (orderId, step, more = {}) =>
      person.call('advanceJob', {orderId, step, at: world.now, ...more}),
    async ping(orderId, point = CENTRE) {
      const order = await world.read(`orders/${orderId}`);
      const job = {...order, providerId: person.uid};
      await store(world.server, 'locationPings', [
        pingOf(job, point, world.now),
      ]);
    },
  };
}

export async function carForm(person: Person, more = {}) {
  return {
    carId: randomUUID(),
    ...SAMPLE_CAR,
    plate: person.plate,
    place: {...CENTRE, address: 'Garage 7, Lavelle Court'},
    photoKeys: [await person.upload('car')],
    ...more,
  };
}

/** An approved owner with one listed car. */
export async function owner(world: World, name = 'Meera Nair') {
  const person = await enrol(world, await customer(world, name), 'owner');
  const car = await carForm(person);
  await person.call('saveCar', car);
  return {...person, car, listing: () => world.read(`rentalCars/${car.carId}`)};
}
