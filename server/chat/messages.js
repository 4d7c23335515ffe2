import { newId } from '../db/ids.js';
import { newestFirst, readPage } from '../db/pages.js';
import { insertInto, statement } from '../db/statement.js';
import { isoTime } from '../time.js';

const MESSAGES_PER_PAGE = 50;

export const SYSTEM_TEXTS = {
  arrived_for_other: 'The car has arrived for your passenger.',
  driver_withdrew: 'The driver withdrew. We are looking for another car.',
};

const ofOrder = (db, p) => db.selectFrom('messages').where('orderId', '=', p.orderId);
const insertMessage = insertInto('messages', ['id', 'orderId', 'clientId', 'data']);
const pageOfOrder = statement((db, p) =>
  newestFirst(ofOrder(db, p).select(['seq', 'data']), p, MESSAGES_PER_PAGE),
);

export const messageByClientId = statement((db, p) =>
  ofOrder(db, p).select('id').where('clientId', '=', p.clientId),
);

export function postMessage(
  { ctx, tx, order },
  sender,
  { text = null, lat = null, lon = null, clientId = null, code = null },
) {
  const sentAt = isoTime(ctx.now());
  const message = {
    id: newId(),
    orderId: order.id,
    sender,
    text,
    lat,
    lon,
    clientId,
    code,
    sentAt,
    delivered: true,
  };
  tx.run(insertMessage, { ...message, data: JSON.stringify(message) });
  ctx.live.publish(tx, order.userId, 'chat.message', message);
  return message;
}

export const postSystemMessage = (scope, code) =>
  postMessage(scope, 'system', { code, text: SYSTEM_TEXTS[code] });

/** The newest page before `cursor`, oldest first within it. */
export async function readMessages({ db }, orderId, cursor) {
  const { rows, nextCursor } = await readPage(
    db,
    pageOfOrder,
    { orderId, cursor },
    MESSAGES_PER_PAGE,
  );
  return { messages: rows.reverse().map(({ data }) => JSON.parse(data)), nextCursor };
}
