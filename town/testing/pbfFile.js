import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

const MEMBER_TYPES = ['node', 'way', 'relation'];
const deltas = (numbers) => numbers.map((number, i) => number - (numbers[i - 1] ?? 0));

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function block(type, content) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** The bytes of an .osm.pbf file of these nodes, ways and relations. */
export function toPbf(elements) {
  const strings = [''];
  const indexOf = (text) => strings.push(text) - 1;

  function writeElement(pbf, { type, id, tags = {}, lat, lon, refs, members }) {
    pbf[type === 'node' ? 'writeSVarintField' : 'writeVarintField'](1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    if (type === 'node') {
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    } else if (type === 'way') {
      pbf.writePackedSVarint(8, deltas(refs));
    } else {
      const column = (pick) => members.map(pick);
      const [roles, types] = [(m) => indexOf(m.role), (m) => MEMBER_TYPES.indexOf(m.type)];
      pbf.writePackedVarint(8, column(roles));
      pbf.writePackedSVarint(9, deltas(column((m) => m.ref)));
      pbf.writePackedVarint(10, column(types));
    }
  }

  const group = message((pbf) => {
    for (const element of elements) {
      const field = { node: 1, way: 3, relation: 4 }[element.type];
      const bytes = message((inner) => writeElement(inner, element));
      pbf.writeBytesField(field, bytes);
    }
  });
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const data = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  const head = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([block('OSMHeader', head), block('OSMData', data)]);
}
