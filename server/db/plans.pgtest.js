import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';

import { leaseJobs } from '../jobs/queries.js';
import { readHistory } from '../orders/queries.js';
import { startCluster } from '../testing/postgresCluster.js';
import { openPostgres } from './postgres.js';
import { statement } from './statement.js';

const raw = (text) => statement((db) => ({ compile: () => sql.raw(text).compile(db) }));

const addOrders = (prefix, count, userId) =>
  raw(`insert into orders (id, "userId", status, version, data)
    select '${prefix}' || n, ${userId}, 'completed', 1, '{}' from generate_series(1, ${count}) n`);

const addPositions = raw(`insert into positions ("orderId", "orderVersion", lat, lon, heading, at)
  select id, 1, 0, 0, 0, 0 from orders where seq <= 100`);

const rowsRead = raw(`select sum(idx_tup_fetch + seq_tup_read)::int8 as count
  from pg_stat_xact_user_tables where relname in ('orders', 'positions')`);

const addJobs = (prefix, count) =>
  raw(`insert into jobs (id, type, payload, attempts, "runAt", "expiresAt")
    select '${prefix}' || lpad(n::text, 3, '0'), 'send', '{}', 0, n, 0
    from generate_series(1, ${count}) n`);

const cluster = await startCluster();

async function inNewDatabase(name, work) {
  const db = await openPostgres({ databaseUrl: await cluster.newDatabase(name) }, console);
  await db.transaction(work).finally(() => db.close());
}

test('a page of History reads only its own rows, also for a rider far above the average', () =>
  inNewDatabase('history', async (tx) => {
    tx.run(addOrders('usual-', 20_000, `'rider-' || n % 2000`));
    tx.run(addPositions);
    tx.run(raw('analyze'));
    tx.run(addOrders('daily-', 3000, `'daily'`));
    const before = await tx.get(rowsRead);
    const { orders } = await readHistory(tx, { userId: 'daily' });
    const after = await tx.get(rowsRead);
    assert.equal(orders.length, 30);
    assert.equal(after.count - before.count, 31);
  }));

test('a lease keeps to its limit when a rush follows a nearly empty queue', () =>
  inNewDatabase('rush', async (tx) => {
    tx.run(addJobs('quiet-', 1));
    tx.run(raw('analyze'));
    tx.run(addJobs('rush-', 20));
    const leased = await tx.all(leaseJobs, { type: 'send', now: 100, until: 200, limit: 5 });
    assert.equal(leased.length, 5);
  }));
