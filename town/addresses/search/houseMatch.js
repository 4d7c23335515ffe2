// Compares a typed house number with the numbers of a street, all as keys.
import { baseOf, withoutPlot } from '../text/houseNumber.js';
import { COST } from './costs.js';

const SEPARATOR = /[-/]|[кс](?=\d)/g;
const SECOND_NUMBER = /^(\d+[а-я]??)(?:[-/]\d+(?:[а-я](?!\d))?)+/;

/** What it costs to read separators as others. A block is never a building: both can exist. */
function separatorCost(typed, key) {
  if (typed.replace(SEPARATOR, '-') !== key.replace(SEPARATOR, '-')) return Infinity;
  const real = key.match(SEPARATOR);
  const costs = typed.match(SEPARATOR).map((sign, index) => {
    if (sign === real[index]) return 0;
    if (sign === '-') return COST.looseSeparator + (real[index] === '/' ? 0 : COST.outOfOrder);
    return sign === '/' ? COST.otherSeparator : Infinity;
  });
  return Math.max(...costs);
}

function numberCost(typedKey, houseKey) {
  if (typedKey === houseKey) return 0;
  const [typed, key] = [withoutPlot(typedKey), withoutPlot(houseKey)];
  return typed === key ? COST.shortNumber : separatorCost(typed, key);
}

/** The houses with the typed number, as { house, cost }. */
export function housesNumbered(houses, typedKey) {
  const base = baseOf(typedKey);
  const family = houses.filter((house) => house.base === base);
  const found = family
    .map((house) => ({ house, cost: numberCost(typedKey, house.key) }))
    .filter(({ cost }) => cost < Infinity);
  // A corner house «31/2» is known as 31. Where there is also «31/1», they are separate buildings.
  const corners = family.filter(
    ({ key }) => key !== typedKey && key.replace(SECOND_NUMBER, '$1') === typedKey,
  );
  if (corners.some(({ key }) => key !== corners[0].key)) return found;
  return [...found, ...corners.map((house) => ({ house, cost: COST.shortNumber }))];
}

/** What the rider may be on the way to: «4А» and «4 к2», then 40 and 41, after «4». */
export function housesContinuing(houses, typedKey) {
  const base = baseOf(typedKey);
  return houses
    .filter((house) => house.key !== typedKey && house.key.startsWith(typedKey))
    .sort((a, b) => (b.base === base) - (a.base === base));
}

/** The nearest numbers first, and of those the same side of the street. */
export function housesNearest(houses, typedKey) {
  const base = baseOf(typedKey);
  const gapOf = (house) => {
    if (house.base === base) return house.key.startsWith(typedKey) ? -1 : 0;
    const gap = Math.abs(house.base - base);
    return gap + (gap % 2) * 1.5;
  };
  return houses.toSorted((a, b) => gapOf(a) - gapOf(b));
}
