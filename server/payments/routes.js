import { z } from 'zod';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { requireSignature } from '../webhooks/receive.js';
import { openCardForm, saveCard } from './cardForms.js';
import { deleteCard, makeDefault, presentCard } from './cards.js';
import { cardsOfUser } from './queries.js';

const card = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    last4: z.string(),
    brand: z.string(),
    isDefault: z.boolean(),
  })
  .meta({ id: 'PaymentCard' });

const defaultBody = field.optional(
  z.object({ isDefault: z.literal(true, 'Make another card the default instead').optional() }),
  {},
);

const cardSaved = z.object({
  type: z.literal('card.saved'),
  data: z.object({
    formId: field.identifier,
    providerToken: field.requiredText(2000),
    last4: z.string().regex(/^\d{4}$/),
    brand: field.text(40),
  }),
});

export function cardRoutes(app, ctx) {
  const params = field.idParams;
  app.get(
    '/v1/cards',
    operation('Cards, oldest first', {}, z.object({ cards: z.array(card) })),
    async ({ session }) => ({
      cards: (await ctx.db.all(cardsOfUser, session)).map(presentCard),
    }),
  );
  app.post(
    '/v1/cards/form',
    operation(
      "The provider's form for a new card",
      {},
      z.object({ url: z.string(), returnUrl: z.string() }),
    ),
    ({ session }) => openCardForm(ctx, session.userId),
  );
  app.patch(
    '/v1/cards/:id',
    operation('Make a card the default', { params, body: defaultBody }, card),
    (request) => makeDefault(ctx, request.session.userId, request.params.id),
  );
  app.delete('/v1/cards/:id', operation('Delete a card', { params }, card), (request) =>
    deleteCard(ctx, request.session.userId, request.params.id),
  );
}

export function providerRoutes(app, ctx) {
  requireSignature(app, 'payments', ctx.settings.payments?.secret);
  app.post(
    '/v1/payments/events',
    operation('A signed event from the card provider', { body: cardSaved }, field.empty),
    async ({ eventKey, body }) => {
      await saveCard(ctx, eventKey, body.data);
      return {};
    },
  );
}
