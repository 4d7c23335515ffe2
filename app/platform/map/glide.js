import { bearing, clamp, distanceM, offsetM, pointBetween, turnBetween } from './geometry';

const ON_PATH_M = 25;
const STANDING_M = 1;
const HALF_CAR_M = 6;
// A path may pass one spot twice. Going the wrong way along it counts as being this far off.
const WRONG_WAY_M = 15;
const MAX_DETOUR = 3;

/** Points with their distance `along` the line, repeats dropped. */
export function measure(points) {
  const track = [];
  for (const { lat, lon } of points) {
    const last = track[track.length - 1];
    const step = last ? distanceM(last, { lat, lon }) : 0;
    if (!last || step > 0) track.push({ lat, lon, along: (last?.along ?? 0) + step });
  }
  return track;
}

function pointAlong(track, along) {
  const next = track.findIndex((point) => point.along > along);
  if (next <= 0) return track[next === 0 ? 0 : track.length - 1];
  const [from, to] = [track[next - 1], track[next]];
  return pointBetween(from, to, (along - from.along) / (to.along - from.along));
}

function goesAgainst(heading, from, to) {
  return heading != null && Math.cos(((bearing(from, to) - heading) * Math.PI) / 180) < -0.5;
}

/** How far along the track the car is, or null when it is off it. */
function locate(track, car) {
  let best = { along: null, cost: Infinity };
  for (let index = 1; index < track.length; index++) {
    const [from, to] = [track[index - 1], track[index]];
    const length = to.along - from.along;
    const [road, offset] = [offsetM(from, to), offsetM(from, car)];
    const share = clamp((road.east * offset.east + road.north * offset.north) / length ** 2, 0, 1);
    const off = Math.hypot(offset.east - road.east * share, offset.north - road.north * share);
    if (off > ON_PATH_M) continue;
    const cost = off + (goesAgainst(car.heading, from, to) ? WRONG_WAY_M : 0);
    if (cost < best.cost) best = { along: from.along + length * share, cost };
  }
  return best.along;
}

/** The track's corners between two positions; none unless it plausibly leads from one to the other. */
function cornersBetween(track, from, to) {
  const end = locate(track, to);
  if (end === null) return [];
  // A path that is renewed from the car's last position starts ahead of the car that is drawn.
  const start = locate(track, from) ?? 0;
  const corners = track.filter(
    ({ along }) => along > start + STANDING_M && along < end - STANDING_M,
  );
  const length = measure([from, ...corners, to]).pop().along;
  return length <= distanceM(from, to) * MAX_DETOUR + ON_PATH_M ? corners : [];
}

/**
 * The way from the pose on screen to a reported position, round the corners of a measured `track`
 * where it follows that. Returns the pose `{ lat, lon, heading }` at a share of the way, 0 to 1.
 */
export function planGlide(from, to, track) {
  if (distanceM(from, to) < STANDING_M) {
    const heading = to.heading ?? from.heading;
    return (share) => ({
      ...pointBetween(from, to, share),
      heading: turnBetween(from.heading, heading, share),
    });
  }
  const way = measure([from, ...cornersBetween(track, from, to), to]);
  const length = way[way.length - 1].along;
  // Over less than its own length a car's movement is mostly GPS noise, and says little of its heading.
  const creepHeading = length < HALF_CAR_M ? to.heading : null;
  return (share) => {
    const along = length * share;
    const { lat, lon } = pointAlong(way, along);
    const heading =
      creepHeading ??
      bearing(pointAlong(way, along - HALF_CAR_M), pointAlong(way, along + HALF_CAR_M));
    return { lat, lon, heading: turnBetween(from.heading, heading, Math.min(1, share * 4)) };
  };
}
