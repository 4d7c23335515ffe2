// What it takes to pass from one arc to the next. `timeMs` goes into a trip's duration; `cost`
// chooses the route, and adds what a driver would rather avoid.
import { metresPerDegreeLon, METRES_PER_DEGREE } from '../geo.js';
import { edgeOf, isBackward, reverseOf } from './network.js';

const STRAIGHT_DEGREES = 35;
const U_TURN_DEGREES = 150;

const SECONDS = { right: 3, left: 6, u: 20, straight: 0, giveWay: 3, signals: 8, gate: 20 };
const AVOIDANCE_SECONDS = { u: 60, uMidStreet: 600, gate: 120, enteringLocal: 20 };

/** Degrees clockwise from north in which a car sets off along an arc. */
function bearingOf({ edges }, arc) {
  const { positions } = edges[edgeOf(arc)];
  const [from, to] = isBackward(arc) ? [positions.at(-1), positions.at(-2)] : positions;
  const east = (to[0] - from[0]) * metresPerDegreeLon(from[1]);
  return (Math.atan2(east, (to[1] - from[1]) * METRES_PER_DEGREE) * 180) / Math.PI;
}

/** 'straight', 'left', 'right' or 'u'. */
export function turnKind(network, from, to) {
  const degrees =
    ((bearingOf(network, to) - bearingOf(network, reverseOf(from)) + 720) % 360) - 180;
  if (Math.abs(degrees) <= STRAIGHT_DEGREES) return 'straight';
  if (Math.abs(degrees) >= U_TURN_DEGREES) return 'u';
  return degrees > 0 ? 'right' : 'left';
}

/** The arcs that a car can physically take at the end of `arc`, before any sign is read. */
export function exitsAfter({ arcs }, arc) {
  const { obstacle, exits } = arcs[arc].to;
  return obstacle === 'wall' ? exits.filter((exit) => exit === reverseOf(arc)) : exits;
}

function isMidStreet({ arcs, edges }, arc) {
  const { obstacle, degree, exits } = arcs[arc].to;
  const goesOn = (exit) => exit !== reverseOf(arc) && !edges[edgeOf(exit)].road.isLocal;
  return degree === 2 && !obstacle && exits.some(goesOn);
}

export function priceTurn(network, from, to) {
  const vertex = network.arcs[from].to;
  const { road } = network.edges[edgeOf(from)];
  const turnsBack = to === reverseOf(from);
  const signalsFaceAway = vertex.signals === (isBackward(from) ? 'forward' : 'backward');

  const events = [];
  if (turnsBack || vertex.degree > 2) events.push(turnKind(network, from, to));
  if (turnsBack && isMidStreet(network, from)) events.push('uMidStreet');
  if (vertex.signals && !signalsFaceAway) events.push('signals');
  else if (vertex.degree > 2 && road.rank < vertex.topRank) events.push('giveWay');
  if (vertex.obstacle === 'gate' && !turnsBack) events.push('gate');
  if (!road.isLocal && network.edges[edgeOf(to)].road.isLocal) events.push('enteringLocal');

  const totalMs = (seconds) => events.reduce((sum, event) => sum + (seconds[event] ?? 0), 0) * 1000;
  const timeMs = totalMs(SECONDS);
  return { timeMs, cost: timeMs + totalMs(AVOIDANCE_SECONDS) };
}
