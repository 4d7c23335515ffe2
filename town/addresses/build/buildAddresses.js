import { bboxCenter, createProjection, distanceM, polygonsAreaM2 } from '../../geo.js';
import { joinDetail } from '../place.js';
import { indexShapes, outlineOf, packShapes } from '../shapes.js';
import { soundOf } from '../text/sound.js';
import { Catalogue } from './Catalogue.js';
import { collectFeatures } from './features.js';
import { addHouses } from './houses.js';
import { addLocalities } from './localities.js';
import { addPlaces } from './places.js';
import { addStreets } from './streets.js';

const TWINS_APART_M = 150;
const LANDMARK_STREET_M = 600;

function sideOf(point, other) {
  const isMoreNorthSouth =
    distanceM(point, { ...point, lat: other.lat }) > distanceM(point, { ...point, lon: other.lon });
  if (isMoreNorthSouth) return point.lat > other.lat ? 'севернее' : 'южнее';
  return point.lon > other.lon ? 'восточнее' : 'западнее';
}

/** Where the settlement does not tell twins apart, the nearest other street or the compass does. */
function tellTwinsApart(spots, roadsAround) {
  const groups = new Map();
  for (const spot of spots) {
    const key = `${spot.label}\n${spot.detail}`;
    groups.set(key, [...(groups.get(key) ?? []), spot]);
  }
  for (const twins of groups.values()) {
    if (twins.every((twin) => distanceM(twin, twins[0]) < TWINS_APART_M)) continue;
    for (const twin of twins) {
      const said = `${twin.label} ${twin.detail}`;
      const road = roadsAround(twin, LANDMARK_STREET_M).find(
        ({ item }) => !said.includes(item.names[0]),
      );
      if (road) twin.detail = joinDetail(twin.detail, `рядом ${road.item.names[0]}`);
    }
    const [first, second] = twins;
    if (twins.length > 2 || first.detail !== second.detail) continue;
    first.detail = joinDetail(first.detail, sideOf(first, second));
    second.detail = joinDetail(second.detail, sideOf(second, first));
  }
}

const lineOf = ({ line }) => [line];

/** Smaller outlines go first, so that of two around a point the more exact one wins. */
const smallestFirst = (outlines) =>
  outlines
    .map((outline) => [outline.polygons ? polygonsAreaM2(outline.polygons) : 0, outline])
    .sort(([a], [b]) => a - b)
    .map(([, outline]) => outline);

function buildPickups({ houses, places, roads }, localities, projection) {
  const layer = (items, shapeOf, itemOf) => ({
    shapes: packShapes(items, shapeOf, projection),
    items: items.map(itemOf),
  });
  const areas = (outlines, itemOf) => layer(smallestFirst(outlines), outlineOf, itemOf);
  const streetOf = ({ names, line, isBridge }) => {
    const [lon, lat] = line[line.length >> 1];
    return { label: names[0], detail: localities.locate({ lat, lon }).detail, isBridge };
  };
  const houseOf = ({ house }) => house;
  const spotOf = ({ spot }) => spot;
  const isGrounds = ({ isBuilding, polygons }) => polygons && !isBuilding;
  const settlements = localities.named.flatMap(({ entry }) => entry.spots);
  return {
    houses: areas(
      houses.filter(({ isBuilding }) => isBuilding),
      houseOf,
    ),
    plots: areas(houses.filter(isGrounds), houseOf),
    namedBuildings: areas(
      places.filter(({ isBuilding }) => isBuilding),
      spotOf,
    ),
    grounds: areas(places.filter(isGrounds), spotOf),
    landmarks: areas(
      places.filter(({ polygons }) => !polygons),
      spotOf,
    ),
    squares: areas(
      roads.filter(({ polygons }) => polygons),
      streetOf,
    ),
    roads: layer(roads, lineOf, streetOf),
    settlements: layer(
      settlements,
      (point) => outlineOf({ point }),
      (spot) => spot,
    ),
  };
}

export function buildAddresses(extract, town) {
  const projection = createProjection(bboxCenter(town.bbox));
  const features = collectFeatures(extract, town.bbox);
  const catalogue = new Catalogue();
  const localities = addLocalities(catalogue, features.localities, town, projection);
  const houses = addHouses(catalogue, features, localities, projection);
  addStreets(catalogue, features.roads, localities, town, projection);

  const housesAround = indexShapes(houses, outlineOf, projection);
  const roadsAround = indexShapes(features.roads, lineOf, projection, { isFilled: false });
  const places = addPlaces(catalogue, features.places, localities, { housesAround, roadsAround });
  const { entries, words } = catalogue.finish();
  for (const entry of entries) tellTwinsApart([...entry.spots, ...entry.houses], roadsAround);

  const count = (kind) =>
    entries.reduce((sum, entry) => sum + (entry.kind === kind ? entry.spots.length : 0), 0);
  return {
    entries,
    words,
    sounds: words.map(soundOf),
    townId: localities.townEntry.id,
    pickups: buildPickups({ houses, places, roads: features.roads }, localities, projection),
    counts: {
      houses: new Set(houses.map(({ house }) => house)).size,
      streets: count('street'),
      places: count('place'),
    },
  };
}
