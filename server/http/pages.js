import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { cardFormDonePage } from '../payments/formDonePage.js';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

function securityHeaders({ settings: { publicUrl, payments }, demo }) {
  const secure = publicUrl.startsWith('https:');
  const provider = payments && new URL(payments.url);
  // The demo's form may be opened by any address that the machine has.
  const cardForm = demo
    ? ['http:']
    : provider
      ? [`${provider.protocol}//${provider.hostname}:*`]
      : [];
  return {
    strictTransportSecurity: secure && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'", 'data:'],
        frameSrc: ["'self'", 'https:', ...cardForm],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  };
}

/** What a browser shows: the built web app, when it is there, and the end of the card form. */
export async function pages(app, { ctx, webRoot }) {
  await app.register(helmet, securityHeaders(ctx));
  cardFormDonePage(app);
  if (!webRoot || !existsSync(join(webRoot, 'index.html'))) return;
  await app.register(fastifyStatic, {
    root: resolve(webRoot),
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
