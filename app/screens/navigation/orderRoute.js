import { heldOrder, isActiveNow } from '../../services/orderCache';

/** The screen that shows an order as it now stands. */
export function routeToOrder(orderId) {
  const order = heldOrder(orderId);
  if (isActiveNow(order)) {
    return { name: 'ActiveOrder', params: { orderIds: [orderId], shownId: orderId } };
  }
  const name = order?.status === 'completed' ? 'TripSummary' : 'TripDetail';
  return { name, params: { orderId } };
}
