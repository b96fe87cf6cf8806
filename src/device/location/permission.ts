import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationFault} from '@/shared/ports/location';

type Refusal = LocationFault | null;

/** Looks without asking. */
export async function mayUseLocation(): Promise<boolean> {
  return Platform.OS === 'ios'
    ? (await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === 'granted' &&
        (await checkLocationAccuracy()) === 'full'
    : (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
}

async function askAndroid(): Promise<Refusal> {
  const {ACCESS_FINE_LOCATION: precise, ACCESS_COARSE_LOCATION: rough} =
    PERMISSIONS.ANDROID;
  // Asking needs a screen, which the app in a pocket doesn't have.
  if (await mayUseLocation()) {
    return null;
  }
  // Android 12 ignores a request for the precise position alone.
  const answers = await requestMultiple([precise, rough]);
  return answers[precise] === 'granted' ? null : 'denied';
}

async function askIos(): Promise<Refusal> {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer !== 'granted') {
    return answer === 'disabled' ? 'off' : 'denied';
  }
  const accuracy = await requestLocationAccuracy({purposeKey: 'Trips'});
  return accuracy === 'full' ? null : 'denied';
}

let asking: Promise<Refusal> | undefined;

/**
 * Null once the precise position is allowed. An approximate one is kilometres
 * out, too far for a pick-up. Callers who overlap share one question, as the
 * phone answers only the last.
 */
export function askForLocation(): Promise<Refusal> {
  asking ??= (Platform.OS === 'ios' ? askIos() : askAndroid())
    .catch(() => 'unavailable' as const)
    .finally(() => (asking = undefined));
  return asking;
}
