import 'leaflet/dist/leaflet.css';
import './map.css';
import {polyline, type Map as LeafletMap, type Marker} from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
  type RefObject,
} from 'react';
import type {MapProps} from '@/shared/ports/map';
import {
  createMap,
  middleOf,
  paint,
  showFrame,
  watchGestures,
} from './leafletMap';
import {addMarker, glide} from './markers';
import {DARK, LIGHT} from './palette';

/** Runs again when the values change, and not for a new array of the same ones. */
function useOnMap(
  map: RefObject<LeafletMap | null>,
  values: unknown,
  effect: (map: LeafletMap) => (() => unknown) | undefined,
): void {
  const run = useEffectEvent(effect);
  const fingerprint = JSON.stringify(values);
  useEffect(() => {
    const undo = map.current ? run(map.current) : undefined;
    return () => void undo?.();
  }, [map, fingerprint]);
}

export function SchematicMap(props: MapProps): ReactElement {
  const {dark, frame, zoom, bottomInset = 0, pins, line, vehicle} = props;
  const element = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const leaflet = useRef<LeafletMap>(null);
  const vehicleMarker = useRef<Marker>(null);

  const reframe = useEffectEvent((map: LeafletMap) => showFrame(map, props));
  const grab = useEffectEvent(() => props.onGrab?.());
  const settle = useEffectEvent((map: LeafletMap) =>
    props.onSettle?.(middleOf(map, bottomInset)),
  );

  useEffect(() => {
    const map = createMap(element.current as HTMLElement);
    watchGestures(map, grab, () => settle(map));
    const sizes = new ResizeObserver(() => reframe(map.invalidateSize()));
    sizes.observe(map.getContainer());
    leaflet.current = map;
    return () => {
      sizes.disconnect();
      map.remove();
    };
  }, []);

  useOnMap(leaflet, [frame, zoom, bottomInset], map => {
    showFrame(map, props);
    return undefined;
  });

  useOnMap(leaflet, dark, map => {
    const ground = canvas.current as HTMLCanvasElement;
    let next = 0;
    // A map moves several times as it opens, and only the last is seen.
    const repaint = (): void => {
      next ||= requestAnimationFrame(() => {
        next = 0;
        paint(ground, map, dark ? DARK : LIGHT);
      });
    };
    repaint();
    map.on('move resize', repaint);
    return () => {
      cancelAnimationFrame(next);
      map.off('move resize', repaint);
    };
  });

  useOnMap(leaflet, pins, map => {
    const markers = pins?.map(pin => addMarker(map, pin.kind, pin));
    return () => markers?.forEach(marker => marker.remove());
  });

  useOnMap(leaflet, line, map => {
    const style = {className: 'map-line', interactive: false};
    const drawn = polyline([...(line ?? [])], style).addTo(map);
    return () => drawn.remove();
  });

  useOnMap(leaflet, vehicle?.label, map => {
    vehicleMarker.current = vehicle ? addMarker(map, 'vehicle', vehicle) : null;
    return () => vehicleMarker.current?.remove();
  });

  useOnMap(leaflet, vehicle, () =>
    vehicle && vehicleMarker.current
      ? glide(vehicleMarker.current, vehicle, vehicle.heading)
      : undefined,
  );

  const palette = dark ? DARK : LIGHT;
  const look = {
    '--land': palette.land,
    '--label': palette.label,
    '--inset': `${bottomInset}px`,
  };
  return (
    <div className="map" style={look as CSSProperties}>
      <canvas ref={canvas} aria-hidden />
      <div ref={element} role="group" aria-label="Map" />
    </div>
  );
}
