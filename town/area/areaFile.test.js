import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, fileWith } from '../testing/files.js';
import { spots } from '../testing/roads.js';
import { MAX_AREA_MEGABYTES, readAreaFile } from './areaFile.js';

const RING = spots('30,57 31,57 31,58 30,57');
const polygon = (ring = RING) => ({ type: 'Polygon', coordinates: [ring] });
const feature = (geometry) => ({ type: 'Feature', properties: {}, geometry });
const collection = (...list) => ({ type: 'FeatureCollection', features: list.map(feature) });
const POINT = { type: 'Point', coordinates: [30, 57] };

const read = (content) =>
  readAreaFile(fileWith(typeof content === 'string' ? content : JSON.stringify(content)));

describe('reads the same area from', () => {
  for (const [form, content] of Object.entries({
    'a polygon': polygon(),
    'a multipolygon': { type: 'MultiPolygon', coordinates: [[RING]] },
    'a feature': feature(polygon()),
    'a collection with a marker and an empty feature': collection(POINT, null, polygon()),
    'a collection that holds it twice': collection(polygon(), polygon()),
    'a geometry collection': { type: 'GeometryCollection', geometries: [polygon()] },
    'a list of features': [feature(polygon())],
    'a closed line': feature({ type: 'LineString', coordinates: RING }),
    'a ring left open': polygon(RING.slice(0, -1)),
    'positions with heights': polygon(RING.map((position) => [...position, 45])),
    'numbers in quotes': polygon(RING.map((position) => position.map(String))),
    'a file saved on Windows': `\uFEFF${JSON.stringify(polygon(), null, 2).replaceAll('\n', '\r\n')}`,
  })) {
    test(form, async () => assert.deepEqual(await read(content), [[RING]]));
  }
});

test('keeps every polygon and its holes', async () => {
  const holed = [spots('40,50 44,50 44,54 40,50'), spots('42,51 43,51 43,52 42,51')];
  const area = await read(collection(polygon(), { type: 'Polygon', coordinates: holed }));
  assert.deepEqual(area, [[RING], holed]);
});

describe('refuses', () => {
  for (const [what, [content, message]] of Object.entries({
    'an empty file': [' \n', /is empty/],
    KML: ['<kml></kml>', /not GeoJSON/],
    'other JSON': ['null', /no polygon \(found: no geometry\)/],
    'a marker alone': [collection(POINT), /no polygon \(found: Point\)/],
    'an open line': [{ type: 'LineString', coordinates: RING.slice(1) }, /found: LineString/],
    metres: [polygon(spots('3150000,7920000 3160000,7920000 3160000,7930000')), /WGS 84/],
    'a missing level of brackets': [{ type: 'Polygon', coordinates: RING }, /list of rings/],
    'a missing number': [polygon([[30, null], ...RING]), /\[30,null\]/],
    'a flat polygon': [polygon(spots('30,57 31,57 30,57')), /encloses nothing/],
    'a file over the limit': [' '.repeat(MAX_AREA_MEGABYTES * 1024 * 1024 + 1), /the limit/],
  })) {
    test(what, () => assertRefused(read(content), message));
  }
});
