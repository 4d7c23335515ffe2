// Draws the streets and the yards' driveways, and keeps houses off them.
import { range } from './shapes.js';

export const ROADS = {
  avenue: { halfWidth: 13, tags: { highway: 'primary', maxspeed: 60 } },
  bridge: { halfWidth: 13, tags: { highway: 'primary', maxspeed: 60, bridge: 'yes', layer: 1 } },
  embankment: { halfWidth: 9, tags: { highway: 'tertiary' } },
  street: { halfWidth: 7, tags: { highway: 'residential' } },
  lane: { halfWidth: 5, tags: { highway: 'residential' } },
  country: { halfWidth: 8, tags: { highway: 'tertiary' } },
  yard: { halfWidth: 3, tags: { highway: 'service' } },
};

export function drawRoad({ kind, name, points, oneway }, { osm, ground }) {
  const { halfWidth, tags } = ROADS[kind];
  const inDrivingOrder = oneway === 'west' ? points.toReversed() : points;
  osm.way(inDrivingOrder, { ...tags, name, oneway: oneway && 'yes' });
  ground.reserveLine(points, halfWidth);
}

/** A driveway from a street into the block and some way around its playground. */
export function drawYards(streets, plan) {
  const { lattice, blocks, osm, ground, random } = plan;
  const onStreet = new Set(streets.flatMap(({ points }) => points));
  for (const { column, row, use, hasDiagonal, landmark } of blocks.all) {
    if (!['flats', 'centre'].includes(use) || hasDiagonal || landmark) continue;
    const side = [0, 1].find((n) => onStreet.has(lattice.point(column + 0.25, row + n)));
    const at = (across, inward) =>
      lattice.point(column + across, row + (side === 0 ? inward : 1 - inward));
    const loop = [at(0.25, 0.3), at(0.25, 0.7), at(0.75, 0.7), at(0.75, 0.3), at(0.25, 0.3)];
    drawRoad({ kind: 'yard', points: [at(0.25, 0), ...loop.slice(0, random.int(3, 5))] }, plan);
    const corner = (n) => at(n < 2 ? 0.44 : 0.6, n % 3 === 0 ? 0.43 : 0.57);
    osm.area(range(0, 3).map(corner), { leisure: 'pitch' });
    ground.reserveLine([at(0.47, 0.5), at(0.57, 0.5)], 14);
  }
}
