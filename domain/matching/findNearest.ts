import {metresBetween, type Point} from '../places/geo';
import {afterCell, afterSpot, type CellRange} from './cell';
import {fitTiles, rangesOf, spacingOf, unreadAfter} from './cover';
import {FIRST_PACE, quicken, radiusOf, slow} from './pace';
import {wholeWorld, type Origin} from './tile';

interface Search<T> extends Origin {
  metres: number;
  /** One query: the first `limit` providers in the ranges, ordered by cell. */
  scan: (ranges: readonly CellRange[], limit: number) => Promise<T[]>;
  accepts: (candidate: T) => boolean;
}

interface Nearest<T> {
  found: T;
  metres: number;
}

/**
 * The nearest accepted provider within `metres`. It reads outwards in circles,
 * nobody twice, and ends only when no unread tile could hold anyone nearer.
 */
export async function findNearest<T extends Point & {cell: string}>(
  search: Search<T>,
): Promise<Nearest<T> | null> {
  const {point, scan, accepts} = search;
  let nearest: Nearest<T> | null = null;
  let bound = search.metres;
  let pace = FIRST_PACE;
  let unread = wholeWorld(search);
  const seen: string[] = [];

  while (unread.some(tile => tile.distance <= bound)) {
    const cleared = Math.min(...unread.map(tile => tile.distance));
    const radius = radiusOf(pace, cleared, bound);
    unread = fitTiles(search, unread, radius, pace);
    const ranges = rangesOf(unread, radius, pace, seen);
    let end = ranges.at(-1)?.to;
    if (end) {
      const page = await scan(ranges, pace.limit);
      for (const found of page) {
        seen.push(found.cell);
        const metres = metresBetween(point, found);
        if (metres <= bound && accepts(found)) {
          nearest = {found, metres};
          bound = metres;
        }
      }
      const cutOffAt = page[pace.limit - 1];
      if (cutOffAt) {
        const away = metresBetween(point, cutOffAt);
        const isBeaten = nearest ? away >= bound : away > bound;
        end = isBeaten ? afterSpot(cutOffAt.cell) : afterCell(cutOffAt.cell);
        if (nearest || away > bound) {
          pace = slow(pace, cutOffAt, spacingOf(ranges, cutOffAt, page.length));
        }
      } else {
        pace = quicken(pace);
      }
      unread = unreadAfter(unread, ranges, end);
    }
  }
  return nearest;
}
