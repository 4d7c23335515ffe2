// Takes out of a query what does not help to find the house: the entrance, flat, floor and postcode.
import { isHouseDigits } from '../text/houseNumber.js';
import { hasAnyRole, hasRole } from '../text/lexicon.js';
import { isLetter, isWord, runsOn } from '../text/tokens.js';

const POSTCODE_DIGITS = 6;
const MAX_ABBREVIATION = 3;

export const isPostcode = ({ isNumber, text }) => isNumber && text.length === POSTCODE_DIGITS;

const isMarker = (token) => hasAnyRole(token, ['entrance', 'flat']);

const isSpelledOut = (marker) => marker.text.length > MAX_ABBREVIATION;

const countHouseNumbers = (tokens) =>
  tokens.filter((token) => token.isNumber && !token.isOrdinal).length;

/** «41, 2 подъезд», but not «41 подъезд» or «29 корпус 2 подъезд», which still wait for theirs. */
function namesNumberBefore(tokens, index) {
  const [before, number, marker, next] = [-2, -1, 0, 1].map((step) => tokens[index + step]);
  if (!number?.isNumber || !runsOn(marker) || number.gap === '/' || number.gap === '') return false;
  if (isLetter(marker) && isWord(next) && runsOn(next)) return false;
  if (number.isOrdinal && isSpelledOut(marker)) return true;
  const isPartOfHouse = runsOn(number) && hasAnyRole(before, ['block', 'building', 'house']);
  return !isPartOfHouse && countHouseNumbers(tokens.slice(0, index - 1)) > 0;
}

/** «41 подъезд 2», but not «2 подъезд 3 этаж», nor a street that is called Парадная. */
function namesNumberAfter(tokens, index, vocabulary) {
  const [marker, number, next, last] = tokens.slice(index);
  if (!number?.isNumber || !runsOn(number)) return false;
  if (isMarker(next) && !last?.isNumber && namesNumberBefore(tokens, index)) return false;
  if (countHouseNumbers(tokens.slice(0, index)) > 0) return true;
  return isSpelledOut(marker) && !vocabulary.namesStreet(marker.text);
}

/** «Советская 41, возле аптеки»: what follows a whole address is for the driver. */
function withoutLandmark(tokens) {
  const start = tokens.findIndex((token) => hasRole(token, 'landmark'));
  const address = tokens.slice(0, Math.max(0, start));
  return address.some(({ isNumber }) => isNumber) && address.some(isWord) ? address : tokens;
}

/** Gives { tokens, entrance }. */
export function takeDoorDetails(allTokens, vocabulary) {
  // With no house number, a postcode may be part of a post office's name.
  const hasHouse = allTokens.some(isHouseDigits);
  const tokens = allTokens.filter((token) => !(hasHouse && isPostcode(token)));
  let entrance = null;
  for (let index = 0; index < tokens.length; index++) {
    if (!isMarker(tokens[index])) continue;
    if (tokens[index + 1]?.text === 'номер') tokens.splice(index + 1, 1);
    const isAfter = namesNumberAfter(tokens, index, vocabulary);
    if (!isAfter && !namesNumberBefore(tokens, index)) continue;
    if (hasRole(tokens[index], 'entrance')) entrance = tokens[isAfter ? index + 1 : index - 1].text;
    const start = isAfter ? index : index - 1;
    const next = tokens[start + 2];
    const hasLetter = isLetter(next) && next.gap === '' && !isMarker(next);
    tokens.splice(start, hasLetter ? 3 : 2);
    if (tokens[start]) tokens[start].gap = ',';
    index = start - 1;
  }
  return { tokens: withoutLandmark(tokens), entrance };
}
