import { cancelNeedsConfirmation, canRate, isListedActive } from '../../rules/status.js';
import { refuse } from '../Refusal.js';
import { changeOrder, withOrder } from './changeOrder.js';
import { presentOrder } from './present.js';
import { readActive, readHistory, readOwed, updateOrder } from './queries.js';
import { cancelled } from './transitions.js';

export async function listOrders({ db, now }, userId, { active, unpaid, cursor }) {
  const whole = async (orders) => ({ orders: await orders, nextCursor: null });
  let page;
  if (active) page = whole(readActive(db, userId, now()));
  else if (unpaid)
    page = whole(readOwed(db, userId).then((owed) => owed.filter(({ debt }) => debt > 0)));
  else page = readHistory(db, { userId, cursor });
  const { orders, nextCursor } = await page;
  return { orders: orders.map(presentOrder), nextCursor };
}

export const cancelOrder = (ctx, target, confirmed) =>
  withOrder(ctx, target, (scope) => {
    const { order } = scope;
    if (!isListedActive(order, ctx.now())) refuse('order_closed');
    if (cancelNeedsConfirmation(order) && !confirmed) refuse('confirm_cancel');
    return changeOrder(scope, cancelled(order));
  });

/** A rating is no new version of the order, but the rider's other phones hear of it. */
export const rateOrder = (ctx, target, rating) =>
  withOrder(ctx, target, ({ tx, order }) => {
    if (order.rating) refuse('already_rated');
    if (!canRate(order, ctx.now())) refuse('rating_closed');
    const rated = { ...order, rating };
    updateOrder(tx, rated);
    const shown = presentOrder(rated);
    ctx.live.publish(tx, order.userId, 'order.updated', shown);
    return shown;
  });
