import { LRUCache } from 'lru-cache';
import { bboxCenter } from '../../geo.js';
import { COST } from './costs.js';
import { NameIndex } from './NameIndex.js';
import { prepareQuery } from './query.js';
import { Ranking } from './Ranking.js';
import { readingsOf } from './readings.js';
import { repairsOf } from './repairs.js';
import { Vocabulary } from './Vocabulary.js';

const DEFAULT_LIMIT = 8;
const MAX_QUERY_LENGTH = 200;
const REMEMBERED_WORDS = 200;
// No repair can beat a result that costs less than this.
const GOOD_COST = COST.missingNumber - 0.05;

/** A keystroke shares all but its last word with the one before, as readings do with each other. */
function rememberingMatches(vocabulary) {
  const known = new LRUCache({ max: REMEMBERED_WORDS });
  return (token, how) => {
    const key = `${token.text} ${+token.isPiece}${+how.isLast}${+how.followsPreposition}${+how.allowsTypos}`;
    if (!known.has(key)) known.set(key, vocabulary.match(token, how));
    return known.get(key);
  };
}

export function createSearch(data, { bbox }) {
  const index = new NameIndex(data);
  const vocabulary = new Vocabulary(data);
  const town = data.entries[data.townId];
  const townWords = town.names.flatMap(({ words }) => words);
  const language = { vocabulary, townWords, match: rememberingMatches(vocabulary) };
  const centre = town.spots[0] ?? bboxCenter(bbox);

  return function search(text, { near, limit = DEFAULT_LIMIT } = {}) {
    const ranking = new Ranking(data.entries, near ?? centre, limit);

    function consider(readings, allowsTypos) {
      for (const reading of readings) {
        const query = prepareQuery(reading, language, allowsTypos);
        ranking.add(Object.assign(query, index.find(query)));
      }
    }

    const readings = readingsOf(text.slice(0, MAX_QUERY_LENGTH), vocabulary);
    consider(readings, false);
    if (ranking.bestCost > GOOD_COST) consider(repairsOf(readings, vocabulary), false);
    if (ranking.bestCost > GOOD_COST) consider(readings, true);
    return ranking.list();
  };
}
