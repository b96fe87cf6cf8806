import ngeohash from 'ngeohash';
import type {Point} from '../places/geo';

/** The keys with `from <= cell < to`. */
export interface CellRange {
  from: string;
  to: string;
}

export const holds = ({from, to}: CellRange, cell: string): boolean =>
  from <= cell && cell < to;

export const GEOHASH_BITS = 50;
const HEX_DIGITS = 13;

/** Sorts before every key at this geohash, and after all at lower ones. */
export function firstCell(pool: string, geohash: number): string {
  return `${pool}:${geohash.toString(16).padStart(HEX_DIGITS, '0')}`;
}

/**
 * A provider's unique key in the search index. It holds the exact position, so
 * that a search can step over any number of providers who tie on one spot.
 */
export function cellOf(pool: string, point: Point, userId: string): string {
  const {lat, lng} = point;
  const geohash = ngeohash.encode_int(lat, lng, GEOHASH_BITS);
  return `${firstCell(pool, geohash)}:${lat},${lng}:${userId}`;
}

/** Sorts just after this key. */
export function afterCell(cell: string): string {
  return `${cell} `;
}

/** Sorts just after the keys of everyone at exactly this key's position. */
export function afterSpot(cell: string): string {
  return `${cell.split(':', 3).join(':')};`;
}

export function geohashOf(cell: string): number {
  const start = cell.indexOf(':') + 1;
  return parseInt(cell.slice(start, start + HEX_DIGITS), 16);
}
