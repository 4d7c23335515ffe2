import { insertInto, statement } from '../db/statement.js';

export const insertCard = insertInto('cards', [
  'id',
  'userId',
  'providerToken',
  'last4',
  'brand',
  'isDefault',
]);

export const cardsOfUser = statement((db, p) =>
  db.selectFrom('cards').selectAll().where('userId', '=', p.userId).orderBy('seq'),
);

export const deleteCardRow = statement((db, p) =>
  db.deleteFrom('cards').where('userId', '=', p.userId).where('id', '=', p.id),
);

export const makeOnlyDefault = statement((db, p) =>
  db
    .updateTable('cards')
    .set((eb) => ({ isDefault: eb.case().when('id', '=', p.id).then(1).else(0).end() }))
    .where('userId', '=', p.userId),
);

export const insertForm = insertInto('cardForms', ['id', 'userId', 'used', 'expiresAt']);

export const formById = statement((db, p) =>
  db.selectFrom('cardForms').selectAll().where('id', '=', p.id),
);

/** Gives no row for a form that has saved its card. */
export const spendForm = statement((db, p) =>
  db
    .updateTable('cardForms')
    .set({ used: 1 })
    .where('id', '=', p.id)
    .where('used', '=', 0)
    .returning('id'),
);
