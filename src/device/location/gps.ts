import {Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  PositionError,
} from 'react-native-geolocation-service';
import type {Reading} from '@/shared/ports/location';

const PRECISE = {
  accuracy: {android: 'high', ios: 'best'},
  // Plain GPS will do where the user has declined Google's location accuracy.
  forceRequestLocation: true,
} as const;

const asFix = ({coords, mocked = false}: GeoPosition): Reading => ({
  fix: {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS gives -1 for an unknown course.
    heading: Math.max(coords.heading ?? 0, 0),
    mocked,
  },
});

function asFault({code}: GeoError): Reading {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return {fault: 'denied'};
    case PositionError.SETTINGS_NOT_SATISFIED:
      return {fault: 'off'};
    case PositionError.POSITION_UNAVAILABLE:
      // iOS also says this of a weak signal.
      return {fault: Platform.OS === 'android' ? 'off' : 'unavailable'};
    default:
      return {fault: 'unavailable'};
  }
}

/** With `mayPrompt`, Android offers to switch location on. */
export function readGps({mayPrompt}: {mayPrompt: boolean}): Promise<Reading> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(asFix(position)),
      error => resolve(asFault(error)),
      {
        ...PRECISE,
        timeout: 15_000,
        maximumAge: 5_000,
        showLocationDialog: mayPrompt,
      },
    ),
  );
}

export function watchGps(listener: (reading: Reading) => void): () => void {
  const watch = Geolocation.watchPosition(
    position => listener(asFix(position)),
    error => listener(asFault(error)),
    {
      ...PRECISE,
      distanceFilter: 0,
      interval: 4_000,
      fastestInterval: 1_000,
      showLocationDialog: false,
      showsBackgroundLocationIndicator: true,
    },
  );
  return () => Geolocation.clearWatch(watch);
}
