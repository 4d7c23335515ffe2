import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bboxContains, distanceM } from '../../town/geo.js';
import { openGeneratedTown } from '../testing/generatedTown.js';
import { generateDemoTown } from './index.js';
import { LANDMARKS } from './landmarks.js';
import { createNames } from './names.js';

const town = await openGeneratedTown();
const find = (query) => town.search(query)[0];

const addressesIn = (xml) =>
  [...xml.matchAll(/k="building".*"addr:city" v="(.*?)".* v="(.*?)".* v="(.*?)"/g)].map((match) =>
    match.slice(1).join(', '),
  );

test('the same seed gives the same town, and another seed another', () => {
  const small = (seed) => generateDemoTown({ houses: 1500, seed });
  assert.ok(small(7) === small(7));
  assert.ok(small(7) !== small(8));
});

test('a town has about the houses asked for, every landmark, and no address twice', () => {
  for (const [seed, houses] of [1500, 4500, 20_000].entries()) {
    const xml = generateDemoTown({ houses, seed });
    const addresses = addressesIn(xml);
    assert.ok(Math.abs(addresses.length / houses - 1) < 0.2, `${addresses.length} of ${houses}`);
    assert.equal(new Set(addresses).size, addresses.length);
    for (const { tags } of LANDMARKS) assert.ok(xml.includes(`"${tags.name}"`), tags.name);
  }
});

test('a town too small for its landmarks is refused', () => {
  assert.throws(() => generateDemoTown({ houses: 100 }), /1500 houses/);
});

test('names never repeat, and agree in gender with their kind of street', () => {
  const names = createNames();
  const lanes = Array.from({ length: 1000 }, names.lane);
  assert.equal(new Set(lanes).size, lanes.length);
  for (const lane of ['Тихий переулок', 'Лесной проезд', 'Советский проезд', '2-й Дачный проезд']) {
    assert.ok(lanes.includes(lane), lane);
  }
});

test('the places that the welcome text suggests are found', () => {
  assert.equal(find('вокзал').label, 'Железнодорожный вокзал');
  assert.equal(find('Пушкина 12').label, 'улица Пушкина, 12');
});

test('every landmark is in town and a short drive from the centre, both ways', () => {
  for (const { tags } of LANDMARKS) {
    const place = find(tags.name);
    assert.ok(town.contains(place), tags.name);
    const { legs } = town.route([town.center, place, town.center]);
    for (const leg of legs) assert.ok(leg.distanceM < 1000 + 2 * distanceM(town.center, place));
  }
});

test('the village is outside the service area, inside the search box, and has a road', () => {
  const house = find('Дубки Центральная 3');
  assert.equal(house.label, 'Центральная улица, 3');
  assert.equal(town.contains(house), false);
  assert.ok(bboxContains(town.bbox, house));
  assert.ok(town.route([town.center, house]).distanceM >= distanceM(town.center, house));
});
