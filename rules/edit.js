import { editLocks } from './editLocks.js';
import { estimateFare } from './fare.js';
import { MAX_STOPS } from './limits.js';
import { checkOffer, priceWithGap } from './offer.js';
import { isListedActive } from './status.js';
import { pointsAhead, sameAddress, sameList, samePoint, tripPoints } from './trip.js';
import { checkWishes, EQUIPMENT, mergeWishes } from './wishes.js';

/**
 * The one rule for editing: `{ order, what }` with the order as it would be and what changed, or
 * `{ refusal }`. An empty `what` means that nothing changed.
 *
 * `order` is the public Order plus `rates` (its tariff's prices when it was ordered), `offerGap` and
 * `waypoints`. `change` is `{ stops?, destination?, wishes?, offeredPrice?, tariff? }`. `world` is
 * `{ nowMs, tariffs, contains(point), route(points), car }`, with `tariffs` by code and `car` the
 * car's position on the current leg of a trip, if known.
 */
export function editOrder(order, change, world) {
  if (!isListedActive(order, world.nowMs)) return { refusal: { code: 'order_closed' } };
  const locks = editLocks(order);
  let next = order;
  for (const step of [changeWishes, changeTariff, changePlaces, changePrice]) {
    const { refusal, ...fields } = step(next, change, locks, world);
    if (refusal) return { refusal };
    next = { ...next, ...fields };
  }
  return { order: next, what: differences(order, next) };
}

function changeWishes(order, change, locks) {
  const wishes = mergeWishes(order.wishes, change.wishes);
  const locked = EQUIPMENT.find((wish) => wishes[wish] !== order.wishes[wish] && locks[wish]);
  return { wishes, refusal: locked ? locks[locked] : checkWishes(wishes, order.paymentMethod) };
}

function changeTariff(order, { tariff = order.tariff }, locks, { tariffs }) {
  if (tariff === order.tariff) return {};
  return { tariff, rates: tariffs[tariff], offerGap: 0, refusal: locks.tariff };
}

function changePlaces(order, change, { lockedStops }, world) {
  const { stops: asked = order.stops, destination = order.destination } = change;
  if (asked.length > MAX_STOPS) return { refusal: { code: 'invalid', field: 'stops' } };
  const passed = order.stops.slice(0, lockedStops);
  if (!sameList(passed, asked.slice(0, lockedStops), samePoint)) {
    return { refusal: { code: 'stop_passed' } };
  }
  const stops = [...passed, ...asked.slice(lockedStops)];
  const next = { ...order, stops, destination };
  if (sameList(pointsAhead(order), pointsAhead(next), samePoint)) return next;
  if (!samePoint(destination, order.destination) && !world.contains(destination)) {
    return { refusal: { code: 'outside_area', field: 'destination' } };
  }
  // A position far from every road is a bad fix, and must not stop the rider from editing.
  const routed = reroute(withCarWaypoint(next, world.car), world) ?? reroute(next, world);
  return routed ?? { refusal: { code: 'no_route' } };
}

function withCarWaypoint(order, car) {
  if (order.status !== 'in_trip' || !car) return order;
  const waypoint = { lat: car.lat, lon: car.lon, afterStops: order.stopsPassed };
  const last = order.waypoints[order.waypoints.length - 1];
  const known = last?.afterStops === waypoint.afterStops && samePoint(last, waypoint);
  return known ? order : { ...order, waypoints: [...order.waypoints, waypoint] };
}

function reroute(order, { route, contains }) {
  const found = route(tripPoints(order));
  if (!found) return null;
  const { distanceM, durationS, path } = found;
  const intercity = order.stops.some((stop) => !contains(stop));
  return { ...order, distanceM, durationS, path, intercity };
}

function changePrice(order, { offeredPrice }, locks) {
  const estimate = estimateFare(order.rates, order, order.wishes);
  const carried = priceWithGap(order.tariff, estimate, order.offerGap);
  const offer = offeredPrice === undefined ? carried.fare : (offeredPrice ?? estimate);
  if (offer === carried.fare) return carried;
  const lock = offer > carried.fare ? locks.raiseFare : locks.lowerFare;
  return {
    ...priceWithGap(order.tariff, estimate, offer - estimate),
    refusal: lock ?? checkOffer(order.tariff, estimate, offer),
  };
}

function differences(before, after) {
  const wishChanged = (wish) => before.wishes[wish] !== after.wishes[wish];
  const tariff = before.tariff !== after.tariff;
  const changed = {
    stops: !sameList(before.stops, after.stops, sameAddress),
    destination: !sameAddress(before.destination, after.destination),
    childSeat: wishChanged('childSeat'),
    cardReader: wishChanged('cardReader'),
    forOther: wishChanged('forOther') || wishChanged('otherPhone'),
    comment: wishChanged('comment'),
    offer: after.offerGap !== (tariff ? 0 : before.offerGap),
    tariff,
  };
  const what = Object.keys(changed).filter((key) => changed[key]);
  return what.length === 0 && before.status === 'no_cars' ? ['retry'] : what;
}
