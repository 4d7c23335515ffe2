import { isListedActive, isOpen } from '../../rules/status.js';
import { forgetCar, noteCarPosition } from '../stores/cars.store';
import { serverNow } from '../stores/connection.store';
import { queryClient, refetchSubjects, storeQueryCacheNow } from './queryCache';

export const orderKey = (id) => ['order', id];
export const ACTIVE_IDS_KEY = ['activeOrders'];

export const heldOrder = (id) => queryClient.getQueryData(orderKey(id));
export const heldActiveIds = () => queryClient.getQueryData(ACTIVE_IDS_KEY) ?? [];

export const isActiveNow = (order) => Boolean(order) && isListedActive(order, serverNow());
export const heldActiveOrders = () => heldActiveIds().map(heldOrder).filter(isActiveNow);

function followCar(order) {
  if (!order.driver || !isOpen(order)) return forgetCar(order.id);
  const { lat, lon, heading } = order.driver;
  const at = order.positionAt ?? order.updatedAt;
  noteCarPosition({ orderId: order.id, lat, lon, heading, etaAt: order.etaAt, at });
}

function listIfActive(order) {
  const ids = heldActiveIds();
  if (isActiveNow(order) && !ids.includes(order.id)) {
    queryClient.setQueryData(ACTIVE_IDS_KEY, [order.id, ...ids]);
  }
}

const touchesMoney = (held, order) =>
  held?.bonusApplied !== order.bonusApplied || held?.paymentStatus !== order.paymentStatus;

/** The one way in for an order, whether from a reply or a live event. Returns the newest held. */
export function rememberOrder(order) {
  const held = heldOrder(order.id);
  if (held?.version > order.version) return held;

  queryClient.setQueryData(orderKey(order.id), order);
  followCar(order);
  listIfActive(order);

  if (held?.version !== order.version) {
    // The app may be killed the next moment, and reopened with no signal.
    storeQueryCacheNow();
    if (held && touchesMoney(held, order)) refetchSubjects('rider', 'bonuses', 'unpaidOrders');
    if (held && !isOpen(order)) refetchSubjects('history', 'recent');
  }
  return heldOrder(order.id);
}
