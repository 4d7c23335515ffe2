import fc from 'fast-check';

import { openSocket } from '../platform/socket';
import { createScriptedLive } from '../testing/scriptedLive';
import { connectLive, reconnectDelay } from './liveConnection';

let server, live, connection, heard;

const pass = (ms) => jest.advanceTimersByTime(ms);
const gapsBetween = (events) => events.slice(1).map(({ at }, index) => at - events[index].at);

beforeEach(() => {
  jest.useFakeTimers();
  server = { isReachable: true, tokens: { accessToken: 'token' } };
  live = createScriptedLive(server);
  openSocket.mockImplementation(live.openSocket);
  heard = {
    isUrgent: () => server.hasOrder,
    probe: async () => (live.isSilent ? new Promise(() => {}) : {}),
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onDown: jest.fn(),
  };
  connection = connectLive({ getToken: () => server.tokens.accessToken, ...heard });
  pass(10);
});

afterEach(() => {
  connection.close();
  jest.restoreAllMocks();
});

function cutOff() {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server.isReachable = false;
  live.drop();
}

test('a delay is never zero or over 1.4 s, and never shrinks as failures mount', () => {
  const jitter = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fc.nat(5000), jitter, (failures, random) => {
      const delay = reconnectDelay(failures, random);
      expect(delay).toBeGreaterThanOrEqual(100);
      expect(delay).toBeLessThanOrEqual(reconnectDelay(failures + 1, random));
      expect(delay).toBeLessThanOrEqual(1400);
    }),
    { seed: 1 },
  );
  expect(reconnectDelay(3, 0)).toBe(reconnectDelay(3, 1) / 2);
});

test('tries back off, and stay brisk through a long outage', () => {
  cutOff();
  pass(200_000);
  const gaps = gapsBetween(live.handshakes).map((gap) => Math.round(gap / 100) * 100);
  expect(gaps.slice(0, 5)).toEqual([200, 400, 800, 1400, 1400]);
  expect(gaps.at(-1)).toBe(1400);
});

test('a socket that works resets the backoff, and each try takes the newest token', () => {
  cutOff();
  pass(200_000);
  Object.assign(server, { isReachable: true, tokens: { accessToken: 'renewed' } });
  pass(11_000);
  expect(live.handshakes.at(-1).token).toBe('renewed');
  live.drop();
  pass(210);
  expect(heard.onOpen).toHaveBeenCalledTimes(3);
});

test('a restart does not wait for the backoff', () => {
  cutOff();
  pass(200_000);
  server.isReachable = true;
  connection.restart();
  pass(1);
  expect(live.isConnected()).toBe(true);
});

test('the heartbeat keeps a quiet socket, and gives up a dead one within 10 s', () => {
  pass(60_000);
  expect(live.received.length).toBeGreaterThanOrEqual(12);
  expect(live.handshakes).toHaveLength(1);

  live.isSilent = true;
  pass(10_000);
  expect(heard.onDown).toHaveBeenCalledTimes(1);
  expect(connection.send('chat.send', {})).toBe(false);
});

test('a handshake that hangs is tried again', () => {
  live.isSilent = true;
  connection.restart();
  pass(5300);
  expect(live.handshakes).toHaveLength(3);
});

test('a try that hangs is cut short within 2 s of the signal coming back', async () => {
  live.isSilent = true;
  connection.restart();
  pass(5300);
  live.isSilent = false;
  await jest.advanceTimersByTimeAsync(1500);
  expect(connection.send('ping')).toBe(true);
});

test.each([0, 100, 700, 1600, 3100, 6300, 9000, 30_000])(
  'with an open order, a socket that died in a silence of %i ms is replaced within 2 s of its end',
  async (silenceMs) => {
    server.hasOrder = true;
    live.emit('order.updated', {});
    pass(10);
    live.isSilent = true;
    live.forget();
    await jest.advanceTimersByTimeAsync(silenceMs);
    live.isSilent = false;
    await jest.advanceTimersByTimeAsync(1600);
    expect(live.isConnected()).toBe(true);
  },
);

test('a slow network is not taken for a dead socket', async () => {
  const { emit } = live;
  live.emit = (...frame) => setTimeout(() => emit(...frame), 2000);
  connection.close();
  connection = connectLive({
    ...heard,
    getToken: () => 'token',
    isUrgent: () => true,
    probe: () => new Promise((resolve) => setTimeout(resolve, 2000)),
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(live.handshakes).toHaveLength(2);
});

test('nothing is heard or tried after close', () => {
  live.emit('order.updated', {});
  heard.onFrame.mockClear();
  connection.close();
  pass(60_000);
  expect(heard.onFrame).not.toHaveBeenCalled();
  expect(live.handshakes).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});
