import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { polygonsContain, toPoint } from '../geo.js';
import { at, createSketch, positionAt, spotOf, square, squareTown } from '../testing/sketch.js';
import { MAX_ZOOM, MIN_ZOOM, tileAt } from './grid.js';
import { buildTiles, openTiles } from './index.js';

/** The tiles of a sketch, after the trip through the store that real ones make. */
async function tilesOf(draw) {
  const sketch = createSketch();
  draw(sketch);
  const data = await buildTiles(await sketch.extract(), squareTown(2000));
  const { tile } = openTiles(deserialize(serialize(data)));

  function featuresAt(spot, z, layerName) {
    const { x, y } = tileAt(positionAt(...spot), z);
    const bytes = tile(z, x, y);
    const layer = bytes && new VectorTile(new PbfReader(gunzipSync(bytes))).layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
      layer.feature(i).toGeoJSON(x, y, z),
    );
  }

  return {
    tile,
    featuresAt,
    propertiesAt: (...where) => featuresAt(...where).map(({ properties }) => ({ ...properties })),
    covers: (spot, z, layerName) =>
      featuresAt(spot, z, layerName).some(({ geometry: { type, coordinates } }) =>
        polygonsContain(type === 'Polygon' ? [coordinates] : coordinates, at(...spot)),
      ),
  };
}

const ORIGIN = [0, 0];
const across = (y) => [
  [-900, y],
  [900, y],
];

test('shows main roads from afar and adds smaller ones on the way in', async () => {
  const { propertiesAt } = await tilesOf((sketch) => {
    sketch.way(across(0), { highway: 'primary' });
    sketch.way(across(2), { highway: 'residential' });
    sketch.way(across(4), { highway: 'service' });
    sketch.way(across(6), { highway: 'proposed' });
  });
  const kindsAt = (z) => propertiesAt(ORIGIN, z, 'road').map(({ kind }) => kind);
  assert.deepEqual(kindsAt(MIN_ZOOM), ['primary']);
  assert.deepEqual(kindsAt(12), ['primary', 'street']);
  assert.deepEqual(kindsAt(MAX_ZOOM), ['primary', 'street', 'service']);
});

test('marks bridges, and leaves out what runs underground', async () => {
  const { propertiesAt } = await tilesOf((sketch) => {
    sketch.way(across(0), { highway: 'primary', bridge: 'viaduct' });
    sketch.way(across(2), { highway: 'primary', bridge: 'no' });
    sketch.way(across(4), { waterway: 'stream', tunnel: 'culvert' });
    sketch.box(ORIGIN, 50, { building: 'parking', location: 'underground' });
  });
  assert.deepEqual(propertiesAt(ORIGIN, MAX_ZOOM, 'road'), [
    { kind: 'primary', bridge: true },
    { kind: 'primary' },
  ]);
  assert.deepEqual(propertiesAt(ORIGIN, MAX_ZOOM, 'waterway'), []);
  assert.deepEqual(propertiesAt(ORIGIN, MAX_ZOOM, 'building'), []);
});

test('shortens the type of a street, and never its name', async () => {
  const names = ['улица Мира', 'Набережная улица', '2-й переулок Хлебной Горки', 'constructor'];
  const { propertiesAt } = await tilesOf((sketch) =>
    names.forEach((name, y) => sketch.way(across(y), { highway: 'residential', name })),
  );
  assert.deepEqual(
    propertiesAt(ORIGIN, MAX_ZOOM, 'street').map(({ name }) => name),
    ['ул. Мира', 'Набережная ул.', '2-й пер. Хлебной Горки', 'constructor'],
  );
});

test('keeps an island dry, and a pond out of far tiles', async () => {
  const { covers } = await tilesOf((sketch) => {
    const members = [
      { ...sketch.box(ORIGIN, 600), role: 'outer' },
      { ...sketch.box(ORIGIN, 100), role: 'inner' },
    ];
    sketch.relation(members, { type: 'multipolygon', natural: 'water' });
    sketch.box([1000, 0], 20, { natural: 'water' });
  });
  for (const z of [10, MAX_ZOOM]) {
    assert.ok(covers([300, 300], z, 'water'));
    assert.ok(!covers(ORIGIN, z, 'water'));
  }
  assert.ok(covers([1000, 0], MAX_ZOOM, 'water'));
  assert.ok(!covers([1000, 0], 10, 'water'));
});

