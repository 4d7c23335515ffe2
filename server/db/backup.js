import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { SettingsError } from '../SettingsError.js';

/** Copies one consistent moment of the SQLite database, and replaces `file` only with a whole copy. */
export async function backupDatabase({ dataDir, databaseUrl }, file) {
  if (databaseUrl) throw new SettingsError('DATABASE_URL is set: back up PostgreSQL with pg_dump.');
  const [{ default: Database }, { sqliteFile }] = await Promise.all([
    import('better-sqlite3'),
    import('./sqlite.js'),
  ]);
  const [source, target] = [resolve(sqliteFile(dataDir)), resolve(file)];
  if (!existsSync(source)) throw new SettingsError(`There is no database in ${dataDir} yet.`);
  if (target.startsWith(source))
    throw new SettingsError(`${file} is the running database's own name.`);
  if (!existsSync(dirname(target)))
    throw new SettingsError(`There is no folder ${dirname(target)}.`);

  const partial = `${target}.${process.pid}.partial`;
  const database = new Database(source, { readonly: true });
  let copy;
  try {
    copy = await open(partial, 'w', 0o600);
    database.prepare('vacuum into ?').run(partial);
    await copy.sync();
    await copy.close();
    await rename(partial, target);
  } catch (cause) {
    await copy?.close();
    await rm(partial, { force: true });
    throw new SettingsError(`Cannot write the backup ${file}: ${cause.message}`, { cause });
  } finally {
    database.close();
  }
}
