import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SettingsError } from '../SettingsError.js';
import { sqliteDialect } from './dialects.js';
import { createGroupCommit } from './groupCommit.js';
import { migrate } from './migrate.js';
import { createCompiler } from './statement.js';
import { Reader, StorageError } from './Transaction.js';

export const sqliteFile = (dataDir) => join(dataDir, 'city-taxi.sqlite');

/** Makes Kysely run migrations in a transaction, which SQLite allows. */
class AtomicMigrationsDialect extends SqliteDialect {
  createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

/** The system frees this lock however the process ends, so it is never stale. */
function claimFolder(dataDir) {
  const lock = new Database(join(dataDir, 'serve.lock'), { timeout: 500 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SettingsError(
      `Another server is already using the SQLite database in ${dataDir}. ` +
        'Stop it, or set DATABASE_URL to run several servers on PostgreSQL.',
    );
  }
}

function executorFor(connection, compile) {
  const prepared = new WeakMap();
  return (query, values) => {
    const { text, bind } = compile(query);
    const slots = bind(values).map((slot) => (Array.isArray(slot) ? JSON.stringify(slot) : slot));
    try {
      const ready = prepared.get(query) ?? prepared.set(query, connection.prepare(text)).get(query);
      if (ready.reader) return ready.all(slots);
      ready.run(slots);
      return [];
    } catch (error) {
      throw new StorageError(error);
    }
  };
}

export async function openSqlite({ dataDir }, log) {
  mkdirSync(dataDir, { recursive: true });
  const opened = [claimFolder(dataDir)];
  const connect = (options) => opened[opened.push(new Database(sqliteFile(dataDir), options)) - 1];
  const closeAll = () => opened.reverse().forEach((connection) => connection.close());
  try {
    const writer = connect();
    writer.exec(`pragma journal_mode = wal; pragma synchronous = full; pragma fullfsync = on;
      pragma temp_store = memory; pragma secure_delete = fast; pragma wal_autocheckpoint = 4000`);
    const kysely = new Kysely({ dialect: new AtomicMigrationsDialect({ database: writer }) });
    await migrate(kysely, sqliteDialect);
    const compile = createCompiler(kysely, sqliteDialect);
    const { transaction, drain } = createGroupCommit(writer, executorFor(writer, compile), log);
    // Reads have their own connection, so they never see what is not yet committed.
    return Object.assign(new Reader(executorFor(connect({ readonly: true }), compile)), {
      transaction,
      joinPeers: async () => null,
      close: () => drain().then(closeAll),
    });
  } catch (error) {
    closeAll();
    throw error;
  }
}
