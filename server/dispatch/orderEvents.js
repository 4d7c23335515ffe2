import { postMessage } from '../chat/messages.js';
import { changeOrder, withOrder } from '../orders/changeOrder.js';
import { presentOrder } from '../orders/present.js';
import { refuse } from '../Refusal.js';
import { isNewEvent } from '../webhooks/receive.js';
import { DECISIONS } from './decisions.js';

/** Gives the order as it stands after the event. */
export const applyOrderEvent = (ctx, eventKey, { type, data }) =>
  withOrder(ctx, { id: data.orderId }, async (scope) => {
    const { tx, order } = scope;
    if (!(await isNewEvent(ctx, tx, eventKey))) return presentOrder(order);
    if ((data.version ?? order.version) !== order.version)
      refuse('stale_version', { order: presentOrder(order) });
    const fields = DECISIONS[type](order, data, ctx);
    if (type === 'chat.message') postMessage(scope, 'driver', data);
    return fields ? changeOrder(scope, fields, { byDispatch: true }) : presentOrder(order);
  });
