import { join } from 'node:path';
import { importTown, openTown } from '../../town/index.js';
import { scratchFolder } from '../../town/testing/scratchFolder.js';
import { DEMO_TOWN_NAME, writeDemoTown } from '../demoTown/index.js';

export async function openGeneratedTown(options) {
  const dataDir = scratchFolder();
  const file = join(dataDir, 'town.osm');
  await writeDemoTown(file, options);
  await importTown({ file, name: DEMO_TOWN_NAME, dataDir });
  return openTown(dataDir);
}
