// Small towns for tests, drawn in metres east and north of a fixed origin:
//
//   const sketch = createSketch();
//   sketch.way([[0, 0], [500, 0]], { highway: 'residential', name: 'улица Мира' });
//   sketch.box([100, 20], 10, { building: 'yes', 'addr:housenumber': '1' });
//   const extract = await sketch.extract();
//
// Ways that pass the same spot share its node. `node`, `way`, `box` and `relation` return
// { type, ref }, which with a `role` is a relation's member.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bboxOf, createProjection } from '../geo.js';
import { readExtract } from '../osm/readExtract.js';
import { scratchFolder } from './scratchFolder.js';

export const TOWN_NAME = 'Тестов';

const projection = createProjection({ lat: 57, lon: 30 });

/** The point that lies x metres east and y metres north of the origin. */
export const at = (x, y) => ({ lat: projection.lat(y), lon: projection.lon(x) });

export const positionAt = (x, y) => [projection.lon(x), projection.lat(y)];

/** The [x, y] of a point, in whole metres. */
export const spotOf = ({ lat, lon }) =>
  [projection.x(lon), projection.y(lat)].map((metres) => Math.round(metres) + 0);

/** The closed outline of a square around a spot. */
export const square = ([x, y], half) => [
  [x - half, y - half],
  [x + half, y - half],
  [x + half, y + half],
  [x - half, y + half],
  [x - half, y - half],
];

/** The { name, area, bbox } of a square town that reaches `half` metres from the origin. */
export function squareTown(half = 5000) {
  const ring = square([0, 0], half).map((spot) => positionAt(...spot));
  const area = { type: 'MultiPolygon', coordinates: [[ring]] };
  return { name: TOWN_NAME, area, bbox: bboxOf(ring) };
}

const escape = (text) => String(text).replace(/[<>&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const tagsXml = (tags) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${escape(key)}" v="${escape(value)}"/>`)
    .join('');

export function createSketch() {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  function node(spot, tags = {}) {
    const key = String(spot);
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...at(...spot), tags: {} });
    Object.assign(nodes.get(key).tags, tags);
    return { type: 'node', ref: nodes.get(key).id };
  }

  function way(spots, tags = {}) {
    const refs = spots.map((spot) => `<nd ref="${node(spot).ref}"/>`).join('');
    ways.push(`<way id="${ways.length + 1}">${refs}${tagsXml(tags)}</way>`);
    return { type: 'way', ref: ways.length };
  }

  function relation(members, tags) {
    const list = members
      .map(({ type, ref, role = '' }) => `<member type="${type}" ref="${ref}" role="${role}"/>`)
      .join('');
    relations.push(`<relation id="${relations.length + 1}">${list}${tagsXml(tags)}</relation>`);
    return { type: 'relation', ref: relations.length };
  }

  const box = (spot, half, tags) => way(square(spot, half), tags);

  function boundary(half = 5000, tags = {}) {
    const outer = { ...box([0, 0], half), role: 'outer' };
    const usual = { type: 'boundary', boundary: 'administrative', name: TOWN_NAME };
    return relation([outer], { ...usual, ...tags });
  }

  /** Leaves a spot's node out of the file, as clipping an extract does. */
  function cutOff(spot) {
    nodes.get(String(spot)).isCutOff = true;
  }

  function toXml() {
    const nodeLines = [...nodes.values()]
      .filter(({ isCutOff }) => !isCutOff)
      .map(({ id, lat, lon, tags }) => {
        const place = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
        return `<node id="${id}" ${place}>${tagsXml(tags)}</node>`;
      });
    const head = ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">'];
    return [...head, ...nodeLines, ...ways, ...relations, '</osm>'].join('\n');
  }

  /** Writes the town to a scratch .osm file and gives its path. */
  async function save() {
    const file = join(scratchFolder(), 'town.osm');
    await writeFile(file, toXml());
    return file;
  }

  const extract = async () => readExtract(await save());

  return { node, way, box, relation, boundary, cutOff, toXml, save, extract };
}
