import { sql } from 'kysely';
import { insertInto, statement } from '../db/statement.js';

const due = (db, p, type) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('type', '=', type)
    .where('runAt', '<=', p.now)
    .orderBy('runAt');

export const insertJob = insertInto('jobs', [
  'id',
  'type',
  'userId',
  'payload',
  'attempts',
  'runAt',
  'expiresAt',
]);

/** One row with a column for each type, which is null when nothing of that type is due. */
export const firstDueOfEach = (types) =>
  statement((db, p) =>
    db.selectNoFrom(types.map((type) => due(db, p, type).limit(sql.lit(1)).as(type))),
  );

// A lease is just a later `runAt`: if its holder dies, the job falls due again.
export const leaseJobs = statement((db, p, dialect) =>
  db
    .updateTable('jobs')
    .set((eb) => ({ runAt: p.until, attempts: eb('attempts', '+', 1) }))
    .where(dialect.amongUnlocked('id', due(db, p, p.type).limit(p.limit)))
    .returningAll(),
);

export const postponeJob = statement((db, p) =>
  db.updateTable('jobs').set({ runAt: p.runAt, attempts: p.attempts }).where('id', '=', p.id),
);

export const deleteJobs = statement((db, p, dialect) =>
  db.deleteFrom('jobs').where(dialect.oneOf('id', p.ids)),
);

/** Jobs that are late or have been tried, as opposed to timers that are still waiting. */
export const countBacklog = statement((db, p) =>
  db
    .selectFrom('jobs')
    .select(['type', db.fn.countAll().as('count')])
    .where((eb) => eb('runAt', '<=', p.now).or('attempts', '>', 0))
    .groupBy('type'),
);
