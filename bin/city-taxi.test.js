import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { DEMO_TOWN_NAME, newSecret, writeDemoTown } from '../sandbox/index.js';
import { scratchFolder } from '../town/testing/scratchFolder.js';
import { findPort } from './listening.js';
import { runCommand, startCommand } from './testing/command.js';
import { signIn } from './testing/rider.js';

const HOST = '127.0.0.1';
// Windows has no SIGTERM: there `kill` ends a process at once, with no exit code.
const STOPPED = process.platform === 'win32' ? null : 0;

const extract = join(scratchFolder(), 'town.osm');
await writeDemoTown(extract, { houses: 1500 });
const importInto = (DATA_DIR) =>
  runCommand(['import', extract, '--name', DEMO_TOWN_NAME], { DATA_DIR });

const production = {
  DATA_DIR: scratchFolder(),
  PORT: 0,
  TOKEN_SECRET: 's'.repeat(32),
  DISPATCH_URL: `http://${HOST}:${await findPort({ host: HOST, port: 0 })}`,
  DISPATCH_SECRET: newSecret(),
};
const imported = await importInto(production.DATA_DIR);

async function assertRefused(args, env, ...causes) {
  const { code, output } = await runCommand(args, { DATA_DIR: scratchFolder(), PORT: 0, ...env });
  assert.equal(code, 1, output);
  for (const cause of causes) assert.match(output, cause);
  assert.doesNotMatch(output, /\n\s+at /);
}

function start(t, args, env) {
  const command = startCommand(args, env);
  t.after(() => command.stop('SIGKILL'));
  return command;
}

test('import writes town.json once and keeps what the firm has changed in it', async () => {
  assert.equal(imported.code, 0, imported.output);
  const file = join(production.DATA_DIR, 'town.json');
  const edited = `${readFileSync(file, 'utf8')}\n\n`;
  writeFileSync(file, edited);
  await importInto(production.DATA_DIR);
  assert.equal(readFileSync(file, 'utf8'), edited);
});

test('serve answers without demo routes, can be backed up, and stops on SIGTERM', async (t) => {
  const serve = start(t, ['serve'], production);
  const url = await serve.address();
  assert.equal((await (await fetch(`${url}/v1/town`)).json()).demo, false);
  assert.equal((await fetch(`${url}/demo/place`)).status, 404);
  const copy = join(scratchFolder(), 'copy.sqlite');
  await runCommand(['backup', copy], { DATA_DIR: production.DATA_DIR });
  assert.ok(existsSync(copy));
  assert.equal((await serve.stop()).code, STOPPED);
});

test('serve names everything that is missing at once', () =>
  assertRefused(['serve'], {}, /no town/, /TOKEN_SECRET/, /DISPATCH_URL/, /DISPATCH_SECRET/));

test('a port in use gets one message', async (t) => {
  const occupant = createServer().listen(0, HOST);
  t.after(() => occupant.close());
  await once(occupant, 'listening');
  const env = { ...production, PORT: occupant.address().port };
  for (const command of ['serve', 'demo'])
    await assertRefused([command], env, /Port \d+ is in use/);
});

test('a missing or broken extract gets one message', async () => {
  const broken = join(scratchFolder(), 'broken.osm.pbf');
  writeFileSync(broken, 'not a map');
  await assertRefused(['import', broken, '--name', 'Псков'], {}, /broken\.osm\.pbf/);
  await assertRefused(['demo', '--osm', `${broken}.gone`, '--name', 'Псков'], {}, /\.gone/);
});

test("the demo's wrong flags and settings are named together", () =>
  assertRefused(
    ['demo', '--osm', extract],
    { PORT: 'x', DEMO_SPEED: 0 },
    /--name/,
    /PORT/,
    /SPEED/,
  ));

test('the demo leaves production alone, and resumes its trips and sessions after a crash', async (t) => {
  const PORT = await findPort({ host: HOST, port: 0 });
  const DATABASE_URL = production.DISPATCH_URL.replace('http', 'postgres');
  const env = { ...production, DATA_DIR: scratchFolder(), DATABASE_URL, PORT, DEMO_SPEED: 50 };
  const first = start(t, ['demo'], env);
  const rider = await signIn(await first.address());
  const order = await rider.waitFor(await rider.order(), { status: 'in_trip' });
  assert.match((await first.stop('SIGKILL')).output, /Building/);

  const second = start(t, ['demo'], env);
  await second.address();
  const { driver } = await rider.waitFor(order, { status: 'completed' });
  assert.equal(driver.plate, order.driver.plate);
  const { code, output } = await second.stop();
  assert.equal(code, STOPPED);
  assert.doesNotMatch(output, /Building|"level"/);
  assert.deepEqual(readdirSync(env.DATA_DIR), ['demo']);
});
