// Reads an OpenStreetMap file (.osm.pbf or .osm) into an extract:
//
//   nodes       [{ type: 'node', id, lat, lon, tags }]     only the nodes that have tags
//   ways        [{ type: 'way', id, refs, tags }]          `refs` are node ids; `tags` may be empty
//   relations   [{ type: 'relation', id, members: [{ type, ref, role }], tags }]
//   nodeCount   all nodes, with tags or without
//   position(nodeId)   [lon, lat], or undefined for a node that the file lacks
//   way(wayId)         the way, or undefined
//   lines(way)         [[[lon, lat], …], …]: one line, or the pieces left of a cut-off way
//   polygons(wayOrRelation, { closeGaps })
//                      MultiPolygon coordinates of a closed way, or of a relation's outer and inner
//                      ways; null if there is no whole ring. `closeGaps` joins the loose ends of a
//                      cut-off outline by straight lines, which suits drawing.
//
// Geometry is worked out on each call, so that memory holds only what its callers keep.
import { open } from 'node:fs/promises';
import { TownError } from '../TownError.js';
import { createExtractBuilder } from './extract.js';
import { checkFileSize } from './limits.js';
import { readPbf } from './readPbf.js';
import { readXml } from './readXml.js';

const READERS = { pbf: readPbf, xml: readXml };
const HEAD_BYTES = 256;
const ARCHIVE_START = /^(1f8b|425a68|504b0304|fd377a58|377abcaf|52617221)/;

export async function readExtract(file) {
  const { size, head } = await peek(file);
  const format = formatOf(file, head);
  checkFileSize(file, format, size);
  const builder = createExtractBuilder(file);
  await READERS[format](file, builder.add);
  return builder.finish();
}

async function peek(file) {
  let handle;
  try {
    handle = await open(file);
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEAD_BYTES));
    return { size: (await handle.stat()).size, head: buffer.subarray(0, bytesRead) };
  } catch (cause) {
    throw TownError.unreadable(file, cause);
  } finally {
    await handle?.close();
  }
}

function formatOf(file, head) {
  if (head.length === 0) throw new TownError(`${file} is empty. Download the extract again.`);
  if (head.subarray(0, 32).includes('OSMHeader')) return 'pbf';
  const text = new TextDecoder().decode(head).trimStart();
  if (/^<(!doctype )?html/i.test(text)) {
    throw new TownError(`${file} is a web page, not an extract. Its download probably failed.`);
  }
  if (text.startsWith('<')) return 'xml';
  if (ARCHIVE_START.test(head.toString('hex'))) {
    throw new TownError(`${file} is an archive. Unpack it and import the file inside.`);
  }
  throw new TownError(
    `${file} is not an OpenStreetMap extract. Give an .osm.pbf file, or an .osm file in UTF-8.`,
  );
}
