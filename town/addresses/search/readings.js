// The ways to read a query's text, each as { tokens, cost }.
import russianLayout from 'convert-layout/ru.js';
import { termOf } from '../text/lexicon.js';
import { withDigits } from '../text/numberWords.js';
import { hasCyrillic, hasLatin, isWord, tokenize, wordToken } from '../text/tokens.js';
import { COST } from './costs.js';

const MAX_GLUED_LENGTH = 48;
const MIN_MISSPELT_PIECE = 5;
const PIECE_COST = { whole: 1, unfinished: 1.4, short: 1.6, misspelt: 3 };

// On the wrong layout «,» and «.» are «б» and «ю», unless the rider looked at the keys for those.
const KEPT_SIGNS = [/(?<=\d)[/.,](?=\d)/, /(?<=\d)[/.,](?=\d)|[.,](?=\s)/, /[/.,]/];

function inRussianLayout(text) {
  return KEPT_SIGNS.map((kept) =>
    text
      .split(new RegExp(`(${kept.source})`))
      .map((piece, index) => (index % 2 ? piece : russianLayout.fromEn(piece)))
      .join(''),
  );
}

function readingsOfTexts(texts, cost) {
  return [...new Set(texts)].flatMap((text, index) => {
    const tokens = tokenize(text);
    const dictated = withDigits(tokens);
    const reading = { tokens, cost: cost * (1 + index / 10) };
    return dictated ? [reading, { tokens: dictated, cost: reading.cost + COST.reread }] : [reading];
  });
}

export const plainReadings = (text) => readingsOfTexts([text], 0);

/** Cuts «улицаленина» into known words, of which one may be misspelt. Null if it cannot be done. */
function unglue(text, isLast, vocabulary) {
  function costOf(piece, reachesEnd) {
    if (termOf(piece) && piece.length > 1) return PIECE_COST.whole;
    if (piece.length <= 2)
      return piece.length === 1 || vocabulary.has(piece) ? PIECE_COST.short : Infinity;
    if (vocabulary.knows(piece)) return PIECE_COST.whole;
    if (reachesEnd && isLast && vocabulary.hasPrefix(piece)) return PIECE_COST.unfinished;
    return piece.length >= MIN_MISSPELT_PIECE ? PIECE_COST.misspelt + piece.length / 4 : Infinity;
  }
  const best = [{ cost: 0, pieces: [] }];
  for (let end = 1; end <= text.length; end++) {
    best[end] = { cost: Infinity };
    for (let start = 0; start < end; start++) {
      if (best[start].cost === Infinity || end - start === text.length) continue;
      const piece = text.slice(start, end);
      const cost = best[start].cost + costOf(piece, end === text.length);
      if (cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, piece] };
    }
  }
  const { pieces } = best[text.length];
  return pieces?.filter((piece) => piece.length === 1).length <= 2 ? pieces : null;
}

function withSpacesAdded(tokens, vocabulary) {
  const spaced = tokens.flatMap((token, index) => {
    const { text, gap } = token;
    if (!isWord(token) || text.length > MAX_GLUED_LENGTH || vocabulary.knows(text) || termOf(text))
      return [token];
    const pieces = unglue(text, index === tokens.length - 1, vocabulary);
    return pieces?.map((piece, order) => wordToken(piece, order === 0 ? gap : ' ')) ?? [token];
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

/** Readings that are worth trying only when the plain ones fit badly. */
export function* repairedReadings(text, vocabulary) {
  const retyped = hasLatin(text) ? inRussianLayout(text) : [];
  if (hasCyrillic(text) && !hasLatin(text)) {
    const latin = russianLayout.toEn(text);
    if (
      tokenize(latin).some(
        (token) => token.text.length > 2 && isWord(token) && vocabulary.hasPrefix(token.text),
      )
    ) {
      retyped.push(latin);
    }
  }
  const others = readingsOfTexts(retyped, COST.reread);
  yield* others;
  for (const reading of [...plainReadings(text), ...others]) {
    for (const respace of [withSpacesAdded, withSpacesRemoved]) {
      const tokens = respace(reading.tokens, vocabulary);
      if (tokens) yield { tokens, cost: reading.cost + COST.respaced };
    }
  }
}
