import { editLocks } from '../../../../rules/editLocks.js';
import { sameAddress, sameList, samePoint } from '../../../../rules/trip.js';
import { EQUIPMENT, mergeWishes } from '../../../../rules/wishes.js';
import { toAddress } from '../../../services/ordering.service';

/** `list` less one match for each of `others`, since a trip may call at one place twice. */
function without(list, others) {
  const rest = [...list];
  for (const other of others) {
    const index = rest.findIndex((stop) => samePoint(stop, other));
    if (index >= 0) rest.splice(index, 1);
  }
  return rest;
}

/** The rider turned `base` into `list`. What happened to the order's stops since is kept too. */
function layerStops(order, { base, list }) {
  const addedElsewhere = without(without(order.stops, base), without(list, base));
  const removedElsewhere = without(without(base, order.stops), without(base, list));
  const merged = [...without(list, removedElsewhere), ...addedElsewhere];
  const passed = order.stops.slice(0, order.stopsPassed);
  return {
    stops: [...passed, ...without(merged, passed)],
    lostToPassing: without(passed, merged).length > 0,
  };
}

function changedWishes(order, wishes) {
  const clean = mergeWishes({ ...wishes, comment: wishes.comment.trim() });
  const held = mergeWishes(order.wishes);
  return Object.fromEntries(Object.entries(clean).filter(([wish, value]) => value !== held[wish]));
}

/**
 * Lays the rider's unsent changes, `{stops?: {base, list}, destination?, wishes?}`, over the order
 * as it is now. `shown` is the result, `change` what differs from the order, and `dropped` the
 * refusals of what has become locked and is therefore left out.
 */
export function layerChanges(order, wanted) {
  const locks = editLocks(order);
  const { stops, lostToPassing } = wanted.stops ? layerStops(order, wanted.stops) : order;
  const destination = wanted.destination ?? order.destination;

  const wishes = { ...order.wishes, ...wanted.wishes };
  const locked = EQUIPMENT.filter((wish) => wishes[wish] !== order.wishes[wish] && locks[wish]);
  for (const wish of locked) wishes[wish] = order.wishes[wish];

  const change = {};
  const wishChanges = changedWishes(order, wishes);
  if (!sameList(stops.map(toAddress), order.stops, sameAddress))
    change.stops = stops.map(toAddress);
  if (!sameAddress(toAddress(destination), order.destination))
    change.destination = toAddress(destination);
  if (Object.keys(wishChanges).length > 0) change.wishes = wishChanges;

  const dropped = locked.map((wish) => locks[wish]);
  if (lostToPassing) dropped.push({ code: 'stop_passed' });
  return { shown: { stops, destination, wishes }, change, dropped, locks };
}

/** The part of a change that can move the estimate. Typing a comment needs no new preview. */
export function pricedPart({ wishes, ...places }) {
  const equipment = Object.entries(wishes ?? {}).filter(([wish]) => EQUIPMENT.includes(wish));
  return equipment.length > 0 ? { ...places, wishes: Object.fromEntries(equipment) } : places;
}
