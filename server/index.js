export { createServer } from './createServer.js';
export { backupDatabase } from './db/backup.js';
export { ensureTownSettings } from './places/townSettings.js';
export { readSettings, readStorageSettings } from './settings.js';
export { SettingsError } from './SettingsError.js';
