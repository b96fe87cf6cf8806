import {useState} from 'react';
import type {Point} from '@domain/places/geo';
import type {LocationFault} from '@/shared/ports/location';
import {ports} from '@/shared/ports/ports';

interface MyLocation {
  /** Null when the phone can't say, and then `fault` tells why. */
  locate: () => Promise<Point | null>;
  fault: LocationFault | null;
}

export function useMyLocation(): MyLocation {
  const [fault, setFault] = useState<LocationFault | null>(null);
  return {
    fault,
    async locate() {
      const reading = await ports().location.read();
      setFault('fault' in reading ? reading.fault : null);
      return 'fix' in reading
        ? {lat: reading.fix.lat, lng: reading.fix.lng}
        : null;
    },
  };
}
