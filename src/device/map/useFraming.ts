import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {default as MapView, MapViewProps} from 'react-native-maps';
import {metresBetween, type Point} from '@domain/places/geo';
import type {MapProps} from '@/shared/ports/map';
import {toLatLng} from './coordinates';

const ZOOM_LEVELS = {street: 16, city: 12, country: 4};
const MIDDLE_OF_INDIA = {lat: 22, lng: 79};
const MARGIN = {top: 72, right: 56, bottom: 40, left: 56};

/** Fitting points as close as this would zoom in until no street is left. */
const ONE_SPOT_METRES = 150;

const cameraOn = (point: Point, zoom: keyof typeof ZOOM_LEVELS) => ({
  center: toLatLng(point),
  zoom: ZOOM_LEVELS[zoom],
  heading: 0,
  pitch: 0,
});

type Framing = MapViewProps & {ref: RefObject<MapView | null>};

/** The props that make a map keep `frame` in view. */
export function useFraming({
  frame,
  zoom = 'street',
  bottomInset = 0,
}: MapProps): Framing {
  const ref = useRef<MapView>(null);
  const [loaded, setLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  // Android's map throws when it is moved before it has a size.
  const ready = loaded && height > 0;
  const first = frame?.[0];

  const show = useEffectEvent(() => {
    if (!frame || !first) {
      return;
    }
    if (frame.every(point => metresBetween(first, point) < ONE_SPOT_METRES)) {
      ref.current?.animateCamera(cameraOn(first, zoom));
    } else {
      ref.current?.fitToCoordinates(frame.map(toLatLng), {edgePadding: MARGIN});
    }
  });

  const coordinates = frame?.map(({lat, lng}) => [lat, lng]).join();
  useEffect(() => {
    if (ready) {
      show();
    }
  }, [ready, coordinates, zoom, bottomInset]);

  return {
    ref,
    initialCamera: first
      ? cameraOn(first, zoom)
      : cameraOn(MIDDLE_OF_INDIA, 'country'),
    // Padding also lifts Google's logo, which must stay visible, above the sheet.
    mapPadding: {top: 0, right: 0, bottom: ready ? bottomInset : 0, left: 0},
    onMapReady: () => setLoaded(true),
    onLayout: event => setHeight(event.nativeEvent.layout.height),
  };
}
