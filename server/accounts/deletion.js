import { deleteBy, statement } from '../db/statement.js';
import { cardIdsInUse, discardCard } from '../payments/cards.js';
import { cardsOfUser } from '../payments/queries.js';
import { refuse } from '../Refusal.js';
import { DAY, HOUR } from '../time.js';
import * as queries from './queries.js';
import { presentUser, withRider } from './rider.js';
import { endSession } from './sessions.js';

// Two days short of the promised thirty, which leaves time for a charge that is still pending.
const ERASE_AFTER_MS = 28 * DAY;

const deleteOfOrders = (table) =>
  statement((db, p) =>
    db
      .deleteFrom(table)
      .where('orderId', 'in', db.selectFrom('orders').select('id').where('userId', '=', p.userId)),
  );

const ERASURE = [
  ...['messages', 'positions'].map(deleteOfOrders),
  ...['orders', 'requestKeys', 'templates', 'cardForms', 'bonusEntries', 'jobs'].map((table) =>
    deleteBy(table, 'userId'),
  ),
  statement((db, p) =>
    db.updateTable('users').set({ referredBy: null }).where('referredBy', '=', p.userId),
  ),
  deleteBy('users', 'id'),
];

/** Gives whether a card had to stay for a pending charge. */
async function discardIdleCards(scope) {
  const inUse = await cardIdsInUse(scope);
  for (const card of await scope.tx.all(cardsOfUser, { userId: scope.rider.id })) {
    if (!inUse.has(card.id)) discardCard(scope, card);
  }
  return inUse.size > 0;
}

export const deleteAccount = (ctx, userId) =>
  withRider(ctx, userId, async (scope) => {
    const { tx, rider } = scope;
    if (rider.openOrders > 0) refuse('active_order');
    const deletionRequestedAt = ctx.now();
    tx.run(queries.saveDeletion, {
      id: userId,
      phone: null,
      formerPhone: rider.phone,
      deletionRequestedAt,
    });
    for (const session of await tx.all(queries.sessionsOfUser, { userId }))
      endSession(ctx, tx, session);
    await discardIdleCards(scope);
    ctx.jobs.add(tx, 'account.erase', null, {
      userId,
      runAt: deletionRequestedAt + ERASE_AFTER_MS,
    });
    return presentUser({ ...rider, deletionRequestedAt });
  });

export const eraseAccount = (ctx, { userId }) =>
  ctx.db.transaction(async (tx) => {
    const rider = await tx.get(queries.lockUser, { id: userId });
    if (rider && (await discardIdleCards({ ctx, tx, rider }))) return { runAt: ctx.now() + HOUR };
    for (const query of ERASURE) tx.run(query, { userId, id: userId });
  });
