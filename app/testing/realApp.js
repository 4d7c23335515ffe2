// Mounts the real App on the stand-ins, with a clock that only the test moves.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { openSocket } from '../platform/socket';
import { http } from '../services/http';
import { queryClient } from '../services/queryCache';
import { createCannedApi } from './cannedApi';
import { phone } from './phone';
import { createScriptedLive } from './scriptedLive';
import { createScriptedPushChannel } from './scriptedPushChannel';
import { resetStores } from './trackedStores';

const ROUNDS_TO_SETTLE = 12;
const LONGEST_STEP_MS = 1000;
const STORAGE_FLUSH_MS = 2000;
const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 500 } },
};

/** This test's own server, socket and push channel. */
export let api, live, push;

const measured = new WeakSet();

// Nothing lays views out under Jest, and a map mounts only once it has a size.
function layOut() {
  const isNew = (node) => node.type === 'View' && node.props.onLayout && !measured.has(node);
  for (const view of screen.UNSAFE_root.findAll(isNew)) {
    measured.add(view);
    view.props.onLayout(LAYOUT_EVENT);
  }
}

/** Moves the clock, then lets requests, effects and the requests that they cause run to the end. */
export async function wait(ms = 0) {
  for (let left = ms; left > 0; left -= LONGEST_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, LONGEST_STEP_MS)));
  }
  for (let round = 0; round < ROUNDS_TO_SETTLE; round++) {
    await act(async () => {
      if (round % 2 === 0) layOut();
      await jest.advanceTimersByTimeAsync(2);
    });
  }
}

export async function launch() {
  render(<App pushChannel={push} />);
  await wait();
}

export function launchSignedIn() {
  phone.secrets.set('city-taxi.session', JSON.stringify(api.issueTokens()));
  return launch();
}

export const readDisk = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

export const writeDisk = (values) =>
  AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

/** Ends the app as the system would: its memory is gone, and its disk stays as it was. */
export async function kill() {
  const disk = await readDisk();
  cleanup();
  // Requests under way time out, and the cache's throttled writer comes to rest.
  await jest.advanceTimersByTimeAsync(http.defaults.timeout);
  queryClient.clear();
  resetStores();
  await jest.advanceTimersByTimeAsync(STORAGE_FLUSH_MS);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(disk);
}

export async function restart() {
  await wait(STORAGE_FLUSH_MS);
  await kill();
  await launch();
}

export async function loseSignal() {
  api.isReachable = false;
  live.drop();
  await wait();
}

export function regainSignal() {
  api.isReachable = true;
  return wait(2000);
}

export const button = (name, role = 'button') => screen.getByRole(role, { name });

/** Of namesakes, the last is the one on top: in a dialog or a footer. */
export async function tap(name) {
  const labelled = screen.queryAllByLabelText(name);
  fireEvent.press((labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** Taps `opener`, then finds the place in Address search. */
export async function pickPlace(opener, { label }) {
  await tap(opener);
  await type(/^(Pickup|Stop|Destination) address$/, label.slice(0, 4));
  await tap(label);
}

/** For whatever comes from outside the app: a GPS fix, an alert, a step by dispatch. */
export async function happen(event) {
  act(() => void event());
  await wait();
}

export const dispatch = (id, fields) => happen(() => live.update(id, fields));

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectNoText = (text) =>
  expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]);

let complaints;

beforeAll(() => jest.useFakeTimers({ now: new Date('2030-03-04T06:00:00Z') }));

beforeEach(async () => {
  api = createCannedApi();
  live = createScriptedLive(api);
  push = createScriptedPushChannel();
  http.defaults.adapter = api.adapter;
  openSocket.mockImplementation(live.openSocket);
  phone.reset();
  // The reconnection's jitter would make each run a different one.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await AsyncStorage.clear();
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(async () => {
  await kill();
  const heard = complaints.flatMap((spy) => spy.mock.calls.map(([text]) => String(text)));
  complaints.forEach((spy) => spy.mockRestore());
  expect([...heard, ...api.unknownRoutes]).toEqual([]);
});
