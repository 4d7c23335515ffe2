import { columns, deleteBy, insertInto, statement } from '../db/statement.js';

const userBy = (column) =>
  statement((db, p) => db.selectFrom('users').selectAll().where(column, '=', p[column]));
const lockedUser = (condition) =>
  statement((db, p, dialect) =>
    dialect.locked(
      db
        .selectFrom('users')
        .selectAll()
        .where(...condition(db, p)),
    ),
  );
const updateUser = (names) =>
  statement((db, p) => db.updateTable('users').set(columns(p, names)).where('id', '=', p.id));

export const userById = userBy('id');
export const userByReferralCode = userBy('referralCode');
export const userByFormerPhone = userBy('formerPhone');

export const lockUser = lockedUser((db, p) => ['id', '=', p.id]);
export const lockUserByPhone = lockedUser((db, p) => ['phone', '=', p.phone]);
export const lockOwnerOfOrder = lockedUser((db, p) => [
  'id',
  '=',
  db.selectFrom('orders').select('userId').where('orders.id', '=', p.orderId),
]);

export const insertUser = insertInto('users', [
  'id',
  'phone',
  'referralCode',
  'referredBy',
  'referralPaid',
  'bonusBalance',
  'openOrders',
  'debt',
  'createdAt',
]);

export const TOTALS = ['bonusBalance', 'openOrders', 'debt', 'referralPaid'];
export const saveTotals = updateUser(TOTALS);
export const saveName = updateUser(['name']);
export const saveDeletion = updateUser(['phone', 'formerPhone', 'deletionRequestedAt']);

const CODE_FIELDS = ['codeHash', 'wrongTries', 'sentAt', 'expiresAt'];

/** Gives no row when the last code is too recent to replace. */
export const replaceCode = statement((db, p) =>
  db
    .insertInto('signInCodes')
    .values(columns(p, ['phoneHash', ...CODE_FIELDS]))
    .onConflict((conflict) =>
      conflict
        .column('phoneHash')
        .doUpdateSet(columns(p, CODE_FIELDS))
        .where('signInCodes.sentAt', '<=', p.replaceable),
    )
    .returning('sentAt'),
);
export const lockCode = statement((db, p, dialect) =>
  dialect.locked(db.selectFrom('signInCodes').selectAll().where('phoneHash', '=', p.phoneHash)),
);
export const saveWrongTries = statement((db, p) =>
  db
    .updateTable('signInCodes')
    .set({ wrongTries: p.wrongTries })
    .where('phoneHash', '=', p.phoneHash),
);
// With no `sentAt` to wait from, the number may ask for a new code at once.
export const keepUsedCode = statement((db, p) =>
  db
    .updateTable('signInCodes')
    .set({ codeHash: p.codeHash, sentAt: 0 })
    .where('phoneHash', '=', p.phoneHash),
);
export const deleteCode = deleteBy('signInCodes', 'phoneHash');

/** Adds one to a counter, or starts it again when its window has passed. */
export const countOne = statement((db, p) =>
  db
    .insertInto('counters')
    .values({ key: p.key, count: 1, expiresAt: p.expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const whileOpen = (open, passed) =>
          eb.case().when('counters.expiresAt', '>', p.now).then(open).else(passed).end();
        return {
          count: whileOpen(eb('counters.count', '+', 1), 1),
          expiresAt: whileOpen(eb.ref('counters.expiresAt'), eb.ref('excluded.expiresAt')),
        };
      }),
    )
    .returningAll(),
);
export const deleteCounter = deleteBy('counters', 'key');

export const insertSession = insertInto('sessions', [
  'id',
  'userId',
  'usedGeneration',
  'expiresAt',
]);
export const renewSession = statement((db, p) =>
  db
    .updateTable('sessions')
    .set(columns(p, ['usedGeneration', 'expiresAt']))
    .where('id', '=', p.id),
);
export const sessionsByIds = statement((db, p, dialect) =>
  db.selectFrom('sessions').select('id').where(dialect.oneOf('id', p.ids)),
);
export const sessionsOfUser = statement((db, p) =>
  db.selectFrom('sessions').selectAll().where('userId', '=', p.userId),
);
export const lockSession = statement((db, p, dialect) =>
  dialect.locked(db.selectFrom('sessions').selectAll().where('id', '=', p.id)),
);
export const deleteSession = deleteBy('sessions', 'id');

export const insertRefreshToken = insertInto('refreshTokens', [
  'hash',
  'sessionId',
  'generation',
  'expiresAt',
]);
export const refreshTokenByHash = statement((db, p) =>
  db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', p.hash)
    .where('expiresAt', '>', p.now),
);
export const spendOtherRefreshTokens = statement((db, p) =>
  db
    .updateTable('refreshTokens')
    .set({ generation: 0 })
    .where('sessionId', '=', p.sessionId)
    .where('generation', '=', p.generation)
    .where('hash', '!=', p.hash),
);
export const deleteRefreshTokens = deleteBy('refreshTokens', 'sessionId');
