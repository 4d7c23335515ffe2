// Says which settlement and district a point is in, for `detail` and for telling twins apart.
import { bboxContains, polygonsContain } from '../../geo.js';
import { indexShapes, outlineOf } from '../shapes.js';

const DISTRICT_REACH_M = 1500;
const SETTLEMENT_REACH_M = 3000;
const PRIORS = { town: 0.1, settlement: 0.14, district: 0.18 };

export function addLocalities(catalogue, localities, town, projection) {
  const townEntry = catalogue.street([town.name], 'settlement');
  const isInTown = (point) => polygonsContain(town.area.coordinates, point);
  const all = localities
    .map((locality) => ({ ...locality, entry: catalogue.street(locality.names, 'settlement') }))
    .sort((a, b) => Boolean(a.polygons) - Boolean(b.polygons));
  const others = all.filter(({ entry }) => entry !== townEntry);
  // A nameless kind of area, such as a housing estate, names only what lies inside it.
  const reaches = ({ item, metres }) => metres === 0 || (item.rank && !item.polygons);
  const settlementsAround = indexShapes(
    others.filter((one) => one.isSettlement),
    outlineOf,
    projection,
  );
  const districtsAround = indexShapes(
    others.filter((one) => !one.isSettlement),
    outlineOf,
    projection,
  );

  function nearest(around, point, reachM, accepts) {
    const found = around(point, reachM).find((one) => reaches(one) && accepts(one))?.item;
    return found && { name: found.names[0], entry: found.entry };
  }

  const theTown = { name: town.name, entry: townEntry };
  for (const locality of others) locality.isInTown = isInTown(locality.point);

  /** `city` is what the data itself says, which wins over what is nearest. */
  function locate(point, city) {
    const inTown = isInTown(point);
    const onSameSide = ({ item, metres }) => metres === 0 || item.isInTown === inTown;
    const near =
      (inTown && nearest(districtsAround, point, DISTRICT_REACH_M, onSameSide)) ||
      nearest(
        settlementsAround,
        point,
        inTown ? DISTRICT_REACH_M / 3 : SETTLEMENT_REACH_M,
        onSameSide,
      );
    const stated = city && { name: city, entry: catalogue.street([city], 'settlement') };
    const settlement = stated || (inTown ? theTown : near);
    const shown = [settlement, settlement?.entry === townEntry && near].filter(Boolean);
    return {
      lat: point.lat,
      lon: point.lon,
      isInTown: inTown,
      detail: shown.map(({ name }) => name).join(', '),
      within: [...new Set([settlement, near].filter(Boolean).map(({ entry }) => entry.id))],
      settlement: settlement && settlement.entry !== townEntry ? settlement.name : null,
    };
  }

  const named = all.filter(({ point }) => bboxContains(town.bbox, point));
  for (const { entry, isSettlement } of all) {
    entry.prior =
      entry === townEntry ? PRIORS.town : PRIORS[isSettlement ? 'settlement' : 'district'];
  }
  return { locate, townEntry, townName: town.name, named };
}
