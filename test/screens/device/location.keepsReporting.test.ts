import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import * as permissions from 'react-native-permissions';
import type {LocationPort} from '@/shared/ports/location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// The libraries' JavaScript is real. These are their native halves.
const emitter = {addListener: jest.fn(), removeListeners: jest.fn()};
const gps = {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
const service = {start: jest.fn(), stop: jest.fn()};
NativeModules.RNFusedLocation = {...emitter, ...gps};
NativeModules.RNBackgroundActions = {...emitter, ...service};
const location: LocationPort = require('@/device/location/location').location;

const android = Platform.OS === 'android';
const FIX = {lat: 12.97, lng: 77.59, heading: 90, mocked: false};
const position = (coords = {}, extra = {}) => ({
  coords: {latitude: FIX.lat, longitude: FIX.lng, heading: 90, ...coords},
  ...extra,
});

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const answerWith = (found: unknown) =>
  gps.getCurrentPosition.mockImplementation((_, succeed) => succeed(found));
const failWith = (code: number) =>
  gps.getCurrentPosition.mockImplementation((_, __, fail) => fail({code}));
const moveTo = (latitude: number) =>
  DeviceEventEmitter.emit('geolocationDidChange', position({latitude}));

function allow(level: 'precise' | 'approximate' | 'nothing') {
  const {ACCESS_FINE_LOCATION} = permissions.PERMISSIONS.ANDROID;
  const precise = level === 'precise' ? 'granted' : 'denied';
  const any = level === 'nothing' ? 'denied' : 'granted';
  const accuracy = level === 'precise' ? 'full' : 'reduced';
  const mocks = jest.mocked(permissions);
  gps.requestAuthorization.mockResolvedValue(any);
  mocks.check.mockResolvedValue(android ? precise : any);
  mocks.requestMultiple.mockResolvedValue({[ACCESS_FINE_LOCATION]: precise});
  mocks.checkLocationAccuracy.mockResolvedValue(accuracy);
  mocks.requestLocationAccuracy.mockResolvedValue(accuracy);
}

function becomeApp(state: 'active' | 'background') {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    listener(state);
  }
}

let stops: (() => void)[];
async function follow(everyMs = 5_000) {
  const heard = jest.fn();
  const stop = location.follow(everyMs, heard);
  stops.push(stop);
  await pass(0);
  return {heard, stop};
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  stops = [];
  becomeApp('active');
  allow('precise');
  answerWith(position());
});

afterEach(async () => {
  stops.forEach(stop => stop());
  await pass(10_000);
});

describe('one reading', () => {
  test('says when another app supplied it, and has no negative heading', async () => {
    answerWith(position({heading: -1}, {mocked: true}));
    expect(await location.read()).toEqual({
      fix: {...FIX, heading: 0, mocked: true},
    });
  });

  test.each(['nothing', 'approximate'] as const)(
    'is denied when the user allows %s',
    async level => {
      allow(level);
      expect(await location.read()).toEqual({fault: 'denied'});
    },
  );

  test('tells location switched off from no signal', async () => {
    failWith(3);
    expect(await location.read()).toEqual({fault: 'unavailable'});

    failWith(2);
    gps.requestAuthorization.mockResolvedValue('disabled');
    expect(await location.read()).toEqual({fault: 'off'});
  });
});

describe('following', () => {
  test('reports at once, then only the newest position at each interval', async () => {
    const {heard} = await follow();
    [13.1, 13.2, 13.3].forEach(moveTo);
    await pass(5_000);
    expect(heard.mock.calls.map(([{fix}]) => fix.lat)).toEqual([12.97, 13.3]);
  });

  test('goes on while the driver stands still at a signal', async () => {
    const {heard} = await follow();
    moveTo(FIX.lat);
    await pass(120_000);
    expect(heard.mock.calls).toEqual(Array(25).fill([{fix: FIX}]));
  });

  test('goes on with the screen locked or a navigation app open', async () => {
    const {heard} = await follow();
    becomeApp('background');
    moveTo(13.1);
    await pass(20_000);

    expect(heard).toHaveBeenCalledTimes(5);
    expect(heard).toHaveBeenLastCalledWith({fix: {...FIX, lat: 13.1}});
    expect(gps.stopObserving).not.toHaveBeenCalled();
    expect(gps.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({
        distanceFilter: 0,
        showsBackgroundLocationIndicator: true,
      }),
    );
    expect(service.start.mock.calls).toEqual(
      android
        ? [[expect.objectContaining({foregroundServiceType: ['location']})]]
        : [],
    );
  });

  test("doesn't pass off an old position as new in a tunnel", async () => {
    const {heard} = await follow();
    moveTo(13.1);
    failWith(3);
    await pass(60_000);
    expect(heard).toHaveBeenLastCalledWith({fault: 'unavailable'});

    moveTo(13.2);
    await pass(5_000);
    expect(heard).toHaveBeenLastCalledWith({fix: {...FIX, lat: 13.2}});
  });

  test('changes its interval in a pocket without a restart, and ends afterwards', async () => {
    const job = await follow(5_000);
    becomeApp('background');
    job.stop();
    const idle = await follow(30_000);
    await pass(60_000);

    expect(job.heard).toHaveBeenCalledTimes(1);
    expect(idle.heard).toHaveBeenCalledTimes(3);
    expect(gps.startObserving).toHaveBeenCalledTimes(1);
    expect(service.stop).not.toHaveBeenCalled();

    idle.stop();
    await pass(60_000);
    expect(idle.heard).toHaveBeenCalledTimes(3);
    expect(gps.stopObserving).toHaveBeenCalledTimes(1);
    expect(service.stop).toHaveBeenCalledTimes(android ? 1 : 0);
  });

  test('starts nothing if it is stopped while permission is being asked', async () => {
    const heard = jest.fn();
    location.follow(5_000, heard)();
    await pass(10_000);
    expect(heard).not.toHaveBeenCalled();
    expect(gps.startObserving).not.toHaveBeenCalled();
  });

  test('reports a refusal, and starts once it is lifted in Settings', async () => {
    allow('nothing');
    const {heard} = await follow();
    expect(heard).toHaveBeenLastCalledWith({fault: 'denied'});
    expect(service.start).not.toHaveBeenCalled();

    allow('precise');
    await pass(5_000);
    expect(heard).toHaveBeenLastCalledWith({fix: FIX});
  });

  test('begun off screen, takes hold when the user returns', async () => {
    becomeApp('background');
    await follow();
    expect(gps.startObserving).not.toHaveBeenCalled();
    expect(service.start).not.toHaveBeenCalled();

    becomeApp('active');
    await pass(0);
    expect(gps.startObserving).toHaveBeenCalledTimes(1);
    expect(service.start).toHaveBeenCalledTimes(android ? 1 : 0);
  });
});

test('the settings link leads to the switch that mends the fault', async () => {
  await location.openSettings('denied');
  expect(permissions.openSettings).toHaveBeenCalledTimes(1);

  await location.openSettings('off');
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    android ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});
