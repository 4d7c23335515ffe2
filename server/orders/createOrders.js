import { estimateFare } from '../../rules/fare.js';
import { checkOffer, priceWithGap } from '../../rules/offer.js';
import { tripPoints } from '../../rules/trip.js';
import { checkWishes, mergeWishes, NO_WISHES } from '../../rules/wishes.js';
import { withRider } from '../accounts/rider.js';
import { newId } from '../db/ids.js';
import { enforce, refuse } from '../Refusal.js';
import { admitSearch } from './admitSearch.js';
import { addOrder } from './changeOrder.js';
import { openLock } from './priceLocks.js';
import { checkRoute, currentTerms, tripSubject } from './quotes.js';
import { once, readKey } from './requestKeys.js';
import { bonusesFor, searching } from './transitions.js';

function priceTrip(ctx, trip, route, wishes) {
  const { tariff, offeredPrice, priceLock } = trip;
  const { shown, held } = priceLock ? openLock(ctx, priceLock, tripSubject(trip)) : {};
  const terms = held ?? currentTerms(ctx, route);
  const estimateBy = (by) => estimateFare(by.rates[tariff], by, wishes);
  const estimate = estimateBy(terms);
  // With an offer, the rider has named the price, whatever the estimate was.
  if (priceLock && offeredPrice == null && (!shown?.rates || estimateBy(shown) !== estimate)) {
    refuse('fare_changed', { fare: estimate });
  }
  const offer = offeredPrice ?? estimate;
  enforce(checkOffer(tariff, estimate, offer));
  const { distanceM, durationS } = terms;
  return {
    distanceM,
    durationS,
    rates: terms.rates[tariff],
    ...priceWithGap(tariff, estimate, offer - estimate),
  };
}

function newOrder({ ctx, rider }, { trip, wishes, route, price, card, groupId, carIndex }) {
  const now = ctx.now();
  const order = {
    id: newId(),
    userId: rider.id,
    groupId,
    carIndex,
    version: 1,
    tariff: trip.tariff,
    pickup: trip.pickup,
    stops: trip.stops,
    stopsPassed: 0,
    waypoints: [],
    destination: trip.destination,
    wishes,
    finalFare: null,
    changes: [],
    paymentMethod: trip.paymentMethod,
    paymentStatus: 'none',
    bonusApplied: 0,
    cancelFee: 0,
    debt: 0,
    legVersion: null,
    rating: null,
    createdAt: now,
    updatedAt: now,
  };
  Object.assign(order, route, price, card, searching(ctx));
  order.bonusApplied = bonusesFor(null, order, rider.bonusBalance);
  return order;
}

async function placeOrders(scope, trip, wishes, found) {
  const route = checkRoute(scope.ctx, trip, found);
  const price = priceTrip(scope.ctx, trip, route, wishes);
  const card = await admitSearch(scope, trip);
  const groupId = trip.cars > 1 ? newId() : null;
  const orders = [];
  // One by one, since each car takes its bonuses from what the last one left.
  for (let carIndex = 0; carIndex < trip.cars; carIndex++) {
    orders.push(
      await addOrder(
        scope,
        newOrder(scope, { trip, wishes, route, price, card, groupId, carIndex }),
      ),
    );
  }
  return { orders };
}

/** Gives `{ orders }` as JSON text. */
export async function createOrders(ctx, userId, key, body) {
  const wishes = mergeWishes(NO_WISHES, body.wishes);
  enforce(checkWishes(wishes, body.paymentMethod));
  // Found before the transaction, which then holds its lock for less time.
  const found = await ctx.router.route(tripPoints(body));
  const place = (scope, earlier) =>
    once(scope, { key, earlier, body }, () => placeOrders(scope, body, wishes, found));
  return withRider(ctx, userId, place, (tx) => readKey(tx, userId, key));
}
