// Installs the package outside the checkout, as a firm would, and rides a trip in its demo.
// `node scripts/test-package.js [tarball|git]`; the git URL installs what is committed.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startCommand } from '../bin/testing/command.js';
import { signIn } from '../bin/testing/rider.js';
import { scratchFolder } from '../town/testing/scratchFolder.js';
import { listFiles } from './lib/files.js';
import { ROOT } from './lib/paths.js';
import { main, runShell, StepError } from './lib/run.js';

const SOURCES = {
  async tarball() {
    const folder = scratchFolder();
    await runShell('Packing', `npm pack --silent --pack-destination "${folder}"`, { cwd: ROOT });
    return join(folder, readdirSync(folder)[0]);
  },
  git: async () => `git+${pathToFileURL(ROOT)}`,
};

async function install(source) {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'package.json'), '{ "private": true }');
  await runShell('Installing', `npm install --no-audit --no-fund "${source}"`, { cwd });
  return cwd;
}

function checkContents(packages) {
  const tooling = /^@?(expo|metro|react-native|jest|playwright|eslint)/;
  assert.deepEqual(
    readdirSync(packages).filter((name) => tooling.test(name)),
    [],
  );
  const shipped = listFiles(join(packages, 'city-taxi'), (path) => path === 'node_modules');
  assert.deepEqual(
    shipped.filter((file) => /^app\/|test\.js$|\/testing\//.test(file)),
    [],
  );
  // The fonts lie under a folder named node_modules, which npm may be tempted to leave out.
  assert.ok(shipped.some((file) => /^dist\/web\/.*\.ttf$/.test(file)));
  assert.ok(existsSync(join(packages, '.bin', 'city-taxi')));
}

async function checkDemo(url) {
  const page = await (await fetch(url)).text();
  const links = [...page.matchAll(/(?:src|href)="(\/.*?)"/g)].map(([, path]) => path);
  assert.ok(links.some((path) => path.endsWith('.js')));
  for (const path of [...links, '/maplibre/maplibre-gl-worker.mjs']) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  }
  const rider = await signIn(url);
  await rider.waitFor(await rider.order(), { status: 'completed' });
}

await main(async () => {
  const [kind = 'tarball'] = process.argv.slice(2);
  if (!Object.hasOwn(SOURCES, kind)) throw new StepError('Name "tarball" or "git".');
  const cwd = await install(await SOURCES[kind]());
  const packages = join(cwd, 'node_modules');
  checkContents(packages);
  const cli = join(packages, 'city-taxi', 'bin', 'city-taxi.js');
  const demo = startCommand(['demo'], { PORT: 0, DEMO_SPEED: 100 }, { cli, cwd });
  try {
    await checkDemo(await demo.address());
  } finally {
    await demo.stop();
  }
  console.log(`Installed from ${kind}, the demo serves the app and finishes a trip.`);
});
