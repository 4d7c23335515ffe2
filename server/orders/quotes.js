import { estimateFare, TARIFF_CODES } from '../../rules/fare.js';
import { tripPoints } from '../../rules/trip.js';
import { refuse } from '../Refusal.js';
import { issueLock, lockSubject } from './priceLocks.js';

export const tripSubject = (trip) => lockSubject(tripPoints(trip));

export function routeTrip({ town }, trip) {
  for (const field of ['pickup', 'destination']) {
    if (!town.contains(trip[field])) refuse('outside_area', { field });
  }
  const { distanceM, durationS, path } = town.route(tripPoints(trip)) ?? refuse('no_route');
  return { distanceM, durationS, path, intercity: trip.stops.some((stop) => !town.contains(stop)) };
}

/** All that any tariff's price for a route depends on. */
export const currentTerms = ({ firm }, { distanceM, durationS }) => ({
  distanceM,
  durationS,
  rates: firm.rates,
});

export function quoteTrip(ctx, trip) {
  const route = routeTrip(ctx, trip);
  const terms = currentTerms(ctx, route);
  const estimates = Object.fromEntries(
    TARIFF_CODES.map((code) => [code, estimateFare(terms.rates[code], route, trip.wishes)]),
  );
  return { ...route, estimates, priceLock: issueLock(ctx, tripSubject(trip), terms) };
}
