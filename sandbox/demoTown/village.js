// A village outside the boundary but inside its bounding box: a stop there is an intercity trip.
import { buildHouses } from './houses.js';
import { drawRoad } from './roads.js';
import { frameAt, gap, nearestTo, range } from './shapes.js';

const NAME = 'Дубки';
const FROM_CORNER_M = 260;

export function drawVillage(boundary, streets, plan) {
  const middle = {
    x: Math.min(...boundary.map(({ x }) => x)) + FROM_CORNER_M,
    y: Math.min(...boundary.map(({ y }) => y)) + FROM_CORNER_M,
  };
  const avenues = streets.filter(({ kind }) => kind === 'avenue');
  const exit = nearestTo(
    middle,
    avenues.flatMap(({ points }) => [points[0], points.at(-1)]),
  );
  const frame = frameAt(middle, middle, exit);
  const winding = range(1, 11).map((n) =>
    frame((gap(middle, exit) * n) / 12, 35 * Math.sin((n * Math.PI) / 6)),
  );
  drawRoad({ kind: 'country', name: 'Дубковское шоссе', points: [middle, ...winding, exit] }, plan);

  const points = range(-5, 5).map((n) => (n === 0 ? middle : frame(1.5 * n * n, 45 * n)));
  const street = { kind: 'street', name: 'Центральная улица', settlement: NAME, points };
  const plots = { use: 'cottages' };
  drawRoad(street, plan);
  buildHouses(street, () => plots, plan);
  plan.osm.node({ ...frame(-60, 0), tags: { place: 'village', name: NAME } });
}
