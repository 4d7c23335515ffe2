import Flatbush from 'flatbush';
import { bboxCenter, createProjection, polygonsContain, toPoint } from '../geo.js';
import { TownError } from '../TownError.js';
import { findPockets, keepStates, largestComponent } from './connectivity.js';
import { buildLandmarkTable } from './landmarks.js';
import { buildNetwork, edgeOf } from './network.js';
import { findRestrictions } from './restrictions.js';
import { buildStates } from './states.js';

/** Turns an extract's roads into the typed arrays that the router searches. */
export function buildRoutes(extract, { area, bbox }) {
  const isInTown = (point) => polygonsContain(area.coordinates, point);
  const network = buildNetwork(extract, isInTown);
  const restrictions = findRestrictions(extract, network);
  const allStates = buildStates(network, restrictions);
  const states = keepStates(allStates, largestComponent(network, allStates));
  if (states.length === 0) {
    throw new TownError(
      'The extract has no road network that a car can drive. Export it with roads.',
    );
  }

  const usableEdges = [...new Set(states.map(({ arc }) => edgeOf(arc)))];
  const townEdges = usableEdges.filter((edge) =>
    network.edges[edge].positions.some((position) => isInTown(toPoint(position))),
  );
  const graph = packGraph(network, states);
  const candidates = landmarkCandidates(graph, new Set(townEdges));
  const metres = usableEdges.reduce((sum, edge) => sum + network.edges[edge].metres.at(-1), 0);
  return {
    graph: { ...graph, landmarks: buildLandmarkTable(graph, candidates) },
    shapes: packShapes(network.edges, usableEdges, bboxCenter(bbox)),
    counts: { roadKm: Math.round(metres / 1000), turnRestrictions: restrictions.length },
  };
}

/** Where each group starts in a flat list, with the list's length as a last entry. */
function offsetsOf(sizes) {
  const offsets = new Int32Array(sizes.length + 1);
  sizes.forEach((size, index) => (offsets[index + 1] = offsets[index] + size));
  return offsets;
}

function packGraph(network, states) {
  const statesPerArc = new Int32Array(network.arcs.length);
  for (const { arc } of states) statesPerArc[arc]++;
  const moves = states.flatMap((state) => state.moves);
  const column = (items, pick) => new Int32Array(items.map(pick));
  return {
    arcTimeMs: column(network.arcs, (arc) => arc?.timeMs ?? 0),
    arcCost: column(network.arcs, (arc) => arc?.cost ?? 0),
    firstState: offsetsOf(statesPerArc),
    stateArc: column(states, (state) => state.arc),
    statePocket: findPockets(network, states),
    firstMove: offsetsOf(states.map((state) => state.moves.length)),
    moveTo: column(moves, (move) => move.to),
    moveTimeMs: column(moves, (move) => move.timeMs),
    moveCost: column(moves, (move) => move.cost),
  };
}

// Landmarks help most on the through streets at the rim of where people ride.
function landmarkCandidates({ stateArc, statePocket }, townEdges) {
  const all = [...stateArc.keys()];
  const inTown = all.filter((state) => townEdges.has(edgeOf(stateArc[state])));
  const onStreets = inTown.filter((state) => statePocket[state] === 0);
  return [onStreets, inTown, all].find((states) => states.length > 0);
}

/** Every edge's points in metres from `origin`, and an index of the usable edges' segments. */
function packShapes(edges, usableEdges, origin) {
  const projection = createProjection(origin);
  const firstPoint = offsetsOf(edges.map(({ positions }) => positions.length));
  const positions = edges.flatMap((edge) => edge.positions);
  const xs = new Float32Array(positions.map(([lon]) => projection.x(lon)));
  const ys = new Float32Array(positions.map(([, lat]) => projection.y(lat)));
  const segments = usableEdges.flatMap((edge) =>
    edges[edge].positions.slice(1).map((_, i) => ({ edge, point: firstPoint[edge] + i })),
  );
  const index = new Flatbush(segments.length, 16, Float32Array);
  for (const { point } of segments) {
    const [ax, ay, bx, by] = [xs[point], ys[point], xs[point + 1], ys[point + 1]];
    index.add(Math.min(ax, bx), Math.min(ay, by), Math.max(ax, bx), Math.max(ay, by));
  }
  index.finish();
  return {
    origin,
    firstPoint,
    xs,
    ys,
    metres: new Float32Array(edges.flatMap((edge) => edge.metres)),
    segmentEdge: new Int32Array(segments.map(({ edge }) => edge)),
    segmentPoint: new Int32Array(segments.map(({ point }) => point)),
    segmentIndex: index.data,
  };
}
