import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { join } from 'node:path';
import { backupDatabase } from '../index.js';
import { ok, refused } from '../testing/rider.js';
import { createSite, startOn, startServer } from '../testing/startServer.js';
import { sqliteFile } from './sqlite.js';
import { statement } from './statement.js';

const ON_SQLITE = { DATABASE_URL: '', MAX_ACTIVE_ORDERS: 10_000 };
const idsOf = (rows) => rows.map(({ id }) => id).sort();

test('a second server on one file is refused', async () => {
  const { site } = await startServer(ON_SQLITE);
  await assert.rejects(startOn(site), { expose: true, message: /Another server is already using/ });
});

test('a full disk is an error, never a false success, and the server recovers', async () => {
  const server = await startServer(ON_SQLITE);
  const rider = await server.signIn();
  const limitPages = (pages) =>
    server.app.ctx.db.transaction((tx) =>
      tx.all(
        statement((db) => ({
          compile: () => sql.raw(`pragma max_page_count = ${pages}`).compile(db),
        })),
      ),
    );
  await limitPages(100);
  const answers = [];
  for (let round = 0; round < 30; round++)
    answers.push(...(await Promise.all([1, 2, 3].map(() => rider.submit()))));
  const saved = answers.filter(({ status }) => status === 200).flatMap(({ body }) => body.orders);
  assert.ok(saved.length > 0);
  refused(
    answers.findLast(({ status }) => status !== 200),
    'unavailable',
  );
  assert.deepEqual(idsOf(await server.rows('orders')), idsOf(saved));
  await limitPages(1e6);
  ok(await rider.submit());
});

test('a backup made under writes restores to one consistent moment', async () => {
  const server = await startServer(ON_SQLITE);
  const rider = await server.signIn();
  const before = ok(await rider.submit({}, 'before'));
  const site = await createSite({ ...ON_SQLITE, TOKEN_SECRET: server.env.TOKEN_SECRET });
  let writing = true;
  const writers = [1, 2, 3].map(async () => {
    while (writing) ok(await rider.submit({ cars: 3 }));
  });
  const storage = { dataDir: server.env.DATA_DIR };
  for (let i = 0; i < 3; i++) await backupDatabase(storage, sqliteFile(site.env.DATA_DIR));
  writing = false;
  await Promise.all(writers);

  const restored = await startOn(site);
  assert.deepEqual(ok(await rider.on(restored).submit({}, 'before')), before);
  const [[user], orders] = [await restored.rows('users'), await restored.rows('orders')];
  assert.deepEqual([user.openOrders, orders.length % 3], [orders.length, 1]);
  await assert.rejects(backupDatabase(storage, sqliteFile(storage.dataDir)), /own name/);
  await assert.rejects(backupDatabase(storage, join(storage.dataDir, 'no', 'file')), /no folder/);
});
