// A point is { lat, lon }. A position is GeoJSON's [lon, lat]. A bbox is [west, south, east, north].
// `polygons` are a MultiPolygon's coordinates. At a town's scale the Earth is flat enough.
import pointInPolygon from 'point-in-polygon-hao';

export const METRES_PER_DEGREE = 111_195;

const RADIANS_PER_DEGREE = Math.PI / 180;

export const metresPerDegreeLon = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

export const toPoint = ([lon, lat]) => ({ lat, lon });

export function distanceM(a, b) {
  const east = (a.lon - b.lon) * metresPerDegreeLon((a.lat + b.lat) / 2);
  const north = (a.lat - b.lat) * METRES_PER_DEGREE;
  return Math.sqrt(east * east + north * north);
}

/** Metres east (x) and north (y) of `origin`, and back. Spatial indexes need equal axes. */
export function createProjection(origin) {
  const lonScale = metresPerDegreeLon(origin.lat);
  return {
    x: (lon) => (lon - origin.lon) * lonScale,
    y: (lat) => (lat - origin.lat) * METRES_PER_DEGREE,
    lon: (x) => origin.lon + x / lonScale,
    lat: (y) => origin.lat + y / METRES_PER_DEGREE,
  };
}

/** How far along the segment a→b (0…1) lies its nearest point to (x, y). */
export function nearestFraction(x, y, ax, ay, bx, by) {
  const dx = bx - ax;
  const dy = by - ay;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return 0;
  return Math.min(1, Math.max(0, ((x - ax) * dx + (y - ay) * dy) / squaredLength));
}

export function bboxOf(positions) {
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    bbox[0] = Math.min(bbox[0], lon);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lon);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return bbox;
}

export const bboxCenter = ([west, south, east, north]) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const bboxContains = ([west, south, east, north], { lat, lon }) =>
  lon >= west && lon <= east && lat >= south && lat <= north;

/** A point on the outline counts as inside. */
export const polygonsContain = (polygons, { lat, lon }) =>
  polygons.some((rings) => pointInPolygon([lon, lat], rings) !== false);

export function ringAreaM2(ring) {
  const [originLon, originLat] = ring[0];
  let doubled = 0;
  for (let i = 1; i < ring.length; i++) {
    doubled +=
      (ring[i - 1][0] - originLon) * (ring[i][1] - originLat) -
      (ring[i][0] - originLon) * (ring[i - 1][1] - originLat);
  }
  return (Math.abs(doubled) / 2) * METRES_PER_DEGREE * metresPerDegreeLon(originLat);
}

export const polygonsAreaM2 = (polygons) =>
  polygons
    .flatMap((rings) => rings.map((ring, index) => (index === 0 ? 1 : -1) * ringAreaM2(ring)))
    .reduce((sum, area) => sum + area, 0);
