// There is no street data to draw, so these streets are a pattern. It is fixed
// to the globe, which gives a feel of distance and of movement.
import {range} from 'es-toolkit';
import type {Map as LeafletMap} from 'leaflet';
import type {MapPalette} from './palette';

type Pair = [number, number];

/** The pattern is measured in the pixels of this zoom. */
const PATTERN_ZOOM = 16;
const BLOCK = 44;
/** Every fourth street is a road, and every fourth road a highway. */
const RANK = 4;
const SMALLEST_BLOCK_ON_SCREEN = 15;

const sway = (along: number): number =>
  [83, 347, 1931, 11_003, 70_001].reduce(
    (sum, wave) => sum + 0.16 * wave * Math.sin(along / wave),
    0,
  );

function bend([x, y]: Pair): Pair {
  const bentX = x + sway(y);
  return [bentX, y - sway(bentX)];
}

function straighten([x, y]: Pair): Pair {
  const straightY = y + sway(x);
  return [x - sway(straightY), straightY];
}

/** A number from 0 to 1 that is always the same for one spot. */
const chance = (x: number, y: number): number =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43_758.5453) % 1;

interface Grid {
  columns: number[];
  rows: number[];
  blockOnScreen: number;
  onScreen(column: number, row: number): Pair;
}

function gridInView(map: LeafletMap): Grid {
  const scale = map.getZoomScale(map.getZoom(), PATTERN_ZOOM);
  let block = BLOCK;
  while (block * scale < SMALLEST_BLOCK_ON_SCREEN) {
    block *= RANK;
  }
  const origin = map.project(map.containerPointToLatLng([0, 0]), PATTERN_ZOOM);
  const size = map.getSize().divideBy(scale);
  const corners = [0, size.x].flatMap(x =>
    [0, size.y].map(y => straighten([origin.x + x, origin.y + y])),
  );
  const span = (values: number[]): number[] =>
    range(
      Math.floor(Math.min(...values) / block) - RANK,
      Math.ceil(Math.max(...values) / block) + RANK,
    );
  return {
    columns: span(corners.map(([x]) => x)),
    rows: span(corners.map(([, y]) => y)),
    blockOnScreen: block * scale,
    onScreen(column, row) {
      const [x, y] = bend([column * block, row * block]);
      return [(x - origin.x) * scale, (y - origin.y) * scale];
    },
  };
}

function wayAt(line: number): 'highway' | 'road' | 'street' {
  if (line % RANK ** 2 === 0) {
    return 'highway';
  }
  return line % RANK === 0 ? 'road' : 'street';
}

/** Parks and lakes take up two blocks by two. */
function groundAt(column: number, row: number): 'park' | 'water' | null {
  const luck = chance(Math.floor(column / 2), Math.floor(row / 2));
  if (luck < 0.015) {
    return 'water';
  }
  return luck < 0.07 ? 'park' : null;
}

function trace(path: Path2D, start: Pair, ...rest: Pair[]): void {
  path.moveTo(...start);
  rest.forEach(point => path.lineTo(...point));
}

export function drawStreets(
  pen: CanvasRenderingContext2D,
  map: LeafletMap,
  palette: MapPalette,
): void {
  const {columns, rows, blockOnScreen, onScreen} = gridInView(map);
  const paths = {
    street: new Path2D(),
    road: new Path2D(),
    highway: new Path2D(),
    park: new Path2D(),
    water: new Path2D(),
  };
  for (const column of columns) {
    for (const row of rows) {
      const corner = onScreen(column, row);
      const east = onScreen(column + 1, row);
      const south = onScreen(column, row + 1);
      if (wayAt(row) !== 'street' || chance(column, row) > 0.25) {
        trace(paths[wayAt(row)], corner, east);
      }
      if (wayAt(column) !== 'street' || chance(row, column) > 0.25) {
        trace(paths[wayAt(column)], corner, south);
      }
      const ground = groundAt(column, row);
      if (ground) {
        trace(
          paths[ground],
          corner,
          east,
          onScreen(column + 1, row + 1),
          south,
        );
      }
    }
  }

  const lane = Math.min(8, Math.max(1.2, blockOnScreen / 14));
  const stroke = (path: Path2D, strokeStyle: string, lineWidth: number): void =>
    Object.assign(pen, {strokeStyle, lineWidth, lineCap: 'square'}).stroke(
      path,
    );
  stroke(paths.street, palette.street, lane);
  for (const ground of ['park', 'water'] as const) {
    pen.fillStyle = palette[ground];
    pen.fill(paths[ground]);
  }
  stroke(paths.road, palette.kerb, lane * 1.8 + 1.5);
  stroke(paths.highway, palette.kerb, lane * 2.8 + 2.5);
  stroke(paths.road, palette.road, lane * 1.8);
  stroke(paths.highway, palette.highway, lane * 2.8 + 1);
}
