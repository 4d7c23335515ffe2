import { openAddresses } from './addresses/index.js';
import { polygonsContain } from './geo.js';
import { openRoutes } from './routes/openRoutes.js';
import { startRouter } from './routes/startRouter.js';
import { loadTown } from './store.js';
import { openTiles } from './tiles/index.js';

export { TownError } from './TownError.js';

/**
 * Builds a town from { file, name, areaFile?, dataDir, onProgress? } and gives a summary.
 * The importer loads on demand, so that a server never pays for its parsers.
 */
export async function importTown(options) {
  const importer = await import('./importTown.js');
  return importer.importTown(options);
}

/** The town last imported into `dataDir`. Its functions are synchronous, but for its router's. */
export async function openTown(dataDir) {
  const { data, version } = await loadTown(dataDir);
  const { outline, center } = data;
  const { search, reverse } = openAddresses(data.addresses, outline);
  const { route } = openRoutes(data.routes, outline);
  const { tile } = openTiles(data.tiles);
  const contains = (point) => polygonsContain(outline.area.coordinates, point);
  return {
    ...outline,
    center,
    version,
    contains,
    search,
    reverse,
    route,
    tile,
    startRouter: () => startRouter(data.routes, outline),
  };
}
