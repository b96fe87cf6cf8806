import {bearingBetween, metresBetween, type Point} from './geo';
import {nearestSettlement} from './nearestTown';
import {townOf} from './towns';

const CENTRE_METRES = 1000;
const LOCALITY_METRES = 2000;
const SIDES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

function sideOf(centre: Point, point: Point): string {
  const turns = bearingBetween(centre, point) / 360;
  return SIDES.at(Math.round(turns * SIDES.length)) ?? '';
}

export interface Whereabouts {
  /** "Yelahanka, Bengaluru" or "Mysuru, 4 km north-east". */
  label: string;
  /** The part of the town, if the point is near a listed one. */
  locality: string | null;
  town: string;
}

/** Words for a point that give away no address. */
export function describePoint(point: Point): Whereabouts {
  const nearest = nearestSettlement(point);
  const town = townOf(nearest);
  const reach = nearest.kind === 'locality' ? LOCALITY_METRES : CENTRE_METRES;
  const km = Math.round(metresBetween(point, town) / 1000);
  const isNear = metresBetween(point, nearest) <= reach;
  return {
    label: isNear
      ? nearest.label
      : `${town.name}, ${km} km ${sideOf(town, point)}`,
    locality: isNear && nearest.kind === 'locality' ? nearest.name : null,
    town: town.name,
  };
}
