import { bboxContains } from '../geo.js';
import { createReverse } from './reverse.js';
import { createSearch } from './search/search.js';

export { buildAddresses } from './build/buildAddresses.js';

const COORDINATES = /^\s*(-?\d{1,3}[.,]\d{3,})[°,;\s]+(-?\d{1,3}[.,]\d{3,})[°\s]*$/;

/** The points that pasted coordinates may mean: map services differ on which comes first. */
function pointsIn(text) {
  const [first, second] =
    COORDINATES.exec(text)
      ?.slice(1)
      .map((number) => Number(number.replace(',', '.'))) ?? [];
  return first === undefined
    ? null
    : [
        { lat: first, lon: second },
        { lat: second, lon: first },
      ];
}

export function openAddresses(data, town) {
  const searchNames = createSearch(data, town);
  const reverse = createReverse(data.pickups, town);

  function search(text, options) {
    const points = pointsIn(text);
    if (!points) return searchNames(text, options);
    const point = points.find((one) => bboxContains(town.bbox, one));
    const place = point && reverse(point);
    return place ? [{ ...place, ...point }] : [];
  }

  return { search, reverse };
}
