import { fareBreakdown } from '../../rules/fare.js';
import { isoTime } from '../time.js';
import { currentEta, driverPosition } from './car.js';

// At most five digits, to say on the phone. A number comes round again after 99,000 orders.
const FIRST_NUMBER = 1000;
const NUMBERS = 99_000;

/** The Order of the API. Whatever is not listed here stays inside the server. */
export function presentOrder(order) {
  const position = driverPosition(order);
  const { etaMin, etaAt } = currentEta(order);
  return {
    id: order.id,
    number: FIRST_NUMBER + (order.seq % NUMBERS),
    userId: order.userId,
    groupId: order.groupId,
    carIndex: order.carIndex,
    version: order.version,
    status: order.status,
    tariff: order.tariff,
    pickup: order.pickup,
    stops: order.stops,
    stopsPassed: order.stopsPassed,
    destination: order.destination,
    wishes: order.wishes,
    distanceM: order.distanceM,
    durationS: order.durationS,
    path: order.path,
    intercity: order.intercity,
    estimate: order.estimate,
    offeredPrice: order.offeredPrice,
    fare: order.fare,
    finalFare: order.finalFare,
    breakdown: fareBreakdown(order.rates, order, order.wishes, order.fare),
    changes: order.changes,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    settledInCash: order.settledInCash === true,
    cardId: order.cardId,
    cardLast4: order.cardLast4,
    bonusApplied: order.bonusApplied,
    cancelFee: order.cancelFee,
    driver: position
      ? { ...order.driver, lat: position.lat, lon: position.lon, heading: position.heading }
      : order.driver,
    equipment: order.equipment,
    etaMin,
    etaAt: isoTime(etaAt),
    positionAt: isoTime(position?.at ?? order.assignedAt),
    rating: order.rating,
    searchEndsAt: isoTime(order.searchEndsAt),
    completedAt: isoTime(order.completedAt),
    createdAt: isoTime(order.createdAt),
    updatedAt: isoTime(order.updatedAt),
  };
}
