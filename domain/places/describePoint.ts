import {metresBetween, type Point} from './geo';
import {nearestSettlement} from './nearestTown';
import {reachMetres} from './reach';
import {townOf} from './towns';

const CENTRE_METRES = 1000;
const SIDES = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

function sideOf(centre: Point, {lat, lng}: Point): string {
  const east = (lng - centre.lng) * Math.cos((lat * Math.PI) / 180);
  const turns = Math.atan2(east, lat - centre.lat) / (2 * Math.PI);
  return SIDES.at(Math.round(turns * SIDES.length)) ?? '';
}

export interface Whereabouts {
  /** "Yelahanka, Bengaluru", "South-east Bengaluru" or "12 km north of Mysuru". */
  label: string;
  town: string;
}

/** Words for a point that give away no address. */
export function describePoint(point: Point): Whereabouts {
  const nearest = nearestSettlement(point);
  const town = townOf(nearest);
  const inLocality = nearest.kind === 'locality';
  const reach = Math.max(reachMetres(nearest.population), CENTRE_METRES);
  const metres = metresBetween(point, nearest);
  const side = sideOf(town, point);

  if (
    metres <= (inLocality ? Math.min(reach, 2 * CENTRE_METRES) : CENTRE_METRES)
  ) {
    return {label: nearest.label, town: town.name};
  }
  return {
    label:
      inLocality || metres <= reach
        ? `${side} ${town.name}`
        : `${Math.round(metres / 1000)} km ${side.toLowerCase()} of ${town.name}`,
    town: town.name,
  };
}
