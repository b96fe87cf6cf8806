import {once} from 'es-toolkit';
import {bounds, type Bounds, type Map as LeafletMap} from 'leaflet';
import {readRow, ROWS, type ListedPlace} from '@domain/places/gazetteer';
import type {Point} from '@domain/places/geo';
import {BENGALURU} from '../../../city/bengaluru';
import type {MapPalette} from './palette';

interface Label extends Point {
  text: string;
  font: string;
  fromZoom: number;
}

const locality = (name: string, {lat, lng}: Point): Label => ({
  lat,
  lng,
  text: name.toUpperCase(),
  font: '11px Roboto-Medium, sans-serif',
  fromZoom: 10,
});

const town = ({name, lat, lng, population}: ListedPlace): Label => ({
  lat,
  lng,
  text: name,
  font: `${population > 1_000_000 ? 15 : 12}px Roboto-Medium, sans-serif`,
  fromZoom: Math.min(10, 19 - 2.5 * Math.log10(population)),
});

/** Where two would overlap, the earlier one is drawn. */
const labels = once((): Label[] => [
  ...ROWS.map(readRow)
    .filter(place => !(place.town === 'Bengaluru' && place.name in BENGALURU))
    .map(place =>
      place.kind === 'town' ? town(place) : locality(place.name, place),
    ),
  // On the seed's own spots, so that its markers stand clear of these names.
  ...Object.entries(BENGALURU).map(([name, point]) => locality(name, point)),
]);

/** Keeps a name from under a marker that stands on the same spot. */
const DROP = 26;
const ROOM = 14;

export function drawLabels(
  pen: CanvasRenderingContext2D,
  map: LeafletMap,
  palette: MapPalette,
): void {
  Object.assign(pen, {
    textAlign: 'center',
    lineJoin: 'round',
    lineWidth: 4,
    strokeStyle: palette.land,
    fillStyle: palette.label,
  });
  const view = map.getBounds().pad(0.2);
  const taken: Bounds[] = [];
  for (const {lat, lng, text, font, fromZoom} of labels()) {
    if (map.getZoom() < fromZoom || !view.contains([lat, lng])) {
      continue;
    }
    pen.font = font;
    const at = map.latLngToContainerPoint([lat, lng]).add([0, DROP]);
    const half = pen.measureText(text).width / 2 + ROOM;
    const box = bounds(at.subtract([half, ROOM]), at.add([half, ROOM]));
    if (!taken.some(other => other.overlaps(box))) {
      taken.push(box);
      pen.strokeText(text, at.x, at.y);
      pen.fillText(text, at.x, at.y);
    }
  }
}
