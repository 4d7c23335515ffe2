// A rider of a running demo, over HTTP alone, so it also serves for an installed copy.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

// Slow enough to stay under a rider's rate limit.
const POLL_MS = 150;
const PATIENCE_MS = 60_000;

let ridersSoFar = 0;

export async function until(what, probe) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(POLL_MS)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

export async function signIn(url) {
  const phone = `+7900${String(++ridersSoFar).padStart(7, '0')}`;
  const headers = {};

  async function call(method, path, body) {
    const extra = body && { 'content-type': 'application/json', 'idempotency-key': randomUUID() };
    const options = { method, headers: { ...headers, ...extra }, body: JSON.stringify(body) };
    const response = await fetch(url + path, options);
    const text = await response.text();
    assert.ok(response.ok, `${method} ${path} answered ${response.status} ${text}`);
    return text && JSON.parse(text);
  }
  const get = (path, query) => call('GET', `${path}?${new URLSearchParams(query)}`);
  const find = async (q) => (await get('/v1/places/search', { q })).results[0];

  await call('POST', '/v1/auth/code', { phone });
  const code = await until('the code', async () => (await get('/demo/code', { phone })).code);
  const { accessToken } = await call('POST', '/v1/auth/verify', { phone, code });
  headers.authorization = `Bearer ${accessToken}`;

  return {
    accessToken,
    call,
    get,
    find,
    async order(fields) {
      const pickup = await get('/v1/places/reverse', await get('/demo/place'));
      const trip = { tariff: 'comfort', pickup, destination: await find('вокзал'), ...fields };
      return (await call('POST', '/v1/orders', trip)).orders[0];
    },
    /** The order once it has these fields. */
    waitFor: ({ id }, fields) =>
      until(JSON.stringify(fields), async () => {
        const order = await get(`/v1/orders/${id}`);
        return Object.entries(fields).every(([key, value]) => order[key] === value) && order;
      }),
  };
}
