import jwt from '@fastify/jwt';
import Fastify, { LogController } from 'fastify';
import { openDatabase } from './db/index.js';
import { api } from './http/api.js';
import { answerError } from './http/errors.js';
import { loggerOptions, logResponse } from './http/logging.js';
import { pages } from './http/pages.js';
import { JOB_HANDLERS } from './jobs/handlers.js';
import { JobQueue } from './jobs/JobQueue.js';
import { schedulePruning } from './jobs/prune.js';
import { LiveHub } from './live/LiveHub.js';
import { endRefusedUpgrade } from './live/routes.js';
import { createMetrics } from './monitoring/metrics.js';
import { readTownSettings } from './places/townSettings.js';
import { refuse } from './Refusal.js';
import { createSecrets } from './secrets.js';
import { SECOND } from './time.js';
import { WebhookSender } from './webhooks/WebhookSender.js';

const BODY_LIMIT = 64 * 1024;

async function openOwnTown(dataDir) {
  const { openTown } = await import('../town/index.js');
  return openTown(dataDir);
}

/** What every subject's logic gets as `ctx`. */
async function createContext(app, settings, { town, demo = false, now = Date.now }) {
  const secrets = createSecrets(settings.tokenSecret);
  // Expiry is checked by `now`, the one clock that everything else follows.
  await app.register(jwt, {
    secret: secrets.signingKey,
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  const ctx = {
    settings,
    secrets,
    demo,
    now,
    log: app.log,
    jwt: app.jwt,
    town: town ?? (await openOwnTown(settings.dataDir)),
    firm: await readTownSettings(settings.dataDir),
    dispatch: new WebhookSender(settings.dispatch),
    provider: settings.payments && new WebhookSender(settings.payments),
    db: await openDatabase(settings, app.log),
  };
  ctx.router = ctx.town.startRouter();
  ctx.jobs = new JobQueue(ctx, JOB_HANDLERS);
  ctx.live = new LiveHub(ctx);
  ctx.metrics = createMetrics(ctx);
  return ctx;
}

/** A Fastify app that is not yet listening. `app.close()` finishes what has begun. */
export async function createServer(settings, options = {}) {
  const app = Fastify({
    logger: loggerOptions(settings, options.logger),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30 * SECOND,
    frameworkErrors: answerError,
  });
  const ctx = await createContext(app, settings, options);
  app.decorate('ctx', ctx);

  app.addHook('onReady', async () => {
    await schedulePruning(ctx);
    await ctx.live.start();
    ctx.jobs.start();
  });
  app.addHook('onClose', async () => {
    await ctx.jobs.stop(() => Promise.all([ctx.dispatch.close(), ctx.provider?.close()]));
    await ctx.live.stop();
    await Promise.all([ctx.db.close(), ctx.router.close()]);
  });
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-server-time', ctx.now());
    // Only connections that are idle when closing starts are ended for us.
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onResponse', endRefusedUpgrade);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => refuse('not_found'));

  app.register(api, { ctx });
  app.register(pages, { ctx, webRoot: options.webRoot });
  return app;
}
