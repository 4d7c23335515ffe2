import polyline from '@mapbox/polyline';

const RADIANS = Math.PI / 180;
const EQUATOR_M = 40_075_017;

/** Web Mercator: the world is a unit square, with y growing southwards. */
export const project = ({ lat, lon }) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI),
});

export const unproject = ({ x, y }) => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** Metres east and north of `origin`, on a plane that is exact enough across a town. */
export const offsetM = (origin, { lat, lon }) => ({
  east: ((lon - origin.lon) / 360) * EQUATOR_M * Math.cos(origin.lat * RADIANS),
  north: ((lat - origin.lat) / 360) * EQUATOR_M,
});

export function distanceM(from, to) {
  const { east, north } = offsetM(from, to);
  return Math.hypot(east, north);
}

const compass = (degrees) => ((degrees % 360) + 360) % 360;

export function bearing(from, to) {
  const { east, north } = offsetM(from, to);
  return compass(Math.atan2(east, north) / RADIANS);
}

/** The heading `share` of the way between two others, by the shorter turn. */
export const turnBetween = (from, to, share) =>
  compass(from + (compass(to - from + 180) - 180) * share);

export const pointBetween = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: from.lon + (to.lon - from.lon) * share,
});

export const decodePath = (path) =>
  path ? polyline.decode(path).map(([lat, lon]) => ({ lat, lon })) : [];

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
