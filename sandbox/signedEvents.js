// Both ends of the signed protocol, as an outside system would write them.
import { randomBytes, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';

const REMEMBERED_EVENTS = 5000;
const ANSWER_LIMIT_MS = 10_000;

export const newSecret = () => `whsec_${randomBytes(24).toString('base64')}`;

/** Gives `send(type, data, { id? })`, which resolves to `{ ok, status, body }`. */
export function createSender(url, secret) {
  const webhook = new Webhook(secret);
  return async (type, data, { id = randomUUID() } = {}) => {
    const [body, now] = [JSON.stringify({ type, data }), new Date()];
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': webhook.sign(id, now, body),
    };
    const signal = AbortSignal.timeout(ANSWER_LIMIT_MS);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    const answer = await response.text();
    return { ok: response.ok, status: response.status, body: answer ? JSON.parse(answer) : null };
  };
}

/**
 * An app, not yet listening, that answers signed events at /events with `handlers[type](data)`.
 * `received` lists them as `{ id, type, data, answer }`; a repeated id gets its first answer again.
 */
export function createReceiver(secret, handlers) {
  const webhook = new Webhook(secret);
  const received = [];
  const app = Fastify({ forceCloseConnections: true });

  function answer(id, { type, data }) {
    const earlier = received.find((event) => event.id === id);
    if (earlier) return earlier.answer;
    received.push({ id, type, data, answer: handlers[type]?.(data) ?? {} });
    if (received.length > REMEMBERED_EVENTS) received.shift();
    return received.at(-1).answer;
  }

  app.register(async (scope) => {
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, async (_, raw) => raw);
    scope.post('/events', async ({ body, headers }, reply) => {
      let event;
      try {
        event = webhook.verify(body, headers);
      } catch {
        return reply.code(401).send({ error: { code: 'unauthorized', message: 'Bad signature' } });
      }
      return answer(headers['webhook-id'], event);
    });
  });
  return { app, received };
}
