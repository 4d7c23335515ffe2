import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, ROOT } from './paths.js';
import { runShell } from './run.js';

const readLock = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** Whether node_modules holds all that the lock file asks for. Extra packages do no harm. */
export function isInstalled(folder) {
  // npm writes this record last, so an interrupted install has none.
  const record = join(folder, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = readLock(record);
  return Object.entries(readLock(join(folder, 'package-lock.json'))).every(([path, wanted]) => {
    if (path === '') return true;
    if (!installed[path]) return Boolean(wanted.optional);
    return installed[path].version === wanted.version && existsSync(join(folder, path));
  });
}

// An outer `npm install --global` or `--omit=dev` hands its flags down through the environment.
const npm = (what, command, cwd) =>
  runShell(what, `npm ${command} --include=dev --global=false --no-audit --no-fund`, { cwd });

async function install(folder, whose) {
  if (isInstalled(folder)) return;
  console.log(`Installing ${whose} packages. This can take a few minutes…`);
  await npm(`Installing ${whose} packages`, 'ci', folder);
}

export const installAppPackages = () => install(APP, "the app's");

export async function installServerPackages() {
  await install(ROOT, "the server's");
  // SQLite's binding fits one major version of Node, and people switch between them.
  const probe = ['-e', "require('better-sqlite3')(':memory:')"];
  if (spawnSync(process.execPath, probe, { cwd: ROOT }).status === 0) return;
  console.log(`Building SQLite for Node ${process.version}. This can take a minute or two…`);
  await npm('Building SQLite', 'rebuild better-sqlite3', ROOT);
}
