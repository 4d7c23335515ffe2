import { z } from 'zod';
import { MESSAGE_MAX } from '../../rules/limits.js';
import { canChat } from '../../rules/status.js';
import { tellDispatch } from '../dispatch/outgoing.js';
import * as field from '../http/fields.js';
import { withOrder } from '../orders/changeOrder.js';
import { Refusal, refuse } from '../Refusal.js';
import { messageByClientId, postMessage } from './messages.js';

const chatSend = z
  .object({
    orderId: field.identifier,
    clientId: field.identifier,
    text: field.optionalText(MESSAGE_MAX),
    lat: field.optional(field.latitude, null),
    lon: field.optional(field.longitude, null),
  })
  .refine(({ text, lat, lon }) => (lat === null ? lon === null && text !== null : lon !== null));

const storeOnce = (ctx, { userId }, sent) =>
  withOrder(ctx, { id: sent.orderId, userId }, async (scope) => {
    const earlier = await scope.tx.get(messageByClientId, sent);
    if (earlier) return earlier;
    if (!canChat(scope.order)) refuse('order_closed');
    const message = postMessage(scope, 'rider', sent);
    tellDispatch(scope, 'chat.message', message);
    return message;
  });

/** The `[type, data]` that answers a `chat.send`. Throws only when trying again may help. */
export async function answerChatFrame(ctx, session, data) {
  const clientId = data?.clientId ?? null;
  try {
    const { id } = await storeOnce(
      ctx,
      session,
      chatSend.safeParse(data).data ?? refuse('invalid'),
    );
    return ['chat.ack', { clientId, id }];
  } catch (error) {
    if (error instanceof Refusal) return ['chat.rejected', { clientId, code: error.body.code }];
    throw error;
  }
}
