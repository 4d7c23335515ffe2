import polylabel from 'polylabel';
import { createProjection, polygonsAreaM2, ringAreaM2, toPoint } from '../geo.js';
import { areaDrawing, lineDrawings, pointDrawings } from './classify.js';
import { MAX_ZOOM, zoomForPixel } from './grid.js';

// In shares of a shape's size: coarse is quick, and a label only has to sit well inside.
const LABEL_PRECISION = 0.05;
const SMALLEST_AREA_PIXELS = 3;

const feature = (type, coordinates, drawing) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties: drawing,
});

/** Everything that the map shows, as GeoJSON features whose properties are their drawing. */
export function drawFeatures(extract) {
  const multipolygons = extract.relations.filter(({ tags }) => tags.type === 'multipolygon');
  return [
    ...extract.nodes.flatMap(({ lon, lat, tags }) =>
      pointDrawings(tags, true).map((drawing) => feature('Point', [lon, lat], drawing)),
    ),
    ...extract.ways.flatMap((way) => lineFeatures(extract, way)),
    ...[...extract.ways, ...multipolygons].flatMap((element) => areaFeatures(extract, element)),
  ];
}

function lineFeatures(extract, way) {
  const drawings = lineDrawings(way.tags);
  const lines = drawings.length > 0 ? extract.lines(way) : [];
  if (lines.length === 0) return [];
  return drawings.map((drawing) => feature('MultiLineString', lines, drawing));
}

function areaFeatures(extract, element) {
  const area = areaDrawing(element.tags);
  const labels = pointDrawings(element.tags, false);
  const polygons = (area || labels.length > 0) && extract.polygons(element, { closeGaps: true });
  if (!polygons) return [];
  const middle = labels.length > 0 && labelPosition(polygons);
  return [
    ...(area ? [feature('MultiPolygon', polygons, onceVisible(area, polygons))] : []),
    ...labels.map((drawing) => feature('Point', middle, drawing)),
  ];
}

/** From afar, ponds and lawns would be specks that only make a tile heavier. */
function onceVisible(drawing, polygons) {
  const sideM = Math.sqrt(Math.abs(polygonsAreaM2(polygons)));
  const zoom = zoomForPixel(sideM / SMALLEST_AREA_PIXELS, polygons[0][0][0][1]);
  return zoom > drawing.minZoom ? { ...drawing, minZoom: Math.min(zoom, MAX_ZOOM) } : drawing;
}

/** A spot well inside the largest polygon: the centroid of an L-shaped house is in its yard. */
function labelPosition(polygons) {
  const rings = polygons.reduce((a, b) => (ringAreaM2(a[0]) >= ringAreaM2(b[0]) ? a : b));
  const metres = createProjection(toPoint(rings[0][0]));
  const [x, y] = polylabel(
    rings.map((ring) => ring.map(([lon, lat]) => [metres.x(lon), metres.y(lat)])),
    Math.max(1, Math.sqrt(ringAreaM2(rings[0])) * LABEL_PRECISION),
  );
  return [metres.lon(x), metres.lat(y)];
}
