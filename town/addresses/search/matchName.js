// Pairs a query's tokens with the words of one name, in any order.
import { hasRole } from '../text/lexicon.js';
import { ROLE } from '../text/names.js';
import { COST } from './costs.js';

const MAX_WORDS = 64;
// Leaving «школа» out of «Школа Гармония» matters less than leaving out «Гармония».
const KIND_WORD_WEIGHT = 0.3;
const FAME_IN_WHOLE_NAME = 0.05;
const SKIP_COST = {
  [ROLE.key]: COST.skippedKey,
  [ROLE.leading]: COST.skippedLeading,
  [ROLE.qualifier]: COST.skippedQualifier,
};

// Reused between calls: for each word of the name, its token's index (or -1) and the cost.
const tokenAt = new Int8Array(MAX_WORDS);
const costAt = new Float64Array(MAX_WORDS);

/** Takes the cheapest pair again and again. Gives the mask of the tokens used. */
function pairUp({ words, roles }, { tokens, tokensByWord }, available, parse) {
  let fitting = 0;
  for (let w = 0; w < words.length; w++) {
    tokenAt[w] = -1;
    fitting |= tokensByWord[words[w]];
  }
  fitting &= available;
  let free = fitting;
  while (free) {
    let bestRank = Infinity;
    let bestCost = 0;
    let bestToken = -1;
    let bestWord = -1;
    for (let t = 0; free >> t; t++) {
      if (!(free & (1 << t))) continue;
      const token = tokens[t];
      for (let w = 0; w < words.length; w++) {
        if (tokenAt[w] >= 0 || !(tokensByWord[words[w]] & (1 << t))) continue;
        let cost = token.matches.get(words[w]);
        if (roles[w] === ROLE.type) cost *= COST.shareOnType;
        // A letter takes only what whole words have left, and noise only what it fits well.
        const isWeak = !token.isAnchor && !token.isNumber;
        if (isWeak && cost > token.stray + (SKIP_COST[roles[w]] ?? 0)) continue;
        let rank = cost;
        if (token.isNumber) rank += Math.abs(t - parse.start) <= 1 ? 0.01 : 0;
        else if (token.text.length === 1 && cost > 0) rank += 2;
        else if (token.isBackground) rank += 0.01;
        if (rank < bestRank) {
          bestRank = rank;
          bestCost = cost;
          bestToken = t;
          bestWord = w;
        }
      }
    }
    if (bestToken < 0) break;
    tokenAt[bestWord] = bestToken;
    costAt[bestWord] = bestCost;
    free &= ~(1 << bestToken);
  }
  return fitting & ~free;
}

/** A bare number is part of a street's name only where the name has it: «2 Береговая». */
function numberCost({ roles }, w, tokens, parse) {
  const t = tokenAt[w];
  if (tokens[t].isOrdinal || tokens[t].ending) return 0;
  const key = roles.indexOf(ROLE.key);
  const keyToken = tokenAt[key];
  if (keyToken < 0) return COST.bareOrdinal;
  const isSplitByHouse = parse.start >= 0 && t < parse.start !== keyToken < parse.start;
  if (isSplitByHouse || hasRole(tokens[t - 1], 'house')) return COST.detachedNumber;
  // «5 микрорайон» and «микрорайон 5» are both usual.
  const isTurned = w < key !== t < keyToken && !hasRole(tokens[keyToken], 'streetType');
  const isCutOff = t < keyToken && tokens[t + 1].gap === ',';
  return isTurned || isCutOff ? COST.misplacedNumber : COST.bareOrdinal;
}

function skipCost(role, entry, isStillTyping) {
  if (role === ROLE.key && isStillTyping) return COST.unfinished;
  if (role === ROLE.type && entry.kind === 'settlement') return COST.skippedSettlementType;
  return SKIP_COST[role] ?? 0;
}

function streetCost(entry, name, tokens, parse, used) {
  const { words, roles } = name;
  const isStillTyping = !parse.key && used >> (tokens.length - 1) !== 0;
  let cost = 0;
  let isVerbatim = roles.includes(ROLE.type);
  let isNamed = false;
  let previous = -1;
  for (let w = 0; w < words.length; w++) {
    const t = tokenAt[w];
    if (t < 0) {
      cost += skipCost(roles[w], entry, isStillTyping);
      isVerbatim = false;
      continue;
    }
    const isExact = costAt[w] <= COST.transliterated;
    cost += costAt[w] + (tokens[t].isNumber ? numberCost(name, w, tokens, parse) : 0);
    isNamed ||= tokens[t].isAnchor && (roles[w] !== ROLE.type || isStillTyping);
    isNamed ||= roles[w] === ROLE.key && isExact && !tokens[t].isBackground;
    isVerbatim &&= isExact;
    if (t < previous) cost += COST.outOfOrder;
    previous = t;
  }
  return isNamed ? cost + (isVerbatim ? COST.verbatim : 0) : Infinity;
}

function placeCost({ prior }, { words, roles, ownCount }, tokens) {
  let cost = 0;
  let skipped = 0;
  let hasWord = false;
  let hasNumber = false;
  let kindCost = Infinity;
  for (let w = 0; w < words.length; w++) {
    const t = tokenAt[w];
    const isOwn = w < ownCount;
    if (t < 0) {
      if (isOwn && roles[w] !== ROLE.minor)
        skipped += roles[w] === ROLE.kind ? KIND_WORD_WEIGHT : 1;
      continue;
    }
    cost += costAt[w] + (isOwn ? 0 : COST.outOfOrder);
    if (roles[w] === ROLE.kind)
      kindCost = Math.min(kindCost, isOwn ? COST.kindInName : COST.kindOnly);
    else if (roles[w] === ROLE.part && tokens[t].isNumber) hasNumber = true;
    else if (roles[w] === ROLE.part) hasWord = true;
  }
  // A name typed in full outweighs the fame of others that merely contain it.
  if (skipped === 0 && cost < COST.surroundings && (hasWord || ownCount > 1)) {
    return cost + COST.wholeName - prior * (1 - FAME_IN_WHOLE_NAME);
  }
  const skipping = Math.min(skipped * COST.skippedPart, COST.skippedPartsAtMost);
  if (hasWord) return cost + skipping;
  if (hasNumber) return cost + skipping + (kindCost < Infinity ? 0 : COST.numberOnly);
  return cost + kindCost;
}

const isWhollyTyped = ({ roles, ownCount }) =>
  roles.every(
    (role, w) =>
      w >= ownCount || role !== ROLE.part || (tokenAt[w] >= 0 && costAt[w] < COST.inflected),
  );

/** { cost, used, isSure } for the name and the tokens of the mask `available`, or null. */
export function matchName(entry, name, query, parse, available) {
  const { tokens } = query;
  const used = pairUp(name, query, available, parse);
  if (used === 0) return null;
  const isPlace = entry.kind === 'place';
  const cost = isPlace
    ? placeCost(entry, name, tokens)
    : streetCost(entry, name, tokens, parse, used);
  if (cost === Infinity) return null;
  const key = name.roles.indexOf(ROLE.key);
  const isSure = isPlace
    ? isWhollyTyped(name)
    : tokenAt[key] >= 0 && costAt[key] < COST.typo + COST.unfinished;
  const typeWord = name.roles.indexOf(ROLE.type);
  const hasType = typeWord < 0 ? entry.kind === 'street' : tokenAt[typeWord] >= 0;
  return { cost: cost + (name.isMain ? 0 : COST.otherName), used, isSure, hasType };
}
