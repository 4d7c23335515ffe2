import { usesCard } from '../../rules/payment.js';
import { chooseCard } from '../payments/cards.js';
import { refuse } from '../Refusal.js';

const NO_CARD = { cardId: null, cardLast4: null };

/** The checks before any search starts, new or restarted. Gives the order's card fields. */
export async function admitSearch(scope, { paymentMethod, cars = 1, cardId, formerCardId }) {
  const { ctx, rider } = scope;
  const max = ctx.settings.maxActiveOrders;
  if (rider.openOrders + cars > max) refuse('too_many_orders', { max });
  if (!usesCard(paymentMethod)) return NO_CARD;
  if (rider.debt > 0) refuse('unpaid_debt', { debt: rider.debt });
  return chooseCard(scope, { cardId, formerCardId });
}
