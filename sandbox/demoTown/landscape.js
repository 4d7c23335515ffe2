// Everything that is neither road nor house: the river, the railway, parks, woods and districts.
import { isHousing } from './blocks.js';
import { bend } from './lattice.js';
import { around, blob, range } from './shapes.js';

const OVERRUN_M = 900;
const DISTRICTS = [
  ['Центр', 0.2, 0.08],
  ['Заречье', -0.5, -0.08],
  ['Северный', 0.25, 0.72],
  ['Южный', 0.25, -0.72],
  ['Привокзальный', 0.82, 0.1],
  ['Слобода', -0.45, 0.62],
  ['Сосновка', -0.45, -0.62],
];

/** Distances along the river, from beyond one end of the town to beyond the other. */
function townLength({ radius }, stepM) {
  const steps = Math.ceil((radius + OVERRUN_M) / stepM);
  return range(-steps, steps).map((n) => n * stepM);
}

function drawRiver({ lattice, osm }) {
  const course = townLength(lattice, 40);
  const bank = (side) =>
    course.map((v) => bend(side * (58 + 14 * Math.sin(v / 230 + side) + 5 * Math.sin(v / 83)), v));
  osm.area([...bank(1), ...bank(-1).reverse()], { natural: 'water', water: 'river' });
  const middle = course.map((v) => bend(0, v));
  osm.way(middle, { waterway: 'river', name: 'Светлая' });
}

function drawRailway({ lattice, blocks, osm, ground }) {
  for (const offset of [-3, 3]) {
    const u = lattice.u(blocks.railColumn + 0.5) + offset;
    const track = townLength(lattice, 80).map((v) => bend(u, v));
    osm.way(track, { railway: 'rail' });
    ground.reserveLine(track, 10);
  }
}

/** The outline of a rectangle of blocks, drawn in from their streets by `inset` blocks. */
function outlineOf(lattice, { west, south, east, north }, inset) {
  const corners = [
    [west + inset, south + inset],
    [east - inset, south + inset],
    [east - inset, north - inset],
    [west + inset, north - inset],
  ];
  return corners.flatMap(([column, row], n) => {
    const [nextColumn, nextRow] = corners[(n + 1) % corners.length];
    return [0, 0.25, 0.5, 0.75].map((share) =>
      lattice.point(column + (nextColumn - column) * share, row + (nextRow - row) * share),
    );
  });
}

function drawPark(bounds, { lattice, osm, names, random }) {
  const { west, south, east, north } = bounds;
  const outline = outlineOf(lattice, bounds, 0.05);
  osm.area(outline, { leisure: 'park', name: names.park() });
  const middle = lattice.point((west + east) / 2, (south + north) / 2);
  const radius = 24 * (east - west);
  osm.area(blob(middle, radius * 1.9, random), { highway: 'footway' });
  if (east - west > 1 || random.chance(0.4)) {
    osm.area(blob(middle, radius, random), { natural: 'water', water: 'pond' });
  }
}

function drawBlocks(plan) {
  const { lattice, blocks, osm } = plan;
  drawPark(blocks.centralPark, plan);
  for (const block of blocks.all) {
    const { column, row } = block;
    const bounds = { west: column, south: row, east: column + 1, north: row + 1 };
    const landuse = isHousing(block) ? 'residential' : block.use === 'works' && 'industrial';
    if (block.use === 'garden') drawPark(bounds, plan);
    else if (landuse) osm.area(outlineOf(lattice, bounds, 0), { landuse });
  }
}

function drawWoods({ lattice, osm, random }) {
  // To the east and west only, clear of the river, the railway and the village.
  const angles = around(18, (angle) => angle).filter(
    (angle) => Math.cos(angle) > 0.9 || (Math.cos(angle) < -0.4 && Math.sin(angle) > -0.2),
  );
  for (const angle of angles) {
    const radius = random.between(260, 420);
    const middle = lattice.beyondEdge(angle, 1.3 * radius + 160);
    osm.area(blob(middle, radius, random), { natural: 'wood' });
  }
}

export function drawLandscape(plan) {
  const { lattice, osm } = plan;
  for (const draw of [drawBlocks, drawWoods, drawRiver, drawRailway]) draw(plan);
  for (const [name, u, v] of DISTRICTS) {
    osm.node({ ...bend(u * lattice.radius, v * lattice.radius), tags: { place: 'suburb', name } });
  }
}
