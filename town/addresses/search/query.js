// Prepares one reading for matching. It takes out the entrance, the flat and the postcode, and gives
// each remaining token:
//
//   matches    the words that it may be, with their costs
//   stray      what it costs a result to leave it unexplained
//   isAnchor   whether names are looked up by it, or it only adds to those found by others
import { isHouseDigits } from '../text/houseNumber.js';
import { hasRole, termOf } from '../text/lexicon.js';
import { isLetter, isWord } from '../text/tokens.js';
import { COST } from './costs.js';
import { parsesOf } from './parses.js';

// Sets of tokens are bit masks.
const MAX_TOKENS = 24;
const POSTCODE_DIGITS = 6;
const NOISE_ROLES = [
  'filler',
  'preposition',
  'landmark',
  'town',
  'house',
  'plot',
  'settlementType',
  'region',
  'republic',
];
const MARKER_ROLES = ['entrance', 'flat', 'block', 'building', 'letter', 'slash'];
const GLUED_ROLES = ['plot', 'town', 'streetType', 'region'];
const PATRONYMIC = /(вича|ьича|вны)$/;

const hasAnyRole = (token, roles) =>
  token.term !== undefined && roles.some((role) => hasRole(token, role));

/** The index of the number that the marker at `index` names: «подъезд 2» or «2 подъезд». */
function numberOfMarker(tokens, index) {
  const numbersBefore = tokens
    .slice(0, index)
    .filter((token) => token.isNumber && (!token.isOrdinal || token === tokens[index - 1])).length;
  const [previous, marker, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isSpelledOut = marker.text.length > 3;
  const isAttached = previous?.isNumber && marker.gap !== ',';
  if (next?.isNumber && next.gap !== ',') {
    // In «41, 2 подъезд 3 этаж» the 3 has a marker of its own, with no number after it.
    const isTaken =
      isAttached &&
      numbersBefore > 1 &&
      isNumbered(tokens[index + 2]) &&
      !tokens[index + 3]?.isNumber;
    if (!isTaken) return numbersBefore > 0 || isSpelledOut ? index + 1 : -1;
  }
  if (!isAttached || previous.gap === '/' || previous.gap === '') return -1;
  if (isLetter(marker) && isWord(next) && next.gap !== ',') return -1;
  // After «Советская 41» or «корпус 2», a marker is still waiting for its own number.
  const isPartOfHouse =
    tokens[index - 2] &&
    previous.gap !== ',' &&
    !previous.isOrdinal &&
    hasAnyRole(tokens[index - 2], ['block', 'building', 'house']);
  return (numbersBefore > 1 && !isPartOfHouse) || (previous.isOrdinal && isSpelledOut)
    ? index - 1
    : -1;
}

const isPostcode = ({ isNumber, text }) => isNumber && text.length === POSTCODE_DIGITS;

const isNumbered = (token) => hasRole(token, 'entrance') || hasRole(token, 'flat');

/** «Советская 41, возле аптеки»: what follows a whole address is for the driver. */
function withoutLandmark(tokens) {
  const start = tokens.findIndex((token) => hasRole(token, 'landmark'));
  const address = tokens.slice(0, Math.max(0, start));
  return address.some(({ isNumber }) => isNumber) && address.some(isWord) ? address : tokens;
}

function takeDoorDetails(allTokens) {
  // With no house number, a postcode may be part of a post office's name.
  const tokens = allTokens.some(isHouseDigits)
    ? allTokens.filter((token) => !isPostcode(token))
    : allTokens;
  let entrance = null;
  for (let index = 0; index < tokens.length; index++) {
    if (!isNumbered(tokens[index])) continue;
    if (tokens[index + 1]?.text === 'номер') tokens.splice(index + 1, 1);
    const numberIndex = numberOfMarker(tokens, index);
    if (numberIndex < 0) continue;
    if (hasRole(tokens[index], 'entrance')) entrance = tokens[numberIndex].text;
    const start = Math.min(index, numberIndex);
    let end = start + 2;
    while (tokens[end]?.gap === '' && isLetter(tokens[end]) && !isNumbered(tokens[end])) end++;
    tokens.splice(start, end - start);
    if (tokens[start]) tokens[start].gap = ',';
    index = start - 1;
  }
  return { tokens: withoutLandmark(tokens).slice(0, MAX_TOKENS), entrance };
}

function isRegionName(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!isWord(token) || token.term) return false;
  if (hasRole(previous, 'republic') && token.gap !== ',') return true;
  if (next && next.gap !== ',' && (hasRole(next, 'region') || hasRole(next, 'republic')))
    return true;
  if (
    index === tokens.length - 2 &&
    isWord(next) &&
    next.gap === ' ' &&
    'область'.startsWith(next.text)
  )
    return true;
  // Official addresses put the marker first: «обл. Псковская, р-н Псковский».
  return (
    hasRole(previous, 'region') && previous.gap === ',' && token.gap !== ',' && next?.gap === ','
  );
}

