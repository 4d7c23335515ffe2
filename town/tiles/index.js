import { tileKey } from './grid.js';

/** Cuts every tile at import, so that serving one is a look-up. */
export async function buildTiles(extract, { bbox }) {
  const { cutTiles } = await import('./cutTiles.js');
  const { drawFeatures } = await import('./features.js');
  const spans = new Map();
  const chunks = [];
  let end = 0;
  for (const { bytes, ...tile } of cutTiles(drawFeatures(extract), bbox)) {
    spans.set(tileKey(tile), [end, (end += bytes.length)]);
    chunks.push(bytes);
  }
  return { spans, bytes: Buffer.concat(chunks) };
}

export function openTiles({ spans, bytes }) {
  return {
    /** A gzipped Mapbox Vector Tile, or null where there is nothing to draw. */
    tile(z, x, y) {
      const span = spans.get(tileKey({ z, x, y }));
      return span ? bytes.subarray(...span) : null;
    },
  };
}
