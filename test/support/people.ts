import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {pingOf} from '@domain/orders/ping';
import {toStored} from '@domain/records/stored';
import {offset} from '../../dev/city/driving';
import {signIn} from '../../dev/city/signIn';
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

export const asDataUrl = (jpeg: Buffer) =>
  `data:image/jpeg;base64,${jpeg.toString('base64')}`;

export const picture = (width = 32, height = 24, background = '#c03') =>
  sharp({create: {width, height, channels: 3, background}}).jpeg();

let people = 0;

/** Someone who has signed in and set up their profile, through the real callables. */
export async function customer(world: World, name = 'Asha Rao') {
  const serial = ++people;
  const phone = `+9198${String(serial).padStart(8, '0')}`;
  const uid = await signIn(world.server, phone);
  const call = (callable, input = {}) => world.call(uid, callable, input);
  await call('setUpProfile', {name, roles: ['customer']});
  return {
    uid,
    phone,
    name,
    call,
    plate: `KA01AB${1000 + serial}`,
    async upload(purpose, orderId: string | null = null) {
      const photoKey = randomUUID();
      await call('uploadPhoto', {
        photoKey,
        purpose,
        orderId,
        dataUrl: asDataUrl(await picture().toBuffer()),
      });
      return photoKey;
    },
  };
}

export type Person = Awaited<ReturnType<typeof customer>>;

export async function apply(person: Person, kind, vehicleClass = 'mini') {
  const application = {
    kind,
    mode: kind === 'driver' ? 'vehicle' : 'bicycle',
    idPhotoKey: await person.upload('id'),
    licenceNo: 'KA01 20190012345',
    vehicle: {class: vehicleClass, model: 'Maruti Swift', plate: person.plate},
  };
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
  const profile = `providerProfiles/${person.uid}_${kind}`;
  await world.write(profile, {status: 'approved'});
  if (kind !== 'delivery') {
    await world.write(`providerVehicles/${person.uid}_${kind}`, {
      status: 'approved',
    });
  }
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
      const {id, ...ping} = pingOf(job, point, world.now);
      await world.db.doc(`locationPings/${id}`).set(toStored(ping));
    },
  };
}

export async function carForm(person: Person, more = {}) {
  return {
    carId: randomUUID(),
    make: 'Tata',
    model: 'Nexon',
    year: 2024,
    category: 'suv',
    seats: 5,
    transmission: 'manual',
    fuel: 'petrol',
    dailyRate: 2000_00,
    plate: person.plate,
    city: 'Bengaluru, Karnataka',
    place: {...CENTRE, address: 'Garage 7, Lavelle Court'},
    blockedDates: [],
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
