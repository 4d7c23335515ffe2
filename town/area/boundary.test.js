import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused } from '../testing/files.js';
import { spots } from '../testing/roads.js';
import { createSketch } from '../testing/sketch.js';
import { findBoundary } from './boundary.js';

async function find(name, draw) {
  const sketch = createSketch();
  sketch.node([0, 0], { place: 'city', name: 'Орёл-Заречный' });
  sketch.box([0, 0], 20, { building: 'train_station', name: 'Орёл-Заречный' });
  draw(sketch);
  return findBoundary(await sketch.extract(), name);
}

const named = (name, tags) => (sketch) => sketch.boundary(1000, { name, ...tags });
const town = named('Орёл-Заречный', { 'name:en': 'Oryol' });

describe('finds the boundary, and the name as the map has it, from', () => {
  for (const typed of [
    'Орёл-Заречный',
    ' орел  заречный ',
    'Орёл-Заречный'.normalize('NFD'),
    'г. Орёл — Заречный',
    'город «Орёл-Заречный»',
    'ORYOL',
    'relation/1',
  ]) {
    test(typed, async () => {
      const { name, source } = await find(typed, town);
      assert.deepEqual([name, source], ['Орёл-Заречный', 'relation/1']);
    });
  }
});

test("finds a municipality by its town's name", async () =>
  assert.equal((await find('Городец', named('городской округ Городец'))).name, 'Городец'));

test('prefers the exact name, on a place drawn as one way too', async () => {
  const { source } = await find('Луга', (sketch) => {
    named('городской округ Луга')(sketch);
    sketch.box([0, 0], 500, { place: 'town', name: 'Луга' });
  });
  assert.match(source, /^way\//);
});

test('takes one outline mapped twice as one', async () => {
  const { polygons } = await find('Луга', (sketch) => {
    named('Луга')(sketch);
    sketch.box([0, 0], 1000, { place: 'town', name: 'Луга' });
  });
  assert.equal(polygons.length, 1);
});

test('lists namesakes with their ids and sizes', () =>
  assertRefused(
    find('Луга', (sketch) => [1000, 500].map((half) => sketch.boundary(half, { name: 'Луга' }))),
    /Several boundaries/,
    /Луга \(relation\/1, 4\.0 km²\)\n {2}Луга \(relation\/2, 1\.0 km²\)/,
  ));

test('lists what there is for a wrong or missing name', async () => {
  await assertRefused(find('Тверь', town), /no boundary named «Тверь»/, /Заречный \(relation/);
  await assertRefused(find(undefined, town), /no name/, /Заречный \(relation/);
});

describe('does not take an exclave for a town whose outline', () => {
  for (const [fault, drawOutline] of Object.entries({
    'lacks a way': () => ({ type: 'way', ref: 999 }),
    'does not close': (sketch) => sketch.way(spots('100,100 900,100 900,900')),
    'lacks a node'(sketch) {
      const outline = sketch.box([0, 0], 1000);
      sketch.cutOff([1000, 1000]);
      return outline;
    },
  })) {
    const draw = (sketch) => {
      const members = [sketch.box([3000, 0], 100), drawOutline(sketch)];
      sketch.relation(members, { boundary: 'administrative', name: 'Луга' });
    };
    test(fault, () => assertRefused(find('Луга', draw), /cut off or broken/, /--area/));
  }
});
