import {distanceBetween} from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

/** The straight line over the globe. */
export function metresBetween(a: Point, b: Point): number {
  return distanceBetween([a.lat, a.lng], [b.lat, b.lng]) * 1000;
}
