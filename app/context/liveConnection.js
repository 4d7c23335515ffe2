import { LIVE_URL } from '../constants/api';
import { openSocket } from '../platform/socket';

const PING_EVERY_MS = 5000;
const ANSWER_WITHIN_MS = 5000;

const PROBE_EVERY_MS = 1400;

const FIRST_DELAY_MS = 200;
// A lift or a tunnel is over soon, so we keep trying briskly for a while, then spare the battery.
const BRISK = { tries: 100, longestDelayMs: 1400 };
const LONGEST_DELAY_MS = 10_000;

export function reconnectDelay(failures, random = Math.random()) {
  const longest = failures < BRISK.tries ? BRISK.longestDelayMs : LONGEST_DELAY_MS;
  return Math.min(longest, FIRST_DELAY_MS * 2 ** failures) * (0.5 + random / 2);
}

/**
 * Keeps one socket open until `close()`. `onDown` runs after each loss or failed try, and may renew
 * the token that `getToken` gives to the next one. `probe` resolves if the server answers a plain request.
 */
export function connectLive({ getToken, probe, onOpen, onFrame, onDown }) {
  let socket = null;
  let isOpen = false;
  let failures = 0;
  // One timer is enough: we are always waiting for an answer, for the next ping or for a new try.
  let timer;
  let prober;

  function after(delayMs, step) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function send(type, data) {
    if (isOpen) socket.send(JSON.stringify({ type, data }));
    return isOpen;
  }

  function ping() {
    send('ping');
    after(ANSWER_WITHIN_MS, giveUp);
  }

  function close() {
    clearTimeout(timer);
    clearInterval(prober);
    isOpen = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function giveUp() {
    close();
    after(reconnectDelay(failures++), reconnect);
    onDown();
  }

  function connect() {
    close();
    socket = openSocket(LIVE_URL, getToken());
    after(ANSWER_WITHIN_MS, giveUp);
    socket.onclose = giveUp;
    socket.onopen = () => {
      isOpen = true;
      ping();
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      if (frame.type === 'pong') {
        clearInterval(prober);
        failures = 0;
        after(PING_EVERY_MS, ping);
      }
      onFrame(frame);
    };
  }

  // A try that began with no signal may hang after the signal is back, so an answer cuts it short.
  function reconnect() {
    connect();
    const tried = socket;
    const startOver = () => socket === tried && failures > 0 && connect();
    prober = setInterval(() => probe().then(startOver, () => {}), PROBE_EVERY_MS);
  }

  connect();

  return {
    send,
    close,
    /** Finds out now whether an open socket still works. */
    check: () => isOpen && ping(),
    restart() {
      failures = 0;
      connect();
    },
  };
}
