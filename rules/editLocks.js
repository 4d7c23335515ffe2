import { usesCard } from './payment.js';
import { hasCar, isOpen } from './status.js';

function wishLock(order, wish) {
  const locked = { code: 'wish_locked', wish };
  if (order.wishes[wish]) return wish === 'childSeat' && order.status === 'in_trip' ? locked : null;
  if (wish === 'cardReader' && usesCard(order.paymentMethod)) return locked;
  return hasCar(order) && !order.equipment?.[wish] ? { code: 'car_lacks_wish', wish } : null;
}

/** For each control of the editor, the refusal that using it would meet, or null. */
export function editLocks(order) {
  const closed = isOpen(order) || order.status === 'no_cars' ? null : { code: 'order_closed' };
  const lockWhen = (condition, code) => closed ?? (condition ? { code } : null);
  return {
    order: closed,
    childSeat: closed ?? wishLock(order, 'childSeat'),
    cardReader: closed ?? wishLock(order, 'cardReader'),
    raiseFare: lockWhen(order.status === 'in_trip', 'fare_locked'),
    lowerFare: lockWhen(hasCar(order), 'fare_locked'),
    tariff: lockWhen(order.status !== 'no_cars', 'tariff_locked'),
    lockedStops: order.stopsPassed,
  };
}
