import {metresBetween, type Point} from '../places/geo';
import {afterCell, afterSpot, type CellRange} from './cell';
import {fitTiles, rangesOf, unreadAfter} from './cover';
import {wholeWorld, type Origin} from './tile';

const PAGE = 5;
const FIRST_STEP = 1500;
const GROW = 3;
const SHRINK = 0.3;

interface Search<T> extends Origin {
  metres: number;
  /** One query: the first `limit` providers in the ranges, ordered by cell. */
  scan: (ranges: readonly CellRange[], limit: number) => Promise<T[]>;
  accepts: (candidate: T) => boolean;
}

export interface Nearest<T> {
  found: T;
  metres: number;
}

/** The nearest accepted provider within `metres`, reading nobody twice. */
export async function findNearest<T extends Point & {cell: string}>(
  search: Search<T>,
): Promise<Nearest<T> | null> {
  const {pool, point, scan, accepts} = search;
  const crowds: Point[] = [];
  let nearest: Nearest<T> | null = null;
  let bound = search.metres;
  let step = FIRST_STEP;
  let unread = wholeWorld(search);

  while (unread.length > 0) {
    const cleared = Math.min(...unread.map(tile => tile.distance));
    const radius = Math.min(cleared + step, bound);
    const depth = radius - cleared;
    unread = fitTiles(search, unread, {radius, depth, crowds});
    const ranges = rangesOf(unread.filter(tile => tile.distance <= radius));
    let end = ranges.at(-1)?.to;
    if (end) {
      const page = await scan(ranges, PAGE);
      for (const found of page) {
        const metres = metresBetween(point, found);
        if (metres <= bound && accepts(found)) {
          nearest = {found, metres};
          bound = metres;
        }
      }
      const last = page[PAGE - 1];
      if (last) {
        crowds.push(last);
        const away = metresBetween(point, last);
        const isBeaten = nearest ? away >= bound : away > bound;
        end = isBeaten ? afterSpot(pool, last) : afterCell(last.cell);
      }
      step = Math.max(1, last ? depth * SHRINK : step * GROW);
      unread = unreadAfter(unread, radius, end);
    }
    unread = unread.filter(tile => tile.distance <= bound);
  }
  return nearest;
}
