// Where the map opens: among the houses, since the middle of a boundary may be a field or a lake.
import { bboxCenter, createProjection, distanceM, polygonsContain, toPoint } from '../geo.js';
import { TownError } from '../TownError.js';

const CELL_M = 500;
const DENSE_SHARE = 0.25;
const MAX_SAMPLES = 5000;

export function findCenter(extract, { area, bbox }) {
  const houses = samplePoints(extract, (tags) => tags['addr:housenumber']);
  const roads = samplePoints(extract, (tags) => tags.highway);
  const isInside = (point) => polygonsContain(area.coordinates, point);
  let points = houses.filter(isInside);
  if (points.length === 0) points = roads.filter(isInside);
  if (points.length === 0) throw emptyArea(roads, isInside);

  const cells = groupIntoCells(points, createProjection(bboxCenter(bbox)));
  const dense = cells.slice(0, Math.ceil(cells.length * DENSE_SHARE));
  return nearestTo(medianOf(points), dense.map(centralPoint));
}

function samplePoints(extract, isWanted) {
  const elements = [...extract.nodes, ...extract.ways].filter(({ tags }) => isWanted(tags));
  const step = Math.ceil(elements.length / MAX_SAMPLES);
  return elements
    .filter((_, index) => index % step === 0)
    .map(({ id, refs }) => extract.position(refs ? refs[refs.length >> 1] : id))
    .filter(Boolean)
    .map(toPoint);
}

/** The fullest cell comes first. */
function groupIntoCells(points, projection) {
  const cells = new Map();
  for (const point of points) {
    const spot = [projection.x(point.lon), projection.y(point.lat)];
    const key = String(spot.map((metres) => Math.floor(metres / CELL_M)));
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(point);
  }
  return [...cells.values()].sort((a, b) => b.length - a.length);
}

function medianOf(points) {
  const median = (axis) => Float64Array.from(points, (p) => p[axis]).sort()[points.length >> 1];
  return { lat: median('lat'), lon: median('lon') };
}

const nearestTo = (target, points) =>
  points.reduce((a, b) => (distanceM(b, target) < distanceM(a, target) ? b : a));

const centralPoint = (points) => nearestTo(medianOf(points), points);

function emptyArea(roads, isInside) {
  const isSwapped = roads.some(({ lat, lon }) => isInside({ lat: lon, lon: lat }));
  return new TownError(
    isSwapped
      ? 'The service area has latitude and longitude swapped. GeoJSON puts the longitude first.'
      : 'The extract has no houses or roads in the service area. Check that both are of one town.',
  );
}
