// Picks out of an extract what addresses are made of, inside the town's bounding box.
import { bboxCenter, bboxContains, bboxOf, polygonsContain, toPoint } from '../../geo.js';
import { kindOf } from './placeKinds.js';

const SETTLEMENTS = /^(city|town|village|hamlet|isolated_dwelling|allotments)$/;
const DISTRICTS = /^(suburb|quarter|neighbourhood|locality)$/;
const NOT_STREETS =
  /^(bus_stop|platform|proposed|construction|raceway|services|rest_area|corridor)$/;
const NAME_TAGS = [
  'name',
  'name:ru',
  'short_name',
  'alt_name',
  'loc_name',
  'old_name',
  'official_name',
  'full_name',
  'name:en',
  'int_name',
  'brand',
];
const OTHER_ADDRESSES = [2, 3].flatMap((n) => [
  [`addr:street${n}`, `addr:housenumber${n}`],
  [`addr${n}:street`, `addr${n}:housenumber`],
]);

const tidy = (text) => text?.replace(/\s+/g, ' ').trim() || null;

const namesOf = (tags) => [
  ...new Set(
    NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? [])
      .map(tidy)
      .filter(Boolean),
  ),
];

/** The middle of an outline, or a corner near the middle when that lies in a yard. */
function middleOf(polygons) {
  const ring = polygons.flatMap(([outer]) => outer);
  const middle = bboxCenter(bboxOf(ring));
  if (polygonsContain(polygons, middle)) return middle;
  const offset = ([lon, lat]) => Math.hypot((lon - middle.lon) / 2, lat - middle.lat);
  return toPoint(ring.reduce((best, corner) => (offset(corner) < offset(best) ? corner : best)));
}

function shapeOf(extract, element) {
  if (element.type === 'node')
    return { point: { lat: element.lat, lon: element.lon }, polygons: null };
  const polygons = extract.polygons(element, { closeGaps: true });
  if (polygons) return { point: middleOf(polygons), polygons };
  const line = element.type === 'way' && extract.lines(element)[0];
  return line ? { point: toPoint(line[line.length >> 1]), polygons: null } : null;
}

function streetsFromRelations(extract) {
  const streets = new Map();
  for (const { tags, members } of extract.relations) {
    if (tags.type !== 'associatedStreet' || !tags.name) continue;
    for (const { type, ref } of members) streets.set(type + ref, tags.name);
  }
  return streets;
}

function addressOf(tags, relatedStreet) {
  const number = tidy(tags['addr:housenumber']);
  if (!number) return null;
  return {
    number,
    street: tidy(tags['addr:street'] ?? relatedStreet),
    place: tidy(tags['addr:place']),
    city: tidy(tags['addr:city'] ?? tags['addr:village']),
    corners: OTHER_ADDRESSES.filter(([street]) => tidy(tags[street])).map(([street, other]) => ({
      street: tidy(tags[street]),
      number: tidy(tags[other]),
    })),
  };
}

const isStreet = ({ type, tags }) =>
  tags.place === 'square' ||
  (type === 'way' && tags.highway && !tags.public_transport && !NOT_STREETS.test(tags.highway));

const isArea = ({ type, tags }) => type !== 'relation' || tags.type === 'multipolygon';

export function collectFeatures(extract, bbox) {
  const found = {
    addressed: [],
    buildings: [],
    roads: [],
    places: [],
    localities: [],
    entrances: [],
  };
  const relatedStreets = streetsFromRelations(extract);

  function addRoad(element, names) {
    const { tags } = element;
    const shape = tags.highway ? null : shapeOf(extract, element);
    const lines = shape ? [[[shape.point.lon, shape.point.lat]]] : extract.lines(element);
    for (const line of lines) {
      if (!line.some((position) => bboxContains(bbox, toPoint(position)))) continue;
      const isBridge = Boolean(tags.bridge) && tags.bridge !== 'no';
      found.roads.push({ names, line, isBridge, polygons: shape?.polygons ?? null });
    }
  }

  function add(element) {
    const { tags } = element;
    const names = tags.name || tags.brand ? namesOf(tags) : [];
    if (names.length > 0 && isStreet(element)) {
      if (element.type === 'way' || (!tags.highway && shapeOf(extract, element)))
        addRoad(element, names);
      return;
    }
    const address = addressOf(tags, relatedStreets.get(element.type + element.id));
    const isSettlement = SETTLEMENTS.test(tags.place) || tags.landuse === 'allotments';
    const isLocality =
      names.length > 0 &&
      (isSettlement || DISTRICTS.test(tags.place) || tags.landuse === 'residential');
    const isBuilding = Boolean(tags.building) && tags.building !== 'no';
    const anyKind = names.length > 0 || tags.amenity || tags.aeroway ? kindOf(tags) : null;
    const kind = names.length > 0 || anyKind?.fame >= 4 ? anyKind : null;
    const isEntrance = element.type === 'node' && tags.entrance;
    if (!address && !isLocality && !isBuilding && !kind && !isEntrance) return;
    const shape = isArea(element) || isLocality ? shapeOf(extract, element) : null;
    if (!shape) return;
    if (isLocality)
      found.localities.push({ ...shape, names, isSettlement, rank: tags.place ?? null });
    if (!bboxContains(bbox, shape.point)) return;
    const feature = { ...shape, tags, names, address, kind, isBuilding };
    if (address) found.addressed.push(feature);
    if (isBuilding && shape.polygons) found.buildings.push(feature);
    if (kind && !isLocality) found.places.push(feature);
    if (isEntrance) found.entrances.push(feature);
  }

  for (const elements of [extract.nodes, extract.ways, extract.relations]) elements.forEach(add);
  return found;
}
