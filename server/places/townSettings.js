import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { TARIFF_CODES } from '../../rules/fare.js';
import { PRICE_STEP } from '../../rules/limits.js';
import { phone } from '../http/fields.js';
import { SettingsError } from '../SettingsError.js';

const DEFAULTS = {
  carrier: 'Городское такси',
  // Nobody's number, until the firm writes its own.
  dispatcherPhone: '+7 800 000-00-00',
  tariffs: {
    economy: { title: 'Эконом', baseFare: 80, perKm: 15, perMin: 6, minFare: 130 },
    comfort: { title: 'Комфорт', baseFare: 110, perKm: 19, perMin: 8, minFare: 180 },
    lady: { title: 'Женский', baseFare: 100, perKm: 17, perMin: 7, minFare: 160 },
    auction: { title: 'Аукцион', baseFare: 80, perKm: 15, perMin: 6, minFare: 130 },
  },
};

function price(min) {
  const wording = `must be a whole number of roubles from ${min} to 100000, without quotes`;
  return z.int(wording).min(min, wording).max(100_000, wording);
}

const words = z.string('must be text in quotes').trim().min(1, 'must not be empty');
const tariff = z.strictObject({
  title: words,
  baseFare: price(0),
  perKm: price(0),
  perMin: price(0),
  minFare: price(PRICE_STEP),
});
const schema = z.strictObject({
  carrier: words,
  dispatcherPhone: phone,
  tariffs: z.strictObject(Object.fromEntries(TARIFF_CODES.map((code) => [code, tariff]))),
});

const fileIn = (dataDir) => join(dataDir, 'town.json');

export async function ensureTownSettings(dataDir) {
  await mkdir(dataDir, { recursive: true });
  await writeFile(fileIn(dataDir), `${JSON.stringify(DEFAULTS, null, 2)}\n`, { flag: 'wx' }).catch(
    (error) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
}

/** Notepad saves UTF-8 with or without a mark, UTF-16 with one, or on a Russian Windows, cp1251. */
function decode(bytes) {
  const marked = { fffe: 'utf-16le', feff: 'utf-16be' }[bytes.toString('hex', 0, 2)];
  try {
    return new TextDecoder(marked ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1251').decode(bytes);
  }
}

function parseJson(text, file) {
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    const position = /position (\d+)/.exec(message)?.[1];
    const line = position ? `, line ${text.slice(0, position).split('\n').length}` : '';
    throw new SettingsError(`${file}${line}: this is not valid JSON. ${message}`);
  }
}

function describe({ code, path, keys, input, message }) {
  if (code === 'unrecognized_keys')
    return keys.map((key) => `${[...path, key].join('.')}: is not a known field`);
  return `${path.join('.') || 'the file'}: ${code === 'invalid_type' && input === undefined ? 'is missing' : message}`;
}

/** The firm's `{ carrier, dispatcherPhone, tariffs, rates }`, with `rates` by tariff code. */
export async function readTownSettings(dataDir) {
  const file = fileIn(dataDir);
  const bytes = await readFile(file).catch(({ code, message }) => {
    throw new SettingsError(
      code === 'ENOENT' ? `There is no ${file}. Importing a town writes one.` : message,
    );
  });
  const { data, error } = schema.safeParse(parseJson(decode(bytes), file), { reportInput: true });
  if (error)
    throw new SettingsError(
      [`${file} has mistakes:`, ...error.issues.flatMap(describe)].join('\n  '),
    );
  const ratesOf = ({ title, ...rates }) => rates;
  return {
    ...data,
    tariffs: TARIFF_CODES.map((code) => ({ code, ...data.tariffs[code] })),
    rates: Object.fromEntries(TARIFF_CODES.map((code) => [code, ratesOf(data.tariffs[code])])),
  };
}
