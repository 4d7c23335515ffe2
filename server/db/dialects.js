import { sql } from 'kysely';

// All that differs between the two databases' SQL. Everything else is written once.

export const sqliteDialect = {
  // SQLite has one writer, so a transaction already holds every lock.
  locked: (query) => query,
  amongUnlocked: (column, query) => sql`${sql.ref(column)} in ${query}`,
  oneOf: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))`,
  elementsOf: (json) => sql`json_each(${json})`.as('element'),
  addSequence: (table) => table.addColumn('seq', 'integer', (column) => column.primaryKey()),
};

export const postgresDialect = {
  locked: (query) => query.forUpdate(),
  // An array is read once. With `in`, the planner may rerun the query for each row, past its limit.
  amongUnlocked: (column, query) =>
    sql`${sql.ref(column)} = any(array${query.forUpdate().skipLocked()})`,
  oneOf: (column, list) => sql`${sql.ref(column)} = any(${list})`,
  elementsOf: (json) => sql`jsonb_array_elements(${json})`.as('element'),
  // With no index of its own, the planner cannot page one rider's rows by walking everyone's.
  addSequence: (table) =>
    table.addColumn('seq', 'bigint', (column) => column.generatedAlwaysAsIdentity()),
};
