import { isOpen } from '../../rules/status.js';
import { withRider } from '../accounts/rider.js';
import { readActive, readOwed } from '../orders/queries.js';
import { refuse } from '../Refusal.js';
import { DAY } from '../time.js';
import { cardsOfUser, deleteCardRow, makeOnlyDefault } from './queries.js';

const PROVIDER_RETRY_MS = 30 * DAY;

export const presentCard = ({ id, userId, last4, brand, isDefault }) => ({
  id,
  userId,
  last4,
  brand,
  isDefault: Boolean(isDefault),
});

export const cardsOf = ({ tx, rider }) => tx.all(cardsOfUser, { userId: rider.id });

/** The card asked for; else the one that the order had, if it is still there; else the default. */
export async function chooseCard(scope, { cardId, formerCardId }) {
  const cards = scope.ctx.provider ? await cardsOf(scope) : [];
  const named = cards.find(({ id }) => id === (cardId ?? formerCardId));
  const card = cardId ? named : (named ?? cards.find(({ isDefault }) => isDefault));
  return card ? { cardId: card.id, cardLast4: card.last4 } : refuse('no_card');
}

export async function cardIdsInUse({ ctx, tx, rider }) {
  const open = (await readActive(tx, rider.id, ctx.now())).filter(isOpen);
  const charging = (await readOwed(tx, rider.id)).filter(
    (order) => order.paymentStatus === 'pending',
  );
  return new Set([...open, ...charging].map((order) => order.cardId).filter(Boolean));
}

/** The job names no rider, so that erasing one does not stop it. */
export const releaseToken = ({ ctx, tx }, providerToken) =>
  ctx.jobs.add(tx, 'card.delete', { providerToken }, { expiresAt: ctx.now() + PROVIDER_RETRY_MS });

export function discardCard(scope, card) {
  scope.tx.run(deleteCardRow, card);
  releaseToken(scope, card.providerToken);
}

export async function forgetCardAtProvider({ provider }, job) {
  await provider?.send(job);
}

const withCard = (ctx, userId, id, work) =>
  withRider(ctx, userId, async (scope) => {
    const cards = await cardsOf(scope);
    const card = cards.find((own) => own.id === id) ?? refuse('not_found');
    ctx.live.publish(scope.tx, userId, 'cards.updated', {});
    return work(scope, card, cards);
  });

export const makeDefault = (ctx, userId, id) =>
  withCard(ctx, userId, id, ({ tx }, card) => {
    tx.run(makeOnlyDefault, card);
    return presentCard({ ...card, isDefault: 1 });
  });

export const deleteCard = (ctx, userId, id) =>
  withCard(ctx, userId, id, async (scope, card, cards) => {
    if ((await cardIdsInUse(scope)).has(id)) refuse('card_in_use');
    discardCard(scope, card);
    const heir = card.isDefault && cards.find((other) => other !== card);
    if (heir) scope.tx.run(makeOnlyDefault, heir);
    return presentCard(card);
  });
