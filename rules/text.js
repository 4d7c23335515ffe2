// Hermes has no Intl.Segmenter. This keeps flags, skin tones, accents and joined emoji whole; the
// bounded repeats stop one "character" from being endless.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const MODIFIER =
  '(?:[\\u0300-\\u036F]|\\u20E3|\\uFE0E|\\uFE0F|[\\u{1F3FB}-\\u{1F3FF}]|[\\u{E0020}-\\u{E007F}])';
const SYMBOL = `[^]${MODIFIER}{0,7}`;
const CHARACTER = new RegExp(`${FLAG}|${SYMBOL}(?:\\u200D${SYMBOL}){0,3}`, 'gu');

export const countCharacters = (text) => text.match(CHARACTER)?.length ?? 0;

const CYRILLIC_TWINS = 'АВЕКМНОРСТУХ';
const LATIN_TWINS = 'ABEKMHOPCTYX';

/** Ignores case, spaces and dashes, and reads Cyrillic letters as the Latin ones they look like. */
export function normalizeReferralCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\u200B-\u2015\u202A-\u202E-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter);
}
