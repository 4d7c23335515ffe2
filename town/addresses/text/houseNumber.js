// A house number's key is one spelling for all of its forms: «29к2» for «29 корпус 2», «5б» for
// «5 литера Б», «17с1», «31/2», «вл2». Numbers parted by a dash or a space give «6-8».
import { hasAnyRole, hasRole, termOf, withTerm } from './lexicon.js';
import { soundOf } from './sound.js';
import { asCyrillic, hasLatin, isLetter, isWord, tokenize, wordToken } from './tokens.js';

const MAX_DIGITS = 4;
const MAX_PARTS = 7;
const PLOT = 'вл';
const LOOK_ALIKE_ONLY = /[cpx]/;

export const isHouseDigits = (token) => token?.isNumber === true && token.text.length <= MAX_DIGITS;

function letterOf(text) {
  if (!hasLatin(text)) return text;
  if (text === 'j') return 'ж';
  return LOOK_ALIKE_ONLY.test(text) ? asCyrillic(text) : soundOf(text);
}

const digitsOf = ({ text, ending }) =>
  ending.length === 1 && !/[йy]/.test(ending) ? text + letterOf(ending) : text;

function markerOf(token) {
  if (hasRole(token, 'block')) return 'к';
  if (hasRole(token, 'building')) return 'с';
  return hasRole(token, 'slash') ? '/' : null;
}

/** Parts a house's letter from the marker stuck to it: «5Ак1», «5бкв12», «5 литА». */
export function withLettersApart(tokens) {
  return tokens.flatMap((token, index) => {
    const { text, gap } = token;
    const [, glued] = /^лит(?:ера?)?(.)$/.exec(text) ?? [];
    if (glued && index > 0 && !termOf(text)) return [wordToken('лит', gap), wordToken(glued, '')];
    if (!isWord(token) || index === 0 || !tokens[index + 1]?.isNumber || termOf(text)) return token;
    const followsNumber =
      tokens[index - 1].isNumber || hasRole(withTerm(tokens[index - 1]), 'letter');
    const marker = wordToken(text.slice(1), ' ');
    const isMarker = hasAnyRole(withTerm(marker), ['block', 'building', 'flat', 'entrance']);
    return followsNumber && isMarker ? [wordToken(text[0], gap), marker] : token;
  });
}

/** The part of a number that starts at `index`, as [its key, its count of tokens]. */
function partAt(tokens, index, key) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token) return null;
  if (token.isNumber) {
    if (!isHouseDigits(token) || token.isOrdinal) return null;
    return [(token.gap === '/' ? '/' : '-') + digitsOf(token), 1];
  }
  const marker = markerOf(token);
  if (marker && isHouseDigits(next) && next.gap !== ',') return [marker + digitsOf(next), 2];
  if (!/\d$/.test(key)) return null;
  if ((marker || hasRole(token, 'letter')) && isLetter(next) && next.gap !== ',') {
    return [letterOf(next.text), 2];
  }
  return isLetter(token) || token.text === 'zh' ? [letterOf(token.text), 1] : null;
}

/** Each house number that can start at `start`, the shortest first, as { key, end }. */
export function houseNumbersAt(tokens, start) {
  let key = (hasRole(tokens[start - 1], 'plot') ? PLOT : '') + digitsOf(tokens[start]);
  let end = start + 1;
  const numbers = [{ key, end }];
  while (numbers.length < MAX_PARTS) {
    const part = partAt(tokens, end, key);
    if (!part) break;
    key += part[0];
    end += part[1];
    numbers.push({ key, end });
  }
  return numbers;
}

/** The key of a number in the data, or null if it has no digits. */
export function houseKeyOf(text) {
  const tokens = withLettersApart(tokenize(asCyrillic(text.toLowerCase()))).map(withTerm);
  const start = tokens.findIndex(isHouseDigits);
  return start < 0 ? null : houseNumbersAt(tokens, start).at(-1).key;
}

export const withoutPlot = (key) => (key.startsWith(PLOT) ? key.slice(PLOT.length) : key);

export const baseOf = (key) => parseInt(withoutPlot(key), 10);

/** A key as maps write it: «29 к2», «5Б». */
export const formatHouseKey = (key) =>
  key.replace(/(?<=\d[а-я]?)([кс])(?=\d)|(?<=\d)[а-я]/g, (letter, marker) =>
    marker ? ` ${marker}` : letter.toUpperCase(),
  );
