// The ways to read a query's text, each as { tokens, cost }.

import { withLettersApart } from '../text/houseNumber.js';
import { termOf } from '../text/lexicon.js';
import { withDigits } from '../text/numberWords.js';
import { isWord, tokenize, wordToken } from '../text/tokens.js';
import { COST } from './costs.js';
import { onOtherLayout } from './layout.js';

const MAX_GLUED_LENGTH = 48;
const MAX_PIECE_LENGTH = 20;
const MAX_SHORT_PIECES = 3;
const MIN_MISSPELT_PIECE = 5;
const PIECE_COST = { whole: 1, short: 1.6, shortened: 1.9, misspelt: 3 };

function readingsOfTexts(texts, cost) {
  return [...new Set(texts)].flatMap((text, index) => {
    const tokens = withLettersApart(tokenize(text));
    const dictated = withDigits(tokens);
    const reading = { tokens, cost: cost * (1 + index / 10) };
    return dictated ? [reading, { tokens: dictated, cost: reading.cost + COST.reread }] : [reading];
  });
}

export const plainReadings = (text) => readingsOfTexts([text], 0);

/** Cuts «улицаленина» or «драмтеатр» into words, or gives null. */
function unglue(text, isLast, vocabulary) {
  function costOf(piece, reachesEnd) {
    if (piece.length === 1) return PIECE_COST.short;
    if (termOf(piece)) return PIECE_COST.whole;
    if (vocabulary.knows(piece)) return piece.length > 2 ? PIECE_COST.whole : PIECE_COST.short;
    const mayBeShort = piece.length > 2 || (reachesEnd && isLast);
    if (mayBeShort && vocabulary.hasPrefix(piece)) return PIECE_COST.shortened;
    return piece.length >= MIN_MISSPELT_PIECE ? PIECE_COST.misspelt + piece.length / 4 : Infinity;
  }
  const best = [{ cost: 0, pieces: [] }];
  for (let end = 1; end <= text.length; end++) {
    best[end] = { cost: Infinity };
    for (let start = Math.max(0, end - MAX_PIECE_LENGTH); start < end; start++) {
      if (best[start].cost === Infinity || end - start === text.length) continue;
      const piece = text.slice(start, end);
      const cost = best[start].cost + costOf(piece, end === text.length);
      if (cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, piece] };
    }
  }
  const { pieces } = best[text.length];
  return pieces?.filter((piece) => piece.length <= 2).length <= MAX_SHORT_PIECES ? pieces : null;
}

function withTermsCorrected(tokens, vocabulary) {
  const corrected = tokens.map((token) => {
    const word = isWord(token) && vocabulary.correctTerm(token.text);
    return word ? wordToken(word, token.gap) : token;
  });
  return corrected.some((token, index) => token !== tokens[index]) ? corrected : null;
}

function withSpacesAdded(tokens, vocabulary) {
  const spaced = tokens.flatMap((token, index) => {
    const { text, gap } = token;
    if (!isWord(token) || text.length > MAX_GLUED_LENGTH || vocabulary.knows(text) || termOf(text))
      return [token];
    const pieces = unglue(text, index === tokens.length - 1, vocabulary);
    return (
      pieces?.map((piece, order) => ({
        ...wordToken(piece, order === 0 ? gap : ' '),
        isPiece: true,
      })) ?? [token]
    );
  });
  return spaced.length > tokens.length ? spaced : null;
}

function withSpacesRemoved(tokens, vocabulary) {
  const joined = [];
  for (const token of tokens) {
    const previous = joined.at(-1);
    const text = previous && !previous.isNumber && !token.isNumber && previous.text + token.text;
    if (text && text.length > 3 && (vocabulary.knows(text) || termOf(text))) {
      joined[joined.length - 1] = wordToken(text, previous.gap);
    } else joined.push(token);
  }
  return joined.length < tokens.length ? joined : null;
}

const REPAIRS = [
  [withTermsCorrected, COST.misspeltTerm],
  [withSpacesRemoved, COST.respaced],
  [withSpacesAdded, COST.respaced],
];

/** Readings that are worth trying only when the plain ones fit badly. */
export function* repairedReadings(text, vocabulary) {
  const others = readingsOfTexts(onOtherLayout(text, vocabulary), COST.reread);
  yield* others;
  for (const reading of [...plainReadings(text), ...others]) {
    for (const [repair, cost] of REPAIRS) {
      const tokens = repair(reading.tokens, vocabulary);
      if (tokens) yield { tokens, cost: reading.cost + cost };
    }
  }
}
