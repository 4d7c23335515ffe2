import { z } from 'zod';
import { MESSAGE_MAX } from '../../rules/limits.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { order } from '../orders/schemas.js';
import { refuse } from '../Refusal.js';
import { requireSignature } from '../webhooks/receive.js';
import { applyOrderEvent } from './orderEvents.js';
import { recordPositions } from './positions.js';

const MAX_POSITIONS = 10_000;
const BODY_LIMIT = 2 * 1024 * 1024;

const orderId = field.identifier;
const version = z.int();
const cancelFee = z.int().min(0).max(100_000);
const has = field.optional(z.boolean(), false);
// A driver who is late may have a negative one.
const timeLeft = (max) =>
  z
    .number()
    .max(max)
    .overwrite((value) => Math.max(0, value))
    .nullish();
const eta = { etaMin: timeLeft(1e5), etaS: timeLeft(1e7) };
const located = {
  ...field.point.shape,
  heading: z
    .number()
    .nullish()
    .transform((degrees) => ((Math.round(degrees ?? 0) % 360) + 360) % 360),
};
const position = z.object({ orderId, ...located, ...eta });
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
    positions: z.array(position.catch(null)).max(MAX_POSITIONS),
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
      // One car with no fix must not freeze all the others, so they are taken before it is refused.
      const { positions } = received.data;
      await recordPositions(ctx, eventKey, positions.filter(Boolean));
      if (positions.includes(null))
        refuse('invalid', {
          field: `data.positions.${positions.indexOf(null)}`,
          message: 'A position is malformed. The others were taken.',
        });
      return {};
    },
  );
}
