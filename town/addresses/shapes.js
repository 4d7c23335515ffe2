// Finds the shapes around a point. A shape is a list of lines in metres, each [x, y, x, y, …]:
// the rings of an outline, a piece of road, or a single point.
import Flatbush from 'flatbush';
import { nearestFraction } from '../geo.js';

/** Packs `items` by their `shapeOf(item)`, a list of lines of [lon, lat], into plain data. */
export function packShapes(items, shapeOf, projection) {
  if (items.length === 0) return null;
  const tree = new Flatbush(items.length);
  const coordinates = [];
  const lineStarts = [0];
  const shapeStarts = [0];
  for (const item of items) {
    const box = [Infinity, Infinity, -Infinity, -Infinity];
    for (const line of shapeOf(item)) {
      for (const [lon, lat] of line) {
        const [x, y] = [projection.x(lon), projection.y(lat)];
        coordinates.push(x, y);
        box[0] = Math.min(box[0], x);
        box[1] = Math.min(box[1], y);
        box[2] = Math.max(box[2], x);
        box[3] = Math.max(box[3], y);
      }
      lineStarts.push(coordinates.length);
    }
    shapeStarts.push(lineStarts.length - 1);
    tree.add(...box);
  }
  tree.finish();
  return {
    tree: tree.data,
    coordinates: Float32Array.from(coordinates),
    lineStarts: Uint32Array.from(lineStarts),
    shapeStarts: Uint32Array.from(shapeStarts),
  };
}

/** Metres from (x, y) to a shape: 0 inside one that `isFilled`. */
function distanceTo({ coordinates: xy, lineStarts, shapeStarts }, index, x, y, isFilled) {
  let nearest = Infinity;
  let isInside = false;
  for (let line = shapeStarts[index]; line < shapeStarts[index + 1]; line++) {
    for (let i = lineStarts[line], j = i; i < lineStarts[line + 1]; j = i, i += 2) {
      const [ax, ay, bx, by] = [xy[j], xy[j + 1], xy[i], xy[i + 1]];
      const along = nearestFraction(x, y, ax, ay, bx, by);
      nearest = Math.min(
        nearest,
        (ax + along * (bx - ax) - x) ** 2 + (ay + along * (by - ay) - y) ** 2,
      );
      if (ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax)) isInside = !isInside;
    }
  }
  return isFilled && isInside ? 0 : Math.sqrt(nearest);
}

/** Gives `around(point, radiusM)`, which lists { item, metres }, the nearest first. */
export function openShapes(packed, items, projection, { isFilled = true } = {}) {
  if (!packed) return () => [];
  const tree = Flatbush.from(packed.tree);
  return ({ lat, lon }, radiusM) => {
    const [x, y] = [projection.x(lon), projection.y(lat)];
    return tree
      .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .sort((a, b) => a - b)
      .map((index) => ({ item: items[index], metres: distanceTo(packed, index, x, y, isFilled) }))
      .filter(({ metres }) => metres <= radiusM)
      .sort((a, b) => a.metres - b.metres);
  };
}

/** The outline of something that has `polygons`, or else its `point`. */
export const outlineOf = ({ polygons, point }) => polygons?.flat() ?? [[[point.lon, point.lat]]];

export const indexShapes = (items, shapeOf, projection, options) =>
  openShapes(packShapes(items, shapeOf, projection), items, projection, options);
