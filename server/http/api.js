import rateLimit from '@fastify/rate-limit';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createAuthenticator } from '../accounts/authenticate.js';
import { profileRoutes, signInRoutes } from '../accounts/routes.js';
import { bonusRoutes } from '../bonuses/routes.js';
import { chatRoutes } from '../chat/routes.js';
import { dispatchRoutes } from '../dispatch/routes.js';
import { liveRoutes } from '../live/routes.js';
import { monitoringRoutes } from '../monitoring/routes.js';
import { orderRoutes } from '../orders/routes.js';
import { cardRoutes, providerRoutes } from '../payments/routes.js';
import { placeRoutes, tileRoutes, townRoutes } from '../places/routes.js';
import { refuseUntil } from '../Refusal.js';
import { templateRoutes } from '../templates/routes.js';
import { MINUTE } from '../time.js';
import { clientAddress } from './clientAddress.js';
import { describeApi, markAsRiderRoute } from './openApi.js';

// A mobile carrier puts many riders behind one address.
const RIDERS_PER_ADDRESS = 20;

const RIDER_ROUTES = [
  profileRoutes,
  placeRoutes,
  orderRoutes,
  chatRoutes,
  templateRoutes,
  cardRoutes,
  bonusRoutes,
  liveRoutes,
];

function limitRequests(scope, max, keyGenerator) {
  const count = scope.createRateLimit({ max, keyGenerator, timeWindow: MINUTE });
  scope.addHook('onRequest', async (request) => {
    const { isExceeded, ttl } = await count(request);
    if (isExceeded) refuseUntil(ttl, 0);
  });
}

/** Clients label a request with no body in many ways, and each means an empty object. */
function readJsonBodies(api) {
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}

function addApiHeaders(api, { settings }) {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(settings.publicUrl.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

export async function api(app, { ctx }) {
  const { rateLimitPerMin } = ctx.settings;
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API and are checked by the tests, not on every answer.
  app.setSerializerCompiler(() => JSON.stringify);
  readJsonBodies(app);
  addApiHeaders(app, ctx);
  await app.register(rateLimit, { global: false, cache: 50_000 });
  await describeApi(app);

  for (const routes of [monitoringRoutes, tileRoutes, dispatchRoutes, providerRoutes]) {
    app.register(async (scope) => routes(scope, ctx));
  }
  app.register(async (anyone) => {
    limitRequests(anyone, rateLimitPerMin * RIDERS_PER_ADDRESS, clientAddress);
    townRoutes(anyone, ctx);
    signInRoutes(anyone, ctx);
  });
  app.register(async (riders) => {
    const authenticate = createAuthenticator(ctx);
    riders.decorateRequest('session', null);
    riders.addHook('onRoute', markAsRiderRoute);
    riders.addHook('onRequest', async (request) => {
      request.session = await authenticate(request.headers);
    });
    limitRequests(riders, rateLimitPerMin, ({ session }) => session.userId);
    for (const routes of RIDER_ROUTES) await routes(riders, ctx);
  });
}
