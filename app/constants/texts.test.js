import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TARIFF_CODES } from '../../rules/fare.js';
import { PAYMENT_METHODS } from '../../rules/payment.js';
import { STATUSES } from '../../rules/status.js';
import { EQUIPMENT } from '../../rules/wishes.js';
import { REFUSALS } from '../../server/Refusal.js';
import englishPrompts from '../locales/en.json';
import russianPrompts from '../locales/ru.json';
import { describeError } from './errorText';
import en from './texts/en';
import ru from './texts/ru';

const FOLDERS = ['components', 'constants', 'context', 'platform', 'screens', 'services', 'stores'];
const SENT_BY_API = ['arrived_for_other', 'driver_withdrew', 'expiry'];
// These look like keys, but name a field or a live event.
const NOT_KEYS = ['wishes.otherPhone', 'cards.updated', 'chat.ack', 'chat.rejected'];
const NOT_APP_CODE = /\.test\.js$|^texts|testing/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const source = FOLDERS.map((name) => join(__dirname, '..', name))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.js') && !NOT_APP_CODE.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8')),
  )
  .join('\n');

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const keys = flatten(en).map(([key]) => key);
const missing = (wanted) => wanted.filter((key) => !keys.includes(key));

// A key is written out, or built from a fixed start, as in `status.${status}`.
const SECTION = `(?:${Object.keys(en).join('|')})\\.`;
const literalKeys = [
  ...found(source, /\bt\(\s*'([^']+)'/g),
  ...found(source, new RegExp(`'(${SECTION}[\\w.]+)'`, 'g')).filter(
    (key) => !NOT_KEYS.includes(key),
  ),
  ...flatten(en).flatMap(([, text]) => found(text, /\$t\((.+?)\)/g)),
];
const builtKeys = found(source, new RegExp(`\`(${SECTION}[^\`]*)\``, 'g')).map((template) => ({
  template,
  pattern: new RegExp(`^${template.replace(/\$\{.+?\}/g, '(\\w+)')}$`),
}));

test.each([
  ['texts', en, ru],
  ['system prompts', englishPrompts, russianPrompts],
])('both languages have the same %s, with the same placeholders', (_, english, russian) => {
  const shapeOf = (texts) =>
    Object.fromEntries(
      flatten(texts).map(([key, text]) => [
        key,
        text && found(text, /({{.+?}}|\$t\(.+?\))/g).sort(),
      ]),
    );
  expect(shapeOf(russian)).toEqual(shapeOf(english));
  expect(Object.values(shapeOf(english))).not.toContain('');
});

test('no Russian text was left in English', () => {
  const isEnglish = (text) => /[a-z]/i.test(text.replace(/{{.+?}}/g, '')) && !/[а-я]/i.test(text);
  expect(flatten(ru).filter(([, text]) => isEnglish(text))).toEqual([]);
});

test('every key that the code names exists', () => {
  expect(literalKeys.length).toBeGreaterThan(100);
  expect(missing(literalKeys)).toEqual([]);
  expect(builtKeys.filter(({ pattern }) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every status, tariff, payment method and piece of equipment is worded', () => {
  expect(
    missing([
      ...STATUSES.flatMap((status) => [`status.${status}`, `active.headline.${status}`]),
      ...TARIFF_CODES.flatMap((code) => [`tariffs.${code}.name`, `tariffs.${code}.gives`]),
      ...PAYMENT_METHODS.map((method) => `payment.${method}`),
      ...EQUIPMENT.flatMap((wish) => [`wishes.${wish}`, `edit.reorderWith.${wish}`]),
    ]),
  ).toEqual([]);
});

test('every refusal that the API can give a rider has its own words', () => {
  const unworded = Object.entries(REFUSALS)
    .filter(([code, [status]]) => status < 500 && code !== 'event_conflict')
    .flatMap(([code]) => EQUIPMENT.map((wish) => ({ code, wish, min: 100, max: 300, fare: 200 })))
    .map((error) => [error.code, describeError(error)])
    .filter(([, text]) => text === en.errors.unknown || /{{|false|undefined/.test(text));
  expect(unworded).toEqual([]);
});

test('no text is unused', () => {
  // The part of a built key that varies must itself be named by the app, the rules or the API.
  const rules = readdirSync(join(__dirname, '../../rules'))
    .filter((file) => /^\w+\.js$/.test(file))
    .map((file) => readFileSync(join(__dirname, '../../rules', file), 'utf8'));
  const words = new Set([source, ...rules, Object.keys(REFUSALS), SENT_BY_API].join().split(/\W+/));
  const isBuilt = (key) =>
    builtKeys.some(({ pattern }) =>
      key
        .match(pattern)
        ?.slice(1)
        .every((part) => words.has(part)),
    );
  expect(keys.filter((key) => !literalKeys.includes(key) && !isBuilt(key))).toEqual([]);
});
