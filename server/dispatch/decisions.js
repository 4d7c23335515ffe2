import { canChat, hasCar, isListedActive, PROGRESS } from '../../rules/status.js';
import { EQUIPMENT } from '../../rules/wishes.js';
import { etaOf } from '../orders/car.js';
import { presentOrder } from '../orders/present.js';
import { cancelled, completed, paid, searching, withCancelFee } from '../orders/transitions.js';
import { refuse } from '../Refusal.js';

function demand(order, condition, message) {
  if (!condition) refuse('event_conflict', { message, order: presentOrder(order) });
}

function assignDriver(order, { driver, equipment, ...eta }, { now }) {
  demand(order, order.status === 'searching', 'The order is not looking for a car.');
  const lacking = EQUIPMENT.find((wish) => order.wishes[wish] && !equipment[wish]);
  demand(order, !lacking, `The order needs a car with ${lacking}.`);
  const version = order.version + 1;
  return {
    status: 'assigned',
    searchEndsAt: null,
    driver,
    equipment,
    assignedAt: now(),
    driverVersion: version,
    etaVersion: version,
    ...etaOf(eta, now()),
  };
}

function setFee(order, { cancelFee }) {
  demand(
    order,
    order.cancelledLate,
    'Only an order cancelled after the car arrived can have a fee.',
  );
  if (cancelFee === order.cancelFee) return null;
  demand(order, order.cancelFee === 0, 'The fee has been set.');
  return withCancelFee(order, cancelFee);
}

function cancel(order, { cancelFee }, { now }) {
  // The rider cancelled at the same moment, and the fee must not be lost.
  if (order.status === 'cancelled' && cancelFee) return setFee(order, { cancelFee });
  demand(order, isListedActive(order, now()), 'The order is over.');
  const fields = cancelled(order);
  return { ...fields, ...(fields.cancelledLate && withCancelFee(order, cancelFee ?? 0)) };
}

function moveOn(order, event, ctx) {
  const { status } = event;
  if (status === 'cancelled') return cancel(order, event, ctx);
  demand(order, hasCar(order), 'The order has no driver, or is over.');
  demand(
    order,
    PROGRESS.indexOf(status) > PROGRESS.indexOf(order.status),
    'Statuses only move forward.',
  );
  if (status === 'completed') return completed(order, ctx.now());
  if (status !== 'in_trip') return { status };
  const version = order.version + 1;
  return {
    status,
    legVersion: version,
    etaVersion: version,
    ...etaOf({ etaS: order.durationS }, ctx.now()),
  };
}

function passStop(order, { stopsPassed }) {
  demand(order, order.status === 'in_trip', 'The trip is not under way.');
  demand(
    order,
    stopsPassed > order.stopsPassed && stopsPassed <= order.stops.length,
    'There is no such stop ahead.',
  );
  return { stopsPassed, legVersion: order.version + 1 };
}

function withdraw(order, event, ctx) {
  demand(order, hasCar(order) && order.status !== 'in_trip', 'No driver is on the way.');
  return searching(ctx);
}

function settleDebt(order) {
  demand(order, order.paymentStatus === 'unpaid', 'The order is not unpaid.');
  return { ...paid(), settledInCash: true };
}

function allowChat(order) {
  demand(order, canChat(order), 'The chat is closed.');
  return null;
}

/** For each event about one order: the fields that it changes, null for none, or a thrown conflict. */
export const DECISIONS = {
  'driver.assigned': assignDriver,
  'order.status': moveOn,
  'stop.passed': passStop,
  'driver.withdrew': withdraw,
  'debt.settled': settleDebt,
  'order.fee': setFee,
  'chat.message': allowChat,
};
