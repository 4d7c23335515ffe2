import { SECOND } from '../time.js';

export const CLOSE = { restarting: 1012, failed: 1011, sessionOver: 4401, overLimit: 4429 };

const SESSION_ENDED = 'session.ended';
const MAX_SOCKETS_PER_RIDER = 10;
const MAX_UNSENT_BYTES = 1024 * 1024;
const PING_AFTER_S = 30;
const DEAD_AFTER_S = 60;

export function sendFrame(socket, type, data) {
  // A phone that has stopped reading reloads when it reconnects.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify({ type, data }));
}

/** Takes events to a rider's sockets, on this server and on any other that shares the database. */
export class LiveHub {
  size = 0;
  #byRider = new Map();
  #peers = null;
  #sweeper;

  constructor(ctx) {
    this.ctx = ctx;
  }

  async start() {
    this.#peers = await this.ctx.db.joinPeers({
      onEvents: (events) => events.forEach((event) => this.#deliver(...event)),
      // The app reloads on reconnecting, which makes up for whatever was missed.
      onGap: () => this.closeAll(),
    });
    this.#sweeper = setInterval(() => this.#sweep(), SECOND).unref();
  }

  async stop() {
    clearInterval(this.#sweeper);
    await this.#peers?.close();
  }

  add(socket, session) {
    const { userId } = session;
    // An uneven start spreads the pings of sockets that reconnected together.
    const listener = { socket, session, silentS: Math.floor(Math.random() * PING_AFTER_S) };
    const heard = () => (listener.silentS = 0);
    const listeners = [...(this.#byRider.get(userId) ?? []), listener];
    this.#byRider.set(userId, listeners);
    this.size++;
    // The oldest is the likeliest to be dead, and must not lock the rider out.
    listeners.at(-MAX_SOCKETS_PER_RIDER - 1)?.socket.close(CLOSE.overLimit);
    socket.on('message', heard).on('pong', heard);
    socket.on('close', () => {
      const others = this.#byRider.get(userId).filter((other) => other !== listener);
      if (others.length > 0) this.#byRider.set(userId, others);
      else this.#byRider.delete(userId);
      this.size--;
    });
  }

  /** The event goes out only if `tx` commits. */
  publish(tx, userId, type, data) {
    tx.afterCommit(() => {
      this.#deliver(userId, type, data);
      this.#peers?.send([userId, type, data]);
    });
  }

  endSession(tx, { id, userId }) {
    this.publish(tx, userId, SESSION_ENDED, id);
  }

  closeAll() {
    for (const { socket } of this.#everyone()) socket.close(CLOSE.restarting);
  }

  *#everyone() {
    for (const listeners of this.#byRider.values()) yield* listeners;
  }

  #deliver(userId, type, data) {
    for (const { socket, session } of this.#byRider.get(userId) ?? []) {
      if (type !== SESSION_ENDED) sendFrame(socket, type, data);
      else if (session.id === data) socket.close(CLOSE.sessionOver);
    }
  }

  #sweep() {
    const now = this.ctx.now();
    for (const listener of this.#everyone()) {
      const { socket, session } = listener;
      listener.silentS++;
      if (listener.silentS > DEAD_AFTER_S) socket.terminate();
      else if (now >= session.expiresAt) socket.close(CLOSE.sessionOver);
      else if (listener.silentS === PING_AFTER_S) socket.ping();
    }
  }
}
