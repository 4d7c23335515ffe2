import { readHistory } from '../orders/queries.js';

const MAX_DESTINATIONS = 10;

/** What the newest page of a rider's history says about their habits. */
export async function recentPlaces({ db }, userId) {
  const { orders } = await readHistory(db, { userId });
  const destinations = orders
    .map((order) => order.destination)
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
  const pickups = orders.map((order) => order.pickup).filter((pickup) => pickup.entrance);
  return {
    destinations: destinations.slice(0, MAX_DESTINATIONS),
    lastOrder: orders[0]
      ? { tariff: orders[0].tariff, paymentMethod: orders[0].paymentMethod }
      : null,
    entrances: Object.fromEntries(
      pickups.reverse().map(({ label, entrance }) => [label, entrance]),
    ),
  };
}
