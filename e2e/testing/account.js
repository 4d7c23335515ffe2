import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/cards/testCards.js';
import { HOME, WORK } from './places.js';

export const PHONE = '+79161234567';

/** Gives the code that is sent to `phone` because of `ask`. */
export async function nextCode(server, phone, ask) {
  const sentBefore = server.codesTo(phone).length;
  await ask();
  await expect.poll(() => server.codesTo(phone).length).toBeGreaterThan(sentBefore);
  return server.codesTo(phone).at(-1);
}

/** A rider over the API alone: it sets the scene for a test, and says what the server holds. */
export async function openAccount(server, { phone = PHONE, referralCode } = {}) {
  let session;

  async function call(method, path, data) {
    const headers = { 'content-type': 'application/json', 'idempotency-key': randomUUID() };
    if (session) headers.authorization = `Bearer ${session.accessToken}`;
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: JSON.stringify(data),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text && JSON.parse(text);
  }
  const get = (path) => call('GET', path);

  /** The tokens of one more session, as another phone would get them. */
  async function newSession() {
    const code = await nextCode(server, phone, () => call('POST', '/v1/auth/code', { phone }));
    const { user, ...tokens } = await call('POST', '/v1/auth/verify', {
      phone,
      code,
      referralCode,
    });
    return tokens;
  }
  session = await newSession();

  return {
    call,
    get,
    newSession,
    reread: ({ id }) => get(`/v1/orders/${id}`),
    activeOrders: async () => (await get('/v1/orders?active=true')).orders,
    messagesOf: async ({ id }) => (await get(`/v1/orders/${id}/messages`)).messages,

    /** From HOME. `destination` and `stops` are from places.js. Gives the first car's order. */
    async order({ destination = WORK, stops = [], ...fields } = {}) {
      const { orders } = await call('POST', '/v1/orders', {
        tariff: 'comfort',
        pickup: server.addressOf(HOME),
        stops: stops.map(server.addressOf),
        destination: server.addressOf(destination),
        ...fields,
      });
      return orders[0];
    },

    /** `kind` is pays or declines. */
    async addCard(kind) {
      const { url } = await call('POST', '/v1/cards/form');
      const form = { number: TEST_CARDS[kind].number, expiry: '12/99', cvc: '123' };
      const response = await fetch(url, { method: 'POST', body: new URLSearchParams(form) });
      expect(response.url).toContain('/v1/cards/done');
    },
  };
}
