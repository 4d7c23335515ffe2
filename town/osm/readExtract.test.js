import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertRefused, fileWith } from '../testing/files.js';
import { toPbf } from '../testing/pbfFile.js';
import { scratchFolder } from '../testing/scratchFolder.js';
import { checkNodeCount, MAX_MEGABYTES, MAX_NODES } from './limits.js';
import { readExtract } from './readExtract.js';

const NODE = { type: 'node', id: 9876543210, lat: 57.1, lon: 30.2, tags: { name: '«Я» & ты' } };
const BARE_NODE = { type: 'node', id: 2, lat: 57.2, lon: 30.3 };
const WAY = { type: 'way', id: 5, refs: [NODE.id, 2], tags: { highway: 'primary' } };
const RELATION = {
  type: 'relation',
  id: 7,
  members: [{ type: 'way', ref: 5, role: 'from' }],
  tags: { type: 'restriction' },
};
const PBF = toPbf([NODE, BARE_NODE, WAY, RELATION]);

const NODES_XML = `
  <node id="9876543210" lat="57.1" lon="30.2"><tag k="name" v="«Я» &amp; ты"/></node>
  <node id="2" lat="57.2" lon="30.3"/>`;
const REST_XML = `
  <way id="5"><nd ref="9876543210"/><nd ref="2"/><tag k="highway" v="primary"/></way>
  <relation id="7"><member type="way" ref="5" role="from"/><tag k="type" v="restriction"/></relation>`;
const osm = (body) => `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">${body}</osm>`;
const XML = osm(NODES_XML + REST_XML);

describe('gives the same extract from', () => {
  for (const [form, content] of Object.entries({
    PBF: PBF,
    XML: XML,
    'XML saved on Windows': `\uFEFF${XML.replaceAll('\n', '\r\n')}`,
    'XML with ways before nodes': osm(REST_XML + NODES_XML),
    'two merged extracts': osm((NODES_XML + REST_XML).repeat(2)),
    "an editor's file": XML.replace('</osm>', '<way id="-1" action="delete"/></osm>'),
  })) {
    test(form, async () => {
      const extract = await readExtract(fileWith(content));
      assert.deepEqual(extract.nodes, [NODE]);
      assert.deepEqual(extract.ways, [WAY]);
      assert.deepEqual(extract.relations, [RELATION]);
      assert.deepEqual(extract.lines(WAY).flat(2), [30.2, 57.1, 30.3, 57.2]);
      assert.equal(extract.position(3), undefined);
    });
  }
});

describe('refuses', () => {
  const timedOut = '<remark> runtime error: Query timed out in "print" </remark>';
  for (const [what, [content, message]] of Object.entries({
    'an empty file': ['', /is empty/],
    'a cut-short PBF': [PBF.subarray(0, -5), /cut short or damaged/],
    'a damaged PBF': [Buffer.from(PBF).fill(0xff, PBF.length - 30), /cut short or damaged/],
    'a cut-short XML': [XML.slice(0, -20), /cut short or damaged at line \d/],
    'an export that timed out': [osm(NODES_XML + timedOut), /incomplete.*Query timed out/],
    'an archive': [gzipSync(XML), /archive. Unpack/],
    'a saved web page': ['<!doctype html><html><body>404</body></html>', /is a web page/],
    'other XML': ['<?xml version="1.0"?><gpx></gpx>', /starts with <gpx>/],
    GeoJSON: ['{"type":"FeatureCollection"}', /not an OpenStreetMap extract/],
    'another encoding': [XML.replace('UTF-8', 'windows-1251'), /windows-1251.*UTF-8/],
    'a map with no nodes': [osm(REST_XML), /has no nodes/],
    'a node with no place': [osm('<node id="4" lat="57,1" lon="30"/>'), /node 4 has no valid/],
    'a node off the Earth': [toPbf([{ ...NODE, lat: 99 }]), /has no valid latitude/],
  })) {
    test(what, () => assertRefused(readExtract(fileWith(content)), message));
  }

  test('a missing file', () =>
    assertRefused(readExtract(join(scratchFolder(), 'none.osm')), /none\.osm.*no such file/));

  test('a folder', () => assertRefused(readExtract(scratchFolder()), /it is a folder/));

  test('a file over the limit, before reading it', async () => {
    const file = fileWith(PBF);
    await truncate(file, MAX_MEGABYTES.pbf * 1024 * 1024 + 1);
    await assertRefused(readExtract(file), /the limit is \d+ MB/, /osmium extract/);
  });

  test('more nodes than the limit', () =>
    assertRefused(async () => checkNodeCount('big.osm', MAX_NODES + 1), /osmium extract/));
});
