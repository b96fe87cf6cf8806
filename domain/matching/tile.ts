import {clamp} from 'es-toolkit';
import {degreesToRadians, wrapLongitude} from 'geofire-common';
import ngeohash from 'ngeohash';
import {metresBetween, type Point} from '../places/geo';
import {firstCell, GEOHASH_BITS, geohashOf, type CellRange} from './cell';

/** Where a search starts, and among whom. */
export interface Origin {
  pool: string;
  point: Point;
}

interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A geohash's box, with the range of its keys that is still unread. */
export interface Tile extends CellRange {
  geohash: number;
  bits: number;
  box: Box;
  /** Metres from west to east, at its widest. */
  width: number;
  /** Nobody in the tile is fewer metres than this from the origin. */
  distance: number;
}

const POLAR = 84;
const METRES_PER_DEGREE = metresBetween({lat: 0, lng: 0}, {lat: 0, lng: 1});

export function metresToBox(point: Point, box: Box): number {
  const middle = (box.west + box.east) / 2;
  const unwrapped = middle + wrapLongitude(point.lng - middle);
  const lng = clamp(unwrapped, box.west, box.east);
  // On a globe, the closest point of another meridian lies nearer the pole.
  const own = degreesToRadians(point.lat);
  const closest = Math.atan2(
    Math.sin(own),
    Math.cos(own) * Math.cos(degreesToRadians(lng - point.lng)),
  );
  const lat = clamp((closest * 180) / Math.PI, box.south, box.north);
  return metresBetween(point, {lat, lng});
}

function tileOf(
  point: Point,
  geohash: number,
  bits: number,
  {from, to}: CellRange,
): Tile {
  const [south, west, north, east] = ngeohash.decode_bbox_int(geohash, bits);
  const box = {south, west, north, east};
  const widestAt = degreesToRadians(clamp(0, south, north));
  const width = (east - west) * METRES_PER_DEGREE * Math.cos(widestAt);
  const distance = metresToBox(point, box);
  return {from, to, geohash, bits, box, width, distance};
}

/** Round a pole, tiles are slivers, and halving them only multiplies them. */
export function canHalve({bits, box}: Tile): boolean {
  return bits < GEOHASH_BITS && box.south < POLAR && box.north > -POLAR;
}

/** The halves of a tile that have unread keys, in key order. */
export function halvesOf(
  {pool, point}: Origin,
  tile: Pick<Tile, 'geohash' | 'bits' | 'from' | 'to'>,
): Tile[] {
  const {from, to} = tile;
  const bits = tile.bits + 1;
  const upper = tile.geohash * 2 + 1;
  const middle = firstCell(pool, upper * 2 ** (GEOHASH_BITS - bits));
  return from >= middle
    ? [tileOf(point, upper, bits, tile)]
    : [
        tileOf(point, upper - 1, bits, {from, to: middle}),
        tileOf(point, upper, bits, {from: middle, to}),
      ];
}

export function wholeWorld(origin: Origin): Tile[] {
  return halvesOf(origin, {
    geohash: 0,
    bits: 0,
    from: firstCell(origin.pool, 0),
    to: firstCell(origin.pool, 2 ** GEOHASH_BITS),
  });
}

/** The ground that a range of keys stands for, at about this latitude. */
export function squareMetresOf({from, to}: CellRange, lat: number): number {
  const share = (geohashOf(to) - geohashOf(from)) / 2 ** GEOHASH_BITS;
  const squareDegree = METRES_PER_DEGREE ** 2 * Math.cos(degreesToRadians(lat));
  return share * 360 * 180 * squareDegree;
}
