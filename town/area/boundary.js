// Finds the service area among an extract's named boundaries.
import { polygonsAreaM2 } from '../geo.js';
import { TownError } from '../TownError.js';

const SETTLEMENTS = new Set(['city', 'town', 'village', 'hamlet', 'municipality', 'suburb']);
const NAME_KEYS = ['name', 'name:ru', 'name:en', 'int_name', 'official_name', 'alt_name'];
const OUTLINE_ROLES = new Set(['outer', 'inner', '']);
const MAX_LISTED = 20;

const DESIGNATOR =
  '(?:городской округ|муниципальное образование|(?:городское|сельское) поселение|' +
  'город|пос[её]лок|село|деревня|пгт|г)';
const DESIGNATORS = new RegExp(`^(?:${DESIGNATOR}(?:\\.\\s*|\\s+))+|\\s+${DESIGNATOR}$`, 'giu');

const tidy = (name) => name.normalize().replace(/[«»"]/g, '').replace(/\s+/g, ' ').trim();
const fold = (name) =>
  tidy(name)
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/ ?[-–—] ?/g, ' ');

/** «городской округ Псков» and «г. Псков» are both «Псков». */
export const bareName = (name) => tidy(name).replace(DESIGNATORS, '');

const idOf = ({ type, id }) => `${type}/${id}`;

/** Gives { name, polygons, source }. `wanted` is a name, or an id such as relation/1050399. */
export function findBoundary(extract, wanted = '') {
  const boundaries = [...extract.relations, ...extract.ways]
    .filter(isNamedBoundary)
    .map((element) => ({ element, polygons: wholePolygons(extract, element) }));
  const whole = boundaries.filter(({ polygons }) => polygons);
  if (wanted.trim() === '') throw refusal('The town has no name.', whole);

  const matches = distinctShapes(matching(whole, wanted));
  if (matches.length > 1) {
    throw refusal(`Several boundaries are named «${wanted}».`, matches);
  }
  if (matches.length === 0) {
    const problem =
      matching(boundaries, wanted).length > 0
        ? `The boundary of «${wanted}» is cut off or broken in this extract; try a wider one.`
        : `The extract has no boundary named «${wanted}».`;
    throw refusal(problem, whole);
  }
  const [{ element, polygons }] = matches;
  return { name: bareName(element.tags.name), polygons, source: idOf(element) };
}

function isNamedBoundary({ type, refs, tags }) {
  if (!tags.name || !(tags.boundary === 'administrative' || SETTLEMENTS.has(tags.place))) {
    return false;
  }
  // A river or road that a border follows carries the border's tags and its own name.
  return type === 'relation' || refs[0] === refs.at(-1);
}

// An exclave may survive the clipping of its town, and must not be taken for the town.
function wholePolygons(extract, element) {
  const ways =
    element.type === 'way'
      ? [element]
      : element.members
          .filter(({ type, role }) => type === 'way' && OUTLINE_ROLES.has(role))
          .map(({ ref }) => extract.way(ref));
  if (!ways.every((way) => way?.refs.every(extract.position))) return null;
  const looseEnds = new Set();
  for (const id of ways.flatMap(({ refs }) => [refs[0], refs.at(-1)])) {
    if (!looseEnds.delete(id)) looseEnds.add(id);
  }
  return looseEnds.size === 0 ? extract.polygons(element) : null;
}

function matching(boundaries, wanted) {
  const named = (simplify) =>
    boundaries.filter(({ element }) =>
      NAME_KEYS.flatMap((key) => element.tags[key]?.split(';') ?? []).some(
        (name) => simplify(name) === simplify(wanted),
      ),
    );
  const byId = boundaries.filter(({ element }) => idOf(element) === wanted.trim());
  const tiers = [byId, named(fold), named((name) => fold(bareName(name)))];
  return tiers.find((tier) => tier.length > 0) ?? [];
}

// A town is often mapped twice over one outline: as a place and as a municipality.
function distinctShapes(boundaries) {
  const shapeOf = ({ polygons }) => String([...new Set(polygons.flat(2).map(String))].sort());
  return [...new Map(boundaries.map((boundary) => [shapeOf(boundary), boundary])).values()];
}

function refusal(problem, candidates) {
  if (candidates.length === 0) {
    return new TownError(
      `${problem} The extract has no whole boundary, so give the service area as GeoJSON with --area.`,
    );
  }
  const lines = candidates
    .map(({ element, polygons }) => ({ element, km2: polygonsAreaM2(polygons) / 1e6 }))
    .sort((a, b) => b.km2 - a.km2)
    .map(({ element, km2 }) => `  ${element.tags.name} (${idOf(element)}, ${km2.toFixed(1)} km²)`);
  const more = lines.length > MAX_LISTED ? [`  and ${lines.length - MAX_LISTED} smaller ones`] : [];
  const advice = 'Give one of these names or ids with --name, or a GeoJSON file with --area:';
  return new TownError([`${problem} ${advice}`, ...lines.slice(0, MAX_LISTED), ...more].join('\n'));
}
