import { editOrder } from '../../rules/edit.js';
import { userById } from '../accounts/queries.js';
import { enforce, refuse } from '../Refusal.js';
import { isoTime } from '../time.js';
import { admitSearch } from './admitSearch.js';
import { etaOf, legPosition, routeAhead } from './car.js';
import { changeOrder, visibleTo, withOrder } from './changeOrder.js';
import { presentOrder } from './present.js';
import { issueLock, lockSubject, openLock } from './priceLocks.js';
import { readOrder } from './queries.js';
import { once, readKey } from './requestKeys.js';
import { nextVersion, searching } from './transitions.js';

// An order travels whole in every event, so its history cannot be endless.
const KEPT_CHANGES = 100;

const editSubject = (
  order,
  { stops = order.stops, destination = order.destination, tariff = order.tariff },
) => lockSubject([...stops, destination], order.id, order.version, tariff);

/** What the rule is told of the world. A lock that holds puts it back as it was at the preview. */
function worldFor({ town, firm, now }, order, held) {
  const position = legPosition(order);
  const world = {
    nowMs: now(),
    contains: (point) => town.contains(point),
    route: (points) => town.route(points),
    tariffs: firm.rates,
    car: position && { lat: position.lat, lon: position.lon },
  };
  if (!held) return world;
  const route = (points) => {
    const found = town.route(points);
    return found && { ...found, distanceM: held.distanceM, durationS: held.durationS };
  };
  return { ...world, route, tariffs: held.tariffs, car: held.car };
}

/** The `fields` that an edit changes (null if none) and the `terms` that it was priced by. */
async function planEdit(scope, change, held) {
  const { ctx, order } = scope;
  if (change.version !== order.version) refuse('stale_version', { order: presentOrder(order) });
  const world = worldFor(ctx, order, held);
  const { refusal, order: edited, what } = editOrder(order, change, world);
  enforce(refusal);
  const { fare, distanceM, durationS, tariff, rates } = edited;
  const terms = { fare, distanceM, durationS, tariffs: { [tariff]: rates }, car: world.car };
  if (what.length === 0) return { fields: null, terms };

  const entry = { at: isoTime(world.nowMs), oldFare: order.fare, newFare: fare, what };
  const fields = { ...edited, changes: [...order.changes, entry].slice(-KEPT_CHANGES) };
  if (order.status === 'no_cars') {
    const { paymentMethod, cardId: formerCardId } = order;
    Object.assign(
      fields,
      await admitSearch(scope, { paymentMethod, formerCardId }),
      searching(ctx),
    );
  }
  if (order.status === 'in_trip' && edited.path !== order.path) {
    const etaS = routeAhead(ctx.town, edited)?.durationS;
    Object.assign(fields, etaOf({ etaS }, world.nowMs), { etaVersion: order.version + 1 });
  }
  return { fields, terms };
}

export async function previewEdit(ctx, { id, userId }, change) {
  const [found, rider] = await Promise.all([
    readOrder(ctx.db, id),
    ctx.db.get(userById, { id: userId }),
  ]);
  const order = visibleTo(userId, found);
  // A reader in place of a transaction: a preview cannot write.
  const scope = { ctx, tx: ctx.db, rider, order };
  const { fields, terms } = await planEdit(scope, change);
  return {
    order: presentOrder(fields ? nextVersion(scope, order, fields) : order),
    priceLock: issueLock(ctx, editSubject(order, change), terms),
  };
}

async function applyEdit(scope, change) {
  const { ctx, order } = scope;
  const { shown, held } = openLock(ctx, change.priceLock, editSubject(order, change));
  const { fields, terms } = await planEdit(scope, change, held);
  if (change.priceLock && shown?.fare !== terms.fare) refuse('fare_changed', { fare: terms.fare });
  return fields ? changeOrder(scope, fields) : presentOrder(order);
}

/** Gives the Order as JSON text. */
export const saveEdit = (ctx, target, key, body) =>
  withOrder(ctx, target, async (scope) => {
    const earlier = await readKey(scope.tx, target.userId, key);
    return once(scope, { key, earlier, target: target.id, body }, () => applyEdit(scope, body));
  });
