import {render} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {deleteApp, getApps} from 'firebase/app';
import {disableNetwork} from 'firebase/firestore';
import {View} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {inMemoryPersistence} from 'firebase/auth';
import {App} from '@/app/App';
import type {KeyValueStore, Ports} from '@/shared/ports/ports';
import {FIREBASE_OPTIONS} from '../../dev/emulators/addresses';
import css from '../../global.css';

// Classes become styles through NativeWind's phone runtime, as they do on a phone.
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, {inlineRem: false, selectorPrefix: 'html'});
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function memoryStore(kept: Record<string, string> = {}): KeyValueStore {
  const items = new Map(Object.entries(kept));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** The whole app, on a phone that reaches no server. */
export function renderApp(given: Partial<Ports> = {}) {
  const ports: Ports = {
    backend: {
      options: FIREBASE_OPTIONS,
      connect: ({db}) => void disableNetwork(db),
    },
    storage: memoryStore(),
    authPersistence: inMemoryPersistence,
    network: {
      watch(listener) {
        listener(true);
        return noop;
      },
    },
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
      buzz: () => noop,
    },
    Map: () => <View testID="map" />,
    ...given,
  };
  return {ports, ...render(<App ports={ports} />)};
}
