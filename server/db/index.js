import { SettingsError } from '../SettingsError.js';

/**
 * Opens and migrates the database. It has `all` and `get` for reads, `transaction(work)` for writes,
 * `joinPeers(handlers)` (null when no other server can exist) and `close`.
 */
export async function openDatabase(settings, log) {
  const onPostgres = Boolean(settings.databaseUrl);
  const open = onPostgres
    ? (await import('./postgres.js')).openPostgres
    : (await import('./sqlite.js')).openSqlite;
  try {
    return await open(settings, log);
  } catch (cause) {
    if (cause.expose) throw cause;
    const where = onPostgres ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new SettingsError(`Cannot open the database ${where}: ${cause.message || cause.code}`, {
      cause,
    });
  }
}
