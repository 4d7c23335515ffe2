import { join } from 'node:path';
import { ensureTownSettings, readStorageSettings } from '../../server/index.js';
import { importTown } from '../../town/index.js';

export default async function importCommand(file, { name, area }) {
  const { dataDir } = readStorageSettings(process.env);
  await importTown({ file, name, areaFile: area, dataDir, onProgress: console.log });
  await ensureTownSettings(dataDir);
  console.log(`Set the tariffs and the dispatcher's phone in ${join(dataDir, 'town.json')},`);
  console.log('then start or restart `city-taxi serve`.');
}
