import { isListedActive } from '../../../rules/status.js';
import { heldActiveIds, heldOrder } from '../../services/orderCache';
import { serverNow } from '../../stores/connection.store';

export const heldActiveOrders = () =>
  heldActiveIds()
    .map(heldOrder)
    .filter((order) => order && isListedActive(order, serverNow()));

/** The screen that shows an order as it now stands: with its group while active, else its summary. */
export function routeToOrder(orderId) {
  const order = heldOrder(orderId);
  if (!order || !isListedActive(order, serverNow())) {
    return {
      name: order?.status === 'completed' ? 'TripSummary' : 'TripDetail',
      params: { orderId },
    };
  }
  const orderIds = heldActiveOrders()
    .filter(({ id, groupId }) => id === orderId || (groupId && groupId === order.groupId))
    .sort((a, b) => a.carIndex - b.carIndex)
    .map(({ id }) => id);
  return { name: 'ActiveOrder', params: { orderIds, shownId: orderId } };
}
