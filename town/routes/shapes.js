// Where the roads lie: from a point to the nearest road, and from a road back to points.
import Flatbush from 'flatbush';
import { createProjection, nearestFraction } from '../geo.js';
import { edgeOf, isBackward } from './network.js';

const SAME_SPOT_M = 0.5;

export function openShapes(shapes) {
  const { firstPoint, xs, ys, metres, segmentEdge, segmentPoint } = shapes;
  const projection = createProjection(shapes.origin);
  const index = Flatbush.from(shapes.segmentIndex);

  const lengthOf = (edge) => metres[firstPoint[edge + 1] - 1];
  const latLon = (x, y) => [projection.lat(y), projection.lon(x)];

  function footOn(segment, fromX, fromY) {
    const a = segmentPoint[segment];
    const fraction = nearestFraction(fromX, fromY, xs[a], ys[a], xs[a + 1], ys[a + 1]);
    const between = (values) => values[a] + (values[a + 1] - values[a]) * fraction;
    const x = between(xs);
    const y = between(ys);
    const edge = segmentEdge[segment];
    const gap = Math.sqrt((x - fromX) ** 2 + (y - fromY) ** 2);
    return { edge, share: between(metres) / lengthOf(edge) || 0, x, y, gap };
  }

  const feetAround = (x, y, reach) =>
    index
      .search(x - reach, y - reach, x + reach, y + reach)
      .map((segment) => footOn(segment, x, y));

  /**
   * The nearest spot on a usable road, or null if none is within reach:
   * { gapM, latLon, places: [{ edge, share }] }, where `share` (0…1) is how far along the edge
   * it lies. A junction is a place on each of its edges.
   */
  function snap({ lat, lon }, reachM) {
    const x = projection.x(lon);
    const y = projection.y(lat);
    const [guess] = index.neighbors(x, y, 1, reachM);
    if (guess === undefined) return null;
    // The index knows only boxes, and the nearest box need not hold the nearest segment.
    let nearest = footOn(guess, x, y);
    for (const foot of feetAround(x, y, nearest.gap)) if (foot.gap < nearest.gap) nearest = foot;
    if (nearest.gap > reachM) return null;
    const places = feetAround(nearest.x, nearest.y, SAME_SPOT_M).filter(
      ({ gap }) => gap <= SAME_SPOT_M,
    );
    return { gapM: nearest.gap, latLon: latLon(nearest.x, nearest.y), places };
  }

  /** Appends to `line` an arc's points after share `from`, up to share `to`; gives the metres. */
  function trace(arc, from, to, line) {
    const edge = edgeOf(arc);
    const length = lengthOf(edge);
    const first = firstPoint[edge];
    const last = firstPoint[edge + 1] - 1;
    for (let step = 1; step <= last - first; step++) {
      const point = isBackward(arc) ? last - step : first + step;
      const along = isBackward(arc) ? length - metres[point] : metres[point];
      if (along > from * length && along <= to * length) line.push(latLon(xs[point], ys[point]));
    }
    return (to - from) * length;
  }

  return { snap, trace };
}
