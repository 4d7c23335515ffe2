// Lays named streets along the lattice. A street is { kind, name, points, oneway? }.
import { FORK, isHousing } from './blocks.js';
import { RIVER_COLUMN } from './lattice.js';
import { gap, range } from './shapes.js';

const POINTS_PER_BLOCK = 4;
const LONGEST_BLOCKS = { avenue: 24, embankment: 14, street: 9 };
const MERGE_CHANCE = { centre: 0, flats: 0.4, cottages: 0.12 };
const LANE_CHANCE = 0.45;

const isAvenueRow = (row) => row % 6 === 0;
const isAvenueColumn = (column) => (column + 4) % 7 === 0;
const isBank = (column) => column === RIVER_COLUMN || column === RIVER_COLUMN + 1;

/** The points from one junction to another, with enough between them to show a bend. */
function pointsBetween(lattice, [column, row], [lastColumn, lastRow]) {
  const blocks = Math.max(Math.abs(lastColumn - column), Math.abs(lastRow - row));
  const [east, north] = [Math.sign(lastColumn - column), Math.sign(lastRow - row)];
  return range(0, blocks * POINTS_PER_BLOCK).map((n) =>
    lattice.point(column + (east * n) / POINTS_PER_BLOCK, row + (north * n) / POINTS_PER_BLOCK),
  );
}

/** Whether two blocks become one. Each joins one other at most, so no street is cut off. */
function merges(a, b, random) {
  if (!a || !b || a.use !== b.use) return false;
  if (a.use === 'park') return true;
  const isPlain = (block) => isHousing(block) && !block.isMerged && !block.landmark;
  if (!isPlain(a) || !isPlain(b) || !random.chance(MERGE_CHANCE[a.use])) return false;
  return (a.isMerged = b.isMerged = true);
}

/** What runs between two neighbouring blocks: a kind of street, or null. */
function kindBetween(a, b, { isRow, isAvenue, isEmbankment }, random) {
  const uses = [a?.use, b?.use];
  if (uses.every((use) => !use || use === 'river')) {
    return isAvenue && a && b ? 'bridge' : null;
  }
  if (isEmbankment) return 'embankment';
  if (isAvenue) return 'avenue';
  const crossesRails = uses.includes('works') && isRow;
  return crossesRails || merges(a, b, random) ? null : 'street';
}

/** Cuts one line of the lattice into runs of a single kind. */
function runsAlong(lattice, kindAt, junction) {
  const runs = [];
  for (const step of lattice.lines) {
    const kind = kindAt(step);
    const run = runs.at(-1);
    if (run?.kind === kind && run.end === step && step - run.start < LONGEST_BLOCKS[kind])
      run.end++;
    else if (kind) runs.push({ kind, start: step, end: step + 1 });
  }
  return runs.map(({ kind, start, end }) => ({
    kind: kind === 'street' && end - start === 1 ? 'lane' : kind,
    points: pointsBetween(lattice, junction(start), junction(end)),
  }));
}

function alongColumn(column, { lattice, blocks, random }) {
  const line = { isAvenue: isAvenueColumn(column), isEmbankment: isBank(column) };
  const kindAt = (row) =>
    kindBetween(blocks.at(column - 1, row), blocks.at(column, row), line, random);
  return runsAlong(lattice, kindAt, (row) => [column, row]);
}

function alongRow(row, { lattice, blocks, random }) {
  const line = { isRow: true, isAvenue: isAvenueRow(row) };
  const kindAt = (column) =>
    kindBetween(blocks.at(column, row - 1), blocks.at(column, row), line, random);
  // The rows beside the main avenue are one-way pairs.
  const isOneWay = ({ kind, points }) =>
    kind === 'street' &&
    Math.abs(row) <= 2 &&
    points.some(({ column }) => blocks.at(column, row)?.use === 'centre');
  return runsAlong(lattice, kindAt, (column) => [column, row]).map((street) =>
    isOneWay(street) ? { ...street, oneway: row % 2 === 0 ? 'east' : 'west' } : street,
  );
}

function diagonals({ lattice, blocks }) {
  return [1, -1].map((north) => {
    let length = 1;
    while (blocks.at(FORK.column - length - 0.5, FORK.row + north * (length + 0.5))) length++;
    const end = [FORK.column - length, FORK.row + north * length];
    return { kind: 'avenue', points: pointsBetween(lattice, [FORK.column, FORK.row], end) };
  });
}

function lanesThroughCottages({ lattice, blocks, random }) {
  return blocks.all
    .filter((block) => block.use === 'cottages' && !block.isMerged && !block.hasDiagonal)
    .filter((block) => !block.landmark && random.chance(LANE_CHANCE))
    .map(({ column, row }) => ({
      kind: 'lane',
      points: pointsBetween(lattice, [column, row + 0.5], [column + 1, row + 0.5]),
    }));
}

export function planStreets(plan) {
  const { lattice, names } = plan;
  const centre = lattice.point(1, 0);
  const remoteness = ({ points }) => Math.min(...points.map((point) => gap(point, centre)));
  const streets = [
    ...lattice.lines.flatMap((column) => alongColumn(column, plan)),
    ...lattice.lines.flatMap((row) => alongRow(row, plan)),
    ...diagonals(plan),
    ...lanesThroughCottages(plan),
  ];
  return streets
    .map((street) => ({ ...street, remoteness: remoteness(street) }))
    .sort((a, b) => a.remoteness - b.remoteness)
    .map(({ kind, points, oneway }) => ({ kind, points, oneway, name: names[kind]() }));
}
