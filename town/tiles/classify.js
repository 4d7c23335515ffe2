// What OpenStreetMap's tags mean on our map. Each answer is a drawing: the tile layer, the zoom
// from which it shows, and the properties that the app's style reads.
//
//   areas   land { kind: built | green }, water, building
//   lines   road { kind: primary | secondary | street | service, bridge? }, street { name }, path,
//           rail, waterway { name? }
//   points  house { name }, place { kind: town | district | village, name },
//           landmark { kind: park | venue, name, zoom }
import { MAX_ZOOM, MIN_ZOOM } from './grid.js';
import { labelOf, shortStreetName } from './labels.js';

const drawing = (layer, minZoom, properties = {}) => ({ layer, minZoom, properties });

/** Turns rows of [meaning, 'key=value value …'] into a function from tags to the first meaning. */
function lookUp(rows) {
  const rules = rows.map(([meaning, pattern]) => {
    const [key, values] = pattern.split('=');
    return { meaning, key, values: new Set(values.split(' ')) };
  });
  return (tags) => rules.find(({ key, values }) => values.has(tags[key]))?.meaning;
}

const road = (kind, minZoom, nameZoom) => ({ kind, minZoom, nameZoom });

const roadOf = lookUp([
  [road('primary', MIN_ZOOM, 12), 'highway=motorway trunk primary'],
  [road('secondary', 9, 13), 'highway=secondary'],
  [road('secondary', 10, 13), 'highway=tertiary'],
  [road('secondary', 12, 15), 'highway=motorway_link trunk_link primary_link'],
  [road('street', 12, 15), 'highway=secondary_link tertiary_link'],
  [road('street', 11, 14), 'highway=residential unclassified road'],
  [road('service', 13, 15), 'highway=living_street service pedestrian'],
]);

const lineOf = lookUp([
  [drawing('path', MAX_ZOOM), 'highway=footway path cycleway steps track'],
  [drawing('rail', 10), 'railway=rail narrow_gauge'],
  [drawing('waterway', 9), 'waterway=river canal'],
  [drawing('waterway', 13), 'waterway=stream'],
]);

const water = drawing('water', MIN_ZOOM);
const green = drawing('land', MIN_ZOOM, { kind: 'green' });
const built = drawing('land', MIN_ZOOM, { kind: 'built' });
const building = drawing('building', 14);

const coverOf = lookUp([
  [water, 'natural=water bay'],
  [water, 'waterway=riverbank dock'],
  [water, 'landuse=reservoir basin'],
  [green, 'natural=wood scrub'],
  [green, 'leisure=park garden pitch stadium golf_course'],
  [green, 'landuse=forest grass cemetery orchard recreation_ground village_green'],
  [built, 'landuse=residential commercial retail industrial garages railway allotments'],
]);

const place = (kind, minZoom) => ({ kind, minZoom });

const placeOf = lookUp([
  [place('town', MIN_ZOOM), 'place=city town'],
  [place('district', 10), 'place=suburb borough'],
  [place('district', 13), 'place=quarter neighbourhood'],
  [place('village', 11), 'place=village'],
  [place('village', 13), 'place=hamlet'],
]);

const venue = (zoom) => ({ kind: 'venue', zoom });

// The places that riders find their way by. Past the deepest tiles, the style applies `zoom`.
const landmarkOf = lookUp([
  [venue(12), 'aeroway=aerodrome'],
  [venue(13), 'railway=station'],
  [venue(13), 'amenity=bus_station'],
  [{ kind: 'park', zoom: 14 }, 'leisure=park'],
  [venue(14), 'shop=mall'],
  [venue(14), 'historic=castle'],
  [venue(15), 'amenity=hospital university theatre cinema marketplace townhall'],
  [venue(15), 'leisure=stadium ice_rink water_park'],
  [venue(16), 'tourism=hotel museum attraction zoo'],
  [venue(16), 'amenity=school college clinic place_of_worship'],
  [venue(17), 'shop=supermarket department_store'],
  [venue(17), 'amenity=kindergarten restaurant cafe library post_office'],
]);

const isSet = (value) => value !== undefined && value !== 'no';

export function lineDrawings(tags) {
  if (tags.area === 'yes') return [];
  const roadClass = roadOf(tags);
  if (roadClass) return roadDrawings(roadClass, tags);
  const line = lineOf(tags);
  if (!line || isSet(tags.tunnel)) return [];
  if (line.layer === 'rail' && tags.service) return [drawing('rail', 14)];
  const name = line.layer === 'waterway' && labelOf(tags);
  return [name ? { ...line, properties: { name } } : line];
}

function roadDrawings({ kind, minZoom, nameZoom }, tags) {
  const name = labelOf(tags);
  return [
    drawing('road', minZoom, isSet(tags.bridge) ? { kind, bridge: true } : { kind }),
    ...(name ? [drawing('street', nameZoom, { name: shortStreetName(name) })] : []),
  ];
}

export function areaDrawing(tags) {
  if (tags.location === 'underground') return undefined;
  return isSet(tags.building) ? building : coverOf(tags);
}

export function pointDrawings(tags, isNode) {
  const drawings = [];
  const name = labelOf(tags);
  const number = tags['addr:housenumber'];
  // A shop or an office repeats the number of the house that it is in.
  if (number && (isSet(tags.building) || (isNode && !name))) {
    drawings.push(drawing('house', MAX_ZOOM, { name: number }));
  }
  if (!name) return drawings;

  // A settlement's outline repeats the name of its node.
  const settlement = isNode && placeOf(tags);
  if (settlement) {
    drawings.push(drawing('place', settlement.minZoom, { kind: settlement.kind, name }));
  }
  const landmark = landmarkOf(tags);
  if (landmark) {
    drawings.push(drawing('landmark', Math.min(landmark.zoom, MAX_ZOOM), { ...landmark, name }));
  }
  return drawings;
}
