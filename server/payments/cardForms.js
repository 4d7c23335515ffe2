import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { lockUser } from '../accounts/queries.js';
import { withRider } from '../accounts/rider.js';
import { newId } from '../db/ids.js';
import { refuse } from '../Refusal.js';
import { DAY } from '../time.js';
import { isNewEvent } from '../webhooks/receive.js';
import { cardsOf, releaseToken } from './cards.js';
import { FORM_DONE_PATH } from './formDonePage.js';
import { formById, insertCard, insertForm, spendForm } from './queries.js';

const MAX_CARDS = 20;
const FORM_KEPT_MS = 7 * DAY;

const formAnswer = z.object({ url: z.url({ protocol: /^https?$/ }) });

export async function openCardForm(ctx, userId) {
  if (!ctx.provider) refuse('cards_unavailable');
  const formId = randomUUID();
  await withRider(ctx, userId, async (scope) => {
    if ((await cardsOf(scope)).length >= MAX_CARDS) refuse('too_many_cards', { max: MAX_CARDS });
    scope.tx.run(insertForm, { id: formId, userId, used: 0, expiresAt: ctx.now() + FORM_KEPT_MS });
  });
  const returnUrl = ctx.settings.publicUrl + FORM_DONE_PATH;
  const event = { id: formId, type: 'form.create', payload: JSON.stringify({ formId, returnUrl }) };
  try {
    return { ...(await ctx.provider.ask(event, formAnswer)), returnUrl };
  } catch (err) {
    ctx.log.warn({ err }, 'the card provider gave no form');
    return refuse('unavailable');
  }
}

export const saveCard = (ctx, eventKey, { formId, ...card }) =>
  ctx.db.transaction(async (tx) => {
    if (!(await isNewEvent(ctx, tx, eventKey))) return;
    const { userId } = (await tx.get(formById, { id: formId })) ?? refuse('not_found');
    const scope = { ctx, tx, rider: await tx.get(lockUser, { id: userId }) };
    if (!(await tx.get(spendForm, { id: formId }))) return;
    // The account was deleted while the form was open.
    if (!scope.rider?.phone) return releaseToken(scope, card.providerToken);
    const cards = await cardsOf(scope);
    if (!cards.some(({ providerToken }) => providerToken === card.providerToken)) {
      tx.run(insertCard, { ...card, id: newId(), userId, isDefault: Number(cards.length === 0) });
    }
    ctx.live.publish(tx, userId, 'cards.updated', {});
  });
