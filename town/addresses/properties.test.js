import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom } from '../../sandbox/random.js';
import { TOWN_NAME } from '../testing/sketch.js';
import { WordList } from './search/WordList.js';
import { inWords } from './testing/faults.js';
import { drawStreets, openSmallTown } from './testing/smallTown.js';
import { FORMS, spell } from './testing/spellings.js';
import { formatHouseKey, houseKeyOf } from './text/houseNumber.js';
import { withDigits } from './text/numberWords.js';
import { tokenize } from './text/tokens.js';

const check = (property, numRuns = 300) => fc.assert(property, { seed: 4, numRuns });

const STREETS = [
  'Коммунальная улица',
  'Октябрьский проспект',
  'улица Николая Васильева',
  '2-я Песочная улица',
  'Гарнизонный переулок',
  'Ленинградское шоссе',
  'улица Новосёлов',
  'Ольгинская набережная',
];
const NUMBERS = ['1', '7', '7А', '14', '14 к2', '23/5', '40 с1', '116'];
const { search } = await openSmallTown((sketch) =>
  drawStreets(sketch, Object.fromEntries(STREETS.map((street) => [street, NUMBERS.join('; ')]))),
);
const anyStreet = fc.constantFrom(...STREETS);

for (const form of Object.keys(FORMS)) {
  test(`any house comes first: ${form}`, () => {
    const property = fc.property(
      anyStreet,
      fc.constantFrom(...NUMBERS),
      fc.nat(),
      (street, number, seed) => {
        const query = spell(form, { street, number, town: TOWN_NAME }, createRandom(seed));
        assert.deepEqual([query, search(query)[0]?.label], [query, `${street}, ${number}`]);
      },
    );
    check(property, 80);
  });
}

test('a number that the street lacks is always kept as typed', () => {
  const missing = fc
    .integer({ min: 1, max: 999 })
    .filter((number) => !NUMBERS.some((other) => parseInt(other) === number));
  check(
    fc.property(anyStreet, missing, (street, number) => {
      const [{ label, typedNumber }] = search(`${street} ${number}`);
      assert.deepEqual([label, typedNumber], [street, String(number)]);
    }),
  );
});

test('any text gives a list within the limit, with no repeats', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom(
      ...STREETS,
      ...NUMBERS,
      ...'к с п кв д г ул обл подъезд литера дробь два j,k. / - , 180000'.split(' '),
    ),
  );
  const text = fc
    .tuple(fc.array(piece, { maxLength: 60, size: 'medium' }), fc.constantFrom('', ' '))
    .map(([pieces, gap]) => pieces.join(gap));
  check(
    fc.property(text, fc.integer({ min: 1, max: 10 }), (query, limit) => {
      const labels = search(query, { limit }).map(({ label }) => label);
      assert.ok(labels.length <= limit);
      assert.equal(new Set(labels).size, labels.length);
    }),
    2000,
  );
});

test('a house number keeps its key through formatting', () => {
  const number = fc.stringMatching(/^[1-9]\d?[абвге]?(\/[1-9]\d?)?(к[1-9])?(с[1-9][аб]?)?$/);
  check(fc.property(number, (key) => assert.equal(houseKeyOf(formatHouseKey(key)), key)));
});

test('any number up to 999 can be dictated', () => {
  for (let number = 1; number <= 999; number++) {
    assert.deepEqual(
      withDigits(tokenize(inWords(number))).map(({ text }) => text),
      [String(number)],
    );
  }
});

function plainTypos(a, b) {
  const table = [...Array(a.length + 1)].map((_, i) =>
    [...Array(b.length + 1)].map((_, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const isSwap = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + (a[i - 1] !== b[j - 1]),
        isSwap ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length][b.length];
}

test('the fast search for typos finds what the plain table finds', () => {
  const word = fc.stringMatching(/^[апрс]{3,9}$/);
  check(
    fc.property(
      word,
      fc.array(word, { minLength: 30, maxLength: 30 }),
      fc.constantFrom(1, 2),
      (typed, words, max) => {
        const found = words.map(() => null);
        new WordList(words).forEachSimilar(
          typed,
          max,
          (id, _, { whole }) => (found[id] = whole <= max ? whole : null),
        );
        assert.deepEqual(
          found,
          words
            .map((other) => plainTypos(typed, other))
            .map((typos) => (typos <= max ? typos : null)),
        );
      },
    ),
  );
});
