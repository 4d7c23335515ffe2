import { insertInto, statement } from '../db/statement.js';
import { refuse } from '../Refusal.js';
import { digest } from '../secrets.js';
import { DAY } from '../time.js';

const KEPT_MS = 7 * DAY;

const insertKey = insertInto('requestKeys', [
  'userId',
  'key',
  'fingerprint',
  'response',
  'expiresAt',
]);
const keyOfUser = statement((db, p) =>
  db
    .selectFrom('requestKeys')
    .select(['fingerprint', 'response'])
    .where('userId', '=', p.userId)
    .where('key', '=', p.key),
);

export const readKey = (tx, userId, key) => tx.get(keyOfUser, { userId, key });

/**
 * Does `work` once for a key, and gives its answer as JSON text, then and for every repeat. `earlier` is
 * from `readKey`, under the rider's lock. A newer `priceLock` does not make a request another one.
 */
export async function once(
  { ctx, tx, rider },
  { key, earlier, target, body: { priceLock, ...body } },
  work,
) {
  const fingerprint = digest(JSON.stringify([target, body]));
  if (earlier) return earlier.fingerprint === fingerprint ? earlier.response : refuse('key_reused');
  const response = JSON.stringify(await work());
  tx.run(insertKey, {
    userId: rider.id,
    key,
    fingerprint,
    response,
    expiresAt: ctx.now() + KEPT_MS,
  });
  return response;
}
