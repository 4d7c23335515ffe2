import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { scratchFolder } from '../../town/testing/scratchFolder.js';
import { findBrowser } from './browser.js';
import { listFiles } from './files.js';
import { isInstalled } from './packages.js';
import { precompress } from './precompress.js';
import { refreshFolder } from './webBuild.js';
import { hashWebInputs } from './webInputs.js';

function writeFiles(files, folder = scratchFolder()) {
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
  return folder;
}

test('packages are installed again only when the lock file asks for something else', () => {
  const lock = (packages) => JSON.stringify({ packages });
  const wanted = {
    '': {},
    'node_modules/a': { version: '1.0.0' },
    'node_modules/for-another-system': { version: '1.0.0', optional: true },
  };
  const having = (installed) =>
    isInstalled(
      writeFiles({
        'package-lock.json': lock(wanted),
        'node_modules/a/index.js': '',
        ...(installed && { 'node_modules/.package-lock.json': lock(installed) }),
      }),
    );
  assert.equal(having({ 'node_modules/a': { version: '1.0.0' }, 'node_modules/extra': {} }), true);
  assert.equal(having({ 'node_modules/a': { version: '0.9.0' } }), false);
  assert.equal(having({}), false);
  assert.equal(having(null), false);
});

test('the web build goes stale with the app and the rules, and not with tests or output', () => {
  const sources = { 'app/App.js': '', 'rules/fare.js': '', 'scripts/lib/run.js': '' };
  const isStaleAfter = (path) =>
    hashWebInputs(writeFiles(sources)) !== hashWebInputs(writeFiles({ ...sources, [path]: 'new' }));
  const inputs = ['app/App.js', 'app/assets/a.png', 'app/package-lock.json', 'rules/fare.js'];
  const others = ['app/App.test.js', 'app/testing/a.js', 'app/.expo/a', 'app/public/maplibre/a'];
  assert.deepEqual([...inputs, ...others].filter(isStaleAfter), inputs);
});

test('a build replaces the old one whole, only when stale, and a failure keeps it', async () => {
  const parent = scratchFolder();
  const out = join(parent, 'web');
  const building = (name) => (folder) => writeFiles({ [name]: '' }, folder);
  await refreshFolder(out, 'one', building('first.js'));
  await refreshFolder(out, 'two', building('second.js'));
  await refreshFolder(out, 'two', building('needless.js'));
  const failing = async (folder) => Promise.reject(new Error(building('half.js')(folder)));
  await assert.rejects(refreshFolder(out, 'three', failing));
  assert.deepEqual(listFiles(out), ['.inputs-hash', 'second.js']);
  assert.deepEqual(readdirSync(parent), ['web']);
});

test("a folder of someone's own files is never replaced by a build", async () => {
  const out = writeFiles({ 'notes.txt': 'mine' });
  await assert.rejects(refreshFolder(out, 'one', mkdirSync), /not a web build/);
  assert.deepEqual(listFiles(out), ['notes.txt']);
});

test('scripts get compressed copies, and pictures do not', async () => {
  const folder = writeFiles({ 'js/app.js': 'code', 'car.png': 'picture' });
  await precompress(folder);
  assert.deepEqual(listFiles(folder), ['car.png', 'js/app.js', 'js/app.js.br', 'js/app.js.gz']);
  assert.equal(String(gunzipSync(readFileSync(join(folder, 'js/app.js.gz')))), 'code');
  assert.equal(String(brotliDecompressSync(readFileSync(join(folder, 'js/app.js.br')))), 'code');
});

test('a browser is found on the PATH, and a named one that is missing is an error', () => {
  const PATH = writeFiles({ 'google-chrome': '' });
  assert.equal(findBrowser({ PATH }), join(PATH, 'google-chrome'));
  assert.throws(() => findBrowser({ PATH, CHROMIUM_PATH: join(PATH, 'no') }), /does not exist/);
});
