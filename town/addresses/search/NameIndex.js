// Finds the entries whose names fit a query.
import { hasRole } from '../text/lexicon.js';
import { ROLE } from '../text/names.js';
import { COST } from './costs.js';
import { matchName } from './matchName.js';
import { parsesOf, strayCostOf } from './parses.js';

const UNLISTED_ROLES = [ROLE.minor, ROLE.kindExtra];
// A common beginning fits thousands of names, of which only the best known can make the list.
const MAX_PER_TYPE = 12;
const MAX_FOR_LONE_TOKEN = 150;

const byPrior = (a, b) => a.prior - b.prior;

export class NameIndex {
  #byWord;
  #isContextWord;

  constructor({ entries, words }) {
    this.#byWord = words.map(() => []);
    this.#isContextWord = new Uint8Array(words.length);
    for (const entry of entries.toSorted(byPrior)) {
      for (const { words: ids, roles } of entry.names) {
        ids.forEach((id, index) => {
          this.#isContextWord[id] |= { settlement: 1, street: 2, place: 0 }[entry.kind];
          const listed = this.#byWord[id];
          if (
            entry.spots.length === 0 ||
            listed.at(-1) === entry ||
            UNLISTED_ROLES.includes(roles[index])
          )
            return;
          if (roles[index] !== ROLE.type || listed.length < MAX_PER_TYPE) listed.push(entry);
        });
      }
    }
  }

  #candidates(tokens) {
    const found = new Map();
    for (const token of tokens) {
      if (token.isBackground && !token.isAnchor) continue;
      if (
        !token.isAnchor &&
        (token.isNumber || token.text.length <= (token.stray < COST.strayMarker ? 3 : 1))
      )
        continue;
      for (const [id, cost] of token.matches) {
        if (!token.isAnchor && cost > COST.transliterated) continue;
        for (const entry of this.#byWord[id]) {
          if (!(found.get(entry) <= cost)) found.set(entry, cost);
        }
      }
    }
    if (tokens.length > 1 || found.size <= MAX_FOR_LONE_TOKEN) return found.keys();
    const likelihood = (entry) => found.get(entry) + entry.prior;
    return [...found.keys()]
      .sort((a, b) => likelihood(a) - likelihood(b))
      .slice(0, MAX_FOR_LONE_TOKEN);
  }

  /** The mask of the tokens that could name a settlement (1) or also a street (3) around a result. */
  #contextMask(tokens, kinds) {
    let mask = 0;
    tokens.forEach(({ matches }, index) => {
      for (const id of matches.keys()) {
        if (this.#isContextWord[id] & kinds) return void (mask |= 1 << index);
      }
    });
    return mask;
  }

  /**
   * Lists { entry, query, parse, cost, left, bound, isSure }. `left` is the mask of the tokens that the
   * name does not use. What they cost depends on the spot, and `bound` is the least that the sum can be.
   */
  find(query) {
    const { tokens } = query;
    const parses = parsesOf(tokens);
    const [forStreets, forPlaces] = [1, 3].map((kinds) => this.#contextMask(tokens, kinds));
    const plainStreet = tokens.findIndex(
      (token) => hasRole(token, 'streetType') && token.term.means[0] === 'улица',
    );
    const matches = [];
    for (const entry of this.#candidates(tokens)) {
      const context = entry.kind === 'place' ? forPlaces : forStreets;
      for (const parse of parses) {
        let best = null;
        for (const name of entry.names) {
          const match = matchName(entry, name, tokens, parse.rest, parse);
          if (!match) continue;
          let left = parse.rest & ~match.used;
          let cost = query.cost + parse.cost + entry.prior + match.cost;
          // Forms put «ул.» before anything: «ул. Рижский проспект».
          if (match.hasType && plainStreet >= 0 && left & (1 << plainStreet)) {
            left &= ~(1 << plainStreet);
            cost += COST.strayName;
          }
          if (parse.key && !isBesideNumber(tokens, parse, match.used))
            cost += COST.numberAwayFromName;
          const bound = cost + strayCostOf(tokens, parse, left & ~context);
          const worst = cost + strayCostOf(tokens, parse, left);
          if (!best || worst < best.worst)
            best = { entry, query, parse, cost, left, bound, worst, isSure: match.isSure };
        }
        if (best) matches.push(best);
      }
    }
    return matches;
  }
}

/** A house number usually follows its street, with at most «дом» between them. */
function isBesideNumber(tokens, { start }, used) {
  const before = hasRole(tokens[start - 1], 'house') ? start - 2 : start - 1;
  return before >= 0 && (used & (1 << before)) !== 0;
}
