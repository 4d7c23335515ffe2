import { isListedActive } from '../../../rules/status.js';
import { heldActiveIds, heldOrder } from '../../services/orderCache';
import { serverNow } from '../../stores/connection.store';

const isActive = (order) => Boolean(order) && isListedActive(order, serverNow());

export const heldActiveOrders = () => heldActiveIds().map(heldOrder).filter(isActive);

/** The screen that shows an order as it now stands. */
export function routeToOrder(orderId) {
  const order = heldOrder(orderId);
  if (isActive(order)) {
    return { name: 'ActiveOrder', params: { orderIds: [orderId], shownId: orderId } };
  }
  const name = order?.status === 'completed' ? 'TripSummary' : 'TripDetail';
  return { name, params: { orderId } };
}
