// Runs every ride on one clock, and keeps them in a file so that they carry on after a restart.
import { setTimeout as sleep } from 'node:timers/promises';
import { openSavedState } from '../savedState.js';
import { advanceRide, learnOrder, newRide } from './ride.js';

const TICK_MS = 500;
// A computer that wakes from sleep must not throw its cars across the town.
const LONGEST_TICK_MS = 5000;

export function createTraffic({ send, town, stateFile, speed, sendText }) {
  const { state: rides, save } = openSavedState(stateFile, {});
  const stopping = new AbortController();
  let running;

  // An event that gets no answer is not queued: the next tick works it out again from the order.
  const trySend = (type, data) => send(type, data).catch(() => ({ ok: false }));

  async function act(ride, { type, data, onAccepted }) {
    const { ok, status, body } = await trySend(type, { orderId: ride.order.id, ...data });
    const order = body?.order ?? body?.error?.order;
    if (order) learnOrder(ride, order);
    if (ok) onAccepted?.();
    if (status === 404) delete rides[ride.order.id];
  }

  async function tick(elapsedS) {
    const world = { town, speed, sendText };
    const turns = Object.values(rides).map((ride) => ({
      ride,
      ...advanceRide(ride, elapsedS * speed, world),
    }));
    for (const { ride, isOver } of turns) if (isOver) delete rides[ride.order.id];
    const positions = turns.flatMap(({ position }) => position ?? []);
    if (positions.length > 0) await trySend('driver.position', { positions });
    await Promise.all(turns.map(({ ride, event }) => event && act(ride, event)));
    save();
  }

  async function run() {
    let last = performance.now();
    while (!stopping.signal.aborted) {
      const now = performance.now();
      await tick(Math.min(now - last, LONGEST_TICK_MS) / 1000);
      last = now;
      const rest = Math.max(0, now + TICK_MS - performance.now());
      await sleep(rest, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  return {
    takeOrder({ order }) {
      rides[order.id] ??= newRide(order);
      learnOrder(rides[order.id], order);
      save();
    },
    takeMessage(message) {
      if (!rides[message.orderId]) return;
      rides[message.orderId].unanswered = message;
      save();
    },
    start() {
      running ??= run();
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
