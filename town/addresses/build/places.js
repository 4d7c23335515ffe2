// Adds named places, each with its kind and address as `detail`.
import { distanceM } from '../../geo.js';
import { joinDetail } from '../place.js';
import { fameOf } from './placeKinds.js';

const SAME_PLACE_M = { usual: 60, spreadOut: 300 };
const OWN_HOUSE_M = 15;
const NEAR_STREET_M = 150;
const PRIOR = { unknown: 0.42, perFame: 0.06 };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Gives the { spot, polygons, point, isBuilding } of each place. */
export function addPlaces(catalogue, places, localities, { housesAround, roadsAround }) {
  const outlines = [];
  for (const place of places) {
    const { kind, point, polygons, tags } = place;
    const isNamed = place.names.length > 0;
    const names = isNamed ? place.names : [capitalised(kind.title)];
    const isStop = kind.title === 'остановка';
    // A stop named after a street or a village only repeats it.
    if (isStop && catalogue.hasStreet(names[0])) continue;

    const entry = catalogue.place(names, kind);
    const fame = isNamed ? fameOf(tags, kind, localities.townName) : 0;
    entry.prior = Math.min(entry.prior || Infinity, PRIOR.unknown - PRIOR.perFame * fame);
    const sameM = SAME_PLACE_M[isStop || polygons ? 'spreadOut' : 'usual'];
    let spot = entry.spots.find((other) => distanceM(other, point) < sameM);
    if (!spot) {
      const house =
        place.house ?? (isStop ? null : housesAround(point, OWN_HOUSE_M)[0]?.item.house);
      const roads = roadsAround(point, NEAR_STREET_M).map(({ item }) => item.names[0]);
      const streets = [...new Set([house?.street, ...roads].filter(Boolean))].slice(0, 2);
      spot = localities.locate(point, house?.settlement);
      spot.label =
        names[0] === localities.townName ? `${capitalised(kind.title)} ${names[0]}` : names[0];
      spot.key = house?.key ?? null;
      spot.within.push(...streets.map((street) => catalogue.street([street]).id));
      const address = [spot.settlement, house?.label ?? streets[0]].filter(Boolean).join(', ');
      spot.detail = joinDetail(capitalised(kind.title), address || spot.detail);
      entry.spots.push(spot);
    }
    if (isNamed) outlines.push({ spot, point, polygons, isBuilding: place.isBuilding });
  }
  return outlines;
}
