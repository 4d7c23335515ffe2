import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../town/testing/scratchFolder.js';
import { openGeneratedTown } from '../testing/generatedTown.js';
import { createTraffic } from './traffic.js';

const town = await openGeneratedTown({ houses: 1500 });

test('a ride outlives a stale acceptance, a lost reply and a restart', async (t) => {
  const places = { pickup: town.center, stops: [], destination: town.search('вокзал')[0] };
  const price = { tariff: 'economy', fare: 200, estimate: 200, wishes: {} };
  const first = { id: '0a1b2c3d', version: 1, status: 'searching', ...places, ...price };
  let order = { ...first, version: 2 };
  const log = [];
  const waiters = {};
  const reached = (status) => new Promise((resolve) => (waiters[status] = resolve));

  async function send(type, { version, status = 'assigned', driver = order.driver }) {
    if (type === 'driver.position') return { ok: true };
    log.push(version === order.version ? status : `stale ${status}`);
    if (version !== order.version) return { ok: false, status: 409, body: { error: { order } } };
    order = { ...order, status, driver, version: version + 1 };
    waiters[status]?.();
    if (status === 'arriving') throw new Error('The reply was lost.');
    return { ok: true, status: 200, body: { order } };
  }

  const options = { send, town, speed: 1000, stateFile: join(scratchFolder(), 'dispatch.json') };
  const before = createTraffic(options);
  t.after(before.stop);
  before.takeOrder({ order: first });
  before.start();
  await reached('in_trip');
  await before.stop();

  const after = createTraffic(options);
  t.after(after.stop);
  after.takeOrder({ order: first });
  after.start();
  await reached('completed');
  const steps = 'stale assigned, assigned, arriving, stale arriving, arrived, in_trip, completed';
  assert.equal(log.join(', '), steps);
});
