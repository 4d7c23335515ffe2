// The ways to read a query's text, each as { tokens, cost }.
import { withLettersApart } from '../text/houseNumber.js';
import { termOf } from '../text/lexicon.js';
import { withDigits } from '../text/numberWords.js';
import { hasLatin, isWord, tokenize } from '../text/tokens.js';
import { COST } from './costs.js';
import { onOtherLayout } from './layout.js';

const MIN_KNOWN_LETTERS = 4;
const MIN_KNOWN_SHARE = 0.6;

function knownLetters(tokens, vocabulary) {
  const isKnown = ({ text }, index) =>
    termOf(text) ||
    vocabulary.knows(text) ||
    (index === tokens.length - 1 && vocabulary.hasPrefix(text));
  const counts = (token, index) =>
    !token.isNumber && token.text.length > 1 && isKnown(token, index);
  return tokens.filter(counts).reduce((sum, { text }) => sum + text.length - 1, 0);
}

/** The text as typed and on the other layout, but not where that is plainly gibberish. */
function likelyLayouts(text, vocabulary) {
  const read = (variant, index) => ({
    tokens: withLettersApart(tokenize(variant)),
    cost: index * COST.reread,
  });
  const plain = read(text, 0);
  const isStrange = (token) =>
    isWord(token) && !termOf(token.text) && !vocabulary.hasPrefix(token.text);
  if (!hasLatin(text) && !plain.tokens.some(isStrange)) return [plain];
  const others = [...new Set(onOtherLayout(text, vocabulary))];
  const readings = [plain, ...others.map((variant, index) => read(variant, index + 1))];
  if (readings.length === 1) return readings;
  const known = readings.map(({ tokens }) => knownLetters(tokens, vocabulary));
  const most = Math.max(...known);
  const isLikely = (_, index) => most < MIN_KNOWN_LETTERS || known[index] > most * MIN_KNOWN_SHARE;
  const signature = ({ tokens }) => tokens.map((token) => token.text).join(' ');
  return readings
    .filter(isLikely)
    .filter(
      (reading, index, all) =>
        all.findIndex((other) => signature(other) === signature(reading)) === index,
    );
}

export function readingsOf(text, vocabulary) {
  return likelyLayouts(text, vocabulary).flatMap((reading) => {
    const tokens = withDigits(reading.tokens);
    return tokens ? [reading, { tokens, cost: reading.cost + COST.reread }] : [reading];
  });
}
