// Reads a way's tags: whether a taxi may drive it, in which directions, and how fast.
import { accessOf, TAXI_MODES } from './access.js';

// Speeds are km/h between junctions in ordinary traffic. A higher rank has the right of way.
// A local road serves only the places on it.
const KINDS = new Map(
  Object.entries({
    motorway: { rank: 6, town: 80, country: 100 },
    trunk: { rank: 5, town: 56, country: 75 },
    primary: { rank: 4, town: 54, country: 70 },
    secondary: { rank: 3, town: 48, country: 60 },
    tertiary: { rank: 2, town: 40, country: 50 },
    unclassified: { rank: 1, town: 28, country: 40 },
    residential: { rank: 1, town: 25, country: 25 },
    road: { rank: 1, town: 20, country: 20 },
    living_street: { rank: 0, town: 15, country: 15, isLocal: true },
    service: { rank: 0, town: 15, country: 20, isLocal: true },
    track: { rank: 0, town: 10, country: 15, isLocal: true, reluctance: 3 },
  }),
);
const LINK_SHARE = 0.7;
const SHARE_OF_LIMIT = 0.9;
const LOCAL_RELUCTANCE = 1.5;
const TOWN_LIMIT = 60;
const WALKING_PACE = 5;

const ZONE_LIMITS = { living_street: 20, urban: 60, rural: 90, motorway: 110, walk: WALKING_PACE };
const KM_PER_MILE = 1.609;

const ROUGH_ROADS = [
  { key: 'surface', values: /^(compacted|fine_gravel|concrete:|paving_stones)/, speed: 45 },
  { key: 'surface', values: /^(gravel|unpaved|pebblestone|sett|cobblestone)/, speed: 30 },
  { key: 'surface', values: /^(ground|dirt|earth|unhewn_cobblestone|rock)/, speed: 20 },
  { key: 'surface', values: /^(sand|grass|mud)/, speed: 10 },
  { key: 'smoothness', values: /^bad/, speed: 30 },
  { key: 'smoothness', values: /^very_bad/, speed: 15 },
  { key: 'smoothness', values: /^horrible/, speed: 8 },
];

const NOT_FOR_CARS = Object.entries({
  area: ['yes'],
  impassable: ['yes'],
  ice_road: ['yes'],
  winter_road: ['yes'],
  '4wd_only': ['yes'],
  service: ['emergency_access'],
  smoothness: ['very_horrible', 'impassable'],
  // Which way these run depends on the hour.
  oneway: ['reversible'],
});

/**
 * { rank, isLocal, isPlainService, reluctance, forward, backward }, or null if closed to a taxi.
 * A direction is its speeds, { town, country }, or null if closed. `reluctance` is how many
 * seconds on a street a driver would spend to avoid one second here.
 */
export function describeRoad(tags) {
  if (tags.highway === undefined) return null;
  const kind = KINDS.get(tags.highway.replace(/_link$/, ''));
  if (!kind || NOT_FOR_CARS.some(([key, values]) => values.includes(tags[key]))) return null;

  const access = accessOf(tags);
  const oneway = onewayOf(tags);
  const [forward, backward] = ['forward', 'backward'].map((direction) => {
    const isClosed = (accessOf(tags, `:${direction}`) ?? access) === 'closed';
    return isClosed || (oneway && oneway !== direction) ? null : speedsOf(tags, kind, direction);
  });
  if (!forward && !backward) return null;

  const isLocal = kind.isLocal || access === 'local' || tags.living_street === 'yes';
  const reluctance = kind.reluctance ?? (isLocal ? LOCAL_RELUCTANCE : 1);
  const isPlainService =
    tags.highway === 'service' && !tags.service && !tags.living_street && access !== 'local';
  return { rank: kind.rank, isLocal, isPlainService, reluctance, forward, backward };
}

function onewayOf(tags) {
  const value = TAXI_MODES.map((mode) => tags[`oneway:${mode}`]).find(Boolean) ?? tags.oneway;
  if (['yes', 'true', '1'].includes(value)) return 'forward';
  if (['-1', 'reverse'].includes(value)) return 'backward';
  const isImplied =
    ['roundabout', 'circular'].includes(tags.junction) || tags.highway === 'motorway';
  return value === undefined && isImplied ? 'forward' : undefined;
}

function speedsOf(tags, kind, direction) {
  const limit = speedLimitOf(tags[`maxspeed:${direction}`] ?? tags.maxspeed);
  const share = tags.highway.endsWith('_link') ? LINK_SHARE : 1;
  const rough = ROUGH_ROADS.filter(({ key, values }) => values.test(tags[key] ?? ''));
  const cap = Math.min((limit ?? Infinity) * SHARE_OF_LIMIT, ...rough.map(({ speed }) => speed));
  const town = Math.min(kind.town * share, cap);
  const country = Math.min(kind.country * share, cap);
  // A signed limit says more than the boundary does: towns have bypasses, and highways villages.
  if (limit === undefined) return { town, country };
  return limit > TOWN_LIMIT ? { town: country, country } : { town, country: town };
}

function speedLimitOf(text) {
  if (text === undefined) return undefined;
  const number = parseFloat(text) * (text.includes('mph') ? KM_PER_MILE : 1);
  if (number > 0) return Math.max(number, WALKING_PACE);
  const zone = text.split(':').at(-1);
  return Object.hasOwn(ZONE_LIMITS, zone) ? ZONE_LIMITS[zone] : undefined;
}
