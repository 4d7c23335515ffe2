// The town is planned on a lattice of columns (along the river) and rows (across it), which is
// then bent so that the streets follow the river's curves and straighten away from it.
import { around, range } from './shapes.js';

/** The river fills the blocks between this column and the next. */
export const RIVER_COLUMN = -1;

const EMBANKMENT_M = 100;
const BLOCK_M = { columns: [175, 235], rows: [140, 185] };
const TURN = 0.3;

const meander = (v) => 260 * Math.sin(v / 560 + 0.5) + 40 * Math.sin(v / 270);
const fade = (u, reach) => Math.exp(-((u / reach) ** 2));

/** From the plan's metres (u across the river, v along it) to the ground's. */
export function bend(u, v) {
  const slope = meander(v + 0.5) - meander(v - 0.5);
  const x = u + meander(v) * fade(u, 1100) + 60 * Math.sin(v / 1100 - u / 1500);
  const y = v - 0.8 * slope * u * fade(u, 520) - 110 * Math.sin(u / 800 + 0.7);
  return { x: x * Math.cos(TURN) - y * Math.sin(TURN), y: x * Math.sin(TURN) + y * Math.cos(TURN) };
}

/** Unevenly spaced lines: the result maps a line's number, or a fraction between two, to metres. */
function spacedLines(count, [min, max], random, middle) {
  const places = new Map(middle);
  for (let n = 1; n <= count; n++) {
    places.set(n, places.get(n - 1) + random.between(min, max));
    if (!places.has(-n)) places.set(-n, places.get(1 - n) - random.between(min, max));
  }
  return (line) => {
    const [before, after] = [places.get(Math.floor(line)), places.get(Math.ceil(line))];
    return before + (after - before) * (line - Math.floor(line));
  };
}

export function createLattice(radius, random) {
  const count = Math.ceil((1.4 * radius) / BLOCK_M.rows[0]) + 2;
  const banks = [
    [RIVER_COLUMN, -EMBANKMENT_M],
    [RIVER_COLUMN + 1, EMBANKMENT_M],
  ];
  const u = spacedLines(count + 1, BLOCK_M.columns, random, banks);
  const v = spacedLines(count + 1, BLOCK_M.rows, random, [[0, 0]]);
  const reach = (angle) =>
    radius * (1 + 0.09 * Math.sin(3 * angle + 2.4) + 0.07 * Math.cos(4 * angle + 1));
  const points = new Map();

  return {
    radius,
    lines: range(-count, count),
    u,
    v,
    /** Always the same object for the same place, so that streets which meet there join. */
    point(column, row) {
      const key = `${column} ${row}`;
      if (!points.has(key)) points.set(key, { ...bend(u(column), v(row)), column, row });
      return points.get(key);
    },
    /** 0 at the town's centre and 1 at its edge. */
    remoteness: (column, row) =>
      Math.hypot(u(column), v(row)) / reach(Math.atan2(v(row), u(column))),
    /** The point `margin` metres beyond the town's edge in a direction. */
    beyondEdge: (angle, margin) =>
      bend((reach(angle) + margin) * Math.cos(angle), (reach(angle) + margin) * Math.sin(angle)),
    outline(margin) {
      return around(72, (angle) => this.beyondEdge(angle, margin));
    },
  };
}
