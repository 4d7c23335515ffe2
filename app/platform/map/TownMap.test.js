import polyline from '@mapbox/polyline';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { mapPictures } from '../../assets/mapPictures';
import { distanceM } from './geometry';
import { mapCommands } from './testing/mapsStandIn';
import { at } from './testing/places';
import TownMap from './TownMap';

const mockDevice = { canShowMap: true, reducedMotion: false };

jest.mock('react-native-maps', () => require('./testing/mapsStandIn'));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => mockDevice.reducedMotion }));
jest.mock('react-native-safe-area-context', () => ({ SafeAreaListener: 'SafeAreaListener' }));
jest.mock('./availability', () => ({
  get canShowMap() {
    return mockDevice.canShowMap;
  },
}));

const HOME = at(0, 0);
const PATH = polyline.encode([HOME, at(0, 100), at(100, 100)].map(({ lat, lon }) => [lat, lon]));
const REGION = { latitude: 57.1, longitude: 30.1, latitudeDelta: 0.01, longitudeDelta: 0.01 };

const townMap = (props) => (
  <TownMap town={{ center: at(900, 900) }} padding={{ top: 50, bottom: 300 }} {...props} />
);
const mapView = () => screen.getByTestId('map-view');
const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

function show(props) {
  render(townMap(props));
  const layout = { width: 400, height: 800 };
  fireEvent(screen.getByTestId('town-map'), 'layout', { nativeEvent: { layout } });
  if (mockDevice.canShowMap) fireEvent(mapView(), 'mapReady');
}

function createCar(position) {
  const listeners = new Set();
  return {
    listeners,
    tariff: 'comfort',
    path: PATH,
    getPosition: () => position,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    report(next) {
      position = next;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

/** A marker as each platform's map is told to draw it. */
function drawn(testID) {
  const marker = screen.getByTestId(testID);
  const place = pointOf(marker.props.coordinate);
  if (Platform.OS === 'android') {
    return { ...place, picture: marker.props.image, heading: marker.props.rotation };
  }
  const { source, style } = marker.findByType('Image').props;
  const heading = parseFloat(StyleSheet.flatten(style).transform[0].rotate);
  return { ...place, picture: source, heading };
}

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(mockDevice, { canShowMap: true, reducedMotion: false });
});

test('draws the routes, numbered stops and the credit on a dark map', () => {
  show({
    route: PATH,
    previousRoute: PATH,
    markers: [{ key: 'a', kind: 'stop', number: 2, ...HOME }],
  });
  expect(mapView().props.userInterfaceStyle).toBe('dark');
  expect(screen.getByTestId('map-route').props.coordinates).toHaveLength(3);
  expect(screen.getByTestId('map-previous-route').props.lineDashPattern).toBeDefined();
  expect(drawn('map-marker-stop').picture).toBe(mapPictures['stop-2']);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();
});

test('mounts no map where it would crash for want of a key', () => {
  mockDevice.canShowMap = false;
  show({ focus: [HOME] });
  expect(screen.queryByTestId('map-view')).toBeNull();
});

test("moves the camera for a focus's values, not for a new array", () => {
  show({ focus: [HOME] });
  screen.rerender(townMap({ focus: [{ ...HOME }] }));
  expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(1);
  screen.rerender(townMap({ focus: [at(500, 0)] }));
  const [region] = mapCommands.animateToRegion.mock.lastCall;
  expect(distanceM(pointOf(region), at(500, 0))).toBeLessThan(0.01);
});

test("reports the rider's drags, with the point under the pin, and not its own moves", async () => {
  const [onDragStart, onDragEnd] = [jest.fn(), jest.fn()];
  mapCommands.coordinateForPoint.mockResolvedValue({ latitude: 57.2, longitude: 30.2 });
  show({ focus: [HOME], onDragStart, onDragEnd });

  async function move(byRider) {
    if (byRider) fireEvent(mapView(), 'touchStart');
    const details = { isGesture: byRider && Platform.OS === 'android' };
    fireEvent(mapView(), 'regionChangeStart', REGION, details);
    await act(() => mapView().props.onRegionChangeComplete(REGION, details));
  }

  await move(false);
  await move(true);
  screen.rerender(townMap({ focus: [HOME], focusToken: 1, onDragStart, onDragEnd }));
  await move(false);
  expect(onDragStart).toHaveBeenCalledTimes(1);
  expect(onDragEnd.mock.calls).toEqual([[{ lat: 57.2, lon: 30.2 }]]);
  expect(mapCommands.coordinateForPoint).toHaveBeenCalledWith({ x: 200, y: 275 });
});

test('glides the car round a corner, turned its way, and renders nothing else', () => {
  const car = createCar({ ...at(0, 50), heading: 0 });
  show({ car });
  const mapProps = mapView().props;
  wait(1000);
  car.report({ ...at(50, 100), heading: 90 });
  wait(580);
  expect(distanceM(drawn('map-car'), at(0, 100))).toBeLessThan(4);
  wait(700);
  expect(distanceM(drawn('map-car'), at(50, 100))).toBeLessThan(0.01);
  expect(drawn('map-car').heading).toBeCloseTo(90, -1);
  expect(drawn('map-car').picture).toBe(mapPictures['car-comfort']);
  expect(mapView().props).toBe(mapProps);
});

test("shows another order's car in its own place at once", () => {
  show({ car: createCar({ ...HOME, heading: 0 }) });
  screen.rerender(townMap({ car: createCar({ ...at(300, 0), heading: 180 }) }));
  expect(drawn('map-car')).toMatchObject({ ...at(300, 0), heading: 180 });
});

test('with reduced motion, puts the car and the camera in place at once', () => {
  mockDevice.reducedMotion = true;
  const car = createCar({ ...HOME, heading: 0 });
  show({ car });
  car.report({ ...at(600, 0), heading: 90 });
  expect(drawn('map-car')).toMatchObject({ ...at(600, 0), heading: 90 });
  expect(mapCommands.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
});

test('shows a car only while it has a place, and stops listening under another screen', () => {
  const car = createCar(null);
  show({ car });
  expect(screen.queryByTestId('map-car')).toBeNull();
  car.report({ ...HOME, heading: null });
  expect(drawn('map-car').heading).toBe(0);
  screen.rerender(townMap({ car, active: false }));
  expect(car.listeners.size).toBe(0);
});
