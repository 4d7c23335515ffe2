import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { bboxOf, METRES_PER_DEGREE, metresPerDegreeLon } from '../geo.js';
import { MAX_ZOOM, MIN_ZOOM, tilesInside, tilesOver, touchedBy } from './grid.js';

const POINT = 1;
// Routes leave the town's box by a ring road, and the map should not end where the service does.
const SURROUNDINGS_M = 3000;
// From this zoom on, the town is cut one tile's worth at a time, so that a large one fits in memory.
const BLOCK_ZOOM = 12;
// A tile also holds a rim of its neighbours, at most this wide in a block.
const RIM_M = 160;

/** Yields `{ z, x, y, bytes }` for each tile around the bbox that has something in it. */
export function* cutTiles(features, bbox) {
  const surroundings = widen(bbox, SURROUNDINGS_M);
  const blocks = [...tilesOver(surroundings, BLOCK_ZOOM)].map((tile) => ({ tile, features: [] }));
  const seenFromAfar = [];
  for (const feature of features) {
    const isTouched = touchedBy(widen(featureBbox(feature), RIM_M), BLOCK_ZOOM);
    const touched = blocks.filter(({ tile }) => isTouched(tile));
    for (const block of touched) block.features.push(feature);
    if (touched.length > 0 && feature.properties.minZoom < BLOCK_ZOOM) seenFromAfar.push(feature);
  }

  const far = zooms(MIN_ZOOM, BLOCK_ZOOM - 1).flatMap((z) => [...tilesOver(surroundings, z)]);
  yield* cut(seenFromAfar, far);
  for (const block of blocks) {
    const near = zooms(BLOCK_ZOOM, MAX_ZOOM).flatMap((z) => [...tilesInside(block.tile, z)]);
    yield* cut(block.features, near);
  }
}

const zooms = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

function* cut(features, tiles) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, tolerance: 5 },
  );
  for (const { z, x, y } of tiles) {
    const shown = index.getTile(z, x, y)?.features.filter(({ tags }) => tags.minZoom <= z);
    if (shown?.length) yield { z, x, y, bytes: encode(shown) };
  }
}

const NESTING = { Point: 0, MultiLineString: 2, MultiPolygon: 3 };

const featureBbox = ({ geometry }) => bboxOf([geometry.coordinates].flat(NESTING[geometry.type]));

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
