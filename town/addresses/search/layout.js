// Text typed with the keyboard on the wrong layout. There «,» and «.» are the letters «б» and «ю»,
// unless the rider looked at the keys to type a comma or a full stop.
import russianLayout from 'convert-layout/ru.js';
import { termOf } from '../text/lexicon.js';
import { hasCyrillic, hasLatin, isWord, tokenize } from '../text/tokens.js';

const ALL_BUT_NUMBERS = /[^\d/]+|(?<!\d)\/|\/(?!\d)/g;
const KEYS_OF_LETTERS = /[a-z[\]{};:'"`~<>,.]+/gi;
const COMMA_AFTER_NUMBER = /(?<=\d[ -]?|kbn\S* ),(?!\d)/g;
const COMMA_ENDING_NUMBER = /(?<=\d[ -]?|kbn\S* ),(?=$|[,/r])/g;

/** Converts a word, but not the signs that end it: «ek.» is «ул.», and «yf,» is «наб». */
function convertWord(keys, vocabulary) {
  const isKnown = (end) => {
    const word = russianLayout.fromEn(keys.slice(0, end)).toLowerCase();
    return termOf(word) !== undefined || vocabulary.has(word);
  };
  const bareEnd = keys.replace(/[.,]+$/, '').length;
  let end = keys.length;
  while (end > bareEnd && !isKnown(end)) end--;
  if (bareEnd === 0) return keys;
  const stop = keys.indexOf('.');
  if (stop > 0 && stop < bareEnd && !isKnown(end) && isKnown(stop)) end = stop;
  const rest = keys.slice(end);
  return (
    russianLayout.fromEn(keys.slice(0, end)) +
    rest.slice(0, 1) +
    (rest && convertWord(rest.slice(1), vocabulary))
  );
}

/** What the text may have been meant as, the likeliest first. */
export function onOtherLayout(text, vocabulary) {
  if (hasLatin(text)) {
    const keepingSigns = (letterB) =>
      text.replace(letterB, '<').replace(KEYS_OF_LETTERS, (keys) => convertWord(keys, vocabulary));
    return [
      text.replace(ALL_BUT_NUMBERS, russianLayout.fromEn),
      keepingSigns(COMMA_ENDING_NUMBER),
      keepingSigns(COMMA_AFTER_NUMBER),
    ];
  }
  if (!hasCyrillic(text)) return [];
  const latin = russianLayout.toEn(text);
  const beginsName = (token) =>
    isWord(token) && token.text.length > 2 && vocabulary.hasPrefix(token.text);
  return tokenize(latin).some(beginsName) ? [latin] : [];
}
