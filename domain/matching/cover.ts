import {sumBy} from 'es-toolkit';
import type {Point} from '../places/geo';
import type {CellRange} from './cell';
import type {Pace} from './pace';
import {
  canHalve,
  halvesOf,
  metresToBox,
  squareMetresOf,
  type Origin,
  type Tile,
} from './tile';

/** Firestore allows a query 30 disjunctions, and 100 filters and orders in all. */
const MAX_RANGES = 24;
/** The widest tile, as a share of the radius. */
const COARSE = 0.7;
/** The widest tile beside a crowd, as a share of the step. */
const FINE = 0.2;

/** Halves the tiles that a circle touches: coarsely, but finely near crowds. */
export function fitTiles(
  origin: Origin,
  tiles: readonly Tile[],
  radius: number,
  {step, crowds}: Pace,
): Tile[] {
  const isTooWide = ({width, box}: Tile): boolean =>
    width > radius * COARSE ||
    (width > step * FINE &&
      crowds.some(crowd => metresToBox(crowd, box) < width));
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

/** The keys of the tiles within a radius, or the lowest that fit one query. */
export function rangesOf(tiles: readonly Tile[], radius: number): CellRange[] {
  const ranges: CellRange[] = [];
  for (const {from, to} of tiles.filter(tile => tile.distance <= radius)) {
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

/** Metres between providers, judged by the ground it took to find `count`. */
export function spacingOf(
  ranges: readonly CellRange[],
  last: Point & {cell: string},
  count: number,
): number {
  const ground = sumBy(
    ranges.filter(({from}) => from < last.cell),
    ({from, to}) =>
      squareMetresOf({from, to: to < last.cell ? to : last.cell}, last.lat),
  );
  return Math.sqrt(ground / count);
}
