import { TownError } from '../TownError.js';
import { checkNodeCount } from './limits.js';
import { NodeTable } from './NodeTable.js';
import { assemblePolygons } from './polygons.js';

const NO_TAGS = Object.freeze({});

/** Collects a file's elements into the extract that readExtract.js describes. */
export function createExtractBuilder(file) {
  const table = new NodeTable();
  // By id, because merged extracts repeat the objects that they share.
  const elements = { node: new Map(), way: new Map(), relation: new Map() };

  function add(element) {
    if (element.type === 'node') {
      if (!(Math.abs(element.lat) <= 90 && Math.abs(element.lon) <= 180)) {
        throw new TownError(`${file}: node ${element.id} has no valid latitude and longitude.`);
      }
      table.add(element);
      checkNodeCount(file, table.count);
      if (!element.tags) return;
    }
    element.tags ??= NO_TAGS;
    elements[element.type]?.set(element.id, element);
  }

  function finish() {
    if (table.count === 0) {
      throw new TownError(`${file} has no nodes. Export the map again with its nodes and ways.`);
    }
    table.seal();
    return createExtract(table, elements);
  }

  return { add, finish };
}

function createExtract(table, elements) {
  const position = (id) => table.position(id);
  const way = (id) => elements.way.get(id);

  function lines({ refs }) {
    const pieces = [[]];
    for (const id of refs) {
      const found = table.position(id);
      if (found) pieces.at(-1).push(found);
      else if (pieces.at(-1).length > 0) pieces.push([]);
    }
    return pieces.filter((piece) => piece.length > 1);
  }

  const memberLines = ({ members }, roles) =>
    members
      .filter(({ type, ref, role }) => type === 'way' && roles.includes(role) && way(ref))
      .flatMap(({ ref }) => lines(way(ref)));

  function polygons(element, { closeGaps = false } = {}) {
    if (element.type === 'relation') {
      const outers = memberLines(element, ['outer', '']);
      return assemblePolygons(outers, memberLines(element, ['inner']), closeGaps);
    }
    const isClosed = element.refs?.length > 3 && element.refs[0] === element.refs.at(-1);
    return isClosed ? assemblePolygons(lines(element), [], closeGaps) : null;
  }

  return {
    nodes: [...elements.node.values()],
    ways: [...elements.way.values()],
    relations: [...elements.relation.values()],
    nodeCount: table.count,
    position,
    way,
    lines,
    polygons,
  };
}
