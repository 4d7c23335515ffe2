// The graph that is searched. A state is a car entering an arc, and a move is a legal turn at
// that arc's end. A restriction via ways needs memory, so each partly driven one is a state of
// its own: the trail of arcs that led there.
import { exitsAfter, priceTurn } from './turns.js';

/** [{ arc, moves: [{ to, timeMs, cost }] }]. A move's time and cost include the arc it leaves. */
export function buildStates(network, restrictions) {
  const signs = collectSigns(restrictions);
  const trails = network.arcs.flatMap((open, arc) => (open ? [[arc]] : []));
  for (const { trail } of signs.values()) if (trail.length > 1) trails.push(trail);
  const stateByTrail = new Map(trails.map((trail, state) => [keyOf(trail), state]));

  return trails.map((trail) => {
    const arc = trail.at(-1);
    const { timeMs, cost } = network.arcs[arc];
    const endings = trail.map((_, start) => trail.slice(start));
    const signsHere = endings.map((ending) => signs.get(keyOf(ending))).filter(Boolean);
    const moves = exitsAfter(network, arc)
      .filter((exit) => signsHere.every((sign) => allows(sign, exit)))
      .map((exit) => {
        const longest = signsHere
          .map((sign) => stateByTrail.get(keyOf([...sign.trail, exit])))
          .find((state) => state !== undefined);
        const turn = priceTurn(network, arc, exit);
        const to = longest ?? stateByTrail.get(exit);
        return { to, timeMs: timeMs + turn.timeMs, cost: cost + turn.cost };
      });
    return { arc, moves };
  });
}

const keyOf = (trail) => (trail.length === 1 ? trail[0] : trail.join());

const allows = ({ only, banned }, exit) => !banned.has(exit) && (only.size === 0 || only.has(exit));

/** For each beginning of a restriction, what may and may not come next. */
function collectSigns(restrictions) {
  const signs = new Map();
  for (const { isOnly, arcs } of restrictions) {
    for (let length = 1; length < arcs.length; length++) {
      const trail = arcs.slice(0, length);
      const key = keyOf(trail);
      if (!signs.has(key)) signs.set(key, { trail, only: new Set(), banned: new Set() });
      if (isOnly) signs.get(key).only.add(arcs[length]);
      else if (length === arcs.length - 1) signs.get(key).banned.add(arcs[length]);
    }
  }
  return signs;
}
