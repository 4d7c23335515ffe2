import { Webhook } from 'standardwebhooks';
import { Pool } from 'undici';
import { SECOND } from '../time.js';

const POOL = {
  connect: { timeout: 3 * SECOND },
  headersTimeout: 8 * SECOND,
  bodyTimeout: 2 * SECOND,
  maxResponseSize: 1024 * 1024,
};

/** Posts signed events to one outside system. */
export class WebhookSender {
  constructor({ url, secret }) {
    const { origin, pathname, search } = new URL(url);
    this.path = pathname + search;
    this.pool = new Pool(origin, POOL);
    this.signer = new Webhook(secret);
  }

  /** `payload` is the event's data as JSON text. Gives the text of a 2xx answer, else throws. */
  async send({ id, type, payload }) {
    const body = Buffer.from(`{"type":"${type}","data":${payload}}`);
    const sentAt = new Date();
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt / SECOND)),
      'webhook-signature': this.signer.sign(id, sentAt, body),
    };
    const answer = await this.pool.request({ method: 'POST', path: this.path, headers, body });
    const text = await answer.body.text();
    if (answer.statusCode >= 300) throw new Error(`${type} was answered ${answer.statusCode}`);
    return text;
  }

  /** The JSON answer, as `schema` reads it. */
  async ask(event, schema) {
    const text = await this.send(event);
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      // The parser's own message would copy the answer into the log.
      throw new Error(`${event.type} got an answer that the protocol does not have`);
    }
  }

  close() {
    return this.pool.destroy();
  }
}
