// Turn restriction relations, as the runs of arcs that they forbid or demand.
import { TAXI_MODES, valuesOf } from './access.js';
import { edgeOf } from './network.js';
import { turnKind } from './turns.js';

// A turn that is banned only on red is open on green.
const RESTRICTION = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)$/;

/** [{ isOnly, arcs }]. Broken relations, and those cut off by the extract's edge, give none. */
export function findRestrictions(extract, network) {
  const arcsByWay = new Map();
  network.edges.forEach(({ wayId }, edge) => {
    const open = [2 * edge, 2 * edge + 1].filter((arc) => network.arcs[arc]);
    if (!arcsByWay.has(wayId)) arcsByWay.set(wayId, []);
    arcsByWay.get(wayId).push(...open);
  });

  return extract.relations.flatMap(({ tags, members }) => {
    const [, mood, turn] = RESTRICTION.exec(restrictionOf(tags)) ?? [];
    if (!mood) return [];
    const refs = (role, type) =>
      members.filter((m) => m.role === role && m.type === type).map(({ ref }) => ref);
    const arcsOf = (role) => refs(role, 'way').flatMap((id) => arcsByWay.get(id) ?? []);
    const [from, via, to] = ['from', 'via', 'to'].map(arcsOf);
    const viaWays = new Set(refs('via', 'way'));
    const runs =
      viaWays.size > 0
        ? runsViaWays(network, from, via, to, viaWays)
        : runsViaNode(network, from, refs('via', 'node')[0], to, turn.split('_')[0]);
    return runs.map((arcs) => ({ isOnly: mood === 'only', arcs }));
  });
}

function restrictionOf(tags) {
  if (!tags.type?.startsWith('restriction')) return '';
  if (valuesOf(tags.except).some((mode) => TAXI_MODES.includes(mode))) return '';
  const specific = TAXI_MODES.map((mode) => tags[`restriction:${mode}`]).find(Boolean);
  const [, mode] = tags.type.split(':');
  return specific ?? (mode === undefined || TAXI_MODES.includes(mode) ? tags.restriction : '');
}

function runsViaNode(network, from, viaId, to, kind) {
  const { arcs } = network;
  const arrivals = from.filter((arc) => arcs[arc].to.id === viaId);
  const departures = to.filter((arc) => arcs[arc].from.id === viaId);
  const runs = arrivals.flatMap((arrival) => departures.map((departure) => [arrival, departure]));
  if (runs.length < 2 || kind === 'entry' || kind === 'exit') return runs;
  // A way was not split at the junction, so only the sign's arrow tells which turn is meant.
  return runs.filter((run) => turnKind(network, ...run) === kind);
}

function runsViaWays({ arcs, edges }, from, via, to, viaWays) {
  const runs = [];
  function follow(run) {
    const { exits } = arcs[run.at(-1)].to;
    const waysPassed = new Set(run.slice(1).map((arc) => edges[edgeOf(arc)].wayId));
    for (const exit of exits) {
      if (waysPassed.size === viaWays.size && to.includes(exit)) runs.push([...run, exit]);
      const isNew = !run.some((arc) => arcs[arc].to === arcs[exit].to);
      if (isNew && via.includes(exit)) follow([...run, exit]);
    }
  }
  for (const arc of from) follow([arc]);
  return runs;
}
