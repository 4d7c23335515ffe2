import { amountDue, bonusShares, usesBonuses, usesCard } from '../../rules/payment.js';
import { cancelNeedsConfirmation, isOpen } from '../../rules/status.js';
import { SECOND } from '../time.js';

// Each function gives the fields that one step changes. None of them saves anything.

export const searching = ({ now, settings }) => ({
  status: 'searching',
  searchEndsAt: now() + settings.searchTimeoutS * SECOND,
  driver: null,
  equipment: null,
  assignedAt: null,
  driverVersion: null,
});

export const searchIsOverdue = (order, nowMs) =>
  order.status === 'searching' && nowMs >= order.searchEndsAt;

export const completed = (order, nowMs) => ({
  status: 'completed',
  completedAt: nowMs,
  finalFare: order.fare,
  paymentStatus: usesCard(order.paymentMethod) ? 'pending' : 'paid',
});

export const cancelled = (order) => ({
  status: 'cancelled',
  searchEndsAt: null,
  cancelledLate: cancelNeedsConfirmation(order),
});

export const withCancelFee = (order, cancelFee) => ({
  cancelFee,
  paymentStatus: cancelFee > 0 && usesCard(order.paymentMethod) ? 'pending' : 'none',
});

export const paid = () => ({ paymentStatus: 'paid', debt: 0 });

/** The debt stays through a retry, until that succeeds. */
export const declined = (order) => ({ paymentStatus: 'unpaid', debt: amountDue(order) });

/** What `after` holds of the rider's bonuses, given the `balance` that `before` left. */
export function bonusesFor(before, after, balance) {
  if (!usesBonuses(after.paymentMethod) || !(isOpen(after) || after.status === 'completed'))
    return 0;
  const unchanged = before && before.status !== 'no_cars' && before.fare === after.fare;
  return unchanged
    ? before.bonusApplied
    : bonusShares(balance + (before?.bonusApplied ?? 0), [after.fare])[0];
}

/** The order's next version. A preview and a save both get it from here. */
export function nextVersion({ ctx, rider }, order, fields) {
  const next = { ...order, ...fields, version: order.version + 1, updatedAt: ctx.now() };
  next.bonusApplied = bonusesFor(order, next, rider.bonusBalance);
  return next;
}
