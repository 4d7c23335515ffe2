import { sql } from 'kysely';
import { statement } from '../db/statement.js';
import { DAY, MINUTE } from '../time.js';

const EVERY_MS = MINUTE;
// Small batches keep each transaction too short for a rider to notice.
const BATCH = 500;

function expiredRows(table, key, column = 'expiresAt', keptMs = 0) {
  const query = statement((db, p) => {
    const oldest = db
      .selectFrom(table)
      .select(key)
      .where(column, '<', p.before)
      .limit(sql.lit(BATCH));
    return db
      .deleteFrom(table)
      .where(sql`(${sql.join(key.map(sql.ref))})`, 'in', oldest)
      .where(column, '<', p.before)
      .returning(column);
  });
  return { query, keptMs };
}

const SWEEPS = [
  expiredRows('requestKeys', ['userId', 'key']),
  expiredRows('receivedEvents', ['key']),
  expiredRows('signInCodes', ['phoneHash']),
  expiredRows('counters', ['key']),
  expiredRows('sessions', ['id']),
  expiredRows('refreshTokens', ['hash']),
  expiredRows('cardForms', ['id']),
  expiredRows('positions', ['orderId'], 'at', DAY),
];

const insertPruneJob = statement((db, p) =>
  db
    .insertInto('jobs')
    .values({ id: 'prune', type: 'prune', payload: 'null', attempts: 0, runAt: p.runAt })
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

/** One job that never finishes, shared by all servers. */
export const schedulePruning = ({ db, now }) =>
  db.transaction((tx) => tx.run(insertPruneJob, { runAt: now() + EVERY_MS }));

export async function pruneExpired({ db, now }) {
  let more = false;
  for (const { query, keptMs } of SWEEPS) {
    const removed = await db.transaction((tx) => tx.all(query, { before: now() - keptMs }), {
      durable: false,
    });
    more ||= removed.length >= BATCH;
  }
  return { runAt: now() + (more ? 0 : EVERY_MS) };
}