function strayCost(tokens, index, vocabulary) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token.isNumber) return isPostcode(token) ? COST.strayFlat : COST.strayNumber;
  if (isLetter(token) && previous?.isNumber && token.gap !== ',') {
    // «41 г. Псков» and «41 к» on the way to «41 к2»; any other letter here is the house's.
    if (!next)
      return token.gap === ' ' && hasAnyRole(token, MARKER_ROLES)
        ? COST.strayMarker
        : COST.strayLetter;
    return hasAnyRole(token, NOISE_ROLES) && isWord(next) && next.gap !== ','
      ? COST.strayNoise
      : COST.strayLetter;
  }
  // Almost any misspelt word can be cut into a name and some prepositions.
  if (token.isPiece && !hasRole(token, 'house'))
    return hasAnyRole(token, GLUED_ROLES) ? COST.strayType : COST.strayPiece;
  if (hasAnyRole(token, NOISE_ROLES)) return COST.strayNoise;
  const followsNumber = tokens.slice(0, index).some(({ isNumber }) => isNumber);
  if (hasRole(token, 'streetType') && !(followsNumber && hasRole(token, 'flat')))
    return COST.strayType;
  if (
    !next &&
    followsNumber &&
    previous &&
    (previous.isNumber || token.gap === ',' || isLetter(previous))
  ) {
    if (vocabulary.beginsTerm(token.text)) return COST.strayUnfinished;
  }
  if (followsNumber && hasAnyRole(token, MARKER_ROLES)) return COST.strayMarker;
  if (isLetter(token)) return isLetter(previous) ? COST.initial : COST.strayName;
  if (PATRONYMIC.test(token.text) && hasRole(previous, 'title')) return COST.initial;
  if (hasRole(token, 'title')) return COST.strayName;
  return COST.strayWord;
}

function chooseAnchors(tokens) {
  const isName = (token) =>
    isWord(token) &&
    !(token.isPiece && token.term && !hasRole(token, 'title')) &&
    !token.isBackground &&
    token.stray >= COST.strayName;
  const tiers = [
    (token) => isName(token) && !hasRole(token, 'streetType'),
    (token, index) =>
      index === tokens.length - 1 &&
      !tokens.some((other) => isHouseDigits(other) && !other.isOrdinal),
    (token) => isWord(token) && !hasRole(token, 'streetType'),
    (token, index) => token.isNumber || index === tokens.length - 1,
  ];
  const isAnchor = tiers.find((tier) => tokens.some(tier)) ?? (() => false);
  tokens.forEach((token, index) => (token.isAnchor = isAnchor(token, index)));
}

export function prepareQuery(reading, { vocabulary, townWords, match }, allowsTypos) {
  const { tokens, entrance } = takeDoorDetails(
    reading.tokens.map(({ text, gap, isNumber, ending, isOrdinal, isPiece = false }) => ({
      isPiece,
      text,
      gap,
      isNumber,
      ending,
      isOrdinal,
      term: isNumber ? undefined : termOf(text),
      matches: null,
      stray: 0,
      isBackground: false,
      isAnchor: false,
    })),
  );
  tokens.forEach((token, index) => {
    token.matches = match(token, {
      isLast: index === tokens.length - 1,
      followsPreposition: hasRole(tokens[index - 1], 'preposition') && isWord(tokens[index - 1]),
      allowsTypos: allowsTypos && !(token.term && token.text.length < 5),
    });
    const asTown = isWord(token)
      ? Math.min(...townWords.map((id) => token.matches.get(id) ?? Infinity))
      : Infinity;
    token.isBackground = asTown <= COST.transliterated || isRegionName(tokens, index);
    token.stray = token.isBackground ? 0 : Math.min(asTown, strayCost(tokens, index, vocabulary));
  });
  chooseAnchors(tokens);
  const plainStreet = tokens.findIndex(({ term }) => term?.means[0] === 'улица');
  const plainStreetMask = plainStreet < 0 ? 0 : 1 << plainStreet;
  return { tokens, entrance, plainStreetMask, parses: parsesOf(tokens), cost: reading.cost };
}
