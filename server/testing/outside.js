import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';

export const newSecret = () => `whsec_${randomBytes(24).toString('base64')}`;

/** Waits for `probe` to give something. The limit only ends a test that would hang. */
export async function until(probe) {
  for (const end = Date.now() + 30_000; Date.now() < end; await sleep(10)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`Never happened: ${probe}`);
}

export function signedHeaders(secret, body, id = randomUUID()) {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

const USUAL = {
  'form.create': { url: 'https://cards.test/form' },
  'charge.create': { status: 'paid' },
};

/** Plays dispatch and the card provider. `answers[type]` may give a `[status, body]` of its own. */
export async function startOutside() {
  const secrets = { dispatch: newSecret(), payments: newSecret() };
  const received = [];
  const answers = {};
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const { type, data } = new Webhook(secrets[request.url.slice(1)]).verify(body, request.headers);
    received.push({ type, ...data, webhookId: request.headers['webhook-id'] });
    const [status, answer = {}] = (await answers[type]?.(data)) ?? [200, USUAL[type]];
    response.writeHead(status).end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const all = (type, fits = () => true) =>
    received.filter((event) => event.type === type && fits(event));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    secrets,
    answers,
    all,
    next: (type, fits) => until(() => all(type, fits).at(-1)),
    close: () => server.close().closeAllConnections(),
  };
}
