// Prepares one reading for matching. Each token gains:
//
//   matches        the words that it may be, with their costs
//   stray          what it costs a result to leave it unexplained
//   isBackground   it names the town or a region, which tell nothing here
//   isAnchor       names are looked up by it, while other tokens only add to those found
import { isHouseDigits } from '../text/houseNumber.js';
import { hasRole, termOf } from '../text/lexicon.js';
import { isWord } from '../text/tokens.js';
import { COST } from './costs.js';
import { takeDoorDetails } from './doorDetails.js';
import { parsesOf } from './parses.js';
import { isRegionName, strayCost } from './strays.js';

// Sets of tokens are bit masks.
const MAX_TOKENS = 24;
const MAX_ABBREVIATION = 4;

const queryToken = ({ text, gap, isNumber, ending, isOrdinal, isPiece = false }) => ({
  text,
  gap,
  isNumber,
  ending,
  isOrdinal,
  isPiece,
  term: termOf(text),
  matches: null,
  stray: 0,
  isBackground: false,
  isAnchor: false,
});

/** The anchors are the most telling tokens that the query has. */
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
  const address = takeDoorDetails(reading.tokens.map(queryToken), vocabulary);
  const tokens = address.tokens.slice(0, MAX_TOKENS);
  tokens.forEach((token, index) => {
    token.matches = match(token, {
      isLast: index === tokens.length - 1,
      followsPreposition: hasRole(tokens[index - 1], 'preposition') && isWord(tokens[index - 1]),
      allowsTypos: allowsTypos && !(token.term && token.text.length <= MAX_ABBREVIATION),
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
  return {
    tokens,
    entrance: address.entrance,
    plainStreetMask,
    parses: parsesOf(tokens),
    cost: reading.cost,
  };
}
