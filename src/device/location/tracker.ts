import {debounce} from 'es-toolkit';
import {AppState, Platform} from 'react-native';
import type {Reading} from '@/shared/ports/location';
import {runForegroundService} from './foregroundService';
import {readGps, watchGps} from './gps';

/**
 * Neither platform lets tracking begin in the background. So it outlasts its
 * last user for a moment, and a job that ends in a pocket hands it on unbroken.
 */
const HAND_OVER_MS = 3_000;

/** A phone that stands still may go quiet. Past this, it is asked again. */
const TRUSTED_MS = 30_000;

let users = 0;
let running: (() => void)[] | undefined;
let latest: {reading: Reading; at: number} | undefined;

const stopIfUnused = debounce(() => {
  if (users === 0) {
    running?.forEach(stop => stop());
    running = latest = undefined;
  }
}, HAND_OVER_MS);

function startIfOnScreen() {
  if (AppState.currentState !== 'background') {
    // On iOS the watch alone keeps the app running.
    running ??= [
      watchGps(reading => (latest = {reading, at: Date.now()})),
      ...(Platform.OS === 'android' ? [runForegroundService()] : []),
    ];
  }
}

/** Tracks the phone, also in the background, until the returned function is called. */
export function holdTracker(): () => void {
  users += 1;
  const returns = AppState.addEventListener('change', startIfOnScreen);
  startIfOnScreen();
  return () => {
    users -= 1;
    returns.remove();
    stopIfUnused();
  };
}

export async function readTracker(): Promise<Reading> {
  return latest &&
    'fix' in latest.reading &&
    Date.now() - latest.at < TRUSTED_MS
    ? latest.reading
    : readGps({mayPrompt: false});
}
