import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DEMO_TOWN_NAME, writeDemoTown } from '../../sandbox/index.js';
import { townFile } from '../../town/store.js';
import { scratchFolder } from '../../town/testing/scratchFolder.js';
import { prepareTown } from './prepareTown.js';

test('a town is imported again only when its extract has changed or its file is damaged', async () => {
  const dataDir = scratchFolder();
  const source = { osm: join(scratchFolder(), 'town.osm'), name: DEMO_TOWN_NAME };
  async function isImported() {
    const progress = [];
    await prepareTown(source, dataDir, (text) => progress.push(text));
    return progress.length > 0;
  }
  await writeDemoTown(source.osm, { houses: 1500 });
  assert.deepEqual([await isImported(), await isImported()], [true, false]);
  await writeDemoTown(source.osm, { houses: 1600 });
  assert.equal(await isImported(), true);
  writeFileSync(townFile(dataDir), 'damaged');
  assert.equal(await isImported(), true);

  const withLostArea = { ...source, area: join(dataDir, 'lost.geojson') };
  await assert.rejects(prepareTown(withLostArea, dataDir, Boolean), /lost\.geojson/);
});
