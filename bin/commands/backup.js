import { backupDatabase, readStorageSettings } from '../../server/index.js';

export default async function backupCommand(file) {
  await backupDatabase(readStorageSettings(process.env), file);
  console.log(`The database is copied to ${file}.`);
}
