import {noop} from 'es-toolkit';
import type {VehicleClass} from '@domain/providers/vehicle';
import {DAY} from '@domain/time';
import {listCar, type Listing} from '../../../dev/city/errands';
import {enrol, type Identity, type Person} from '../../../dev/city/people';
import {askDesk} from '../../../dev/desk/client';
import type {Area} from './area';

type Options = Partial<Identity> & {pending?: boolean};

const MODELS: Record<VehicleClass, string> = {
  bike: 'Bajaj Pulsar',
  mini: 'Tata Tiago',
  sedan: 'Honda Amaze',
  suv: 'Toyota Innova',
};

const newNumber = async () =>
  `+91${9_800_000_000 + (await askDesk('serial', 'phone'))}`;

/** Makes people through the server's callables. Providers are approved unless `pending`. */
export function peopleOf(area: Area) {
  const made: Person[] = [];
  let cars = 0;

  async function make(identity: Options & Omit<Identity, 'phone'>) {
    // They joined yesterday, so that they may ask for a sign-in code at once.
    const person = await enrol(
      {phone: await newNumber(), ...identity},
      Date.now() - DAY,
    );
    made.push(person);
    return person;
  }

  return {
    newNumber,
    customer: (options?: Options) =>
      make({name: 'Asha Menon', role: 'customer', ...options}),
    driver: (vehicleClass: VehicleClass = 'mini', options?: Options) =>
      make({
        name: 'Ravi Kumar',
        role: 'driver',
        vehicle: {
          class: vehicleClass,
          model: MODELS[vehicleClass],
          plate: 'KA01AB1234',
        },
        ...options,
      }),
    deliveryPerson: (options?: Options) =>
      make({name: 'Imran Pasha', role: 'delivery', ...options}),
    owner: (options?: Options) =>
      make({
        name: 'Meera Nair',
        role: 'owner',
        vehicle: {
          class: 'mini',
          model: 'Maruti Suzuki Swift',
          plate: 'KA05MN4321',
        },
        ...options,
      }),
    /** Lists a car in the test's town, and returns its id. */
    car: (owner: Person, listing?: Partial<Listing>) =>
      listCar(owner, {
        make: 'Maruti Suzuki',
        model: 'Swift',
        year: 2023,
        category: 'compact',
        seats: 5,
        transmission: 'manual',
        fuel: 'petrol',
        dailyRate: 1500_00,
        plate: `KA05MN${4321 + cars++}`,
        city: area.town.label,
        place: {...area.pickup, address: '14, Temple Street'},
        paint: '#C8202F',
        photos: 1,
        ...listing,
      }),
    sendHome: () =>
      Promise.all(made.map(person => person.call('goOffline').catch(noop))),
  };
}

export type People = ReturnType<typeof peopleOf>;
