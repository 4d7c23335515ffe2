import { amountDue } from '../../rules/payment.js';
import { newId } from '../db/ids.js';
import { declined } from '../orders/transitions.js';
import { cardsOf } from './cards.js';

/** Queues the charge of an order that has become `pending`, and gives the order's changed fields. */
export async function startCharge(scope, order) {
  const { ctx, tx, rider } = scope;
  const card = (await cardsOf(scope)).find(({ id }) => id === order.cardId);
  // A cancel fee can come after its card was deleted.
  if (!card) return declined(order);
  const charge = {
    chargeId: newId(),
    orderId: order.id,
    providerToken: card.providerToken,
    amount: amountDue(order),
  };
  ctx.jobs.add(tx, 'charge.create', charge, { userId: rider.id });
  return { chargeId: charge.chargeId };
}
