// Landmarks give A* its estimates. With the cost from and to a landmark known for every state,
// the triangle inequality bounds the cost between any two states from below.
import FlatQueue from 'flatqueue';

const LANDMARKS = 12;
export const UNREACHED = 2 ** 31 - 1;

/** Numbers per state: the cost from each landmark, and minus the cost to it. */
export const COLUMNS = 2 * LANDMARKS;

/** A table in which, for any column, table[b] − table[a] is at most the cost from a to b. */
export function buildLandmarkTable(graph, candidates) {
  const stateCount = graph.firstMove.length - 1;
  const backwards = reversed(graph);
  const table = new Int32Array(stateCount * COLUMNS);
  const queue = new FlatQueue();

  // Each landmark is the candidate farthest from those before it, which spreads them round the rim.
  let remoteness = costsFrom(graph, candidates[0], queue);
  for (let column = 0; column < COLUMNS; column += 2) {
    const landmark = candidates.reduce((a, b) => (remoteness[b] > remoteness[a] ? b : a));
    const from = costsFrom(graph, landmark, queue);
    const to = costsFrom(backwards, landmark, queue);
    if (column === 0) remoteness = from;
    for (let state = 0; state < stateCount; state++) {
      table[state * COLUMNS + column] = from[state];
      table[state * COLUMNS + column + 1] = -to[state];
      remoteness[state] = Math.min(remoteness[state], from[state]);
    }
  }
  return table;
}

function costsFrom({ firstMove, moveTo, moveCost }, origin, queue) {
  const costs = new Int32Array(firstMove.length - 1).fill(UNREACHED);
  costs[origin] = 0;
  queue.push(origin, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const state = queue.pop();
    if (cost > costs[state]) continue;
    for (let move = firstMove[state]; move < firstMove[state + 1]; move++) {
      const next = moveTo[move];
      if (cost + moveCost[move] >= costs[next]) continue;
      costs[next] = cost + moveCost[move];
      queue.push(next, costs[next]);
    }
  }
  return costs;
}

function reversed(graph) {
  const firstMove = new Int32Array(graph.firstMove.length);
  for (const to of graph.moveTo) firstMove[to + 1]++;
  for (let state = 1; state < firstMove.length; state++) firstMove[state] += firstMove[state - 1];
  const nextSlot = firstMove.slice();
  const moveTo = new Int32Array(graph.moveTo.length);
  const moveCost = new Int32Array(graph.moveTo.length);
  for (let state = 0; state + 1 < firstMove.length; state++) {
    for (let move = graph.firstMove[state]; move < graph.firstMove[state + 1]; move++) {
      const slot = nextSlot[graph.moveTo[move]]++;
      moveTo[slot] = state;
      moveCost[slot] = graph.moveCost[move];
    }
  }
  return { firstMove, moveTo, moveCost };
}
