import ngeohash from 'ngeohash';
import type {Point} from '../places/geo';

/** The keys with `from <= cell < to`. */
export interface CellRange {
  from: string;
  to: string;
}

export const GEOHASH_BITS = 50;
const HEX_DIGITS = 13;

/** Sorts before every key at this geohash, and after all at lower ones. */
export function firstCell(pool: string, geohash: number): string {
  return `${pool}:${geohash.toString(16).padStart(HEX_DIGITS, '0')}`;
}

function spotOf(pool: string, {lat, lng}: Point): string {
  const geohash = ngeohash.encode_int(lat, lng, GEOHASH_BITS);
  return `${firstCell(pool, geohash)}:${lat},${lng}`;
}

/**
 * A provider's unique key in the search index. It holds the exact position, so
 * that a search can step over any number of providers who tie on one spot.
 */
export function cellOf(pool: string, point: Point, userId: string): string {
  return `${spotOf(pool, point)}:${userId}`;
}

/** Sorts just after this key. */
export function afterCell(cell: string): string {
  return `${cell} `;
}

/** Sorts just after the keys of everyone at exactly this point. */
export function afterSpot(pool: string, point: Point): string {
  return `${spotOf(pool, point)};`;
}
