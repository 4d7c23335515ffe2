import pg from 'pg';

const CHANNEL = 'city_taxi';
// Shaped as a part that holds nothing.
const GOODBYE = 'goodbye ';
const MAX_PART = 7900;
const MAX_UNSENT = 100_000;
const RECONNECT_MS = 500;
const ROLL_CALL_MS = 500;
const SILENT_S = 5;

// Each server's own roll call keeps its row fresh, so one whose host has vanished drops out too.
const ROLL_CALL = `select pid from pg_stat_activity
  where datname = current_database() and application_name = '${CHANNEL}'
  and state_change > now() - interval '${SILENT_S}s'`;

/** NOTIFY takes under 8,000 bytes, and delivers the parts of one statement together and in order. */
function toParts(events) {
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(text.length / MAX_PART);
  return Array.from(
    { length: count },
    (_, index) => `${count - index - 1} ${text.slice(index * MAX_PART, (index + 1) * MAX_PART)}`,
  );
}

/**
 * Passes events between the servers that share a database. They are sent after their commit and in
 * batches, since a NOTIFY inside each transaction would make all commits queue for one lock.
 * `onGap` is called when events may have been missed: our connection was lost, or another server
 * went without a goodbye, perhaps between a commit and its events.
 */
export async function joinPeers(options, { onEvents, onGap }, log) {
  let client = null;
  let peers = new Set();
  const outbox = [];
  let sending = null;
  let retry;
  let closed = false;

  async function connect() {
    const next = new pg.Client({ ...options, pipeline: true, query_timeout: SILENT_S * 1000 });
    let received = '';
    next.on('error', (err) => drop(next, err));
    next.on('notification', ({ processId, payload }) => {
      if (processId === next.processID) return;
      if (payload === GOODBYE) return peers.delete(processId);
      peers.add(processId);
      const [partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      onEvents(JSON.parse(Buffer.from(received, 'base64')));
      received = '';
    });
    try {
      await next.connect();
      await next.query(`set application_name = ${CHANNEL}; listen ${CHANNEL}`);
      peers = await callRoll(next);
    } catch (error) {
      next.end();
      throw error;
    }
    if (closed) return next.end();
    client = next;
    // Makes us known at once, in case we die before the others' next roll call.
    await notify(toParts([]));
  }

  const callRoll = async (caller) =>
    new Set((await caller.query(ROLL_CALL)).rows.map(({ pid }) => pid));

  function notify(parts) {
    const sender = client;
    return sender
      .query(`select pg_notify('${CHANNEL}', part) from unnest($1::text[]) as part`, [parts])
      .catch((err) => drop(sender, err));
  }

  async function checkPeers(caller) {
    const expected = [...peers];
    const present = await callRoll(caller);
    const lost = expected.filter((pid) => !present.has(pid) && peers.delete(pid));
    if (lost.length === 0) return;
    log.warn('another server was lost, so sockets are told to reload');
    onGap();
  }

  function reconnectSoon() {
    if (!closed) retry = setTimeout(() => connect().then(resume, reconnectSoon), RECONNECT_MS);
  }

  function resume() {
    onGap();
    sending ??= flush();
  }

  function drop(lost, err) {
    if (client !== lost) return;
    log.warn({ err }, 'lost the connection that carries live events');
    client = null;
    lost.end();
    reconnectSoon();
  }

  async function flush() {
    await new Promise(setImmediate);
    while (client && outbox.length > 0) await notify(toParts(outbox.splice(0)));
    sending = null;
  }

  await connect();
  const watch = setInterval(() => {
    const caller = client;
    if (caller) checkPeers(caller).catch((err) => drop(caller, err));
  }, ROLL_CALL_MS).unref();

  return {
    send(event) {
      if (outbox.length < MAX_UNSENT) outbox.push(event);
      sending ??= flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      clearInterval(watch);
      await sending;
      if (client) await notify([GOODBYE]);
      await client?.end();
    },
  };
}
