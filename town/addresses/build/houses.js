// Turns addressed features into houses. Besides a spot's fields a house has `key` and `base` (its
// number as houseNumber.js has it) and, where the data numbers them, `entrances`.
import { distanceM } from '../../geo.js';
import { joinDetail } from '../place.js';
import { indexShapes, outlineOf } from '../shapes.js';
import { baseOf, houseKeyOf } from '../text/houseNumber.js';

const KEY_ORDER = new Intl.Collator('ru', { numeric: true });
const SAME_HOUSE_M = 100;
const ENTRANCE_ON_WALL_M = 1;
const NOT_FOR_RIDERS = /^(service|emergency|garage|exit|no|shop)$/;

/** What a house is numbered in: its street, or else its settlement. */
function streetOf({ address, point }, { locate }) {
  return address.street ?? address.place ?? locate(point, address.city).settlement;
}

/** «21/33» on the first street is «33/21» on the second, and people say both. */
function cornerKeys(key, corner) {
  if (corner.number) return [houseKeyOf(corner.number)].filter(Boolean);
  const turned = key.replace(/^(\d+[а-я]?)\/(\d+[а-я]?)(?!\d)/, '$2/$1');
  return [...new Set([turned, key])];
}

function attachEntrances(outlines, entrances, projection) {
  const around = indexShapes(outlines, outlineOf, projection);
  for (const { point, tags } of entrances) {
    if (NOT_FOR_RIDERS.test(tags.entrance)) continue;
    const ref = /^\d{1,2}\p{L}?$/u.test(tags.ref) ? tags.ref : null;
    for (const { item } of around(point, ENTRANCE_ON_WALL_M)) {
      (item.house.entrances ??= []).push({ ref, ...point });
    }
  }
  for (const { house } of outlines) {
    if (house.entrances?.every(({ ref }) => !ref)) house.entrances = null;
  }
}

/** Adds the houses to their streets' entries, and gives each one's { house, polygons, point }. */
export function addHouses(catalogue, features, localities, projection) {
  const buildingsAround = indexShapes(features.buildings, outlineOf, projection);
  const byAddress = new Map();
  const outlines = [];

  function addHouse(street, key, fields) {
    const entry = catalogue.street([street]);
    const address = `${entry.id} ${key}`;
    if (!byAddress.has(address)) byAddress.set(address, []);
    const twins = byAddress.get(address);
    const same = twins.find(
      (twin) => twin.label === fields.label && distanceM(twin, fields) < SAME_HOUSE_M,
    );
    if (same) return same;
    const house = {
      ...fields,
      key,
      base: baseOf(key),
      street,

      entrances: null,
    };
    twins.push(house);
    entry.houses.push(house);
    return house;
  }

  // Buildings go first, so that a shop which repeats its building's address joins that house.
  for (const feature of features.addressed.toSorted((a, b) => b.isBuilding - a.isBuilding)) {
    const { address, point } = feature;
    const street = streetOf(feature, localities);
    const key = houseKeyOf(address.number);
    if (!street || !key) continue;
    const spot = localities.locate(point, address.city);
    const label = `${street}, ${address.number}`;
    if (!address.street) catalogue.street([street], 'settlement');
    else if (address.place) spot.within.push(catalogue.street([address.place], 'settlement').id);
    const house = addHouse(street, key, { ...spot, label, isAlias: false });
    for (const corner of address.corners) {
      const cornerLabel = corner.number ? `${corner.street}, ${corner.number}` : label;
      const detail = joinDetail(spot.detail, corner.number ? label : `угол: ${corner.street}`);
      for (const cornerKey of cornerKeys(key, corner)) {
        addHouse(corner.street, cornerKey, { ...spot, detail, label: cornerLabel, isAlias: true });
      }
    }
    // An address on a node belongs to the building around it, unless that has one of its own.
    const building = feature.polygons
      ? feature
      : buildingsAround(point, ENTRANCE_ON_WALL_M)[0]?.item;
    if (building !== feature && building?.house) continue;
    feature.house = house;
    outlines.push({
      house,
      point,
      polygons: building?.polygons ?? null,
      isBuilding: building?.isBuilding ?? true,
    });
  }

  for (const { houses } of catalogue.entries) {
    houses.sort((a, b) => a.base - b.base || KEY_ORDER.compare(a.key, b.key));
  }
  attachEntrances(
    outlines.filter((outline) => outline.isBuilding),
    features.entrances,
    projection,
  );
  return outlines;
}
