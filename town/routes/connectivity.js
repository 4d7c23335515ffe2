// Which states can be driven between, and which lie off the through streets.
import { edgeOf } from './network.js';

const MEDIAN_GAP_M = 30;

/** The longest stretch of road, among the `isAllowed` states, in which each reaches all others. */
export function largestComponent(network, states, isAllowed = () => true) {
  const metresOf = (state) => network.edges[edgeOf(states[state].arc)].metres.at(-1);
  let largest = { members: [], metres: 0 };
  for (const members of strongComponents(states, isAllowed)) {
    if (members.length === 1 && !states[members[0]].moves.some(({ to }) => to === members[0])) {
      continue;
    }
    const metres = members.reduce((sum, state) => sum + metresOf(state), 0);
    if (metres > largest.metres) largest = { members, metres };
  }
  return largest.members;
}

// Tarjan's algorithm, with its own stack because roads run deeper than the call stack.
function* strongComponents(states, isAllowed) {
  const FINISHED = 2 ** 31 - 1;
  const [order, lowest, movesTried] = [0, 0, 0].map(() => new Int32Array(states.length));
  const unassigned = [];
  let visits = 0;
  for (let root = 0; root < states.length; root++) {
    const path = order[root] === 0 && isAllowed(root) ? [root] : [];
    while (path.length > 0) {
      const state = path.at(-1);
      if (order[state] === 0) {
        order[state] = lowest[state] = ++visits;
        unassigned.push(state);
      }
      const move = states[state].moves[movesTried[state]];
      if (move && order[move.to] === 0 && isAllowed(move.to)) {
        path.push(move.to);
      } else if (move) {
        if (order[move.to] > 0) lowest[state] = Math.min(lowest[state], lowest[move.to]);
        movesTried[state]++;
      } else {
        path.pop();
        if (lowest[state] < order[state]) continue;
        const members = unassigned.splice(unassigned.lastIndexOf(state));
        for (const member of members) lowest[member] = FINISHED;
        yield members;
      }
    }
  }
}

/** The `kept` states alone, renumbered in the order of their arcs. */
export function keepStates(states, kept) {
  const ordered = kept.toSorted((a, b) => states[a].arc - states[b].arc || a - b);
  const numbers = new Int32Array(states.length).fill(-1);
  ordered.forEach((state, number) => (numbers[state] = number));
  return ordered.map((state) => ({
    arc: states[state].arc,
    moves: states[state].moves
      .filter(({ to }) => numbers[to] >= 0)
      .map(({ to, timeMs, cost }) => ({ to: numbers[to], timeMs, cost })),
  }));
}

// A gap in a dual carriageway's median is often tagged as a service road, but it is no yard.
function isThroughRoad({ arcs, edges }, arc) {
  const { road, metres } = edges[edgeOf(arc)];
  const joinsStreets = arcs[arc].from.topRank > 0 && arcs[arc].to.topRank > 0;
  return !road.isLocal || (road.isPlainService && joinsStreets && metres.at(-1) <= MEDIAN_GAP_M);
}

/**
 * Numbers each state's pocket: a connected patch of yards and other local roads, with any street
 * that can be reached only through them. The through streets are pocket 0.
 */
export function findPockets(network, states) {
  const isStreet = (state) => isThroughRoad(network, states[state].arc);
  const through = new Set(largestComponent(network, states, isStreet));
  const throughVertices = new Set([...through].map((state) => network.arcs[states[state].arc].to));

  const leaders = Int32Array.from(network.edges, (_, edge) => edge);
  function leaderOf(edge) {
    while (leaders[edge] !== edge) edge = leaders[edge] = leaders[leaders[edge]];
    return edge;
  }
  for (const { arc, moves } of states) {
    if (throughVertices.has(network.arcs[arc].to)) continue;
    for (const { to } of moves) leaders[leaderOf(edgeOf(states[to].arc))] = leaderOf(edgeOf(arc));
  }
  return Int32Array.from(states, ({ arc }, state) =>
    through.has(state) ? 0 : leaderOf(edgeOf(arc)) + 1,
  );
}
