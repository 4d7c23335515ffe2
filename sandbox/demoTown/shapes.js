// Flat geometry on { x, y } points in metres, x to the east and y to the north.

export const gap = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const range = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => from + n);

export const nearestTo = (target, points) =>
  points.reduce((best, point) => (gap(point, target) < gap(best, target) ? point : best));

/** Local axes at `origin`: the result maps (metres ahead, metres to the left) to a point. */
export function frameAt(origin, from, to) {
  const length = gap(from, to);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return (ahead, left) => ({
    x: origin.x + dx * ahead - dy * left,
    y: origin.y + dy * ahead + dx * left,
  });
}

/** A line's length, and the segment and local axes at any distance along it. */
export function measure(points) {
  const starts = [0];
  for (let n = 1; n < points.length; n++)
    starts.push(starts[n - 1] + gap(points[n - 1], points[n]));
  const at = (distance) => {
    const index = starts.findLastIndex((start, n) => start <= distance && n < points.length - 1);
    const [from, to] = [points[index], points[index + 1]];
    const origin = frameAt(from, from, to)(distance - starts[index], 0);
    return { from, to, frame: frameAt(origin, from, to) };
  };
  return { length: starts.at(-1), at };
}

/** Points around a circle: `place` gets each angle. */
export const around = (count, place) =>
  range(1, count).map((n) => place((2 * Math.PI * n) / count));

/** The outline of a wood or a pond. */
export function blob({ x, y }, radius, random) {
  const [first, second] = [random.between(0, 6), random.between(0, 6)];
  return around(32, (angle) => {
    const ripple = 0.2 * Math.sin(2 * angle + first) + 0.08 * Math.sin(5 * angle + second);
    const reach = radius * (1 + ripple);
    return { x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) };
  });
}
