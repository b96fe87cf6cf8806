import {omit, pick, round} from 'es-toolkit';
import type {User} from '@domain/accounts/user';
import type {Booking} from '@domain/contract/booking';
import {choiceOf} from '@domain/fares/quote';
import {TIMES} from '@domain/limits';
import {
  SERVED_BY,
  takesCash,
  type Order,
  type OrderContacts,
} from '@domain/orders/order';
import {carName} from '@domain/rentals/car';
import {dayOf} from '@domain/time';
import type {Work} from '../core/work';
import type {Priced} from '../pricing/quote';

/** Every order has every field, so that no reader has to ask whether one is there. */
const BLANK = {
  status: 'awaiting_payment',
  open: true,
  ending: null,
  providerId: null,
  provider: null,
  vehicle: null,
  dropoff: null,
  scheduledAt: null,
  returnAt: null,
  vehicleClass: null,
  itemType: null,
  size: null,
  deliveryPref: null,
  notes: '',
  passengers: null,
  roundTrip: null,
  rentalCarId: null,
  rentalStart: null,
  rentalEnd: null,
  car: null,
  fareFinal: null,
  paymentId: null,
  paymentState: null,
  fee: null,
  search: null,
  offer: null,
  askedIds: [],
  formerProviderIds: [],
  pin: null,
  proofPhotoKey: null,
  dropoffPhotoKey: null,
  handover: null,
  handback: null,
  messages: {customer: 0, provider: 0},
  stars: {customer: null, provider: null},
  assignedAt: null,
  arrivedAt: null,
  noShowAt: null,
  startedAt: null,
  endedAt: null,
} satisfies Partial<Order>;

type Particulars = Partial<Order> & Pick<Order, 'pickup'>;

async function rentalParticulars(
  work: Work,
  {carId, scheduledAt, returnAt}: Booking<'rental'>,
): Promise<Particulars> {
  const [car, {place}] = await Promise.all([
    work.need('rentalCars', carId),
    work.need('carDetails', carId),
  ]);
  return {
    // A tenth of a degree is some 11 km, which gives the hand-over address away to nobody.
    pickup: {
      label: car.city,
      lat: round(place.lat, 1),
      lng: round(place.lng, 1),
      placeId: null,
    },
    scheduledAt,
    returnAt,
    rentalCarId: carId,
    rentalStart: dayOf(scheduledAt),
    rentalEnd: dayOf(returnAt),
    car: {
      name: carName(car),
      category: car.category,
      photoKey: car.photoKeys[0] ?? null,
    },
  };
}

function tripParticulars(
  booking: Exclude<Booking, {service: 'rental'}>,
): Particulars {
  const common: Particulars = {
    pickup: omit(booking.pickup, ['address']),
    dropoff: omit(booking.dropoff, ['address']),
    notes: booking.notes,
    pin: booking.wantsPin ? 'required' : null,
  };
  switch (booking.service) {
    case 'courier':
      return {
        ...common,
        ...pick(booking, ['itemType', 'size', 'deliveryPref', 'scheduledAt']),
        // Nobody is at the door to give a PIN.
        ...(booking.deliveryPref === 'leave_at_door' && {pin: null}),
      };
    case 'taxi':
      return {...common, vehicleClass: booking.vehicleClass};
    case 'outstation':
      return {
        ...common,
        ...pick(booking, [
          'vehicleClass',
          'scheduledAt',
          'returnAt',
          'roundTrip',
          'passengers',
        ]),
      };
  }
}

interface Placing {
  id: string;
  fingerprint: string;
  customer: User;
  booking: Booking;
  priced: Priced;
}

export async function newOrder(
  work: Work,
  {id, fingerprint, customer, booking, priced}: Placing,
): Promise<Order> {
  const {service} = booking;
  const particulars =
    service === 'rental'
      ? await rentalParticulars(work, booking)
      : tripParticulars(booking);
  const chosen = choiceOf(particulars);
  const price = priced.prices.find(({choice}) => choice === chosen);
  if (!price) {
    throw new Error(`A ${service} quote has no price for ${chosen}.`);
  }
  return {
    ...BLANK,
    ...particulars,
    ...pick(priced, ['km', 'minutes', 'rates']),
    id,
    fingerprint,
    service,
    kind: SERVED_BY[service],
    customerId: customer.id,
    customer: pick(customer, ['name', 'rating']),
    parts: price.parts,
    total: price.total,
    fareEstimate: price.fare,
    dueIds: priced.fees.map(fee => fee.id),
    payMethod: takesCash(service) ? customer.payMethod : 'online',
    createdAt: work.now,
    dueAt: work.now + TIMES.unpaid,
  };
}

export function newContacts(
  id: string,
  customer: User,
  booking: Booking,
): OrderContacts {
  const trip = booking.service === 'rental' ? null : booking;
  return {
    id,
    customerId: customer.id,
    customerPhone: customer.phone,
    pickupAddress: trip?.pickup.address ?? '',
    dropoffAddress: trip?.dropoff.address ?? '',
    notes: trip?.notes ?? '',
    recipient: booking.service === 'courier' ? booking.recipient : null,
    providerId: null,
    providerPhone: null,
    car: null,
  };
}
