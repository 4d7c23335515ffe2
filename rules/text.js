// Hermes has no Intl.Segmenter. This keeps flags, skin tones, accents and joined emoji whole; the
// bounded repeats stop one "character" from being endless.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const MODIFIER =
  '(?:[\\u0300-\\u036F]|\\u20E3|\\uFE0E|\\uFE0F|[\\u{1F3FB}-\\u{1F3FF}]|[\\u{E0020}-\\u{E007F}])';
const SYMBOL = `[^]${MODIFIER}{0,7}`;
const CHARACTER = new RegExp(`${FLAG}|${SYMBOL}(?:\\u200D${SYMBOL}){0,3}`, 'gu');

const charactersOf = (text) => text.match(CHARACTER) ?? [];

export const countCharacters = (text) => charactersOf(text).length;

export const clipCharacters = (text, max) =>
  text.length <= max ? text : charactersOf(text).slice(0, max).join('');

const CYRILLIC_TWINS = 'АВЕКМНОРСТУХ';
const LATIN_TWINS = 'ABEKMHOPCTYX';

/** Ignores case, spaces and dashes, and reads Cyrillic letters as the Latin ones they look like. */
export function normalizeReferralCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\u200B-\u2015\u202A-\u202E-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter);
}
