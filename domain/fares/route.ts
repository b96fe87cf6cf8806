import {metresBetween, type Point} from '../places/geo';
import type {Rates} from './rates';

export interface Route {
  km: number;
  minutes: number;
}

type Terrain = 'town' | 'outstation';

/** Rounded before pricing, so that a customer can redo the sum from the receipt. */
export function routeBetween(
  rates: Rates,
  terrain: Terrain,
  from: Point,
  to: Point,
): Route {
  const km =
    Math.round(
      (metresBetween(from, to) * rates[`${terrain}RoadFactor`]) / 100,
    ) / 10;
  return {
    km,
    minutes: Math.max(1, Math.round((km * 60) / rates[`${terrain}Kmph`])),
  };
}
