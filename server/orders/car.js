import { hasCar } from '../../rules/status.js';
import { pointsAhead } from '../../rules/trip.js';
import { SECOND } from '../time.js';

// A position is stored apart from its order, with the version that the order had when it came.
// `driverVersion`, `legVersion` and `etaVersion` on the order say from when such a report counts.

const positionSince = ({ position }, version) =>
  version !== null && position?.orderVersion >= version ? position : null;

/** The last position of the present driver, and not of one who withdrew. */
export const driverPosition = (order) => positionSince(order, order.driverVersion);

/** The last position since the trip began or the last stop was passed. */
export const legPosition = (order) => positionSince(order, order.legVersion);

export function currentEta(order) {
  const onTheMove = hasCar(order) && order.status !== 'arrived';
  if (!onTheMove) return { etaMin: null, etaAt: null };
  return order.position?.etaVersion >= order.etaVersion ? order.position : order;
}

/** An ETA from dispatch's `etaS` or `etaMin`. */
export function etaOf({ etaS, etaMin }, now) {
  if (etaS == null && etaMin == null) return { etaMin: null, etaAt: null };
  return {
    etaMin: Math.ceil(etaMin ?? etaS / 60),
    etaAt: now + Math.round((etaS ?? etaMin * 60) * SECOND),
  };
}

/** Our route from the car to the pickup or, in a trip, to its end. */
export function routeAhead(town, order) {
  if (!hasCar(order)) return null;
  if (order.status !== 'in_trip')
    return town.route([driverPosition(order) ?? order.driver, order.pickup]);
  const car = legPosition(order) ?? order.stops[order.stopsPassed - 1] ?? order.pickup;
  return town.route([car, ...pointsAhead(order)]);
}
