// Lines a street with numbered houses: odd on the left and even on the right.
import { SHOPS } from './landmarks.js';
import { ROADS } from './roads.js';
import { measure, range } from './shapes.js';

// In metres; a pair is a range.
const STYLES = {
  centre: { building: 'apartments', length: [22, 46], depth: [13, 17], setback: 6, space: 7 },
  flats: { building: 'apartments', length: [44, 92], depth: [12, 14], setback: 11, space: 16 },
  cottages: { building: 'house', length: [9, 14], depth: [8, 12], setback: 7, space: 17 },
  works: { building: 'industrial', length: [36, 70], depth: [24, 44], setback: 12, space: 24 },
};
const LANDMARK_STYLE = { building: 'yes', setback: 16, space: 16 };
const ENTRANCE_EVERY_M = 19;
const RETRY_M = 5;
const CLEARANCE_M = 2;

function designFor(block, random) {
  if (block?.landmark && !block.isLandmarkBuilt) {
    const { size, tags } = block.landmark;
    return { ...LANDMARK_STYLE, length: size[0], depth: size[1], tags };
  }
  const style = STYLES[block?.use];
  if (!style) return null;
  const [length, depth] = [random.between(...style.length), random.between(...style.depth)];
  return { ...style, length, depth };
}

/** Blocks of flats have numbered entrances on the yard's side. */
function outlineOf(frame, { from, to, near, far }, { building, length }) {
  const count = building === 'apartments' ? Math.round(length / ENTRANCE_EVERY_M) : 0;
  const entrances = range(1, count).map((ref) => ({
    ...frame(from + (length * (ref - 0.5)) / count, far),
    tags: { entrance: 'staircase', ref },
  }));
  return [frame(from, near), frame(from, far), ...entrances, frame(to, far), frame(to, near)];
}

function createNumbering(first, random) {
  let number = first - 2;
  let hasLetter = true;
  return () => {
    hasLetter = !hasLetter && random.chance(0.05);
    if (!hasLetter) number += 2;
    return hasLetter ? `${number}А` : String(number);
  };
}

function buildSide(street, side, blockBeside, { osm, ground, random }) {
  const line = measure(street.points);
  const nextNumber = createNumbering(side > 0 ? 1 : 2, random);
  let distance = 0;
  while (distance < line.length) {
    const block = blockBeside(line.at(distance), side);
    const design = designFor(block, random);
    const middle = distance + (design?.length ?? 0) / 2;
    const spot = design && middle + design.length / 2 < line.length && line.at(middle);
    if (!spot || blockBeside(spot, side) !== block) {
      distance += RETRY_M;
      continue;
    }
    const near = side * (ROADS[street.kind].halfWidth + design.setback);
    const [half, far] = [design.length / 2, near + side * design.depth];
    const padded = { from: -half - CLEARANCE_M, to: half + CLEARANCE_M, near, far };
    if (!ground.claim(spot.frame, padded)) {
      distance += RETRY_M;
      continue;
    }
    const address = {
      'addr:city': street.settlement,
      'addr:street': street.name,
      'addr:housenumber': nextNumber(),
    };
    const outline = outlineOf(spot.frame, { from: -half, to: half, near, far }, design);
    osm.area(outline, { building: design.building, ...design.tags, ...address });
    if (design.tags) block.isLandmarkBuilt = true;
    if (design.building === 'apartments' && random.chance(0.04)) {
      osm.node({ ...spot.frame(0, near + side * 3), tags: { ...random.pick(SHOPS), ...address } });
    }
    distance += design.length + design.space * random.between(0.8, 1.3);
  }
}

/** `blockBeside({ from, to }, side)` names the block to the left (1) or right (-1) of a segment. */
export function buildHouses(street, blockBeside, plan) {
  for (const side of [1, -1]) buildSide(street, side, blockBeside, plan);
}
