import { ensureTownSettings, readStorageSettings } from '../../server/index.js';
import { importTown } from '../../town/index.js';

export default async function importCommand(file, { name, area }) {
  const { dataDir } = readStorageSettings(process.env);
  await importTown({ file, name, areaFile: area, dataDir, onProgress: console.log });
  await ensureTownSettings(dataDir);
  console.log(`${name} is ready in ${dataDir}.`);
  console.log(
    "Set the tariffs and the dispatcher's phone in town.json there, then (re)start serve.",
  );
}
