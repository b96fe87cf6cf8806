import type {Point} from '../places/geo';
import type {CellRange} from './cell';
import {canHalve, halvesOf, metresToBox, type Origin, type Tile} from './tile';

/** Firestore allows 30 disjunctions, and each one adds to a query's time. */
const MAX_RANGES = 12;
const COARSE = 0.7;
const FINE = 1;
const GRADE = 1;

/** The circle that the next query should read. */
export interface Circle {
  radius: number;
  /** How far the radius reaches past the ground already read. */
  depth: number;
  /** Where earlier pages filled up, so more providers probably stand. */
  crowds: readonly Point[];
}

/** Halves the tiles that a circle touches: coarsely, but finely near crowds. */
export function fitTiles(
  origin: Origin,
  tiles: readonly Tile[],
  {radius, depth, crowds}: Circle,
): Tile[] {
  const isTooWide = ({width, box}: Tile): boolean =>
    width > radius * COARSE ||
    (width > depth * FINE &&
      crowds.some(crowd => metresToBox(crowd, box) < width * GRADE));
  const fitted: Tile[] = [];
  const fit = (tile: Tile): void => {
    if (tile.distance <= radius && canHalve(tile) && isTooWide(tile)) {
      halvesOf(origin, tile).forEach(fit);
    } else {
      fitted.push(tile);
    }
  };
  tiles.forEach(fit);
  return fitted;
}

/** As many of the tiles' keys as one query can ask for, from the lowest. */
export function rangesOf(tiles: readonly Tile[]): CellRange[] {
  const ranges: CellRange[] = [];
  for (const {from, to} of tiles) {
    const previous = ranges.at(-1);
    if (previous?.to === from) {
      previous.to = to;
    } else {
      ranges.push({from, to});
    }
  }
  return ranges.slice(0, MAX_RANGES);
}

/** What is left once the tiles within a radius are read up to the key `end`. */
export function unreadAfter(
  tiles: readonly Tile[],
  radius: number,
  end: string,
): Tile[] {
  return tiles
    .map(tile =>
      tile.distance <= radius && tile.from < end ? {...tile, from: end} : tile,
    )
    .filter(tile => tile.from < tile.to);
}
