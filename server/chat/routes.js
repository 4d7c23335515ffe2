import { z } from 'zod';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { readOwnOrder } from '../orders/routes.js';
import { readMessages, SYSTEM_TEXTS } from './messages.js';

const message = z
  .object({
    id: z.uuid(),
    orderId: z.uuid(),
    sender: z.enum(['rider', 'driver', 'system']),
    text: z.string().nullable(),
    lat: field.latitude.nullable(),
    lon: field.longitude.nullable(),
    clientId: z.string().nullable(),
    code: z.enum(Object.keys(SYSTEM_TEXTS)).nullable(),
    sentAt: field.time,
    delivered: z.boolean(),
  })
  .meta({ id: 'ChatMessage' });

export function chatRoutes(app, ctx) {
  app.get(
    '/v1/orders/:id/messages',
    operation(
      'The newest messages, oldest first',
      { params: field.idParams, querystring: field.paged },
      z.object({ messages: z.array(message), nextCursor: field.nextCursor }),
    ),
    async (request) =>
      readMessages(ctx, (await readOwnOrder(ctx, request)).id, request.query.cursor),
  );
}
