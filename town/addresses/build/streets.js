// Gives each street its spots: one for every separate stretch that bears the name.
import { bboxContains, distanceM, toPoint } from '../../geo.js';
import { ROLE } from '../text/names.js';

const CELL_M = 400;
const SAME_SETTLEMENT_M = 2000;
const LARGE_STREET_HOUSES = 200;
const PRIOR = { smallest: 0.06, notPlainStreet: 0.05 };

/** Groups points that lie in touching cells of a grid. */
function clustersOf(points, projection) {
  const cells = new Map();
  for (const point of points) {
    const [x, y] = [projection.x(point.lon), projection.y(point.lat)].map((m) =>
      Math.floor(m / CELL_M),
    );
    const key = `${x} ${y}`;
    if (!cells.has(key)) cells.set(key, { x, y, points: [] });
    cells.get(key).points.push(point);
  }
  const clusters = [];
  for (const [key, first] of cells) {
    cells.delete(key);
    const reached = [first];
    for (const { x, y } of reached) {
      for (let i = 0; i < 9; i++) {
        const next = `${x - 1 + (i % 3)} ${y - 1 + Math.floor(i / 3)}`;
        if (cells.has(next)) reached.push(cells.get(next));
        cells.delete(next);
      }
    }
    clusters.push(reached.flatMap((cell) => cell.points));
  }
  return clusters;
}

function middleOf(points) {
  const median = (axis) =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1];
  return { lat: median('lat'), lon: median('lon') };
}

const nearestTo = (target, points) =>
  points.reduce((best, point) =>
    distanceM(point, target) < distanceM(best, target) ? point : best,
  );

/** A road's points, with more between them where it runs straight for long. */
function pointsAlong({ line, names }) {
  const points = line.map(toPoint);
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const steps = Math.max(1, Math.ceil(distanceM(from, to) / (CELL_M / 4)));
    return Array.from({ length: steps }, (_, step) => ({
      lat: to.lat + ((from.lat - to.lat) * step) / steps,
      lon: to.lon + ((from.lon - to.lon) * step) / steps,
      street: names[0],
    }));
  });
}

function spotsOfCluster(points, { locate }) {
  const roadPoints = points.filter((point) => !point.key);
  const bySettlement = new Map();
  for (const house of points.filter((point) => point.key)) {
    if (!bySettlement.has(house.settlement)) bySettlement.set(house.settlement, []);
    bySettlement.get(house.settlement).push(house);
  }
  if (bySettlement.size === 0) bySettlement.set(null, roadPoints);
  return [...bySettlement].map(([settlement, members]) => {
    const point = nearestTo(middleOf(members), roadPoints.length > 0 ? roadPoints : members);
    const spot = locate(point, settlement);
    const within = new Set([...spot.within, ...members.flatMap((member) => member.within ?? [])]);
    return { ...spot, within: [...within], label: point.street };
  });
}

const hasType = (entry, type) =>
  [...entry.names.values()][0][0]?.some(({ role, text }) => role === ROLE.type && text === type);

export function addStreets(catalogue, roads, localities, { bbox }, projection) {
  const roadPoints = new Map();
  for (const road of roads) {
    const entry = catalogue.street(road.names);
    if (!roadPoints.has(entry)) roadPoints.set(entry, []);
    roadPoints.get(entry).push(pointsAlong(road).filter((point) => bboxContains(bbox, point)));
  }

  function addSpot(entry, spot) {
    const isSame = (other) =>
      (other.detail === spot.detail || entry.kind === 'settlement') &&
      distanceM(other, spot) < SAME_SETTLEMENT_M;
    if (!entry.spots.some(isSame)) entry.spots.push(spot);
  }

  for (const { entry, names, point } of localities.named) {
    const spot = localities.locate(point);
    const detail = spot.isInTown ? localities.townName : 'населённый пункт';
    addSpot(entry, { ...spot, detail, label: names[0] });
  }
  for (const entry of catalogue.entries) {
    const points = [...entry.houses, ...(roadPoints.get(entry) ?? []).flat()];
    for (const cluster of clustersOf(points, projection)) {
      for (const spot of spotsOfCluster(cluster, localities)) addSpot(entry, spot);
    }
    if (entry.kind !== 'street') continue;
    const size = Math.min(1, Math.log1p(entry.houses.length) / Math.log1p(LARGE_STREET_HOUSES));
    const isPlain = hasType(entry, 'улица') || hasType(entry, 'проспект');
    entry.prior = PRIOR.smallest * (1 - size) + (isPlain ? 0 : PRIOR.notPlainStreet);
  }
}
