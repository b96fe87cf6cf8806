import {sumBy} from 'es-toolkit';
import type {Point} from '../places/geo';
import {holds, type CellRange} from './cell';
import {slackOf, type Pace} from './pace';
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
const COARSE = 0.5;
/** The widest tile beside a crowd, as a share of the step. */
const FINE = 0.1;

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

/**
 * The keys of the tiles within a radius, or the lowest that fit one query. Each
 * range is a scan of its own, so two are joined where little unread ground and
 * nobody already `seen` lies between them.
 */
export function rangesOf(
  tiles: readonly Tile[],
  radius: number,
  pace: Pace,
  seen: readonly string[],
): CellRange[] {
  const slack = slackOf(pace, radius);
  const ranges: CellRange[] = [];
  let skipped = 0;
  for (const tile of tiles) {
    if (tile.distance > radius) {
      skipped += squareMetresOf(tile, (tile.box.south + tile.box.north) / 2);
      continue;
    }
    const previous = ranges.at(-1);
    if (
      previous &&
      skipped <= slack &&
      !seen.some(cell => holds({from: previous.to, to: tile.from}, cell))
    ) {
      previous.to = tile.to;
    } else {
      ranges.push({from: tile.from, to: tile.to});
    }
    skipped = 0;
  }
  return ranges.slice(0, MAX_RANGES);
}

/** What is left once the ranges are read up to the key `end`. */
export function unreadAfter(
  tiles: readonly Tile[],
  ranges: readonly CellRange[],
  end: string,
): Tile[] {
  return tiles
    .map(tile =>
      tile.from < end && ranges.some(range => holds(range, tile.from))
        ? {...tile, from: end}
        : tile,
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
