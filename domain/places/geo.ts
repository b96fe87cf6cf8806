import {degreesToRadians, distanceBetween} from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

/** The straight line over the globe. */
export function metresBetween(a: Point, b: Point): number {
  return distanceBetween([a.lat, a.lng], [b.lat, b.lng]) * 1000;
}

/** Degrees clockwise from north, from −180 to 180. It takes the ground between as flat. */
export function bearingBetween(from: Point, to: Point): number {
  const east = (to.lng - from.lng) * Math.cos(degreesToRadians(to.lat));
  return (Math.atan2(east, to.lat - from.lat) * 180) / Math.PI;
}
