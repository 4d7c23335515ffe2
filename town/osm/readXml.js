import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';
import { TownError } from '../TownError.js';

const ELEMENT_TYPES = new Set(['node', 'way', 'relation']);

// The parser's strings are slices that would keep the whole file in memory.
function createStringPool() {
  const pool = new Map();
  return (text = '') => {
    let copy = pool.get(text);
    if (copy === undefined) {
      copy = Buffer.from(text).toString();
      pool.set(copy, copy);
    }
    return copy;
  };
}

function startElement(type, attributes) {
  // An editor's file keeps deleted objects until they are uploaded.
  if (attributes.action === 'delete' || attributes.visible === 'false') return null;
  const id = Number(attributes.id);
  if (type === 'way') return { type: 'way', id, refs: [], tags: undefined };
  if (type === 'relation') return { type: 'relation', id, members: [], tags: undefined };
  const { lat, lon } = attributes;
  return { type: 'node', id, lat: Number(lat), lon: Number(lon), tags: undefined };
}

export async function readXml(file, onElement) {
  const parser = new SaxesParser();
  const pooled = createStringPool();
  let root;
  let element = null;

  parser.on('opentag', ({ name, attributes }) => {
    root ??= name;
    if (root !== 'osm') {
      throw new TownError(
        `${file} is not an OpenStreetMap extract: it starts with <${root}>, not <osm>.`,
      );
    }
    if (ELEMENT_TYPES.has(name)) element = startElement(name, attributes);
    else if (!element) return;
    else if (name === 'nd') element.refs?.push(Number(attributes.ref));
    else if (name === 'tag') (element.tags ??= {})[pooled(attributes.k)] = pooled(attributes.v);
    else if (name === 'member') {
      const { type, ref, role } = attributes;
      element.members?.push({ type: pooled(type), ref: Number(ref), role: pooled(role) });
    }
  });
  parser.on('closetag', ({ name }) => {
    if (!ELEMENT_TYPES.has(name)) return;
    if (element) onElement(element);
    element = null;
  });
  parser.on('xmldecl', ({ encoding = 'UTF-8' }) => {
    if (/^utf-?8$/i.test(encoding)) return;
    throw new TownError(`${file} is in ${encoding}. Save it in UTF-8.`);
  });
  // Overpass ends an export that ran out of time or memory as well-formed XML, with a remark.
  parser.on('text', (text) => {
    if (element || !text.includes('runtime error')) return;
    throw new TownError(`${file} is an incomplete export (${text.trim()}). Export it again.`);
  });
  parser.on('error', (cause) => {
    throw new TownError(`${file} is cut short or damaged at line ${cause.message}`, { cause });
  });

  for await (const text of createReadStream(file, 'utf8')) parser.write(text);
  parser.close();
}
