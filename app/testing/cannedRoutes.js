import { editOrder } from '../../rules/edit.js';
import { estimateFare } from '../../rules/fare.js';
import { isListedActive } from '../../rules/status.js';
import { tripPoints } from '../../rules/trip.js';
import { REFUSALS } from '../../server/Refusal.js';
import * as canned from './cannedData';

export const PRICE_LOCK = 'price-lock';

/** Thrown by a route, it becomes the answer that the real server gives for that code. */
export const refusal = (code, details) => ({
  status: REFUSALS[code][0],
  error: { code, ...details },
});

const asPlace = (place) => ({ ...place, kind: 'house', inArea: canned.isInTown(place) });

/** The order as the server's own rule would leave it. */
export function edited(order, { version, ...change }) {
  if (version !== order.version) throw refusal('stale_version', { order });
  const outcome = editOrder(
    {
      ...order,
      rates: canned.TARIFFS[order.tariff],
      offerGap: order.fare - order.estimate,
      waypoints: [],
    },
    change,
    {
      nowMs: Date.now(),
      tariffs: canned.TARIFFS,
      contains: canned.isInTown,
      route: canned.routeThrough,
    },
  );
  if (outcome.refusal) throw refusal(outcome.refusal.code, outcome.refusal);
  const { rates, offerGap, waypoints, ...next } = outcome.order;
  return next;
}

/** The rider's API over the plain data in `api`. Each route gets `{id, body, params, key}`. */
export const cannedRoutes = (api) => ({
  'GET /health': () => ({ status: 'ok' }),
  'POST /v1/auth/code': () => ({ resendInS: 30 }),
  'POST /v1/auth/verify'({ body }) {
    if (body.code !== canned.SMS_CODE) throw refusal('wrong_code');
    return { ...api.issueTokens(), user: canned.RIDER };
  },
  'POST /v1/auth/refresh'({ body }) {
    if (body.refreshToken !== api.tokens.refreshToken) throw refusal('unauthorized');
    return api.issueTokens();
  },
  'POST /v1/auth/sign-out': () => ({}),
  'GET /v1/town': () => canned.TOWN,
  'GET /v1/me': () => canned.RIDER,
  'DELETE /v1/me': () => ({}),
  'GET /v1/templates': () => ({ templates: api.templates }),
  'GET /v1/cards': () => ({ cards: api.cards }),
  'POST /v1/cards/form': () => ({
    url: 'https://cards.test/form',
    returnUrl: 'https://taxi.test/v1/cards/done',
  }),
  'GET /v1/bonuses': () => ({
    balance: api.bonusEntries.reduce((sum, { amount }) => sum + amount, 0),
    referralCode: canned.RIDER.referralCode,
    invited: 0,
    entries: api.bonusEntries,
    nextCursor: null,
  }),

  'GET /v1/places/recent': () => ({ destinations: [], lastOrder: null, entrances: {} }),
  'GET /v1/places/search': ({ params }) => ({
    results: canned.PLACES.filter(({ label }) => label.startsWith(params.q)).map(asPlace),
  }),
  'GET /v1/places/reverse'({ params }) {
    const gap = ({ lat }) => Math.abs(lat - params.lat);
    const [nearest] = [...canned.PLACES].sort((a, b) => gap(a) - gap(b));
    return asPlace({ ...nearest, ...params });
  },
  'POST /v1/quotes'({ body }) {
    const route = canned.routeThrough(tripPoints(body));
    const estimateOf = (tariff) => [tariff.code, estimateFare(tariff, route, body.wishes)];
    return {
      ...route,
      estimates: Object.fromEntries(canned.TOWN.tariffs.map(estimateOf)),
      intercity: !body.stops.every(canned.isInTown),
      priceLock: PRICE_LOCK,
    };
  },

  'POST /v1/orders': ({ body: { cars, priceLock, ...trip }, key }) => ({
    orders: Array.from({ length: cars }, (_, carIndex) => {
      const id = `${key}-${carIndex}`;
      const groupId = cars > 1 ? key : null;
      return api.order(id) ?? api.addOrder({ ...trip, id, groupId, carIndex });
    }),
  }),
  'GET /v1/orders': ({ params }) => ({
    orders: api.orders
      .filter((order) => !params.active || isListedActive(order, Date.now()))
      .filter((order) => !params.unpaid || order.paymentStatus === 'unpaid'),
    nextCursor: null,
  }),
  'GET /v1/orders/:id': ({ id }) => api.order(id) ?? Promise.reject(refusal('not_found')),
  'GET /v1/orders/:id/ahead': () => ({ path: null }),
  'GET /v1/orders/:id/messages': ({ id }) => ({
    messages: api.messages.filter(({ orderId }) => orderId === id),
    nextCursor: null,
  }),
  'POST /v1/orders/:id/preview': ({ id, body }) => ({
    order: edited(api.order(id), body),
    priceLock: PRICE_LOCK,
  }),
  'PATCH /v1/orders/:id': ({ id, body }) => api.changeOrder(id, edited(api.order(id), body)),
  'POST /v1/orders/:id/cancel': ({ id }) => api.changeOrder(id, { status: 'cancelled' }),
  'POST /v1/orders/:id/rating': ({ id, body }) => api.changeOrder(id, { rating: body }).rating,
});
