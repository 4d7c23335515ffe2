import { newestFirst } from '../db/pages.js';
import { insertInto, statement } from '../db/statement.js';

export const ENTRIES_PER_PAGE = 50;

export const insertEntry = insertInto('bonusEntries', [
  'id',
  'userId',
  'amount',
  'reason',
  'orderId',
  'createdAt',
]);

export const entriesPage = statement((db, p) =>
  newestFirst(
    db.selectFrom('bonusEntries').selectAll().where('userId', '=', p.userId),
    p,
    ENTRIES_PER_PAGE,
  ),
);

export const countInvited = statement((db, p) =>
  db.selectFrom('users').select(db.fn.countAll().as('invited')).where('referredBy', '=', p.userId),
);
