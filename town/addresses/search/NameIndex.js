// Lists the entries that could fit a query, the most promising first, so that most are never matched.
import FlatQueue from 'flatqueue';
import { ROLE } from '../text/names.js';
import { COST } from './costs.js';
import { strayCostOf } from './parses.js';

const UNLISTED_ROLES = [ROLE.minor, ROLE.kindExtra];
// «улица» is in most names, of which only the best known can make the list.
const MAX_PER_TYPE = 12;
const MAX_NOISE_LENGTH = 3;

/** Besides anchors, a word that is usually noise finds the names that have it: «Набережная». */
function findsNames({ isAnchor, isBackground, isNumber, text, stray }) {
  if (isAnchor || isBackground || isNumber) return isAnchor;
  return text.length > (stray < COST.strayMarker ? MAX_NOISE_LENGTH : 1);
}

const leastStrayCost = (floor, parses, covered) =>
  Math.min(...parses.map((parse) => parse.cost + strayCostOf(floor, parse, parse.rest & ~covered)));

export class NameIndex {
  #entriesByWord;
  #wordsByEntry;
  #namesSettlement;
  #namesStreet;
  #priors;
  #isPlace;
  // Reused by every query.
  #tokensByWord;
  #wordCosts;
  #queue = new FlatQueue();

  constructor({ entries, words }) {
    this.#entriesByWord = words.map(() => []);
    this.#wordsByEntry = entries.map(({ names }) => [
      ...new Set(names.flatMap((name) => name.words)),
    ]);
    this.#namesSettlement = new Uint8Array(words.length);
    this.#namesStreet = new Uint8Array(words.length);
    this.#priors = Float64Array.from(entries, ({ prior }) => prior);
    this.#isPlace = Uint8Array.from(entries, ({ kind }) => kind === 'place');
    this.#wordCosts = new Float64Array(entries.length);
    this.#tokensByWord = new Int32Array(words.length);
    for (const entry of entries.toSorted((a, b) => a.prior - b.prior)) {
      for (const { words: ids, roles } of entry.names) {
        ids.forEach((id, index) => this.#list(entry, id, roles[index]));
      }
    }
  }

  #list(entry, id, role) {
    if (entry.kind === 'settlement') this.#namesSettlement[id] = 1;
    if (entry.kind === 'street') this.#namesStreet[id] = 1;
    const listed = this.#entriesByWord[id];
    if (entry.spots.length === 0 || listed.at(-1) === entry.id || UNLISTED_ROLES.includes(role))
      return;
    if (role !== ROLE.type || listed.length < MAX_PER_TYPE) listed.push(entry.id);
  }

  /**
   * Notes which tokens fit each word. Gives the least that each token can cost outside a name, where
   * it may name the settlement around a street, or also the street beside a place.
   */
  #mark(tokens) {
    this.#tokensByWord.fill(0);
    const floors = { street: [], place: [] };
    tokens.forEach(({ matches, stray }, index) => {
      let asSettlement = Infinity;
      let asStreet = Infinity;
      matches.forEach((cost, id) => {
        this.#tokensByWord[id] |= 1 << index;
        if (this.#namesSettlement[id]) asSettlement = Math.min(asSettlement, cost);
        if (this.#namesStreet[id]) asStreet = Math.min(asStreet, cost);
      });
      floors.street.push({ stray: Math.min(stray, asSettlement) });
      floors.place.push({ stray: Math.min(stray, asSettlement, asStreet) });
    });
    return floors;
  }

  /** Lists the ids of the entries found, and leaves the cost of each one's best word in #wordCosts. */
  #lookUp(tokens) {
    const wordCosts = this.#wordCosts.fill(Infinity);
    const found = [];
    for (const token of tokens.filter(findsNames)) {
      token.matches.forEach((cost, word) => {
        if (!token.isAnchor && cost > COST.transliterated) return;
        for (const id of this.#entriesByWord[word]) {
          if (wordCosts[id] === Infinity) found.push(id);
          if (cost < wordCosts[id]) wordCosts[id] = cost;
        }
      });
    }
    return found;
  }

  /**
   * Gives { candidates, tokensByWord }, both good until the next call. `candidates` is a queue of
   * entry ids by the least that a result from the entry can cost.
   */
  find({ tokens, parses, cost: queryCost }) {
    const floors = this.#mark(tokens);
    const tokensByWord = this.#tokensByWord;
    const leastLeft = new Map();
    const candidates = this.#queue;
    candidates.clear();
    for (const id of this.#lookUp(tokens)) {
      const isPlace = this.#isPlace[id];
      let covered = 0;
      for (const word of this.#wordsByEntry[id]) covered |= tokensByWord[word];
      let left = leastLeft.get(covered * 2 + isPlace);
      if (left === undefined) {
        left = leastStrayCost(isPlace ? floors.place : floors.street, parses, covered);
        leastLeft.set(covered * 2 + isPlace, left);
      }
      const cost = this.#wordCosts[id];
      const forName = cost > COST.surroundings ? cost + this.#priors[id] : COST.verbatim;
      candidates.push(id, queryCost + forName + left);
    }
    return { candidates, tokensByWord };
  }
}
