import { bboxCenter } from '../../geo.js';
import { COST } from './costs.js';
import { NameIndex } from './NameIndex.js';
import { prepareQuery } from './query.js';
import { Ranking } from './Ranking.js';
import { plainReadings, repairedReadings } from './readings.js';
import { Vocabulary } from './Vocabulary.js';

const DEFAULT_LIMIT = 8;
const MAX_QUERY_LENGTH = 200;
// No repair can beat a result that costs less than this.
const GOOD_COST = COST.missingNumber - 0.05;

export function createSearch(data, { bbox }) {
  const index = new NameIndex(data);
  const town = data.entries[data.townId];
  const language = {
    vocabulary: new Vocabulary(data),
    townWords: town.names.flatMap(({ words }) => words),
  };
  const centre = town.spots[0] ?? bboxCenter(bbox);

  return function search(typed, { near, limit = DEFAULT_LIMIT } = {}) {
    const text = typed.slice(0, MAX_QUERY_LENGTH);
    const ranking = new Ranking(data.entries, near ?? centre, limit);
    const consider = (readings, allowsTypos) => {
      for (const reading of readings)
        ranking.add(index.find(prepareQuery(reading, language, allowsTypos)));
    };
    const readings = plainReadings(text);
    consider(readings, false);
    if (ranking.bestCost > GOOD_COST) consider(repairedReadings(text, language.vocabulary), false);
    if (ranking.bestCost > GOOD_COST) consider(readings, true);
    return ranking.list();
  };
}
