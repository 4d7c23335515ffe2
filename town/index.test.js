import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { importTown, openTown } from './index.js';
import { FORMAT_VERSION, townFile } from './store.js';
import { assertRefused, fileWith } from './testing/files.js';
import { assertAbout, sketchRoads } from './testing/roads.js';
import { scratchFolder } from './testing/scratchFolder.js';
import { at, positionAt, spotOf, square, TOWN_NAME } from './testing/sketch.js';

const STREET_NAME = 'улица Мира';

async function saveTownMap(roadLine = '-2000,0 0,0 2000,0') {
  const sketch = sketchRoads();
  sketch.boundary(3000);
  if (roadLine) sketch.road(roadLine, { name: STREET_NAME });
  [-1900, 1100, 1150, 1200].forEach((x, index) => {
    const address = { 'addr:street': STREET_NAME, 'addr:housenumber': index + 1 };
    sketch.box([x, 30], 10, { building: 'yes', ...address });
  });
  return sketch.save();
}

async function importInto(dataDir, options) {
  return importTown({ file: await saveTownMap(), name: TOWN_NAME, dataDir, ...options });
}

function areaAround(spot, half, arrange = (position) => position) {
  const ring = square(spot, half).map((corner) => arrange(positionAt(...corner)));
  return fileWith(JSON.stringify({ type: 'Polygon', coordinates: [ring] }));
}

test('an imported town opens, finds houses and routes between them', async () => {
  const dataDir = join(scratchFolder(), 'new', 'data');
  const steps = [];
  const summary = await importInto(dataDir, { onProgress: (text) => steps.push(text) });
  assert.match(steps[0], /^Reading /);
  assert.match(steps.at(-1), /service area: 36 km², from relation.1\n[^]*road km: 4\n/);
  assert.deepEqual([summary.name, summary.areaKm2, summary.counts.roadKm], [TOWN_NAME, 36, 4]);

  const town = await openTown(dataDir);
  assert.equal(town.name, TOWN_NAME);
  assert.deepEqual([town.contains(at(2900, 0)), town.contains(at(3100, 0))], [true, false]);
  assertAbout(spotOf(town.center)[0], 1150, 15);
  const [house] = town.search('мира 1');
  assert.equal(town.reverse(house).label, `${STREET_NAME}, 1`);
  assertAbout(town.route([house, at(0, 0)]).distanceM, 1900, 15);

  const router = town.startRouter();
  const trips = [
    [house, at(0, 0)],
    [at(500, 0), house, at(0, 0)],
    [house, at(0, 9000)],
  ];
  assert.deepEqual(await Promise.all(trips.map(router.route)), trips.map(town.route));
  await router.close();
});

test("an area file takes the boundary's place", async () => {
  const dataDir = scratchFolder();
  await importInto(dataDir, { name: 'г. Новый', areaFile: areaAround([1000, 0], 500) });
  const town = await openTown(dataDir);
  assert.equal(town.name, 'Новый');
  assert.deepEqual([town.contains(at(1000, 0)), town.contains(at(0, 0))], [true, false]);
  assertAbout(town.route([at(1000, 0), at(-1000, 0)]).distanceM, 2000);
});

test('a new import changes the version and leaves other files alone', async () => {
  const dataDir = scratchFolder();
  await writeFile(join(dataDir, 'town.json'), '{"kept":true}');
  await importInto(dataDir);
  const before = await openTown(dataDir);
  await importInto(dataDir);
  assert.notEqual((await openTown(dataDir)).version, before.version);
  assert.deepEqual((await readdir(dataDir)).sort(), ['town.bin', 'town.json']);
  assert.equal(await readFile(join(dataDir, 'town.json'), 'utf8'), '{"kept":true}');
});

describe('the old town stays whole after', async () => {
  const swapped = areaAround([0, 0], 3000, (position) => position.toReversed());
  for (const [what, [options, message]] of Object.entries({
    'a broken extract': [{ file: fileWith('<osm><node') }, /cut short/],
    'an extract with no roads': [{ file: await saveTownMap(null) }, /no road network/],
    'roads far from the houses': [{ file: await saveTownMap('0,9000 90,9000') }, /not reach/],
    'a wrong name': [{ name: 'Тверь' }, /no boundary named/],
    'an area with no name': [{ name: ' ', areaFile: areaAround([0, 0], 500) }, /--name/],
    'a missing area file': [{ areaFile: join(scratchFolder(), 'none') }, /no such file/],
    'an area elsewhere': [{ areaFile: areaAround([90_000, 0], 500) }, /no houses or roads/],
    'an area with latitude first': [{ areaFile: swapped }, /swapped/],
  })) {
    test(what, async () => {
      const dataDir = scratchFolder();
      await importInto(dataDir);
      const { version } = await openTown(dataDir);
      await assertRefused(importInto(dataDir, options), message);
      assert.equal((await openTown(dataDir)).version, version);
    });
  }
});

test('a failed save is reported and leaves no draft behind', async () => {
  const dataDir = scratchFolder();
  await mkdir(townFile(dataDir));
  await assertRefused(importInto(dataDir), /Cannot save the town/);
  assert.deepEqual(await readdir(dataDir), ['town.bin']);
});

describe('opening refuses', () => {
  test('a folder with no town', () => assertRefused(openTown(scratchFolder()), /Import one first/));

  for (const [what, [spoil, message]] of Object.entries({
    'a file of another kind': [() => 'hello', /not a town file/],
    'another format': [(bytes) => bytes.fill(FORMAT_VERSION + 1, 12, 13), /has format \d+/],
    'a cut-short file': [(bytes) => bytes.subarray(0, -1), /damaged/],
  })) {
    test(what, async () => {
      const dataDir = scratchFolder();
      const { file } = await importInto(dataDir);
      await writeFile(file, spoil(await readFile(file)));
      await assertRefused(openTown(dataDir), message, /Import the town again/);
    });
  }
});
