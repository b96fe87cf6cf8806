import {LIMITS} from '@domain/limits';
import {profileId, standingOf} from '@domain/providers/provider';
import type {RentalCar} from '@domain/rentals/car';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {dropUnmeetable} from './requests';

/** Changes a car, and works out afresh whether customers see it and under what name. */
export async function relist(
  work: Work,
  car: RentalCar,
  fields: Partial<RentalCar> = {},
): Promise<void> {
  const [{name}, profile] = await Promise.all([
    work.need('users', car.ownerId),
    work.need('providerProfiles', profileId(car.ownerId, 'owner')),
  ]);
  const {status} = standingOf(profile);
  const {active, takenDown} = {...car, ...fields};
  work.change('rentalCars', car, {
    ...fields,
    owner: {name, rating: profile.rating},
    listed: active && takenDown === null && status === 'approved',
  });
  // Writing the profile fails this step if the owner was suspended meanwhile.
  work.change('providerProfiles', profile, {kind: 'owner'});
  await dropUnmeetable(
    work,
    car,
    takenDown !== null || status === 'suspended' || status === 'rejected',
  );
}

export const carsOf = (work: Work, ownerId: string): Promise<RentalCar[]> =>
  work.find('rentalCars', {ownerId}, LIMITS.cars);

/** The step must have read and changed the owner's profile, so that no new car slips past it. */
export async function showOwnersRating(
  work: Work,
  ownerId: string,
  rating: RentalCar['owner']['rating'],
): Promise<void> {
  for (const car of await carsOf(work, ownerId)) {
    work.change('rentalCars', car, {owner: {...car.owner, rating}});
  }
}

/** Follows a change of an owner's name or approval through to each of their cars. */
export async function refreshListings(
  server: Server,
  ownerId: string,
): Promise<void> {
  const cars = await atomically(server, work => carsOf(work, ownerId));
  for (const {id} of cars) {
    await atomically(server, async work => {
      const car = await work.read('rentalCars', id);
      if (car) {
        await relist(work, car);
      }
    });
  }
}
