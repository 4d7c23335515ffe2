import { estimateFare, TARIFF_CODES } from '../../rules/fare.js';
import { tripPoints } from '../../rules/trip.js';
import { refuse } from '../Refusal.js';
import { issueLock, lockSubject } from './priceLocks.js';

export const tripSubject = (trip) => lockSubject(tripPoints(trip));

/** `found` is what the router gave for the trip's points. */
export function checkRoute({ town }, trip, found) {
  for (const field of ['pickup', 'destination']) {
    if (!town.contains(trip[field])) refuse('outside_area', { field });
  }
  const { distanceM, durationS, path } = found ?? refuse('no_route');
  return { distanceM, durationS, path, intercity: trip.stops.some((stop) => !town.contains(stop)) };
}

/** All that any tariff's price for a route depends on. */
export const currentTerms = ({ firm }, { distanceM, durationS }) => ({
  distanceM,
  durationS,
  rates: firm.rates,
});

export function quoteTrip(ctx, trip) {
  const route = checkRoute(ctx, trip, ctx.town.route(tripPoints(trip)));
  const terms = currentTerms(ctx, route);
  const estimates = Object.fromEntries(
    TARIFF_CODES.map((code) => [code, estimateFare(terms.rates[code], route, trip.wishes)]),
  );
  return { ...route, estimates, priceLock: issueLock(ctx, tripSubject(trip), terms) };
}
