import {range} from 'es-toolkit';
import type {AddressedPlace} from '@domain/places/place';
import {DAY, HOUR} from '@domain/time';
import {localServer} from '../functions/localServer';
import {tenInTheMorning} from '../steps/ordering';
import {BENGALURU} from './bengaluru';
import {LISTINGS} from './cars';
import {EXTRAS, LOGINS, SIMULATED} from './cast';
import {book, listCar} from './errands';
import {replayJob, replayRental} from './history';
import {enrol, type Person} from './people';

const JOBS_EACH = 6;
const STOPS = Object.values(BENGALURU);

const stop = (index: number): AddressedPlace =>
  STOPS[index % STOPS.length] as AddressedPlace;

async function savePlaces({uid}: Person): Promise<void> {
  for (const [slot, name, area, address] of [
    ['home', 'Home', 'Indiranagar', 'Flat 302, Palm Grove, 12th Main'],
    ['work', 'Work', 'Koramangala', '4th floor, Lotus Towers, 80 Feet Road'],
    ['0', 'Amma’s house', 'Jayanagar', '41, 9th Cross, near the library'],
  ] as const) {
    await localServer.db
      .doc(`savedPlaces/${uid}_${slot}`)
      .set({userId: uid, slot, name, place: {...BENGALURU[area], address}});
  }
}

/** Jobs spread over the last days, the latest a couple of hours ago. */
async function workPastDays(
  provider: Person,
  customers: [Person, Person],
): Promise<void> {
  const drives = provider.role === 'driver';
  for (const back of range(JOBS_EACH).reverse()) {
    const ends = {
      pickup: stop(back + 1),
      dropoff: stop(back + (drives ? 2 : 3)),
    };
    await replayJob({
      provider,
      customer: customers[back % 3 === 0 ? 0 : 1],
      booking: drives
        ? {...ends, service: 'taxi', vehicleClass: provider.vehicle?.class}
        : {
            ...ends,
            service: 'courier',
            itemType: back % 2 ? 'document' : 'parcel',
            size: back % 2 ? 'S' : 'M',
            deliveryPref: 'hand_over',
            recipient: {name: 'Shobha Rao', phone: '+919000000013'},
          },
      method: drives && back === 3 ? 'cash' : 'online',
      at:
        Date.now() - (drives ? 2 : 3) * HOUR - back * (DAY + (back * HOUR) / 3),
      stars: back === 2 ? 4 : 5,
    });
  }
}

/** The login's owner has every third car, a past rental and a request to answer. */
async function openRentals(
  owners: [Person, Person],
  renters: [Person, Person],
): Promise<void> {
  for (const [index, listing] of LISTINGS.entries()) {
    const carId = await listCar(owners[index % 3 === 0 ? 0 : 1], listing);
    if (index === 0) {
      const car = {...listing, carId};
      await replayRental(renters[0], owners[0], car, tenInTheMorning(-4));
      await book(renters[1], {
        service: 'rental',
        carId,
        scheduledAt: tenInTheMorning(5),
        returnAt: tenInTheMorning(8),
      });
    }
  }
}

/** Fills the empty emulators with a Bengaluru that has been using Chowk for a while. */
export async function seed(): Promise<void> {
  const joined = Date.now() - 60 * DAY;
  const [customer, driver, courier, owner, otherCustomer, otherOwner] =
    await Promise.all([
      enrol(LOGINS.customer, joined),
      enrol(LOGINS.driver, joined),
      enrol(LOGINS.delivery, joined),
      enrol(LOGINS.owner, joined),
      enrol(EXTRAS.customer, joined),
      enrol(EXTRAS.owner, joined),
      ...[LOGINS.applicant, ...SIMULATED].map(each => enrol(each, joined)),
    ]);
  await Promise.all([
    savePlaces(customer),
    workPastDays(driver, [customer, otherCustomer]),
    workPastDays(courier, [customer, otherCustomer]),
    openRentals([owner, otherOwner], [customer, otherCustomer]),
  ]);
}
