// Reads a service area from GeoJSON: a geometry, a feature or a collection. All its polygons count.
import { readFile, stat } from 'node:fs/promises';
import { ringAreaM2 } from '../geo.js';
import { TownError } from '../TownError.js';

export const MAX_AREA_MEGABYTES = 10;

const samePosition = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Gives MultiPolygon coordinates. */
export async function readAreaFile(file) {
  const geometries = geometriesIn(await readJson(file));
  const drawn = geometries.flatMap(polygonsOf);
  // Some map editors save an outline as a line that returns to its start.
  const polygons = drawn.length > 0 ? drawn : geometries.flatMap(outlinesOf);
  if (polygons.length === 0) {
    const found = [...new Set(geometries.map(({ type }) => type))].join(', ') || 'no geometry';
    throw new TownError(`${file} has no polygon (found: ${found}). Draw the area as a polygon.`);
  }
  const distinct = new Map(polygons.map((rings) => [JSON.stringify(rings), rings]));
  return [...distinct.values()].map((rings) => {
    if (!Array.isArray(rings) || rings.length === 0) throw malformed(file, rings);
    return rings.map((ring) => readRing(file, ring));
  });
}

async function readJson(file) {
  const unreadable = (cause) => Promise.reject(TownError.unreadable(file, cause));
  const { size } = await stat(file).catch(unreadable);
  if (size > MAX_AREA_MEGABYTES * 1024 * 1024) {
    throw new TownError(
      `${file} is over ${MAX_AREA_MEGABYTES} MB, the limit for an area. Save the town's outline alone.`,
    );
  }
  const text = new TextDecoder().decode(await readFile(file).catch(unreadable));
  if (text.trim() === '') throw new TownError(`${file} is empty. Save the area as GeoJSON.`);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TownError(`${file} is not GeoJSON in UTF-8: ${cause.message}`, { cause });
  }
}

function geometriesIn(json) {
  if (Array.isArray(json)) return json.flatMap(geometriesIn);
  if (Array.isArray(json?.coordinates)) return [json];
  const inside = json?.features ?? json?.geometries ?? json?.geometry;
  return inside ? geometriesIn(inside) : [];
}

function polygonsOf({ type, coordinates }) {
  if (type === 'Polygon') return [coordinates];
  return type === 'MultiPolygon' ? coordinates : [];
}

function outlinesOf({ type, coordinates }) {
  const lines = type === 'MultiLineString' ? coordinates : [coordinates];
  const isClosed = (line) => line?.[0]?.length > 1 && String(line[0]) === String(line.at(-1));
  return /LineString$/.test(type) ? lines.filter(isClosed).map((line) => [line]) : [];
}

function readRing(file, ring) {
  if (!Array.isArray(ring)) throw malformed(file, ring);
  const positions = ring.map((position) => readPosition(file, position));
  if (positions.length < 3 || ringAreaM2(positions) === 0) {
    throw new TownError(`${file} has a polygon that encloses nothing. It needs three corners.`);
  }
  return samePosition(positions[0], positions.at(-1)) ? positions : [...positions, positions[0]];
}

function readPosition(file, position) {
  if (!Array.isArray(position)) throw malformed(file, position);
  const toNumber = (value) => (typeof value === 'string' && value.trim() ? Number(value) : value);
  const [lon, lat] = position.map(toNumber);
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) throw malformed(file, position);
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    throw new TownError(
      `${file} has the position [${lon}, ${lat}], which is not [longitude, latitude] in degrees. ` +
        'Save it in WGS 84 (EPSG:4326), longitude first.',
    );
  }
  return [lon, lat];
}

function malformed(file, value) {
  const shown = JSON.stringify(value).slice(0, 60);
  return new TownError(
    `${file} has ${shown} in a polygon, which should be a list of rings of [longitude, latitude].`,
  );
}
