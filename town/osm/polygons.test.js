import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { polygonsAreaM2, polygonsContain } from '../geo.js';
import { assertAbout, spots } from '../testing/roads.js';
import { at, createSketch, positionAt, square } from '../testing/sketch.js';
import { assemblePolygons } from './polygons.js';

test('pieces of an outline join in any order and direction', () => {
  const ring = spots('0,0 50,0 100,0 100,50 100,100 50,100 0,100 0,50 0,0');
  const pieces = ring.slice(1).map((end, i) => [ring[i], end].map((spot) => positionAt(...spot)));
  const shuffled = fc.shuffledSubarray(pieces, { minLength: pieces.length });
  const property = fc.property(shuffled, fc.nat(255), (lines, flips) => {
    const turned = lines.map((line, i) => ((flips >> i) & 1 ? line.toReversed() : line));
    const polygons = assemblePolygons(turned, [], false);
    assert.equal(polygons.flat(2).length, ring.length);
    assertAbout(polygonsAreaM2(polygons), 10_000);
  });
  fc.assert(property, { seed: 7 });
});

test('each hole goes to the ring just around it', async () => {
  const sketch = createSketch();
  const ring = (half, role) => ({ ...sketch.box([0, 0], half), role });
  const rings = [ring(400, 'outer'), ring(300, 'inner'), ring(200, ''), ring(100, 'inner')];
  sketch.relation(rings, { type: 'multipolygon' });
  const extract = await sketch.extract();
  const polygons = extract.polygons(extract.relations[0]);
  const inside = [350, 250, 150, 50].map((x) => polygonsContain(polygons, at(x, 0)));
  assert.deepEqual(inside, [true, false, true, false]);
});

test('a cut-off outline is no polygon, unless its gaps may be closed', async () => {
  const sketch = createSketch();
  sketch.way(square([0, 0], 100));
  sketch.cutOff([100, 100]);
  const extract = await sketch.extract();
  const [way] = extract.ways;
  assert.equal(extract.lines(way).length, 2);
  assert.equal(extract.polygons(way), null);
  assertAbout(polygonsAreaM2(extract.polygons(way, { closeGaps: true })), 20_000, 10);
});
