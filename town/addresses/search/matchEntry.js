// Matches one entry against a query, and prices each of its spots.
import { hasRole } from '../text/lexicon.js';
import { COST } from './costs.js';
import { matchName } from './matchName.js';
import { strayCostOf } from './parses.js';

/** A house number usually follows its street, with at most «дом» between them. */
function isBesideNumber(tokens, { start }, used) {
  const before = hasRole(tokens[start - 1], 'house') ? start - 2 : start - 1;
  return before >= 0 && (used & (1 << before)) !== 0;
}

/**
 * The entry's best name for one parse, as { entry, query, parse, cost, left, isSure }, or null.
 * `left` is the mask of the tokens that the name does not use; what they cost depends on the spot.
 */
export function matchEntry(entry, query, parse) {
  if (entry.kind === 'place' && parse.key && !entry.spots.some(({ key }) => key === parse.key))
    return null;
  const { tokens, plainStreetMask } = query;
  let best = null;
  let bestTotal = Infinity;
  for (const name of entry.names) {
    const match = matchName(entry, name, query, parse, parse.rest);
    if (!match) continue;
    let left = parse.rest & ~match.used;
    let cost = query.cost + parse.cost + entry.prior + match.cost;
    // Forms put «ул.» before anything: «ул. Рижский проспект».
    if (match.hasType && left & plainStreetMask) {
      left &= ~plainStreetMask;
      cost += COST.strayName;
    }
    if (parse.key && !isBesideNumber(tokens, parse, match.used)) cost += COST.numberAwayFromName;
    const total = cost + strayCostOf(tokens, parse, left);
    if (total >= bestTotal) continue;
    bestTotal = total;
    best = { entry, query, parse, cost, left, isSure: match.isSure };
  }
  return best;
}

/** What a spot adds to a match: being out of town, and the tokens that its surroundings leave. */
export function spotCost(match, spot, entries) {
  const { query, parse } = match;
  let { left } = match;
  let cost = 0;
  for (const id of spot.within) {
    for (const name of entries[id].names) {
      const around = left && matchName(entries[id], name, query, parse, left);
      if (
        !around ||
        around.cost + COST.surroundings >= strayCostOf(query.tokens, parse, around.used)
      )
        continue;
      left &= ~around.used;
      cost += COST.surroundings + Math.max(0, around.cost);
    }
  }
  const stray = strayCostOf(query.tokens, parse, left);
  // With a word unexplained, a doubtful name is no result at all.
  if (stray >= COST.strayWord && !match.isSure) return Infinity;
  // A place's house number means nothing without its street.
  if (match.entry.kind === 'place' && parse.key && left === match.left) return Infinity;
  return cost + stray + (spot.isInTown ? 0 : COST.outOfTown);
}
