export const samePoint = (a, b) => a.lat === b.lat && a.lon === b.lon;

export const sameAddress = (a, b) =>
  samePoint(a, b) && a.label === b.label && (a.entrance ?? null) === (b.entrance ?? null);

export const sameList = (a, b, same) =>
  a.length === b.length && a.every((item, index) => same(item, b[index]));

/** Where the car still has to go once the trip has begun. */
export const pointsAhead = ({ stops, stopsPassed, destination }) => [
  ...stops.slice(stopsPassed),
  destination,
];

/**
 * Every point that an order is priced through. A waypoint is where the car was at an edit during
 * the trip, when it had passed `afterStops` stops.
 */
export function tripPoints({ pickup, stops, destination, waypoints = [] }) {
  return [pickup, ...stops]
    .flatMap((point, index) => [point, ...waypoints.filter((at) => at.afterStops === index)])
    .concat(destination);
}
