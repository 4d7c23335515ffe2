import { isOpen } from '../../rules/status.js';
import { lockOwnerOfOrder } from '../accounts/queries.js';
import { keepingTotals } from '../accounts/rider.js';
import { bookBonuses, rewardReferrer } from '../bonuses/ledger.js';
import { postSystemMessage } from '../chat/messages.js';
import { tellDispatch } from '../dispatch/outgoing.js';
import { startCharge } from '../payments/startCharge.js';
import { refuse } from '../Refusal.js';
import { SECOND } from '../time.js';
import { presentOrder } from './present.js';
import { insertOrder, readOrder, updateOrder } from './queries.js';
import { nextVersion, searchIsOverdue } from './transitions.js';

const SEARCH_ENDED = Symbol('the search has just ended');

/** Another rider's order is as absent as one that never was. */
export function visibleTo(userId, order) {
  return order && (userId === undefined || order.userId === userId) ? order : refuse('not_found');
}

/**
 * Runs `work({ ctx, tx, rider, order })` with the order and its rider locked. `userId`, when given,
 * must own the order. An overdue search is ended first, in a commit of its own that a refusal cannot undo.
 */
export async function withOrder(ctx, { id, userId }, work) {
  const result = await ctx.db.transaction(async (tx) => {
    const [rider, found] = await Promise.all([
      tx.get(lockOwnerOfOrder, { orderId: id }),
      readOrder(tx, id),
    ]);
    const order = visibleTo(userId, rider && found);
    if (userId && !rider.phone) refuse('unauthorized');
    const scope = { ctx, tx, rider, order };
    return keepingTotals(tx, rider, async () => {
      if (!searchIsOverdue(order, ctx.now())) return work(scope);
      await changeOrder(scope, { status: 'no_cars' });
      return SEARCH_ENDED;
    });
  });
  return result === SEARCH_ENDED ? withOrder(ctx, { id, userId }, work) : result;
}

/** Every change to an order: a new version, saved with all that follows from it. Gives the Order. */
export async function changeOrder(scope, fields, options) {
  const before = scope.order;
  const after = nextVersion(scope, before, fields);
  if (after.paymentStatus === 'pending' && before.paymentStatus !== 'pending') {
    Object.assign(after, await startCharge(scope, after));
  }
  if (after.status === 'completed') await rewardReferrer(scope);
  updateOrder(scope.tx, after);
  return follow(scope, before, after, options);
}

export async function addOrder(scope, order) {
  order.seq = await insertOrder(scope.tx, order);
  return follow(scope, null, order);
}

function follow(scope, before, after, { byDispatch = false } = {}) {
  const { ctx, tx, rider } = scope;
  rider.openOrders += Number(isOpen(after)) - Number(before !== null && isOpen(before));
  rider.debt += after.debt - (before?.debt ?? 0);
  bookBonuses(scope, (before?.bonusApplied ?? 0) - after.bonusApplied, 'trip_payment', after.id);

  const order = presentOrder(after);
  ctx.live.publish(tx, rider.id, 'order.updated', order);
  if (!byDispatch)
    tellDispatch(scope, 'order.updated', { order, riderPhone: rider.phone ?? rider.formerPhone });
  if (after.status !== before?.status) followStatus(scope, before, after);
  return order;
}

function followStatus(scope, before, after) {
  const { ctx, tx } = scope;
  const { id, userId, status } = after;
  if (status === 'searching') {
    ctx.jobs.add(tx, 'search.timeout', id, { userId, runAt: after.searchEndsAt });
    if (before?.driver) postSystemMessage(scope, 'driver_withdrew');
  }
  if (status === 'arrived' && after.wishes.forOther) postSystemMessage(scope, 'arrived_for_other');
  tx.afterCommit(() => {
    ctx.metrics.statusesReached.inc({ status });
    if (status !== 'assigned') return;
    const secondsLeft = (before.searchEndsAt - after.assignedAt) / SECOND;
    ctx.metrics.timeToCar.observe(Math.max(0, ctx.settings.searchTimeoutS - secondsLeft));
  });
}

/** Most searches have found a car by the time their timer fires, and those need no lock. */
export async function endOverdueSearch(ctx, { payload }) {
  const order = await readOrder(ctx.db, JSON.parse(payload));
  if (order && searchIsOverdue(order, ctx.now())) await withOrder(ctx, { id: order.id }, () => {});
}
