import { z } from 'zod';
import { changeOrder, withOrder } from '../orders/changeOrder.js';
import { presentOrder } from '../orders/present.js';
import { readOrder } from '../orders/queries.js';
import { declined, paid } from '../orders/transitions.js';
import { chooseCard } from './cards.js';

const chargeAnswer = z.object({ status: z.enum(['paid', 'declined']) });

/** Any answer but paid or declined throws, so the job asks again under the same `chargeId`. */
export async function collectCharge(ctx, job) {
  const { chargeId, orderId } = JSON.parse(job.payload);
  const awaitsCharge = (order) => order?.paymentStatus === 'pending' && order.chargeId === chargeId;
  if (!awaitsCharge(await readOrder(ctx.db, orderId))) return;
  if (!ctx.provider) throw new Error('a charge is waiting, but PAYMENTS_URL is not set');
  const { status } = await ctx.provider.ask(job, chargeAnswer);
  await withOrder(ctx, { id: orderId }, (scope) => {
    if (awaitsCharge(scope.order))
      return changeOrder(scope, status === 'paid' ? paid() : declined(scope.order));
  });
}

export const retryPayment = (ctx, target, cardId) =>
  withOrder(ctx, target, async (scope) => {
    const { order } = scope;
    if (order.paymentStatus !== 'unpaid') return presentOrder(order);
    const card = await chooseCard(scope, { cardId, formerCardId: order.cardId });
    return changeOrder(scope, { ...card, paymentStatus: 'pending' });
  });
