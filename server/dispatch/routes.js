import { z } from 'zod';
import { MESSAGE_MAX } from '../../rules/limits.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { order } from '../orders/schemas.js';
import { requireSignature } from '../webhooks/receive.js';
import { applyOrderEvent } from './orderEvents.js';
import { recordPositions } from './positions.js';

const MAX_POSITIONS = 10_000;
const BODY_LIMIT = 2 * 1024 * 1024;

const orderId = field.identifier;
const version = z.int();
const cancelFee = z.int().min(0).max(100_000);
const has = field.optional(z.boolean(), false);
const eta = {
  etaMin: z.number().min(0).max(1e5).nullish(),
  etaS: z.number().min(0).max(1e7).nullish(),
};
const located = {
  ...field.point.shape,
  heading: z
    .number()
    .nullish()
    .transform((degrees) => ((Math.round(degrees ?? 0) % 360) + 360) % 360),
};
const label = field.text(100);

const event = (type, data) => z.object({ type: z.literal(type), data: z.object(data) });

const body = z.discriminatedUnion('type', [
  event('driver.assigned', {
    orderId,
    version,
    driver: z.object({ name: label, carModel: label, color: label, plate: label, ...located }),
    equipment: z.object({ childSeat: has, cardReader: has }).prefault({}),
    ...eta,
  }),
  event('order.status', {
    orderId,
    status: z.enum(['arriving', 'arrived', 'in_trip', 'completed', 'cancelled']),
    version: version.nullish(),
    cancelFee: cancelFee.nullish(),
  }),
  event('driver.position', {
    positions: z.array(z.object({ orderId, ...located, ...eta })).max(MAX_POSITIONS),
  }),
  event('stop.passed', { orderId, stopsPassed: z.int().min(0), version: version.nullish() }),
  event('driver.withdrew', { orderId, version: version.nullish() }),
  event('debt.settled', { orderId }),
  event('order.fee', { orderId, cancelFee }),
  event('chat.message', { orderId, text: field.requiredText(MESSAGE_MAX) }),
]);

export function dispatchRoutes(app, ctx) {
  requireSignature(app, 'dispatch', ctx.settings.dispatch.secret);
  app.post(
    '/v1/dispatch/events',
    {
      ...operation('A signed event from dispatch', { body }, z.object({ order: order.optional() })),
      bodyLimit: BODY_LIMIT,
    },
    async ({ eventKey, body: received }) => {
      if (received.type !== 'driver.position')
        return { order: await applyOrderEvent(ctx, eventKey, received) };
      await recordPositions(ctx, eventKey, received.data.positions);
      return {};
    },
  );
}
