// A* over the states, guided by landmarks. It finds exactly the cheapest route.
import FlatQueue from 'flatqueue';
import { COLUMNS, UNREACHED } from './landmarks.js';

/** The cost of entering a pocket that the trip does not end in: a last resort, not a short cut. */
export const SHORT_CUT_COST = 30 * 60 * 1000;

/**
 * Gives cheapest(starts, ends). Each is [{ state, share }]: a spot that far along a state's arc.
 * The result is { cost, start, end, moves }, with no moves if the end lies ahead on the same arc.
 */
export function createSearch(graph) {
  const { arcCost, stateArc, statePocket, firstMove, moveTo, moveCost, landmarks } = graph;
  const stateCount = stateArc.length;
  // Shared by all searches. Each resets only the states that it reached.
  const costs = new Int32Array(stateCount).fill(UNREACHED);
  const estimates = new Int32Array(stateCount);
  const cameFrom = new Int32Array(stateCount);
  const cameBy = new Int32Array(stateCount);
  const reached = new Int32Array(stateCount);
  const goal = new Int32Array(COLUMNS);
  // Untyped, like address search's queue: mixing the two kinds makes V8 run routes 3× slower.
  const queue = new FlatQueue();
  let reachedCount = 0;
  let endPocket = 0;
  let takesShortCuts = false;
  let cheapestSkipped = UNREACHED;

  const costAlong = ({ state, share }) => Math.round(arcCost[stateArc[state]] * share);

  function aimAt(ends) {
    goal.fill(UNREACHED);
    endPocket = 0;
    for (const end of ends) {
      const along = costAlong(end);
      for (let column = 0; column < COLUMNS; column++) {
        goal[column] = Math.min(goal[column], landmarks[end.state * COLUMNS + column] + along);
      }
      endPocket = Math.max(endPocket, statePocket[end.state]);
    }
  }

  function estimate(state) {
    const row = state * COLUMNS;
    let bound = 0;
    for (let column = 0; column < COLUMNS; column++) {
      const excess = (goal[column] - landmarks[row + column] - bound) | 0;
      // Math.max without a branch, which the processor would mispredict.
      bound = (bound + (excess & ~(excess >> 31))) | 0;
    }
    return bound;
  }

  // `origin` is the state itself or, on the first step, ~index of the start: a trip may loop round
  // and enter the arc that it started on.
  function leave(state, costSoFar, origin) {
    for (let move = firstMove[state]; move < firstMove[state + 1]; move++) {
      const next = moveTo[move];
      const pocket = statePocket[next];
      const isShortCut = pocket !== 0 && pocket !== endPocket && pocket !== statePocket[state];
      const cost = costSoFar + moveCost[move] + (isShortCut ? SHORT_CUT_COST : 0);
      if (isShortCut && !takesShortCuts) {
        if (cost < cheapestSkipped) cheapestSkipped = cost;
        continue;
      }
      if (cost >= costs[next]) continue;
      if (costs[next] === UNREACHED) {
        reached[reachedCount++] = next;
        estimates[next] = estimate(next);
      }
      costs[next] = cost;
      cameFrom[next] = origin;
      cameBy[next] = move;
      queue.push(next, cost + estimates[next]);
    }
  }

  function straightAhead(starts, ends) {
    let best = { cost: UNREACHED };
    for (const start of starts) {
      for (const end of ends) {
        if (start.state !== end.state || start.share > end.share) continue;
        const cost = costAlong(end) - costAlong(start);
        if (cost < best.cost) best = { cost, start, end, moves: [] };
      }
    }
    return best;
  }

  function retrace(cost, starts, end) {
    const moves = [];
    let state = end.state;
    for (; state >= 0; state = cameFrom[state]) moves.push(cameBy[state]);
    return { cost, start: starts[~state], end, moves: moves.reverse() };
  }

  function search(starts, ends) {
    while (reachedCount > 0) costs[reached[--reachedCount]] = UNREACHED;
    queue.clear();
    starts.forEach((start, index) => leave(start.state, -costAlong(start), ~index));

    let best = straightAhead(starts, ends);
    while (queue.length > 0 && queue.peekValue() < best.cost) {
      const priority = queue.peekValue();
      const state = queue.pop();
      if (priority > costs[state] + estimates[state]) continue;
      for (const end of ends) {
        if (end.state !== state) continue;
        const cost = costs[state] + costAlong(end);
        if (cost < best.cost) best = retrace(cost, starts, end);
      }
      leave(state, costs[state], state);
    }
    return best;
  }

  // Nearly every route is cheaper than any short cut, so the first search leaves them out.
  return function cheapest(starts, ends) {
    aimAt(ends);
    takesShortCuts = false;
    cheapestSkipped = UNREACHED;
    const best = search(starts, ends);
    takesShortCuts = best.cost > cheapestSkipped;
    return takesShortCuts ? search(starts, ends) : best;
  };
}
