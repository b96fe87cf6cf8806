import {clamp} from 'es-toolkit';
import {control, latLngBounds, Map as LeafletMap} from 'leaflet';
import type {MapProps} from '@/shared/ports/map';
import type {Point} from '@domain/places/geo';
import {drawLabels} from './labels';
import {PIN_HEIGHT} from './markers';
import type {MapPalette} from './palette';
import {drawStreets} from './streets';

const MIDDLE_OF_INDIA = {lat: 22, lng: 79};
const ZOOMS = {country: 4, city: 12.5, street: 16, closest: 18};
const MARGIN = 56;

export function createMap(element: HTMLElement): LeafletMap {
  const map = new LeafletMap(element, {
    center: MIDDLE_OF_INDIA,
    zoom: ZOOMS.country,
    minZoom: ZOOMS.country - 1,
    maxZoom: ZOOMS.closest,
    zoomSnap: 0,
    zoomAnimation: false,
    zoomControl: false,
    trackResize: false,
  });
  map.attributionControl.setPrefix('Schematic map').setPosition('bottomleft');
  return map.addControl(control.scale({imperial: false}));
}

export function paint(
  canvas: HTMLCanvasElement,
  map: LeafletMap,
  palette: MapPalette,
): void {
  const {x: width, y: height} = map.getSize().multiplyBy(devicePixelRatio);
  const pen = Object.assign(canvas, {width, height}).getContext('2d');
  if (pen && width > 0 && height > 0) {
    pen.scale(devicePixelRatio, devicePixelRatio);
    drawStreets(pen, map, palette);
    drawLabels(pen, map, palette);
  }
}

export function showFrame(
  map: LeafletMap,
  {frame, zoom = 'street', bottomInset = 0}: MapProps,
): void {
  const clearHeight = map.getSize().y - bottomInset;
  if (!frame?.length || clearHeight <= 0) {
    return;
  }
  const margin = Math.min(MARGIN, clearHeight / 4);
  const above = clamp(PIN_HEIGHT, margin, clearHeight / 2);
  map.fitBounds(latLngBounds(frame.map(({lat, lng}) => [lat, lng])), {
    paddingTopLeft: [margin, above],
    paddingBottomRight: [margin, margin + bottomInset],
    maxZoom: ZOOMS[frame.length === 1 ? zoom : 'street'],
    animate: false,
  });
}

/** The middle of the part that no sheet covers. */
export function middleOf(map: LeafletMap, bottomInset: number): Point {
  const middle = map.getSize().subtract([0, bottomInset]).divideBy(2);
  const {lat, lng} = map.containerPointToLatLng(middle).wrap();
  return {lat, lng};
}

/** Leaflet reports the moves that the app makes too; these are the user's alone. */
export function watchGestures(
  map: LeafletMap,
  onGrab: () => void,
  onSettle: () => void,
): void {
  let grabbed = false;
  const grab = (): void => {
    if (!grabbed) {
      grabbed = true;
      onGrab();
    }
  };
  const removal = new AbortController();
  const first = {capture: true, passive: true, signal: removal.signal};
  map.getContainer().addEventListener('wheel', grab, first);
  map.getContainer().addEventListener('dblclick', grab, first);
  map.on({
    dragstart: grab,
    keydown({originalEvent}) {
      if (/^(Arrow.+|[-+=])$/.test(originalEvent.key)) {
        grab();
      }
    },
    moveend() {
      // A resize in the middle of a drag ends a move as well.
      if (grabbed && !document.body.classList.contains('leaflet-dragging')) {
        grabbed = false;
        onSettle();
      }
    },
    unload: () => removal.abort(),
  });
}
