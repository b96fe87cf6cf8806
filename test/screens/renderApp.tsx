import '@/device/polyfills';
import {act, render, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {getReactNativePersistence, inMemoryPersistence} from 'firebase/auth';
import {disableNetwork} from 'firebase/firestore';
import {View} from 'react-native';
import {
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';
import {App} from '@/app/App';
import {MainDrawer} from '@/app/navigation/drawer/MainDrawer';
import type {Ports} from '@/shared/ports/ports';
import {DAY, MINUTE} from '@domain/time';
import {FIREBASE_OPTIONS} from '../../dev/emulators/addresses';
import css from '../../global.css';
import {NEWEST, saved} from '../fixtures/saved';
import {memoryStore} from '../support/memoryStore';

// React Native loads each of its parts on first use, so with a cold cache Babel runs
// in the middle of a test. Waits count fake time, which a slow machine can't use up.
jest.setTimeout(15 * MINUTE);
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

// Classes become styles through NativeWind's phone runtime, as they do on a phone.
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, {inlineRem: false, selectorPrefix: 'html'});
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

const networkThatIs = (connected: boolean): Ports['network'] => ({
  watch(listener) {
    listener(connected);
    return noop;
  },
});

/** The whole app, on a phone that reaches no server. */
export function renderApp(given: Partial<Ports> = {}) {
  const ports: Ports = {
    backend: {
      options: FIREBASE_OPTIONS,
      connect: ({db}) => void disableNetwork(db),
    },
    storage: memoryStore(),
    authPersistence: inMemoryPersistence,
    network: networkThatIs(true),
    location: {
      read: async () => ({fault: 'denied'}),
      follow: () => noop,
      openSettings: jest.fn(async () => {}),
    },
    camera: {pick: async () => []},
    handset: {
      dial: jest.fn(async () => {}),
      navigateTo: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      forgetSharedFiles: async () => {},
      buzz: () => noop,
    },
    Map: () => <View testID="map" />,
    ...given,
  };
  return {ports, ...render(<App ports={ports} />)};
}

/** Firebase signs in once in a test file, so each version's person takes the same id. */
const savedForOnePerson = (version: string, file: 'scene' | 'phone') =>
  JSON.parse(
    JSON.stringify(saved(version, file)).replaceAll(
      saved(version, 'scene').uid,
      saved(NEWEST, 'scene').uid,
    ),
  );

/** The app of someone who is signed in, with no network, on what that version saved. */
export async function renderSavedApp(
  given: Partial<Ports> = {},
  version = NEWEST,
) {
  const scene = savedForOnePerson(version, 'scene');
  const signIn = {
    uid: scene.uid,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: {
      accessToken: 'saved',
      refreshToken: 'saved',
      expirationTime: scene.now + DAY,
    },
  };
  const keychain = memoryStore({
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]:
      JSON.stringify(signIn),
  });
  const storage = memoryStore(savedForOnePerson(version, 'phone'));
  jest.setSystemTime(scene.now);
  renderApp({
    storage,
    authPersistence: getReactNativePersistence(keychain),
    network: networkThatIs(false),
    ...given,
  });
  await screen.findByText('Offline');
  return {scene, storage};
}

/** Opens a screen with only Home under it. */
export function open(name: string, params?: object) {
  const {navigation} = screen.UNSAFE_getByType(MainDrawer).props;
  const under = name === 'Main' ? [] : [{name: 'Main'}];
  return act(async () =>
    navigation.reset({routes: [...under, {name, params}]}),
  );
}

/** Gives a function that lists what was logged, and the styles that a phone can't draw. */
export function watchForComplaints() {
  // NativeWind only logs that a class added after the first render remounted a view.
  const spies = (['error', 'warn', 'log'] as const).map(level =>
    jest.spyOn(console, level).mockClear(),
  );
  return () => [...spies.flatMap(spy => spy.mock.calls), ...getWarnings()];
}
