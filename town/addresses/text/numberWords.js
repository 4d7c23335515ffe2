// Dictated numbers: «сорок один» is 41, and «двадцать третьего» is the ordinal 23.
import { soundOf } from './sound.js';
import { hasLatin, numberToken, wordToken } from './tokens.js';

// A value, its cardinal forms, and last the stem of its ordinal.
const NUMBERS = `
  1 один одна перв|2 два две двух втор|3 три трех трет|4 четыре четырех четверт|5 пять пяти пят
  6 шесть шести шест|7 семь семи седьм|8 восемь восьми восьм|9 девять девяти девят
  10 десять десяти десят|11 одиннадцать одиннадцат|12 двенадцать двенадцат|13 тринадцать тринадцат
  14 четырнадцать четырнадцат|15 пятнадцать пятнадцат|16 шестнадцать шестнадцат
  17 семнадцать семнадцат|18 восемнадцать восемнадцат|19 девятнадцать девятнадцат
  20 двадцать двадцати двадцат|30 тридцать тридцати тридцат|40 сорок сорока сороков
  50 пятьдесят пятидесяти пятидесят|60 шестьдесят шестидесяти шестидесят
  70 семьдесят семидесяти семидесят|80 восемьдесят восьмидесяти восьмидесят|90 девяносто девяност
  100 сто сот|200 двести двухсот|300 триста трехсот|400 четыреста четырехсот|500 пятьсот пятисот
  600 шестьсот шестисот|700 семьсот семисот|800 восемьсот восьмисот|900 девятьсот девятисот
  1000 тысяча тысячн`;
const ORDINAL_ENDINGS = 'ый ой ий ая ое ого ому ом ую ья ье ьего ьему ьем ьей ью'.split(' ');
const LETTER_NAMES = {
  бэ: 'б',
  бе: 'б',
  вэ: 'в',
  ве: 'в',
  гэ: 'г',
  ге: 'г',
  дэ: 'д',
  жэ: 'ж',
  ка: 'к',
};

const spoken = new Map();
for (const line of NUMBERS.trim().split(/\s*[|\n]\s*/)) {
  const [digits, ...words] = line.split(' ');
  const value = Number(digits);
  const stem = words.pop();
  for (const word of words) spoken.set(word, { value, isOrdinal: false });
  for (const ending of ORDINAL_ENDINGS) spoken.set(stem + ending, { value, isOrdinal: true });
}
const spokenBySound = new Map(
  [...spoken].reverse().map(([word, number]) => [soundOf(word), number]),
);

const ROMAN = /^(?=..)(x{0,3})(|i|ii|iii|iv|v|vi|vii|viii|ix)$/;
const ROMAN_ONES = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

function numberOf(word) {
  if (!hasLatin(word)) return spoken.get(word);
  const [, tens, ones] = ROMAN.exec(word) ?? [];
  if (tens === undefined) return spokenBySound.get(soundOf(word));
  return { value: 10 * tens.length + ROMAN_ONES.indexOf(ones), isOrdinal: true };
}

/** What may still be added to a number: less than 10 after «сорок», nothing after «двенадцать». */
function roomAfter({ value, isOrdinal }) {
  if (isOrdinal || value < 20) return 0;
  return 10 ** Math.floor(Math.log10(value));
}

/** The tokens with their numbers in digits, or null if none is in words. */
export function withDigits(tokens) {
  const result = [];
  let room = 0;
  let hasChanged = false;
  for (const token of tokens) {
    const number = numberOf(token.text);
    const previous = result.at(-1);
    const letter = previous?.isNumber && Object.hasOwn(LETTER_NAMES, token.text);
    if (number && number.value < room && token.gap !== ',') {
      previous.text = String(Number(previous.text) + number.value);
      previous.isOrdinal = number.isOrdinal;
    } else if (number) result.push(numberToken(String(number.value), token.gap, number.isOrdinal));
    else result.push(letter ? wordToken(LETTER_NAMES[token.text], '') : token);
    room = number ? roomAfter(number) : 0;
    hasChanged ||= Boolean(number || letter);
  }
  return hasChanged ? result : null;
}
