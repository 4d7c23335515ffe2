import { Migrator } from 'kysely';
import { createFirstTables } from './migrations/001-first-tables.js';

const MIGRATIONS = { '001-first-tables': createFirstTables };

/** All or nothing. On PostgreSQL, servers that start together take turns. */
export async function migrate(db, dialect) {
  const getMigrations = async () =>
    Object.fromEntries(
      Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (tx) => up(tx, dialect) }]),
    );
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
