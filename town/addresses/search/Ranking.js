// Turns matched names into the list of results.
import { distanceM } from '../../geo.js';
import { toPlace } from '../place.js';
import { formatHouseKey } from '../text/houseNumber.js';
import { COST } from './costs.js';
import { housesContinuing, housesNearest, housesNumbered } from './houseMatch.js';
import { matchEntry, spotCost } from './matchEntry.js';

const NEAREST_NUMBERS = 4;
// Some leaders drop out of the final list as repeats.
const SPARE_RESULTS = 3;
const WORST_COST = 4.5;
const SAME_COST = 1e-6;
const SAME_RESULT_M = 150;

export class Ranking {
  #entries;
  #near;
  #limit;
  #leaders = [];

  constructor(entries, near, limit) {
    this.#entries = entries;
    this.#near = near;
    this.#limit = limit;
  }

  /** Takes a query with its `candidates`, for as long as they can still make the list. */
  add(query) {
    const { candidates } = query;
    while (candidates.length > 0 && candidates.peekValue() <= this.#cutoff()) {
      const entry = this.#entries[candidates.pop()];
      for (const parse of query.parses) {
        const match = matchEntry(entry, query, parse);
        if (match && match.cost <= this.#cutoff()) this.#expand(match);
      }
    }
  }

  #cutoff() {
    const lastCost = this.#leaders[this.#limit + SPARE_RESULTS]?.cost ?? WORST_COST;
    return Math.min(lastCost, this.bestCost + COST.worstBehindBest) + SAME_COST;
  }

  get bestCost() {
    return this.#leaders[0]?.cost ?? Infinity;
  }

  #offer(match, spot, kind, cost) {
    if (cost > this.#cutoff()) return;
    const leaders = this.#leaders;
    const earlier = leaders.findIndex((result) => result.spot === spot);
    if (earlier >= 0 && leaders[earlier].cost <= cost) return;
    if (earlier >= 0) leaders.splice(earlier, 1);
    const metres = distanceM(spot, this.#near);
    const isAhead = (other) =>
      Math.abs(other.cost - cost) > SAME_COST ? other.cost < cost : other.metres <= metres;
    leaders.splice(leaders.findLastIndex(isAhead) + 1, 0, { match, spot, kind, cost, metres });
    leaders.length = Math.min(leaders.length, this.#limit + SPARE_RESULTS + 1);
  }

  #expand(match) {
    const { entry, parse } = match;
    if (!parse.key || entry.kind === 'place') {
      const kind = entry.kind === 'street' ? 'street' : 'place';
      for (const spot of entry.spots) {
        if (parse.key && spot.key !== parse.key) continue;
        this.#offer(match, spot, kind, match.cost + spotCost(match, spot, this.#entries));
      }
      return;
    }
    let bestFound = Infinity;
    for (const { house, cost } of housesNumbered(entry.houses, parse.key)) {
      const added = spotCost(match, house, this.#entries);
      bestFound = Math.min(bestFound, added);
      const forAlias = house.isAlias ? COST.secondStreet : 0;
      this.#offer(match, house, 'house', match.cost + cost + added + forAlias);
    }
    // «999-12» is more likely a house and a flat than one number.
    const missing = COST.missingNumber + (parse.key.includes('-') ? COST.missingRange : 0);
    for (const spot of entry.spots) {
      const added = spotCost(match, spot, this.#entries);
      if (added < bestFound - SAME_COST)
        this.#offer(match, spot, 'street', match.cost + missing + added);
    }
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

  #offerHousesAfterLeaders() {
    const [best, second] = this.#leaders;
    const { key } = best.match.parse;
    if (!key) {
      const houses = housesBeside(best).filter(({ isAlias }) => !isAlias);
      this.#offerAfter(best, houses, COST.houseOfStreet);
      return;
    }
    if (isMissingNumber(best)) {
      const nearest = housesNearest(housesBeside(best), key).slice(0, NEAREST_NUMBERS);
      this.#offerAfter(best, nearest, COST.nearbyNumber);
    }
    for (const leader of [best, second]) {
      if (leader?.match.parse.key !== key || isFarFetched(leader, best)) continue;
      const behind = isMissingNumber(leader) ? 2 * COST.nearbyNumber : COST.longerNumber;
      this.#offerAfter(leader, housesContinuing(housesBeside(leader), key), behind);
    }
  }

  list() {
    const [best] = this.#leaders;
    if (!best) return [];
    this.#offerHousesAfterLeaders();
    const places = [];
    for (const result of this.#leaders) {
      const isListed = (place) =>
        place.label === result.spot.label && distanceM(place, result.spot) < SAME_RESULT_M;
      if (!isFarFetched(result, best) && !places.some(isListed)) places.push(placeOf(result));
    }
    return places.slice(0, this.#limit);
  }
}

/** A missing number is worth listing only as a close rival for the same number. */
function isFarFetched(result, best) {
  const behind = result.cost - best.cost;
  if (!isMissingNumber(result)) return behind > COST.worstBehindBest;
  return behind > COST.missingBehindBest || result.match.parse.key !== best.match.parse.key;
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
