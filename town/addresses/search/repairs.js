// Readings that mend a query: a misspelt «улица», a space too many, spaces left out.
import { termOf } from '../text/lexicon.js';
import { isWord, wordToken } from '../text/tokens.js';
import { COST } from './costs.js';

const MAX_GLUED_LENGTH = 48;
const MAX_PIECE_LENGTH = 20;
const MAX_SHORT_PIECES = 3;
const MIN_MISSPELT_PIECE = 5;
const PIECE_COST = { whole: 1, short: 1.6, shortened: 1.9, misspelt: 3 };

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
    const isUnknown = isWord(token) && !vocabulary.knows(text) && !termOf(text);
    if (!isUnknown || text.length > MAX_GLUED_LENGTH) return token;
    const pieces = unglue(text, index === tokens.length - 1, vocabulary);
    const toToken = (piece, order) => ({ ...wordToken(piece, order ? ' ' : gap), isPiece: true });
    return pieces?.map(toToken) ?? token;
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

/** Further readings, worth trying only when the plain ones fit badly. */
export const repairsOf = (readings, vocabulary) =>
  readings
    .flatMap((reading) =>
      REPAIRS.map(([repair, cost]) => ({
        tokens: repair(reading.tokens, vocabulary),
        cost: reading.cost + cost,
      })),
    )
    .filter(({ tokens }) => tokens);
