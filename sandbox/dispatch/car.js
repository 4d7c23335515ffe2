// A car on the town's roads: plain data, { lat, lon, heading, waitS?, leg? }. Times are the town's.
import polyline from '@mapbox/polyline';
import { createProjection, distanceM } from '../../town/geo.js';

export const STOP_WAIT_S = 20;

const APPROACH_S = [150, 240];
const START_RADIUS_M = 1800;
const START_DIRECTIONS = 6;
const OFF_ROAD_M_PER_S = 8;

function headingOf(from, to) {
  const { x, y } = createProjection(from);
  return Math.round((Math.atan2(x(to.lon), y(to.lat)) * 180) / Math.PI + 360) % 360;
}

/** The place at a share (0…1) of a path's length. A path with no length gives no heading. */
function placeAlong(path, share) {
  const points = polyline.decode(path).map(([lat, lon]) => ({ lat, lon }));
  const steps = points
    .slice(1)
    .map((to, n) => ({ from: points[n], to, length: distanceM(points[n], to) }))
    .filter(({ length }) => length > 0);
  let left = share * steps.reduce((sum, { length }) => sum + length, 0);
  for (const step of steps) {
    const { from, to, length } = step;
    if (left <= length || step === steps.at(-1)) {
      const between = (axis) =>
        +(from[axis] + ((to[axis] - from[axis]) * left) / length).toFixed(6);
      return { lat: between('lat'), lon: between('lon'), heading: headingOf(from, to) };
    }
    left -= length;
  }
  return points[0];
}

// A car whose town was imported anew may find itself far from any road, and must still arrive.
const routeOf = (town, from, to) =>
  town.route([from, to]) ?? {
    path: polyline.encode([from, to].map(({ lat, lon }) => [lat, lon])),
    durationS: distanceM(from, to) / OFF_ROAD_M_PER_S,
  };

/** A place on a road a few minutes from `pickup`, and the time from there. */
export function placeCarNear(pickup, town, random) {
  const { lat, lon } = createProjection(pickup);
  const firstAngle = random.between(0, 2 * Math.PI);
  const starts = Array.from({ length: START_DIRECTIONS }, (_, n) => {
    const angle = firstAngle + (2 * Math.PI * n) / START_DIRECTIONS;
    return {
      lat: lat(START_RADIUS_M * Math.sin(angle)),
      lon: lon(START_RADIUS_M * Math.cos(angle)),
    };
  });
  const start = starts.find((point) => town.contains(point) && town.route([point, pickup]));
  const { path, durationS } = routeOf(town, start ?? town.center, pickup);
  const share = Math.max(0, 1 - random.between(...APPROACH_S) / durationS);
  const place = { heading: 0, ...placeAlong(path, share) };
  return { place, leftS: routeOf(town, place, pickup).durationS };
}

const keyOf = (points) => points.map(({ lat, lon }) => `${lat},${lon}`).join(' ');

function plan(car, targets, town) {
  const [next, ...later] = targets;
  // The leg under way is kept when only what follows it has changed.
  if (car.leg?.to !== keyOf([next])) {
    const { path, durationS } = routeOf(town, car, next);
    car.leg = { to: keyOf([next]), path, durationS, drivenS: 0 };
  }
  if (car.leg.through !== keyOf(later)) {
    const laterLegs = later.map((to, n) => STOP_WAIT_S + routeOf(town, targets[n], to).durationS);
    car.leg.through = keyOf(later);
    car.leg.laterS = laterLegs.reduce((sum, seconds) => sum + seconds, 0);
  }
}

/** Drives for `seconds` toward the first of `targets`. `leftS` is the time to the last of them. */
export function driveOn(car, targets, seconds, town) {
  plan(car, targets, town);
  const { leg } = car;
  const waitedS = Math.min(seconds, car.waitS ?? 0);
  car.waitS = (car.waitS ?? 0) - waitedS;
  leg.drivenS = Math.min(leg.durationS, leg.drivenS + seconds - waitedS);
  Object.assign(car, placeAlong(leg.path, leg.durationS > 0 ? leg.drivenS / leg.durationS : 1));
  const toNextS = car.waitS + leg.durationS - leg.drivenS;
  const { lat, lon, heading } = car;
  return { place: { lat, lon, heading }, leftS: toNextS + leg.laterS, isThere: toNextS === 0 };
}
