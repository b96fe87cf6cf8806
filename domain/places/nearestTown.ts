import {memoize} from 'es-toolkit';
import {isLandmark, readRow, ROWS, type ListedPlace} from './gazetteer';
import {metresBetween, type Point} from './geo';
import {reachMetres} from './reach';
import {townOf, type Town} from './towns';

/** Wider than the largest city's reach. */
const NEARBY_DEGREES = 0.5;

const settlementsIn = (rows: readonly string[]): ListedPlace[] =>
  rows.map(readRow).filter(place => !isLandmark(place));

/** Within a degree of a whole latitude, so that no screen pays for reading the whole list. */
const aroundLatitude = memoize((degree: number) => {
  const inBand = new RegExp(`^[^|]*\\|\\d+\\|(${degree - 1}|${degree})\\.`);
  return settlementsIn(ROWS.filter(row => inBand.test(row)));
});

/**
 * The nearest town or locality. A point within a city's reach stays in that
 * city, even when a village beyond its edge is closer than the city's centre.
 */
export function nearestSettlement(point: Point): ListedPlace {
  const nearby = aroundLatitude(Math.round(point.lat)).filter(
    ({lat, lng}) =>
      Math.abs(lat - point.lat) < NEARBY_DEGREES &&
      Math.abs(lng - point.lng) < NEARBY_DEGREES,
  );
  const around = nearby
    .filter(({kind}) => kind === 'town')
    .filter(town => metresBetween(point, town) <= reachMetres(town.population))
    .map(({name}) => name);
  const within = nearby.filter(({town}) => around.includes(town));

  const candidates =
    [within, nearby].find(list => list.length > 0) ?? settlementsIn(ROWS);
  return candidates.reduce((nearest, place) =>
    metresBetween(point, place) < metresBetween(point, nearest)
      ? place
      : nearest,
  );
}

/** The city or town of a point, never a suburb, with the distance to its centre. */
export function nearestTown(point: Point): Town & {metres: number} {
  const town = townOf(nearestSettlement(point));
  return {...town, metres: metresBetween(point, town)};
}
