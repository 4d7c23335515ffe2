import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { METRES_PER_DEGREE, metresPerDegreeLon } from '../geo.js';
import { MAX_ZOOM, MIN_ZOOM, tilesOver } from './grid.js';

const POINT = 1;
// Routes leave the town's box by a ring road, and the map should not end where the service does.
const SURROUNDINGS_M = 3000;

/** Yields `{ z, x, y, bytes }` for each tile around the bbox that has something in it. */
export function* cutTiles(features, bbox) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, tolerance: 5 },
  );
  const surroundings = widen(bbox, SURROUNDINGS_M);
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    for (const { z, x, y } of tilesOver(surroundings, zoom)) {
      const shown = index.getTile(z, x, y)?.features.filter(({ tags }) => tags.minZoom <= z);
      if (shown?.length) yield { z, x, y, bytes: encode(shown) };
    }
  }
}

function widen([west, south, east, north], metres) {
  const [lon, lat] = [metres / metresPerDegreeLon(north), metres / METRES_PER_DEGREE];
  return [west - lon, south - lat, east + lon, north + lat];
}

/** Shapes that look alike become one feature, which is smaller to send and quicker to draw. */
function encode(features) {
  const layers = {};
  const alike = new Map();
  for (const { type, geometry, tags } of features) {
    const { layer, properties } = tags;
    const look = type === POINT ? null : `${layer} ${JSON.stringify(properties)}`;
    const twin = alike.get(look);
    if (twin) {
      for (const part of geometry) twin.geometry.push(part);
      continue;
    }
    const feature = { type, geometry, tags: properties };
    if (look) alike.set(look, feature);
    (layers[layer] ??= { features: [] }).features.push(feature);
  }
  return gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 }));
}
