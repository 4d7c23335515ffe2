import { TownError } from '../TownError.js';

const MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES = { pbf: 60, xml: 1000 };
export const MAX_NODES = 6_000_000;

const CLIP_ADVICE =
  'Clip it to the town and its surroundings first, for example: ' +
  'osmium extract --strategy smart --bbox WEST,SOUTH,EAST,NORTH region.osm.pbf -o town.osm.pbf';

export function checkFileSize(file, format, bytes) {
  const limit = MAX_MEGABYTES[format];
  if (bytes <= limit * MEGABYTE) return;
  const size = Math.ceil(bytes / MEGABYTE);
  throw new TownError(`${file} is ${size} MB, and the limit is ${limit} MB. ${CLIP_ADVICE}`);
}

export function checkNodeCount(file, count) {
  if (count <= MAX_NODES) return;
  const limit = MAX_NODES.toLocaleString('en');
  throw new TownError(`${file} has more than ${limit} nodes, which is the limit. ${CLIP_ADVICE}`);
}
