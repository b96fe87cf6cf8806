import {LIMITS} from '../limits';
import {metresBetween, type Point} from '../places/geo';
import {nearestTown} from '../places/nearestTown';
import {townByLabel} from '../places/towns';

/**
 * Why a car that is handed over there can't be listed under that city. Renters
 * pay knowing only the city, so it must be the car's own town or one close by.
 */
export function cityProblem(city: string, handover: Point): string | null {
  const town = townByLabel(city);
  if (!town) {
    return 'Choose the city from the list.';
  }
  if (metresBetween(town, handover) <= LIMITS.carFromCityKm * 1000) {
    return null;
  }
  const {label} = nearestTown(handover);
  return label === city
    ? null
    : `The hand-over address is over ${LIMITS.carFromCityKm} km from this city. Choose ${label}, or change the address.`;
}
