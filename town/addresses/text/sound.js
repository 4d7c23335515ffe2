// A word's sound is a rough Cyrillic spelling that all its transliterations and most of its
// misspellings by ear share: «Советская», «совецкая», «sovetskaya» and «sovetskaja» have one sound.

const pairs = (text) => Object.fromEntries(text.split(/\s+/).map((pair) => pair.split(':')));

const FROM_LATIN = pairs(
  `shch:ш shh:ш sch:ш tch:тч zh:ж kh:х ch:ч sh:ш ph:ф cz:ц tz:ц a:а b:б c:ц d:д e:е f:ф g:г h:х i:и
   j:и k:к l:л m:м n:н o:о p:п q:к r:р s:с t:т u:у v:в w:в x:кс y:и z:з`,
);
const LATIN_SOUND = new RegExp(Object.keys(FROM_LATIN).join('|'), 'g');

// Spellings that stand for different letters in different habits.
const OTHER_HABITS = [
  [/x/g, 'h'],
  [/j(?=[aeiou]|[^y])/g, 'zh'],
  [/(?<!t)c(?![hz])/g, 'k'],
];

const LIKE_LETTERS = pairs('й:и ы:и э:е ц:тс щ:ш я:а ю:у ь: ъ:');
const LIKE_PAIRS = pairs('дс:тс сч:ш шч:ш сх:ш иа:а иу:у ие:е ио:е');
const LIKE_PAIR = new RegExp(Object.keys(LIKE_PAIRS).join('|'), 'g');
const DOUBLED = /(.)\1+/g;

/** A Latin word letter by letter in Cyrillic. */
export const spelledOut = (word) =>
  word
    .replace(/[yj]a|ia$/g, 'я')
    .replace(/[yj]u/g, 'ю')
    .replace(LATIN_SOUND, (letters) => FROM_LATIN[letters])
    .replace(/(?<=[аеиоу])и$/, 'й');

export function soundOf(word) {
  return word
    .replace(LATIN_SOUND, (letters) => FROM_LATIN[letters])
    .replace(/ьо/g, 'е')
    .replace(/[йыэцщяюьъ]/g, (letter) => LIKE_LETTERS[letter])
    .replace(DOUBLED, '$1')
    .replace(LIKE_PAIR, (pair) => LIKE_PAIRS[pair])
    .replace(DOUBLED, '$1');
}

/** Every way to hear a typed word, the likeliest first. */
export function soundsOf(word) {
  if (!/[xjc]/.test(word)) return [soundOf(word)];
  const spellings = OTHER_HABITS.map(([letters, other]) => word.replace(letters, other));
  return [...new Set([word, ...spellings])].map(soundOf);
}
