import {degreesToRadians} from 'geofire-common';
import {bearingBetween, metresBetween, type Point} from '@domain/places/geo';

const METRES_PER_DEGREE = 111_195;

/** The point that lies so many metres north and east of another. */
export const offset = (from: Point, north: number, east = 0): Point => ({
  lat: from.lat + north / METRES_PER_DEGREE,
  lng:
    from.lng + east / METRES_PER_DEGREE / Math.cos(degreesToRadians(from.lat)),
});

/** One move along the straight line, which never overshoots its end. */
export function towards(
  from: Point,
  to: Point,
  metres: number,
): Point & {heading: number} {
  const share = Math.min(1, metres / metresBetween(from, to));
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    heading: Math.round(bearingBetween(from, to) + 360) % 360,
  };
}

export const hasReached = (from: Point, to: Point): boolean =>
  metresBetween(from, to) < 1;
