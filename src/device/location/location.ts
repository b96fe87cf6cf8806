import {Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import type {LocationPort, Reading} from '@/shared/ports/location';
import {readGps} from './gps';
import {askForLocation, mayUseLocation} from './permission';
import {holdTracker, readTracker} from './tracker';

export const location: LocationPort = {
  async read() {
    const fault = await askForLocation();
    return fault ? {fault} : readGps({mayPrompt: true});
  },

  follow(everyMs, listener) {
    const asked = askForLocation();
    let following = true;
    let release: (() => void) | undefined;

    async function next(): Promise<Reading | undefined> {
      // The user is asked once, and may still relent in Settings.
      const fault = await asked;
      if (fault && !(await mayUseLocation())) {
        return {fault};
      }
      if (following) {
        release ??= holdTracker();
        return readTracker();
      }
    }

    async function report() {
      const reading = await next();
      if (reading && following) {
        listener(reading);
      }
    }

    const timer = setInterval(report, everyMs);
    void report();

    return () => {
      following = false;
      clearInterval(timer);
      release?.();
      release = undefined;
    };
  },

  openSettings: fault =>
    Platform.OS === 'android' && fault !== 'denied'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
