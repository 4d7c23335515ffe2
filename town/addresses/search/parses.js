// Which tokens are the house number? «2 Береговая 5» and «23 Июля 5-12» allow several answers, so each
// is tried. A parse is { key, start, end, rest, flatIndex, cost }: the number's key (null for none) and
// its tokens, the mask of all other tokens, and the index of a number that may be a flat's.
import { houseNumbersAt, isHouseDigits } from '../text/houseNumber.js';
import { hasAnyRole, hasRole } from '../text/lexicon.js';
import { COST } from './costs.js';

const MAX_PARSES = 16;

const maskOf = (start, end) => (1 << end) - (1 << start);

function continuesNumber(tokens, index) {
  if (tokens[index].gap === '/') return tokens[index - 1].isNumber || tokens[index - 1].gap === '';
  const marker = tokens[index - 1];
  const isMarked = hasAnyRole(marker, ['block', 'building', 'slash']);
  return (
    isMarked && index > 1 && (tokens[index - 2].isNumber || tokens[index - 2].text.length === 1)
  );
}

export function parsesOf(tokens) {
  const all = maskOf(0, tokens.length);
  const parses = [{ key: null, start: -1, end: -1, rest: all, flatIndex: -1, cost: 0 }];
  tokens.forEach((token, start) => {
    if (!isHouseDigits(token) || continuesNumber(tokens, start)) return;
    const numbers = houseNumbersAt(tokens, start);
    for (const { key, end } of numbers) {
      const next = tokens[end];
      const isCutShort = end < numbers.at(-1).end;
      if (isCutShort && (next.gap === '' || next.gap === '/')) continue;
      const isMarked = hasRole(tokens[start - 1], 'house') || hasRole(next, 'house');
      const cost = token.isOrdinal && !isMarked ? COST.ordinalHouse : 0;
      const flatIndex = next?.isNumber && !next.isOrdinal ? end : -1;
      parses.push({ key, start, end, rest: all & ~maskOf(start, end), flatIndex, cost });
    }
  });
  return parses.slice(0, MAX_PARSES);
}

/** The cost of leaving the tokens of `mask` unexplained. */
export function strayCostOf(tokens, parse, mask) {
  let cost = 0;
  let hasNote = false;
  for (let index = 0; mask >> index; index++) {
    if (!(mask & (1 << index))) continue;
    const { stray } = tokens[index];
    // A note after the house number costs about as much as one word, however long it is.
    const isNote = parse.start > 0 && index >= parse.end && stray === COST.strayWord;
    if (index === parse.flatIndex) cost += COST.strayFlat;
    else
      cost +=
        hasNote && index >= parse.end && stray <= COST.strayWord
          ? Math.min(stray, COST.initial)
          : stray;
    hasNote ||= isNote;
  }
  return cost;
}
