import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform, UIManager} from 'react-native';

// The library's JavaScript is real, and looks for its native half as it loads.
NativeModules.RNMapsAirModule = {};
jest.mocked(UIManager.hasViewManagerConfig).mockReturnValue(true);
const {default: MapView, Marker, Polyline} = require('react-native-maps');
const {DeviceMap} = require('@/device/map/DeviceMap');

const fit = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockReturnValue();
const centre = jest.spyOn(MapView.prototype, 'animateCamera').mockReturnValue();

const MG_ROAD = {lat: 12.975, lng: 77.606};
const AIRPORT = {lat: 13.198, lng: 77.706};
const map = () => screen.UNSAFE_getByType(MapView);
const show = props => screen.rerender(<DeviceMap dark={false} {...props} />);

function load() {
  fireEvent(screen.root, 'mapReady', {nativeEvent: {}});
  fireEvent(map(), 'layout', {nativeEvent: {layout: {height: 800}}});
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  render(<DeviceMap dark={false} frame={null} />);
});

test('the map moves once it has loaded, and then only when the coordinates change', () => {
  show({frame: [MG_ROAD, AIRPORT]});
  expect(fit).not.toHaveBeenCalled();

  load();
  show({frame: [{...MG_ROAD}, {...AIRPORT}]});
  show({frame: null, bottomInset: 300});
  expect(fit).toHaveBeenCalledTimes(1);

  show({frame: [MG_ROAD, AIRPORT]});
  expect(fit).toHaveBeenCalledTimes(2);
});

test('a driver at the pick-up is shown among streets, not at the deepest zoom', () => {
  load();
  show({frame: [MG_ROAD, {...MG_ROAD, lat: 12.9751}]});
  expect(fit).not.toHaveBeenCalled();
  expect(centre).toHaveBeenCalledWith(expect.objectContaining({zoom: 16}));
});

test("only the user's own moves are reported", () => {
  const [onGrab, onSettle] = [jest.fn(), jest.fn()];
  show({frame: null, onGrab, onSettle});
  const region = {latitude: 13, longitude: 77};
  for (const isGesture of [false, true]) {
    fireEvent(map(), 'regionChangeStart', region, {isGesture});
    fireEvent(map(), 'regionChangeComplete', region, {isGesture});
  }
  expect(onGrab).toHaveBeenCalledTimes(1);
  expect(onSettle.mock.calls).toEqual([[{lat: 13, lng: 77}]]);
});

test('the vehicle glides to each new position', () => {
  const driveTo = point =>
    show({frame: null, vehicle: {...point, heading: 0, label: 'Ravi'}});
  const latitudeAfter = (ms: number) => {
    act(() => jest.advanceTimersByTime(ms));
    return screen.UNSAFE_getByType(Marker).props.coordinate.latitude;
  };
  load();
  driveTo(MG_ROAD);
  driveTo(AIRPORT);

  const midway = latitudeAfter(1_000);
  expect(midway).toBeGreaterThan(MG_ROAD.lat);
  expect(midway).toBeLessThan(AIRPORT.lat);
  expect(latitudeAfter(4_000)).toBe(AIRPORT.lat);
});

test('a line is drawn only once it has two ends', () => {
  load();
  show({frame: null, line: [MG_ROAD]});
  expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
  show({frame: null, line: [MG_ROAD, AIRPORT]});
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
});

test('on iOS a far longer line is a new one, which never has the short dashes of the last', () => {
  load();
  show({frame: null, line: [MG_ROAD, MG_ROAD]});
  const {instance: short} = screen.UNSAFE_getByType(Polyline);
  show({frame: null, line: [MG_ROAD, AIRPORT]});
  const {instance: long} = screen.UNSAFE_getByType(Polyline);
  expect(long !== short).toBe(Platform.OS === 'ios');
});
