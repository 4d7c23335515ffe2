import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { at, OFF_ROAD } from '../../rules/testing/world.js';
import { ok, refused, TRIP } from '../testing/rider.js';
import { scratchFolder, startServer } from '../testing/startServer.js';

const METRICS_TOKEN = 'm'.repeat(32);
const BUNDLE = `/js/index-${'a1'.repeat(16)}.js`;
const webRoot = scratchFolder();
mkdirSync(join(webRoot, 'js'));
for (const name of ['index.html', BUNDLE, `${BUNDLE}.br`]) writeFileSync(join(webRoot, name), name);
const server = await startServer({ METRICS_TOKEN }, { webRoot });
const rider = await server.signIn();

const PUBLIC = /^\/health$|^\/v1\/(town$|tiles\/|auth\/|dispatch\/events$|payments\/events$)/;
const { paths } = ok(await server.call('GET', '/v1/openapi.json'));
const riderRoutes = Object.entries(paths)
  .filter(([path]) => !PUBLIC.test(path))
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]));

test('every rider route refuses a missing token, and a price lock in its place', async () => {
  const { priceLock } = await rider.quote();
  assert.ok(riderRoutes.length > 20);
  for (const [method, path] of [...riderRoutes, ['GET', '/v1/live']]) {
    for (const headers of [{}, { authorization: `Bearer ${priceLock}` }]) {
      refused(
        await server.call(method, path.replace('{id}', 'any'), undefined, headers),
        'unauthorized',
      );
    }
  }
});

test("no route shows or changes another rider's things", async () => {
  const owned = {
    orders: await rider.order({}, 'arriving'),
    templates: ok(await rider.call('POST', '/v1/templates', { ...TRIP, name: 'Work' })),
    cards: await rider.addCard(),
  };
  const stranger = await server.signIn();
  const body = { version: owned.orders.version, stars: 1, name: 'Mine', isDefault: true };
  for (const [method, path] of riderRoutes.filter(([, route]) => route.includes('{id}'))) {
    for (const id of [owned[path.split('/')[2]].id, 'a%00b']) {
      refused(
        await stranger.call(method, path.replace('{id}', id), method === 'GET' ? undefined : body),
        'not_found',
      );
    }
  }
  for (const kind of Object.keys(owned))
    assert.deepEqual((await stranger.get(`/v1/${kind}`))[kind], []);
  refused(await stranger.submit({ paymentMethod: 'card', cardId: owned.cards.id }), 'no_card');
  assert.deepEqual(await rider.reload(owned.orders), owned.orders);
});

test('a template is saved, changed field by field and deleted', async () => {
  const owner = await server.signIn();
  const save = (name) =>
    owner.call('POST', '/v1/templates', { ...TRIP, name, wishes: { childSeat: true } });
  assert.equal(refused(await save('😀'.repeat(31)), 'invalid').field, 'name');
  const saved = ok(await save('😀'.repeat(30)));
  const path = `/v1/templates/${saved.id}`;
  ok(await owner.call('PATCH', path, { pickup: null, wishes: { comment: 'к 9' } }));
  assert.deepEqual((await owner.get('/v1/templates')).templates, [
    { ...saved, pickup: null, wishes: { ...saved.wishes, comment: 'к 9' } },
  ]);
  ok(await owner.call('DELETE', path));
  refused(await owner.call('DELETE', path), 'not_found');
});

test('places say whether they are in town, and a pickup stays where the rider stands', async () => {
  const reverse = ({ lat, lon }) => rider.get(`/v1/places/reverse?lat=${lat}&lon=${lon}`);
  assert.deepEqual(await reverse(at(2)), {
    ...at(2),
    label: at(1).label,
    detail: 'Testville',
    kind: 'house',
    inArea: true,
  });
  const { label, kind, inArea } = await reverse(OFF_ROAD);
  assert.deepEqual([label, kind, inArea], ['57.00000, 28.90000', 'point', false]);
  assert.equal((await rider.get('/v1/places/search?q=a&lat=&lon=')).results[0].inArea, true);
  assert.equal(
    refused(await rider.call('GET', '/v1/places/reverse?lat=&lon=28'), 'invalid').field,
    'lat',
  );
  assert.equal((await rider.get('/v1/town?area=false')).area, undefined);
});

test('tiles and bundles are cached for long, and pages carry security headers', async () => {
  const get = (url, headers) => server.call('GET', url, undefined, headers);
  const [tile, bundle, page] = [
    await get('/v1/tiles/14/1/2.mvt?v=one'),
    await get(BUNDLE, { 'accept-encoding': 'br' }),
    await get('/'),
  ];
  assert.deepEqual(
    [tile.headers['content-encoding'], bundle.headers['content-encoding']],
    ['gzip', 'br'],
  );
  for (const { headers } of [tile, bundle]) assert.match(headers['cache-control'], /immutable/);
  assert.equal((await get('/v1/tiles/3/1/2.mvt')).status, 204);
  assert.deepEqual([page.body, page.headers['cache-control']], ['index.html', 'no-cache']);
  assert.doesNotMatch(page.headers['content-security-policy'], /upgrade-insecure/);
  assert.match(
    (await get('/v1/cards/done')).headers['content-security-policy'],
    /frame-ancestors 'self'/,
  );
  const missing = await get('/v1/nothing');
  refused(missing, 'not_found');
  assert.ok(Number(missing.headers['x-server-time']) > 0);
  refused(await get('/v1/orders/%zz'), 'invalid');
});

test('metrics need their token', async () => {
  await rider.order({}, 'arrived');
  refused(await rider.call('GET', '/metrics'), 'unauthorized');
  const text = ok(
    await server.call('GET', '/metrics', undefined, { authorization: `Bearer ${METRICS_TOKEN}` }),
  );
  assert.match(text, /taxi_active_orders\{status="arrived"\} 1/);
  assert.match(text, /taxi_time_to_car_seconds_count [1-9]/);
});
