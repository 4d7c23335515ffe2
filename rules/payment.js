export const PAYMENT_METHODS = ['cash', 'card', 'bonus_card', 'bonus_cash'];

export const usesCard = (method) => method === 'card' || method === 'bonus_card';
export const usesBonuses = (method) => method === 'bonus_card' || method === 'bonus_cash';

/** What bonuses pay of each fare, car by car: at most half of it, until the balance runs out. */
export function bonusShares(balance, fares) {
  let left = balance;
  return fares.map((fare) => {
    const share = Math.min(left, Math.floor(fare / 2));
    left -= share;
    return share;
  });
}

/** What a finished or cancelled order costs in money. */
export const amountDue = (order) =>
  order.status === 'completed' ? order.finalFare - order.bonusApplied : order.cancelFee;

/** What is still to be collected by card. */
export const amountOwed = (order) =>
  order.paymentStatus === 'pending' || order.paymentStatus === 'unpaid' ? amountDue(order) : 0;
