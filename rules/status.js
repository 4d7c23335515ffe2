/** The statuses of an order that goes well, in their order. */
export const PROGRESS = ['searching', 'assigned', 'arriving', 'arrived', 'in_trip', 'completed'];
export const STATUSES = [...PROGRESS, 'cancelled', 'no_cars'];

const NO_CARS_LISTED_MS = 30 * 60 * 1000;
const RATING_WINDOW_MS = 24 * 60 * 60 * 1000;

const millisecondsOf = (time) => new Date(time).getTime();

export const isOpen = ({ status }) => status !== 'completed' && PROGRESS.includes(status);

/** A driver is on the way, waiting or driving. */
export const hasCar = (order) => isOpen(order) && order.status !== 'searching';

/** When the order leaves the active ones, in epoch milliseconds. */
export function listedUntil(order) {
  if (isOpen(order)) return Number.MAX_SAFE_INTEGER;
  return order.status === 'no_cars' ? millisecondsOf(order.updatedAt) + NO_CARS_LISTED_MS : null;
}

export const isListedActive = (order, nowMs) => nowMs < (listedUntil(order) ?? -Infinity);

export const cancelNeedsConfirmation = ({ status }) => status === 'arrived' || status === 'in_trip';

export const canRate = (order, nowMs) =>
  order.status === 'completed' &&
  !order.rating &&
  nowMs - millisecondsOf(order.completedAt) <= RATING_WINDOW_MS;

export const canChat = (order) => isOpen(order) || order.paymentStatus === 'unpaid';
