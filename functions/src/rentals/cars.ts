import {intersection, uniq} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {LIMITS} from '@domain/limits';
import {profileId, standingOf} from '@domain/providers/provider';
import type {RentalCar} from '@domain/rentals/car';
import {cityProblem} from '@domain/rentals/city';
import {dayOf, formatDay} from '@domain/time';
import {namedMember} from '../accounts/member';
import {command} from '../core/atomically';
import {keepPace} from '../core/pace';
import type {Work} from '../core/work';
import {replacePhotos} from '../photos/ownPhotos';
import {relist} from './listings';

const NEW_CAR = {
  owner: {name: '', rating: null},
  rentedDates: [],
  active: true,
  takenDown: null,
  listed: false,
  requests: 0,
};

/** Null if there is no such car. */
async function ownCar(
  work: Work,
  uid: string,
  carId: string,
): Promise<RentalCar | null> {
  const car = await work.read('rentalCars', carId);
  if (car && car.ownerId !== uid) {
    throw new Refusal('forbidden', 'Only its owner can change this car.');
  }
  return car;
}

/** An owner may prepare cars while awaiting approval; they are listed when it comes. */
async function checkMayList(work: Work, uid: string): Promise<void> {
  const [profile] = await Promise.all([
    work.read('providerProfiles', profileId(uid, 'owner')),
    namedMember(work, uid),
    keepPace(work, 'listings', uid),
  ]);
  if (!profile) {
    throw new Refusal('forbidden', 'Apply as a car owner first.');
  }
  if (standingOf(profile).status === 'suspended') {
    throw new Refusal('forbidden', 'Your account is suspended.');
  }
}

export const saveCar = command<'saveCar'>(
  async (work, uid, {carId, plate, place, ...form}) => {
    const wrongCity = cityProblem(form.city, place);
    if (wrongCity) {
      throw new Refusal('invalid', wrongCity, 'city');
    }
    const [before] = await Promise.all([
      ownCar(work, uid, carId),
      checkMayList(work, uid),
    ]);
    const others = (
      await work.find('carDetails', {ownerId: uid}, LIMITS.cars)
    ).filter(({id}) => id !== carId);
    if (others.length === LIMITS.cars) {
      throw new Refusal('too_many', `You can list up to ${LIMITS.cars} cars.`);
    }
    // Two listings of one car could be rented for the same dates.
    if (others.some(other => other.plate === plate)) {
      throw new Refusal(
        'invalid',
        'You have already listed a car with this plate.',
        'plate',
      );
    }
    const blockedDates = uniq(form.blockedDates)
      .filter(day => day >= dayOf(work.now))
      .sort();
    const [rented] = intersection(blockedDates, before?.rentedDates ?? []);
    if (rented) {
      throw new Refusal(
        'conflict',
        `The car is rented on ${formatDay(rented)}, so that date can’t be blocked.`,
        'blockedDates',
      );
    }

    const photoKeys = uniq(form.photoKeys);
    const [cover] = await replacePhotos(
      work,
      {ownerId: uid, purpose: 'car'},
      before?.photoKeys ?? [],
      photoKeys,
    );
    work.put('carDetails', {id: carId, ownerId: uid, plate, place});
    const car = {
      ...(before ?? NEW_CAR),
      ...form,
      id: carId,
      ownerId: uid,
      blockedDates,
      photoKeys,
      cover: cover?.dataUrl ?? '',
    };
    await relist(work, work.put('rentalCars', car));
  },
);

export const setCarActive = command<'setCarActive'>(
  async (work, uid, {carId, active}) => {
    const [car] = await Promise.all([
      ownCar(work, uid, carId),
      checkMayList(work, uid),
    ]);
    if (!car) {
      throw new Refusal('not_found', 'This car has been deleted.');
    }
    await relist(work, car, {active});
  },
);

export const deleteCar = command<'deleteCar'>(async (work, uid, {carId}) => {
  const car = await ownCar(work, uid, carId);
  if (!car) {
    return;
  }
  const [booking] = await work.find(
    'orders',
    {rentalCarId: carId, providerId: uid, open: true},
    1,
  );
  if (booking?.rentalStart && booking.rentalEnd) {
    const what = booking.status === 'searching' ? 'request' : 'booking';
    const dates = `${formatDay(booking.rentalStart)} to ${formatDay(booking.rentalEnd)}`;
    throw new Refusal(
      'conflict',
      `This car can’t be deleted because of ${booking.customer.name}’s ${what} for ${dates}. You can pause it instead.`,
    );
  }
  await replacePhotos(work, {ownerId: uid, purpose: 'car'}, car.photoKeys, []);
  work.remove('rentalCars', carId);
  work.remove('carDetails', carId);
});
