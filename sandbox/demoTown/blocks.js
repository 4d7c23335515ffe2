// Decides what each block of the lattice holds. A block is named by its lowest column and row.
import { LANDMARKS, numberedLandmark } from './landmarks.js';
import { RIVER_COLUMN } from './lattice.js';
import { gap, nearestTo } from './shapes.js';

/** Two avenues fan out across the blocks from this junction on the west bank. */
export const FORK = { column: -2, row: 0 };

const CENTRAL_PARK = { west: 0, south: -3, east: 2, north: -1 };
const BLOCKS_PER_NUMBERED_LANDMARK = 30;
const HOUSING = ['centre', 'flats', 'cottages'];

export const isHousing = (block) => HOUSING.includes(block?.use);

function chooseUse({ column, row, remoteness, hasDiagonal }, railColumn, random) {
  if (column === RIVER_COLUMN) return 'river';
  if (column === railColumn) return 'works';
  const { west, south, east, north } = CENTRAL_PARK;
  if (column >= west && column < east && row >= south && row < north) return 'park';
  if (remoteness < 0.34) return 'centre';
  if (!hasDiagonal && random.chance(column === RIVER_COLUMN - 1 ? 0.25 : 0.04)) return 'garden';
  const estates = Math.sin(column / 2.1 + 0.4) * Math.cos(row / 3.1 - 0.5);
  return remoteness - 0.42 * Math.abs(estates) < 0.48 ? 'flats' : 'cottages';
}

function placeLandmarks(blocks, lattice, random) {
  const isFree = (block) => isHousing(block) && !block.landmark && !block.hasDiagonal;
  for (const landmark of LANDMARKS) {
    const [x, y] = landmark.near.map((share) => share * lattice.radius);
    const fits = (block) => (landmark.use ? block.use === landmark.use : isFree(block));
    nearestTo({ x, y }, blocks.filter(fits)).landmark = landmark;
  }
  const free = blocks.filter(isFree);
  for (let n = 0; n < blocks.length / BLOCKS_PER_NUMBERED_LANDMARK; n++) {
    const [block] = free.splice(random.int(0, free.length - 1), 1);
    block.landmark = numberedLandmark(n);
  }
}

export function planBlocks(lattice, random) {
  const railColumn = Math.max(
    CENTRAL_PARK.east + 1,
    lattice.lines.find((column) => lattice.u(column) > 0.5 * lattice.radius),
  );
  const byPlace = new Map();
  for (const column of lattice.lines) {
    for (const row of lattice.lines) {
      const remoteness = lattice.remoteness(column + 0.5, row + 0.5);
      if (remoteness > 1) continue;
      const { x, y } = lattice.point(column + 0.5, row + 0.5);
      const hasDiagonal = FORK.column - column - 0.5 === Math.abs(row + 0.5 - FORK.row);
      const block = { column, row, x, y, remoteness, hasDiagonal };
      byPlace.set(`${column} ${row}`, { ...block, use: chooseUse(block, railColumn, random) });
    }
  }
  const all = [...byPlace.values()];
  all.sort((a, b) => gap(a, lattice.point(0, 0)) - gap(b, lattice.point(0, 0)));
  placeLandmarks(all, lattice, random);
  const at = (column, row) => byPlace.get(`${Math.floor(column)} ${Math.floor(row)}`);
  return { all, at, railColumn, centralPark: CENTRAL_PARK };
}
