// The road network: vertices where a driver has a choice or a reason to stop, and edges between.
// An arc is an edge in one direction: 2 × edge along its way, 2 × edge + 1 against it.
import { distanceM, toPoint } from '../geo.js';
import { obstacleOf } from './access.js';
import { describeRoad } from './roadKinds.js';

const MS_PER_METRE_AT_1_KMH = 3600;

export const edgeOf = (arc) => arc >> 1;
export const isBackward = (arc) => (arc & 1) === 1;
export const reverseOf = (arc) => arc ^ 1;

/**
 * edges     [{ wayId, road, positions, metres }], with the distance along it to each position
 * arcs      [{ from, to, timeMs, cost } | null], null against a one-way
 * vertices  Map of node id → { id, obstacle, signals, degree, topRank, exits: [arc] }
 */
export function buildNetwork(extract, isInTown) {
  const roads = extract.ways
    .map((way) => ({ way, road: describeRoad(way.tags) }))
    .filter(({ road }) => road);
  const controls = findControls(extract);
  const splits = findSplits(extract, roads);
  const network = { edges: [], arcs: [], vertices: new Map() };

  function vertexAt(id) {
    if (!network.vertices.has(id)) {
      const { obstacle, signals } = controls.get(id) ?? {};
      network.vertices.set(id, { id, obstacle, signals, degree: 0, topRank: 0, exits: [] });
    }
    return network.vertices.get(id);
  }

  for (const { way, road } of roads) {
    const isSplit = (id) => splits.has(id) || controls.has(id);
    for (const { fromId, toId, positions } of splitWay(extract, way, isSplit)) {
      const edge = { wayId: way.id, road, positions, metres: metresAlong(positions) };
      addEdge(network, edge, vertexAt(fromId), vertexAt(toId), isInTown);
    }
  }
  return network;
}

function findControls(extract) {
  const controls = new Map();
  for (const { id, tags } of extract.nodes) {
    const obstacle = obstacleOf(tags);
    const hasSignals = tags.highway === 'traffic_signals';
    const signals = hasSignals ? (tags['traffic_signals:direction'] ?? 'both') : undefined;
    if (obstacle || signals) controls.set(id, { obstacle, signals });
  }
  return controls;
}

/** The nodes where roads meet or a turn restriction applies. */
function findSplits(extract, roads) {
  const seen = new Set();
  const splits = new Set();
  for (const { way } of roads) {
    for (const id of way.refs) (seen.has(id) ? splits : seen).add(id);
  }
  for (const { members } of extract.relations) {
    for (const { type, role, ref } of members) {
      if (type === 'node' && role === 'via') splits.add(ref);
    }
  }
  return splits;
}

function* splitWay(extract, way, isSplit) {
  const refs = way.refs.filter((id, index) => id !== way.refs[index - 1]);
  const positions = refs.map(extract.position);
  let start = 0;
  for (let end = 0; end < refs.length; end++) {
    if (!positions[end]) start = end + 1;
    else if (end > start && (!positions[end + 1] || isSplit(refs[end]))) {
      yield { fromId: refs[start], toId: refs[end], positions: positions.slice(start, end + 1) };
      start = end;
    }
  }
}

function metresAlong(positions) {
  const metres = [0];
  for (let i = 1; i < positions.length; i++) {
    metres.push(metres[i - 1] + distanceM(toPoint(positions[i - 1]), toPoint(positions[i])));
  }
  return metres;
}

function addEdge({ edges, arcs }, edge, start, end, isInTown) {
  const { road, positions, metres } = edge;
  edges.push(edge);
  for (const [speeds, from, to] of [
    [road.forward, start, end],
    [road.backward, end, start],
  ]) {
    from.degree++;
    from.topRank = Math.max(from.topRank, road.rank);
    if (!speeds) {
      arcs.push(null);
      continue;
    }
    const { town, country } = speeds;
    const middle = toPoint(positions[positions.length >> 1]);
    const speed = town === country || isInTown(middle) ? town : country;
    const timeMs = Math.ceil((metres.at(-1) * MS_PER_METRE_AT_1_KMH) / speed);
    from.exits.push(arcs.length);
    arcs.push({ from, to, timeMs, cost: Math.round(timeMs * road.reluctance) });
  }
}
