import { LIVE_URL } from '../constants/api';
import { openSocket } from '../platform/socket';

// A car reports every second, so a socket that follows one is seldom pinged.
const PING_AFTER_MS = { urgent: 1200, idle: 5000 };
const DOUBT_AFTER_MS = 300;
const PROBE_EVERY_MS = 1400;
const ANSWER_WITHIN_MS = 5000;

const FIRST_DELAY_MS = 200;
// Short, so that the screen is right within 2 s of the signal's return. Timers stop in the background.
const LONGEST_DELAY_MS = 1400;

export const reconnectDelay = (failures, random = Math.random()) =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + random / 2);

/**
 * Keeps one socket open until `close()`. `onDown` runs after each loss or failed try, and may renew
 * the token that `getToken` gives to the next one. `probe` resolves if the server answers a plain
 * request. While `isUrgent()`, a socket that has died silently is found within 2 s.
 */
export function connectLive({ getToken, isUrgent, probe, onOpen, onFrame, onDown }) {
  let socket = null;
  let isOpen = false;
  let failures = 0;
  // One timer is enough: we are always waiting for an answer, for the next ping or for a new try.
  let timer;
  let doubt = null;

  function after(delayMs, step) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function endDoubt() {
    clearTimeout(doubt?.timer);
    doubt = null;
  }

  // If a later request is answered while the socket is not, the socket is dead and the signal back.
  function startDoubt(delayMs) {
    const own = (doubt = { timer: setTimeout(tryProbe, delayMs) });
    function tryProbe() {
      own.timer = setTimeout(tryProbe, PROBE_EVERY_MS);
      probe().then(
        () => doubt === own && connect(),
        () => {},
      );
    }
  }

  function send(type, data) {
    if (isOpen) socket.send(JSON.stringify({ type, data }));
    return isOpen;
  }

  function ping() {
    send('ping');
    after(ANSWER_WITHIN_MS, giveUp);
  }

  function check() {
    if (!isOpen || doubt) return;
    ping();
    startDoubt(DOUBT_AFTER_MS);
  }

  function close() {
    clearTimeout(timer);
    endDoubt();
    isOpen = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function giveUp() {
    close();
    after(reconnectDelay(failures++), () => {
      connect();
      startDoubt(PROBE_EVERY_MS);
    });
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
      if (frame.type === 'pong') failures = 0;
      onFrame(frame);
      endDoubt();
      after(PING_AFTER_MS[isUrgent() ? 'urgent' : 'idle'], check);
    };
  }

  connect();

  return {
    send,
    close,
    /** Finds out now whether an open socket still works. */
    check,
    restart() {
      failures = 0;
      connect();
    },
  };
}
