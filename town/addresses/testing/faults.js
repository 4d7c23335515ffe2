// What fingers and keyboards do to a text. `random` has pick(list) and int(min, max).
import russianLayout from 'convert-layout/ru.js';

const ALPHABET = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const KEY_ROWS = ['йцукенгшщзхъ', 'фывапролджэ', 'ячсмитьбю'];
const LOOK_ALIKES = Object.fromEntries(
  [...'аеорсухАВЕКМНОРСТХ'].map((letter, i) => [letter, 'aeopcyxABEKMHOPCTX'[i]]),
);

const HABITS = {
  everyday: 'a b v g d e yo zh z i y k l m n o p r s t u f kh ts ch sh shch _ y _ e yu ya',
  passport: 'a b v g d e e zh z i i k l m n o p r s t u f kh ts ch sh shch ie y _ e iu ia',
  chat: "a b v g d e jo zh z i j k l m n o p r s t u f h c ch sh sch _ y ' e ju ja",
  standard: "a b v g d e yo zh z i j k l m n o p r s t u f x cz ch sh shh '' y ' e yu ya",
  careless: 'a b v g d e e j z i i k l m n o p r s t u f h c ch sh sh _ i _ e u ya',
};

export const HABIT_NAMES = Object.keys(HABITS);

export function transliterated(text, habit) {
  const letters = HABITS[habit].split(' ');
  return text
    .toLowerCase()
    .replace(/[а-яё]/g, (letter) => letters[ALPHABET.indexOf(letter)].replace('_', ''));
}

export const onWrongLayout = (text) => russianLayout.toEn(text);

export const lettersOnWrongLayout = (text) => text.replace(/[а-яё]+/gi, onWrongLayout);

export const withLookAlikes = (text, random) =>
  text.replace(/./g, (letter) => (random.int(0, 1) ? (LOOK_ALIKES[letter] ?? letter) : letter));

function neighbourKey(letter, random) {
  const row = KEY_ROWS.find((keys) => keys.includes(letter)) ?? KEY_ROWS[0];
  const index = row.indexOf(letter);
  return random.pick([row[index - 1], row[index + 1]].filter(Boolean));
}

/** One slip in the longest word, if that has five letters or more. */
export function withTypo(text, random) {
  const [word] = (text.match(/[а-яё]{5,}/gi) ?? []).sort((a, b) => b.length - a.length);
  if (!word) return text;
  const at = random.int(0, word.length - 2);
  const [head, letter, next, tail] = [
    word.slice(0, at),
    word[at],
    word[at + 1],
    word.slice(at + 2),
  ];
  const other = neighbourKey(letter.toLowerCase(), random);
  const middle = random.pick([
    next,
    letter,
    next + letter,
    other + next,
    letter + other,
    letter + other + next,
    letter + letter + next,
  ]);
  return text.replace(word, head + middle + tail);
}

export const byEar = (text) =>
  text
    .replace(/([а-я])\1/g, '$1')
    .replace(/[тд]ск/, 'цк')
    .replace(/о(?=[^аеиоуыэюя ]+[ое])/, 'а');

const ONES =
  ' один два три четыре пять шесть семь восемь девять десять одиннадцать двенадцать тринадцать четырнадцать пятнадцать шестнадцать семнадцать восемнадцать девятнадцать'.split(
    ' ',
  );
const TENS = '  двадцать тридцать сорок пятьдесят шестьдесят семьдесят восемьдесят девяносто'.split(
  ' ',
);
const HUNDREDS = ' сто двести триста четыреста пятьсот шестьсот семьсот восемьсот девятьсот'.split(
  ' ',
);

export function inWords(number) {
  if (number >= 1000 || number === 0) return String(number);
  const rest = number % 100;
  const tail = rest < 20 ? [ONES[rest]] : [TENS[Math.floor(rest / 10)], ONES[rest % 10]];
  return [HUNDREDS[Math.floor(number / 100)], ...tail].filter(Boolean).join(' ');
}
