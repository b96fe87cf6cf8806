import {divIcon, marker, type Map as LeafletMap, type Marker} from 'leaflet';
import type {MapPin} from '@/shared/ports/map';
import type {Point} from '@domain/places/geo';

const SIZE = 44;
/** How far the tallest drawing stands above its spot. */
export const PIN_HEIGHT = 40;
const GLIDE_MS = 1500;

/** Each is drawn around 0,0, which is the spot that it marks. */
const DRAWINGS = {
  pickup: `<circle r="11" fill="#15803D" stroke="#fff" stroke-width="3"/>
    <circle r="3.5" fill="#fff"/>`,
  dropoff: `<path d="M0 0C-4-8-13-14-13-23a13 13 0 0 1 26 0C13-14 4-8 0 0z" fill="#CC0033" stroke="#fff" stroke-width="2.5" stroke-linejoin="round"/>
    <rect x="-4" y="-27" width="8" height="8" rx="1.5" fill="#fff"/>`,
  me: `<circle r="19" fill="#2F7DE1" opacity=".2"/>
    <circle r="8" fill="#2F7DE1" stroke="#fff" stroke-width="3"/>`,
  vehicle: `<circle r="17" fill="#1F2D38" stroke="#fff" stroke-width="3"/>
    <path d="M0-10l7.5 17L0 3.5-7.5 7z" fill="#fff"/>`,
};

export function addMarker(
  map: LeafletMap,
  kind: MapPin['kind'] | 'vehicle',
  {lat, lng, label}: Point & {label: string},
): Marker {
  const added = marker([lat, lng], {
    interactive: false,
    keyboard: false,
    zIndexOffset: kind === 'vehicle' ? 1000 : 0,
    icon: divIcon({
      className: 'map-marker',
      iconSize: [SIZE, SIZE],
      html: `<svg aria-hidden="true" viewBox="${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}">${DRAWINGS[kind]}</svg>`,
    }),
  }).addTo(map);
  const element = added.getElement() as HTMLElement;
  Object.assign(element, {role: 'img', ariaLabel: label});

  // Tests read a marker's position on the globe from these attributes.
  const describe = (): void => {
    Object.assign(element.dataset, {marker: kind, ...added.getLatLng()});
  };
  describe();
  return added.on('move', describe);
}

/** Moves a marker smoothly, until it is there or the returned function is called. */
export function glide(moving: Marker, to: Point, heading: number): () => void {
  moving.getElement()?.style.setProperty('--heading', `${heading}deg`);
  const from = moving.getLatLng();
  const startedAt = performance.now();
  let frame = requestAnimationFrame(function step() {
    const share = Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
    moving.setLatLng([
      from.lat + (to.lat - from.lat) * share,
      from.lng + (to.lng - from.lng) * share,
    ]);
    if (share < 1) {
      frame = requestAnimationFrame(step);
    }
  });
  return () => cancelAnimationFrame(frame);
}
