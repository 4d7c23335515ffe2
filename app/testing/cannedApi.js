import { AxiosError } from 'axios';

import { makeOrder } from './cannedData';
import { cannedRoutes, refusal } from './cannedRoutes';

const IS_PUBLIC = /^\/(health|v1\/auth\/|v1\/town)/;
const ID_IN_PATH = /(?<=^\/v1\/orders\/)[^/]+/;

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** What a route may return in place of an answer. */
export const NO_ANSWER = Symbol('no answer');

/**
 * A server for one test: `adapter` goes behind the app's axios instance. A test fills the lists,
 * replaces any of `routes`, and reads what was sent from `requests`.
 */
export function createCannedApi() {
  let issued = 0;
  const api = {
    orders: [],
    messages: [],
    templates: [],
    cards: [],
    bonusEntries: [],
    requests: [],
    unknownRoutes: [],
    tokens: {},
    isReachable: true,

    sent: (route) => api.requests.filter((request) => request.route === route),
    order: (id) => api.orders.find((order) => order.id === id),
    addOrder(fields) {
      api.orders.unshift(makeOrder(fields));
      return api.orders[0];
    },
    changeOrder(id, fields) {
      const held = api.order(id);
      const updatedAt = new Date().toISOString();
      const order = { ...held, ...fields, version: held.version + 1, updatedAt };
      api.orders[api.orders.indexOf(held)] = order;
      return order;
    },
    issueTokens() {
      issued += 1;
      api.tokens = { accessToken: `access-${issued}`, refreshToken: `refresh-${issued}` };
      return { ...api.tokens };
    },
    expireAccessToken: () => (api.tokens.accessToken = null),

    async adapter(config) {
      if (!api.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
      const { status, data } = await answer(config);
      if (data === NO_ANSWER) {
        await new Promise((resolve) => setTimeout(resolve, config.timeout));
        throw new AxiosError('timeout exceeded', 'ECONNABORTED', config);
      }
      const headers = { 'content-type': 'application/json', 'x-server-time': String(Date.now()) };
      const response = { status, headers, config, data: overTheWire(data) };
      if (status < 400) return response;
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    },
  };
  api.routes = cannedRoutes(api);

  async function answer({ method, url, params = {}, data, headers }) {
    const request = {
      route: `${method.toUpperCase()} ${url.replace(ID_IN_PATH, ':id')}`,
      id: url.match(ID_IN_PATH)?.[0],
      body: data && JSON.parse(data),
      key: headers['Idempotency-Key'],
      params,
    };
    api.requests.push(request);
    if (!api.routes[request.route]) api.unknownRoutes.push(request.route);
    try {
      const isSignedIn = headers.Authorization === `Bearer ${api.tokens.accessToken}`;
      if (!isSignedIn && !IS_PUBLIC.test(url)) throw refusal('unauthorized');
      return { status: 200, data: await api.routes[request.route](request) };
    } catch (thrown) {
      if (!thrown.status) throw thrown;
      return { status: thrown.status, data: { error: thrown.error } };
    }
  }

  return api;
}
