import { buildAddresses } from './addresses/index.js';
import { readAreaFile } from './area/areaFile.js';
import { bareName, findBoundary } from './area/boundary.js';
import { findCenter } from './area/center.js';
import { bboxOf, polygonsAreaM2 } from './geo.js';
import { readExtract } from './osm/readExtract.js';
import { buildRoutes } from './routes/buildRoutes.js';
import { openRoutes } from './routes/openRoutes.js';
import { saveTown, townFile } from './store.js';
import { buildTiles } from './tiles/index.js';
import { TownError } from './TownError.js';

export async function importTown({ file, name, areaFile, dataDir, onProgress = () => {} }) {
  const startedAt = performance.now();
  // The small file goes first, so that a mistake in it shows at once.
  const drawn = areaFile ? await readDrawnArea(areaFile, name) : null;

  onProgress(`Reading ${file}`);
  const extract = await readExtract(file);

  onProgress('Finding the service area');
  const { polygons, source, name: townName } = drawn ?? findBoundary(extract, name);
  const area = { type: 'MultiPolygon', coordinates: polygons };
  const outline = { name: townName, area, bbox: bboxOf(polygons.flat(2)) };
  const center = findCenter(extract, outline);

  onProgress('Building the road network');
  const routes = buildRoutes(extract, outline);
  if (!openRoutes(routes, outline).route([center, center])) {
    throw new TownError(
      "The extract's road network does not reach the middle of the service area. Try a wider extract.",
    );
  }
  onProgress('Indexing addresses');
  const addresses = await buildAddresses(extract, outline);
  onProgress('Drawing the map');
  const tiles = await buildTiles(extract, outline);

  onProgress('Saving');
  const importedAt = new Date().toISOString();
  const bytes = await saveTown(dataDir, { outline, center, importedAt, routes, addresses, tiles });
  const summary = {
    name: townName,
    areaSource: source,
    areaKm2: Math.round(polygonsAreaM2(polygons) / 1e5) / 10,
    counts: { ...addresses.counts, ...routes.counts, ...tiles.counts },
    file: townFile(dataDir),
    bytes,
    seconds: Math.round((performance.now() - startedAt) / 100) / 10,
  };
  onProgress(describeSummary(summary));
  return summary;
}

function describeSummary({ name, areaSource, areaKm2, counts, file, bytes, seconds }) {
  const inWords = (key) => key.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return [
    `Imported ${name} in ${seconds} s`,
    `  service area: ${areaKm2} km², from ${areaSource}`,
    ...Object.entries(counts).map(([key, n]) => `  ${inWords(key)}: ${n.toLocaleString('en')}`),
    `  saved as: ${file} (${(bytes / 1024 / 1024).toFixed(1)} MB)`,
  ].join('\n');
}

async function readDrawnArea(areaFile, name = '') {
  if (name.trim() === '') throw new TownError("Give the town's name with --name.");
  return { name: bareName(name), polygons: await readAreaFile(areaFile), source: areaFile };
}
