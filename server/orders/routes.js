import { idParams as params, keyHeaders as headers } from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { retryPayment } from '../payments/charges.js';
import { routeAhead } from './car.js';
import { visibleTo } from './changeOrder.js';
import { createOrders } from './createOrders.js';
import { previewEdit, saveEdit } from './editOrder.js';
import { presentOrder } from './present.js';
import { readOrder } from './queries.js';
import { quoteTrip } from './quotes.js';
import { cancelOrder, listOrders, rateOrder } from './riderActions.js';
import * as schemas from './schemas.js';

const targetOf = (request) => ({ id: request.params.id, userId: request.session.userId });

/** A handler whose answer is JSON text already, because it is stored for repeats of the request. */
const keyed = (answer) => async (request, reply) => {
  const json = await answer(request, request.headers['idempotency-key']);
  reply.type('application/json');
  return json;
};

export const readOwnOrder = async ({ db }, request) =>
  visibleTo(request.session.userId, await readOrder(db, request.params.id));

export function orderRoutes(app, ctx) {
  const { order } = schemas;
  const action = (summary, body, answer = order) => operation(summary, { params, body }, answer);

  app.post(
    '/v1/quotes',
    operation('Price a trip on every tariff', { body: schemas.tripBody }, schemas.quote),
    ({ body }) => quoteTrip(ctx, body),
  );
  app.post(
    '/v1/orders',
    operation('Order one to five cars', { headers, body: schemas.orderBody }, schemas.orders),
    keyed(({ session, body }, key) => createOrders(ctx, session.userId, key, body)),
  );
  app.get(
    '/v1/orders',
    operation(
      'Active, unpaid or all orders, newest first',
      { querystring: schemas.listQuery },
      schemas.ordersPage,
    ),
    ({ session, query }) => listOrders(ctx, session.userId, query),
  );
  app.get('/v1/orders/:id', operation('One order', { params }, order), async (request) =>
    presentOrder(await readOwnOrder(ctx, request)),
  );
  app.get(
    '/v1/orders/:id/ahead',
    operation('The road ahead of the car', { params }, schemas.ahead),
    async (request) => ({
      path: routeAhead(ctx.town, await readOwnOrder(ctx, request))?.path ?? null,
    }),
  );
  app.post(
    '/v1/orders/:id/preview',
    action('The order as an edit would leave it', schemas.editBody, schemas.preview),
    (request) => previewEdit(ctx, targetOf(request), request.body),
  );
  app.patch(
    '/v1/orders/:id',
    operation('Edit an order', { params, headers, body: schemas.editBody }, order),
    keyed((request, key) => saveEdit(ctx, targetOf(request), key, request.body)),
  );
  app.post('/v1/orders/:id/cancel', action('Cancel an order', schemas.cancelBody), (request) =>
    cancelOrder(ctx, targetOf(request), request.body.confirmed),
  );
  app.post('/v1/orders/:id/rating', action('Rate a trip', schemas.ratingBody), (request) =>
    rateOrder(ctx, targetOf(request), request.body),
  );
  app.post(
    '/v1/orders/:id/payment',
    action('Charge an unpaid order again', schemas.paymentBody),
    (request) => retryPayment(ctx, targetOf(request), request.body.cardId),
  );
}
