import { amountDue } from '../../rules/payment.js';
import { describeCar } from '../constants/carText';
import { formatMoney } from '../constants/format';
import { t } from '../constants/i18n';
import { messageText } from '../constants/messageText';

const carOf = ({ driver }) => describeCar(driver);
const describeDue = (order) => formatMoney(amountDue(order));

const BODIES = {
  assigned: carOf,
  arrived: carOf,
  completed: ({ finalFare }) => formatMoney(finalFare),
  unpaid: describeDue,
  cancelled: ({ destination }) => destination.label,
  no_cars: () => t('alerts.raisePrice'),
};

function newsOf({ status, paymentStatus }) {
  if (paymentStatus === 'unpaid') return 'unpaid';
  return status === 'arriving' ? 'assigned' : status;
}

/** An edit is no news, and paying off a debt does not complete the trip a second time. */
export const isNews = (before, order) =>
  newsOf(before) !== newsOf(order) &&
  (before.status !== order.status || newsOf(order) === 'unpaid');

export function orderAlert(order) {
  const news = newsOf(order);
  if (!BODIES[news]) return null;
  return {
    id: `order-${order.id}`,
    subject: 'order',
    orderId: order.id,
    title: t(`alerts.${news}`),
    body: BODIES[news](order),
  };
}

export function chatAlert(message) {
  if (message.sender === 'rider') return null;
  return {
    id: `chat-${message.orderId}`,
    subject: 'chat',
    orderId: message.orderId,
    title: t(message.sender === 'driver' ? 'alerts.message' : 'alerts.channel'),
    body: messageText(message),
  };
}
