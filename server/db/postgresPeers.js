import pg from 'pg';

const CHANNEL = 'city_taxi';
const MAX_PART = 7900;
const MAX_UNSENT = 100_000;
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 5000;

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
 * `onGap` is called when events may have been missed.
 */
export async function joinPeers(options, { onEvents, onGap }, log) {
  let client = null;
  let outbox = [];
  let sending = null;
  let retry;
  let closed = false;

  async function connect() {
    const next = new pg.Client({ ...options, query_timeout: HEARTBEAT_MS });
    let received = '';
    next.on('error', (err) => drop(next, err));
    next.on('notification', ({ processId, payload }) => {
      if (processId === next.processID) return;
      const [partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      onEvents(JSON.parse(Buffer.from(received, 'base64')));
      received = '';
    });
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
    } catch (error) {
      next.end();
      throw error;
    }
    if (closed) await next.end();
    else client = next;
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
    while (client && outbox.length > 0) {
      const [sender, parts] = [client, toParts(outbox)];
      outbox = [];
      await sender
        .query(`select pg_notify('${CHANNEL}', part) from unnest($1::text[]) as part`, [parts])
        .catch((err) => drop(sender, err));
    }
    sending = null;
  }

  await connect();
  const heartbeat = setInterval(() => {
    const probed = client;
    probed?.query('select 1').catch((err) => drop(probed, err));
  }, HEARTBEAT_MS).unref();

  return {
    send(event) {
      if (outbox.length < MAX_UNSENT) outbox.push(event);
      sending ??= flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      clearInterval(heartbeat);
      await sending;
      await client?.end();
    },
  };
}
