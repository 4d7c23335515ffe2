import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureTownSettings, readSettings } from './index.js';
import { readTownSettings } from './places/townSettings.js';
import { newSecret } from './testing/outside.js';
import { scratchFolder } from './testing/startServer.js';

const ENV = {
  TOKEN_SECRET: 's'.repeat(32),
  DISPATCH_URL: 'http://127.0.0.1/in',
  DISPATCH_SECRET: newSecret(),
};

const dataDir = scratchFolder();
const file = join(dataDir, 'town.json');
await ensureTownSettings(dataDir);
const [original, defaults] = [readFileSync(file, 'utf8'), await readTownSettings(dataDir)];

function read(contents) {
  writeFileSync(file, contents);
  return readTownSettings(dataDir);
}

test('one message names every setting that is missing or wrong', () => {
  assert.throws(() => readSettings({ PORT: 'eighty', PAYMENTS_URL: 'https://cards.test' }), {
    message:
      /^PORT must.*\nTOKEN_SECRET is missing.*\nDISPATCH_URL.*\nDISPATCH_SECRET.*\nPAYMENTS_SECRET/,
  });
});

test('blanks, quotes and line ends around a value do not matter', () => {
  const untidy = {
    ...ENV,
    TOKEN_SECRET: `"${ENV.TOKEN_SECRET}"\r`,
    PORT: ' 8080 ',
    DATABASE_URL: '',
  };
  assert.deepEqual(readSettings(untidy), readSettings(ENV));
});

test('by default Comfort is dearer than Economy in every part', () => {
  const { economy, comfort } = defaults.rates;
  for (const part of Object.keys(economy)) assert.ok(comfort[part] > economy[part]);
});

test('town.json reads the same however Notepad saved it', async () => {
  const windows = `\uFEFF${original.replaceAll('\n', '\r\n')}`;
  const cp1251 = [...original]
    .map((letter) => letter.charCodeAt(0))
    .map((code) => (code > 127 ? code - 0x350 : code));
  for (const contents of [windows, Buffer.from(windows, 'utf16le'), Buffer.from(cp1251)]) {
    assert.deepEqual(await read(contents), defaults);
  }
});

test('a mistake in town.json names its field or line, and the file is never overwritten', async () => {
  await assert.rejects(
    read(original.replace('"perKm": 19', '"perKm": 19.5')),
    /tariffs\.comfort\.perKm: must be a whole/,
  );
  await assert.rejects(
    read(original.replace('perKm', 'perkm')),
    /economy\.perKm: is missing[^]*economy\.perkm: is not a known/,
  );
  await assert.rejects(read(original.replace('"minFare": 130', '"minFare": 130,')), /line 11/);
  await ensureTownSettings(dataDir);
  assert.match(readFileSync(file, 'utf8'), /130,/);
});
