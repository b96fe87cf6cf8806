import {metresBetween, type Point} from '@domain/places/geo';

const METRES_PER_DEGREE = 111_195;
const shrinkAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** The point that lies so many metres north and east of another. */
export const offset = (from: Point, north: number, east = 0): Point => ({
  lat: from.lat + north / METRES_PER_DEGREE,
  lng: from.lng + east / METRES_PER_DEGREE / shrinkAt(from.lat),
});

/** One move along the straight line, which never overshoots its end. */
export function towards(
  from: Point,
  to: Point,
  metres: number,
): Point & {heading: number} {
  const share = Math.min(1, metres / metresBetween(from, to));
  const north = to.lat - from.lat;
  const east = to.lng - from.lng;
  const bearing = Math.atan2(east * shrinkAt(from.lat), north);
  return {
    lat: from.lat + north * share,
    lng: from.lng + east * share,
    heading: Math.round((bearing * 180) / Math.PI + 360) % 360,
  };
}

export const hasReached = (from: Point, to: Point): boolean =>
  metresBetween(from, to) < 1;
