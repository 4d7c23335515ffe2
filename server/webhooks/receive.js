import { Webhook } from 'standardwebhooks';
import { columns, statement } from '../db/statement.js';
import { Refusal } from '../Refusal.js';
import { digest } from '../secrets.js';
import { DAY } from '../time.js';

const REMEMBERED_MS = 7 * DAY;

const rememberEvent = statement((db, p) =>
  db
    .insertInto('receivedEvents')
    .values(columns(p, ['key', 'expiresAt']))
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('key'),
);

/** Makes a scope take only bodies signed with `secret`, and gives each request an `eventKey`. */
export function requireSignature(scope, source, secret) {
  const verifier = secret && new Webhook(secret);
  scope.decorateRequest('eventKey', '');
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);
  scope.addHook('preValidation', async (request) => {
    const { body, headers } = request;
    try {
      verifier.verify(body, headers, { jsonParse: false });
    } catch {
      throw new Refusal('unauthorized');
    }
    try {
      request.body = JSON.parse(new TextDecoder().decode(body));
    } catch {
      throw new Refusal('invalid', { field: 'body', message: 'The body is not JSON.' });
    }
    request.eventKey = digest(`${source} ${headers['webhook-id']}`);
  });
}

/** False for an event that has been applied. A transaction that is undone forgets the event too. */
export async function isNewEvent(ctx, tx, key, rememberedMs = REMEMBERED_MS) {
  return Boolean(await tx.get(rememberEvent, { key, expiresAt: ctx.now() + rememberedMs }));
}
