import {compact, inRange} from 'es-toolkit';
import {useState} from 'react';
import {nextStop} from '@domain/orders/eta';
import type {Order} from '@domain/orders/order';
import {metresBetween, type Point} from '@domain/places/geo';
import {useLatestPing} from '@/entities/order/model/latestPing';
import {partyName} from '@/entities/order/model/partyWords';
import type {MapPin, MapProps} from '@/shared/ports/map';

/** About 30 m, so that a GPS that wanders at a signal doesn't move the map. */
const SLACK_DEGREES = 0.0003;

const isBetween = (a: Point, b: Point, point: Point): boolean =>
  (['lat', 'lng'] as const).every(axis =>
    inRange(
      point[axis],
      Math.min(a[axis], b[axis]) - SLACK_DEGREES,
      Math.max(a[axis], b[axis]) + SLACK_DEGREES,
    ),
  );

/**
 * The vehicle's corner of the frame. A map that moved with every ping would make
 * the marker seem still, so it moves once the way is halved or the vehicle strays.
 */
function useCorner(vehicle: Point | null, stop: Point): Point | null {
  const [corner, setCorner] = useState(vehicle);
  const holds =
    vehicle &&
    corner &&
    isBetween(corner, stop, vehicle) &&
    metresBetween(vehicle, stop) * 2 > metresBetween(corner, stop);
  if (!holds && corner !== vehicle) {
    setCorner(vehicle);
  }
  return corner;
}

export function useTripMap(
  order: Order,
): Pick<MapProps, 'frame' | 'pins' | 'line' | 'vehicle'> {
  const {pickup, dropoff} = order;
  const ping = useLatestPing(order);
  const stop = nextStop(order);
  const corner = useCorner(ping, stop);
  const pins = compact<MapPin | null>([
    {...pickup, kind: 'pickup', label: `Pick-up: ${pickup.label}`},
    dropoff && {
      ...dropoff,
      kind: 'dropoff',
      label: `Drop-off: ${dropoff.label}`,
    },
  ]);

  return {
    pins,
    frame: corner ? [corner, stop] : pins,
    line: ping ? [ping, stop] : pins,
    vehicle: ping && {
      ...ping,
      label: `Position of ${partyName(order, 'provider')}`,
    },
  };
}
