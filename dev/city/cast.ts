import type {VehicleClass} from '@domain/providers/vehicle';
import type {Identity} from './people';

/** The test logins. The panel signs in as one at a tap; their codes arrive in its inbox. */
export const LOGINS = {
  customer: {name: 'Ananya Rao', phone: '+919000000001', role: 'customer'},
  driver: {
    name: 'Ravi Kumar',
    phone: '+919000000002',
    role: 'driver',
    vehicle: {
      class: 'mini',
      model: 'Maruti Suzuki WagonR',
      plate: 'KA01AJ4821',
    },
  },
  delivery: {
    name: 'Imran Pasha',
    phone: '+919000000003',
    role: 'delivery',
    vehicle: {class: 'bike', model: 'Honda Activa', plate: 'KA03JM7710'},
  },
  owner: {
    name: 'Meera Nair',
    phone: '+919000000004',
    role: 'owner',
    vehicle: {class: 'mini', model: 'Maruti Suzuki Swift', plate: 'KA03NB2140'},
  },
  applicant: {
    name: 'Suresh Gowda',
    phone: '+919000000005',
    role: 'driver',
    vehicle: {class: 'sedan', model: 'Hyundai Aura', plate: 'KA05AK3094'},
    pending: true,
  },
} satisfies Record<string, Identity & {pending?: boolean}>;

/** They only give the logins someone to have dealt with. */
export const EXTRAS = {
  customer: {name: 'Karthik Iyer', phone: '+919000000011', role: 'customer'},
  owner: {
    name: 'Joseph D’Souza',
    phone: '+919000000012',
    role: 'owner',
    vehicle: {class: 'mini', model: 'Tata Tiago EV', plate: 'KA03NB2753'},
  },
} satisfies Record<string, Identity>;

const FLEET: [string, Identity['role'], VehicleClass, string, string][] = [
  ['Naveen Reddy', 'driver', 'bike', 'Bajaj Pulsar', 'KA51HB2265'],
  ['Manjunath Shetty', 'driver', 'mini', 'Tata Tiago', 'KA02AH6138'],
  ['Lakshmi Devi', 'driver', 'mini', 'Maruti Suzuki Celerio', 'KA04AD1907'],
  ['Syed Farhan', 'driver', 'sedan', 'Maruti Suzuki Dzire', 'KA03AL5542'],
  ['Harpreet Singh', 'driver', 'suv', 'Toyota Innova Crysta', 'KA01AM8876'],
  ['Deepak Yadav', 'delivery', 'bike', 'TVS Jupiter', 'KA05KT4419'],
  ['Kavya Murthy', 'delivery', 'bike', 'Ather 450X', 'KA53EV3021'],
];

export const SIMULATED: Identity[] = FLEET.map(
  ([name, role, vehicleClass, model, plate], index) => ({
    name,
    role,
    phone: `+91900000002${index}`,
    vehicle: {class: vehicleClass, model, plate},
  }),
);

export const isSimulated = (phone: string): boolean =>
  SIMULATED.some(provider => provider.phone === phone);
