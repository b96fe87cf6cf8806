import {useState} from 'react';
import type {Point} from '@domain/places/geo';
import type {PinStart} from '@/shared/navigation/placeRoutes';
import type {LocationFault} from '@/shared/ports/location';
import type {MapProps} from '@/shared/ports/map';
import {useMyLocation} from './useMyLocation';

export interface Pin {
  point: Point;
  /** While the map moves, `point` is not yet where the pin shows. */
  moving: boolean;
  map: Pick<MapProps, 'frame' | 'zoom' | 'onGrab' | 'onSettle'>;
  moveHere: () => Promise<void>;
  fault: LocationFault | null;
}

/** A pin that stays in the middle while the map moves under it. */
export function useMapPin({lat, lng, zoom}: PinStart): Pin {
  const [point, setPoint] = useState({lat, lng});
  const [view, setView] = useState<Pin['map']>({frame: [point], zoom});
  const [moving, setMoving] = useState(false);
  const {locate, fault} = useMyLocation();

  function settle(centre: Point): void {
    setPoint({lat: centre.lat, lng: centre.lng});
    setMoving(false);
  }

  return {
    point,
    moving,
    fault,
    map: {
      ...view,
      onSettle: settle,
      onGrab() {
        setView({frame: null});
        setMoving(true);
      },
    },
    async moveHere() {
      const here = await locate();
      if (here) {
        settle(here);
        setView({frame: [here]});
      }
    },
  };
}
