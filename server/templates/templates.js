import { checkWishes, mergeWishes, NO_WISHES } from '../../rules/wishes.js';
import { withRider } from '../accounts/rider.js';
import { newId } from '../db/ids.js';
import { insertInto, statement } from '../db/statement.js';
import { enforce, refuse } from '../Refusal.js';

const MAX_TEMPLATES = 100;
const DEFAULTS = {
  pickup: null,
  stops: [],
  tariff: 'economy',
  wishes: NO_WISHES,
  paymentMethod: 'cash',
};

const one = (query, p) => query.where('userId', '=', p.userId).where('id', '=', p.id);

const insertRow = insertInto('templates', ['id', 'userId', 'data']);
const rowById = statement((db, p) => one(db.selectFrom('templates').select('data'), p));
const updateRow = statement((db, p) => one(db.updateTable('templates').set({ data: p.data }), p));
const deleteRow = statement((db, p) => one(db.deleteFrom('templates'), p).returning('data'));
const rowsOfUser = statement((db, p) =>
  db.selectFrom('templates').select('data').where('userId', '=', p.userId).orderBy('seq'),
);

const fromRow = (row) => (row ? JSON.parse(row.data) : refuse('not_found'));

function save(tx, query, old, fields) {
  const template = { ...old, ...fields, wishes: mergeWishes(old.wishes, fields.wishes) };
  enforce(checkWishes(template.wishes, template.paymentMethod));
  tx.run(query, { ...template, data: JSON.stringify(template) });
  return template;
}

export const listTemplates = async ({ db }, userId) =>
  (await db.all(rowsOfUser, { userId })).map(fromRow);

export const createTemplate = (ctx, userId, fields) =>
  withRider(ctx, userId, async ({ tx }) => {
    if ((await tx.all(rowsOfUser, { userId })).length >= MAX_TEMPLATES)
      refuse('too_many_templates', { max: MAX_TEMPLATES });
    return save(tx, insertRow, { id: newId(), userId, ...DEFAULTS }, fields);
  });

export const changeTemplate = (ctx, userId, id, fields) =>
  withRider(ctx, userId, async ({ tx }) =>
    save(tx, updateRow, fromRow(await tx.get(rowById, { userId, id })), fields),
  );

export const deleteTemplate = (ctx, userId, id) =>
  withRider(ctx, userId, async ({ tx }) => fromRow(await tx.get(deleteRow, { userId, id })));