test('draws a river whose outline the extract cuts off', async () => {
  const { covers } = await tilesOf((sketch) => {
    const [first, ...rest] = square(ORIGIN, 500);
    const outline = sketch.way([first, [0, -900], ...rest]);
    sketch.cutOff([0, -900]);
    sketch.relation([{ ...outline, role: 'outer' }], { type: 'multipolygon', natural: 'water' });
  });
  assert.ok(covers(ORIGIN, 13, 'water'));
});

test('puts the number of an L-shaped house on the house, once', async () => {
  const outline = [ORIGIN, [60, 0], [60, 10], [10, 10], [10, 60], [0, 60], ORIGIN];
  const { featuresAt, covers } = await tilesOf((sketch) => {
    sketch.way(outline, { building: 'yes', 'addr:housenumber': '14А' });
    sketch.node([30, 5], { shop: 'bakery', name: 'Хлеб', 'addr:housenumber': '14А' });
  });
  const numbers = featuresAt(ORIGIN, MAX_ZOOM, 'house');
  assert.deepEqual(
    numbers.map(({ properties }) => properties.name),
    ['14А'],
  );
  assert.ok(covers(spotOf(toPoint(numbers[0].geometry.coordinates)), MAX_ZOOM, 'building'));
});

test('names districts and landmarks, by a short name where the full one is a sentence', async () => {
  const official = 'Государственное бюджетное учреждение здравоохранения «Городская больница»';
  const { propertiesAt } = await tilesOf((sketch) => {
    sketch.node(ORIGIN, { place: 'suburb', name: 'Заречье' });
    sketch.box(ORIGIN, 300, { place: 'suburb', name: 'Заречье' });
    sketch.node([1, 1], { amenity: 'hospital', name: official, short_name: 'Горбольница' });
    sketch.node([2, 2], { amenity: 'hospital', name: official });
  });
  assert.deepEqual(propertiesAt(ORIGIN, 12, 'place'), [{ kind: 'district', name: 'Заречье' }]);
  assert.deepEqual(propertiesAt(ORIGIN, MAX_ZOOM, 'landmark'), [
    { kind: 'venue', zoom: 15, name: 'Горбольница' },
  ]);
});

test('draws every building where it stands, across tile edges too', async () => {
  const metres = fc.integer({ min: -2000, max: 2000 });
  const spots = fc.sample(fc.tuple(metres, metres), { seed: 1, numRuns: 200 });
  const { covers } = await tilesOf((sketch) =>
    spots.forEach((spot) => sketch.box(spot, 15, { building: 'yes' })),
  );
  for (const [x, y] of spots) {
    for (const corner of square([x, y], 13)) {
      assert.ok(
        covers(corner, MAX_ZOOM, 'building') && covers(corner, 14, 'building'),
        `${corner}`,
      );
    }
  }
});

test('answers null for empty land, far places and addresses that are no tile', async () => {
  const { tile } = await tilesOf((sketch) => {
    sketch.box(ORIGIN, 10, { building: 'yes' });
    sketch.box([50_000, 0], 10, { building: 'yes' });
  });
  const tileOver = (spot, z) => tile(z, ...Object.values(tileAt(positionAt(...spot), z)));
  assert.ok(Buffer.isBuffer(tileOver(ORIGIN, MAX_ZOOM)));
  assert.equal(tileOver([1900, 1900], MAX_ZOOM), null);
  assert.equal(tileOver([50_000, 0], MAX_ZOOM), null);
  assert.equal(tileOver(ORIGIN, MAX_ZOOM + 1), null);
  assert.equal(tile(-1, NaN, 0.5), null);
});

test('builds a town with nothing to draw', async () => {
  const { featuresAt } = await tilesOf((sketch) => sketch.node(ORIGIN));
  assert.deepEqual(featuresAt(ORIGIN, MIN_ZOOM, 'road'), []);
});
