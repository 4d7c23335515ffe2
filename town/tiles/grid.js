import { metresPerDegreeLon } from '../geo.js';

export const MIN_ZOOM = 8;
// The app's map enlarges these tiles for closer views (app/platform/map/web/style.js).
export const MAX_ZOOM = 15;

const TILE_PIXELS = 512;

/** The zoom at which a pixel is about this many metres wide. */
export const zoomForPixel = (metres, lat) =>
  Math.round(Math.log2((360 * metresPerDegreeLon(lat)) / (TILE_PIXELS * metres)));

export const tileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

/** The Web Mercator tile that holds a position. */
export function tileAt([lon, lat], z) {
  const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: Math.floor((lon / 360 + 0.5) * 2 ** z), y: Math.floor(y * 2 ** z) };
}

const cornerTiles = ([west, south, east, north], z) => [
  tileAt([west, north], z),
  tileAt([east, south], z),
];

export const tilesOver = (bbox, z) => tilesBetween(...cornerTiles(bbox, z), z);

/** A test of whether a tile of zoom `z` has any of the bbox in it. */
export function touchedBy(bbox, z) {
  const [first, last] = cornerTiles(bbox, z);
  return ({ x, y }) => x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

export function tilesInside(tile, z) {
  const side = 2 ** (z - tile.z);
  const [x, y] = [tile.x * side, tile.y * side];
  return tilesBetween({ x, y }, { x: x + side - 1, y: y + side - 1 }, z);
}

function* tilesBetween(first, last, z) {
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) yield { z, x, y };
  }
}
