// Turns matched names into the list of results.
import { distanceM } from '../../geo.js';
import { toPlace } from '../place.js';
import { formatHouseKey } from '../text/houseNumber.js';
import { COST } from './costs.js';
import { housesContinuing, housesNearest, housesNumbered } from './houseMatch.js';
import { matchName } from './matchName.js';
import { strayCostOf } from './parses.js';

const NEAREST_NUMBERS = 4;
const WORST_COST = 4.5;
const SAME_COST = 1e-6;
const SAME_RESULT_M = 150;

export class Ranking {
  #entries;
  #near;
  #limit;
  #results = new Map();
  bestCost = Infinity;

  constructor(entries, near, limit) {
    this.#entries = entries;
    this.#near = near;
    this.#limit = limit;
  }

  add(matches) {
    let listCost = Infinity;
    for (const match of matches.sort((a, b) => a.bound - b.bound)) {
      if (match.bound > Math.min(this.bestCost + COST.worstBehindBest, listCost, WORST_COST)) break;
      this.#expand(match);
      if (this.#results.size < this.#limit) continue;
      listCost = Float64Array.from(this.#results.values(), ({ cost }) => cost).sort()[
        this.#limit - 1
      ];
    }
  }

  /** What a spot adds: being out of town, and the tokens that its surroundings do not explain. */
  #spotCost(match, spot) {
    const { query, parse } = match;
    let { left } = match;
    let cost = 0;
    let isLocated = false;
    for (const id of match.worst > match.bound ? spot.within : []) {
      const entry = this.#entries[id];
      for (const name of entry.names) {
        const context = left && matchName(entry, name, query.tokens, left, parse);
        if (!context || context.cost >= strayCostOf(query.tokens, parse, context.used)) continue;
        left &= ~context.used;
        cost += COST.surroundings + Math.max(0, context.cost);
        isLocated = true;
      }
    }
    const stray = strayCostOf(query.tokens, parse, left);
    // With a word unexplained, a doubtful name is no result at all.
    if (stray >= COST.strayWord && !match.isSure) return Infinity;
    if (match.entry.kind === 'place' && parse.key && !isLocated) return Infinity;
    return cost + stray + (spot.isInTown ? 0 : COST.outOfTown);
  }

  #offer(match, spot, kind, cost) {
    if (cost > WORST_COST || this.#results.get(spot)?.cost <= cost) return;
    this.#results.set(spot, { match, spot, kind, cost });
    this.bestCost = Math.min(this.bestCost, cost);
  }

  #expand(match) {
    const { entry, parse } = match;
    if (!parse.key || entry.kind === 'place') {
      const kind = entry.kind === 'street' ? 'street' : 'place';
      for (const spot of entry.spots) {
        if (parse.key && spot.key !== parse.key) continue;
        this.#offer(match, spot, kind, match.cost + this.#spotCost(match, spot));
      }
      return;
    }
    let bestFound = Infinity;
    for (const { house, cost } of housesNumbered(entry.houses, parse.key)) {
      const spotCost = this.#spotCost(match, house);
      bestFound = Math.min(bestFound, spotCost);
      this.#offer(
        match,
        house,
        'house',
        match.cost + cost + spotCost + house.isAlias * COST.strayNoise,
      );
    }
    // «999-12» is more likely a house and a flat than one number.
    const missing = COST.missingNumber + (parse.key.includes('-') ? COST.strayMarker : 0);
    for (const spot of entry.spots) {
      const spotCost = this.#spotCost(match, spot);
      if (spotCost < bestFound - SAME_COST)
        this.#offer(match, spot, 'street', match.cost + missing + spotCost);
    }
  }

  #sorted() {
    const metres = ({ spot }) => distanceM(spot, this.#near);
    return [...this.#results.values()]
      .filter(({ cost }) => cost <= this.bestCost + COST.worstBehindBest)
      .sort((a, b) =>
        Math.abs(a.cost - b.cost) > SAME_COST ? a.cost - b.cost : metres(a) - metres(b),
      );
  }

  #offerAfter({ match, cost }, houses, behind) {
    const keys = new Set();
    for (const house of houses) {
      if (keys.has(house.key)) continue;
      keys.add(house.key);
      this.#offer(match, house, 'house', cost + behind + keys.size * 2 * SAME_COST);
      if (keys.size === this.#limit) return;
    }
  }

  list() {
    const [best, second] = this.#sorted();
    if (!best) return [];
    // A missing number is worth listing only as a close rival for the same number.
    const isFarFetched = (result) =>
      isMissingNumber(result) &&
      (result.match.parse.key !== best.match.parse.key ||
        result.cost > best.cost + COST.missingBehindBest);
    const { key } = best.match.parse;
    if (!key)
      this.#offerAfter(
        best,
        housesBeside(best).filter(({ isAlias }) => !isAlias),
        COST.houseOfStreet,
      );
    if (isMissingNumber(best)) {
      this.#offerAfter(
        best,
        housesNearest(housesBeside(best), key).slice(0, NEAREST_NUMBERS),
        COST.nearbyNumber,
      );
    }
    for (const leader of key ? [best, second] : []) {
      if (leader?.match.parse.key !== key || isFarFetched(leader)) continue;
      const behind = isMissingNumber(leader) ? 2 * COST.nearbyNumber : COST.longerNumber;
      this.#offerAfter(leader, housesContinuing(housesBeside(leader), key), behind);
    }
    const places = [];
    for (const result of this.#sorted()) {
      const isListed = (place) =>
        place.label === result.spot.label && distanceM(place, result.spot) < SAME_RESULT_M;
      if (!isFarFetched(result) && !places.some(isListed)) places.push(placeOf(result));
      if (places.length >= this.#limit) break;
    }
    return places;
  }
}

const isMissingNumber = ({ kind, match }) => kind === 'street' && match.parse.key !== null;

/** The houses of a result's street in the same settlement. */
const housesBeside = ({ match, spot }) =>
  match.entry.houses.filter((house) => house.within[0] === spot.within[0]);

function placeOf({ match: { query, parse }, spot, kind }) {
  const place = toPlace(spot, kind);
  if (kind === 'street' && parse.key) place.typedNumber = formatHouseKey(parse.key);
  if (query.entrance) {
    const door = spot.entrances?.find(({ ref }) => ref === query.entrance);
    Object.assign(place, { entrance: query.entrance }, door && { lat: door.lat, lon: door.lon });
  }
  return place;
}
