// A made-up town as OpenStreetMap data, so that it goes through the same importer as a real one.
import { writeFile } from 'node:fs/promises';
import { createRandom } from '../random.js';
import { planBlocks } from './blocks.js';
import { createGround } from './ground.js';
import { buildHouses } from './houses.js';
import { drawLandscape } from './landscape.js';
import { createLattice } from './lattice.js';
import { createNames, TOWN_NAME } from './names.js';
import { createOsmFile } from './osmFile.js';
import { drawRoad, drawYards } from './roads.js';
import { planStreets } from './streets.js';
import { drawVillage } from './village.js';

export { TOWN_NAME as DEMO_TOWN_NAME };

const HOUSES_PER_KM2 = 420;
const FEWEST_HOUSES = 1500;
const BOUNDARY_MARGIN_M = 230;

/** Finds the block beside a street's segment by stepping sideways on the lattice. */
const blockFinder =
  (blocks) =>
  ({ from, to }, side) =>
    blocks.at(
      (from.column + to.column - side * (to.row - from.row)) / 2,
      (from.row + to.row + side * (to.column - from.column)) / 2,
    );

/** The town as OSM XML, with roughly `houses` houses. The same options give the same text. */
export function generateDemoTown({ houses = 4500, seed = 1 } = {}) {
  if (!(houses >= FEWEST_HOUSES)) throw new RangeError(`A town needs ${FEWEST_HOUSES} houses.`);
  const random = createRandom(seed);
  const radius = 1000 * Math.sqrt(houses / HOUSES_PER_KM2 / Math.PI);
  const lattice = createLattice(radius, random);
  const osm = createOsmFile();
  const blocks = planBlocks(lattice, random);
  const ground = createGround(1.3 * radius + 1500);
  const plan = { lattice, blocks, osm, ground, random, names: createNames() };

  const streets = planStreets(plan);
  const boundary = lattice.outline(BOUNDARY_MARGIN_M);
  drawLandscape(plan);
  for (const street of streets) drawRoad(street, plan);
  drawYards(streets, plan);
  drawVillage(boundary, streets, plan);
  for (const street of streets) {
    buildHouses({ ...street, settlement: TOWN_NAME }, blockFinder(blocks), plan);
  }
  osm.boundary(boundary, { admin_level: 8, place: 'town', name: TOWN_NAME });
  return osm.toXml();
}

export const writeDemoTown = (file, options) => writeFile(file, generateDemoTown(options));
