import pointInPolygon from 'point-in-polygon-hao';
import { ringAreaM2 } from '../geo.js';

const gapBetween = (a, b) => Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]);
const isClosed = (line) => gapBetween(line[0], line.at(-1)) === 0;

/** Joins lines, in any order and direction, into MultiPolygon coordinates; null with no ring. */
export function assemblePolygons(outerLines, innerLines, closeGaps) {
  const polygons = joinRings(outerLines, closeGaps).map((ring) => [ring]);
  if (polygons.length === 0) return null;
  if (innerLines.length === 0) return polygons;

  // Smallest first, so that a pond on an island in a lake goes to the island.
  const bySize = polygons.toSorted(([a], [b]) => ringAreaM2(a) - ringAreaM2(b));
  for (const hole of joinRings(innerLines, closeGaps)) {
    bySize.find(([outer]) => encloses(outer, hole))?.push(hole);
  }
  return polygons;
}

function encloses(outer, hole) {
  for (const position of hole) {
    const inside = pointInPolygon(position, [outer]);
    if (inside !== 0) return inside;
  }
  return false;
}

function joinRings(lines, closeGaps) {
  if (lines.every(isClosed)) return lines.filter((ring) => ring.length > 3);
  const chains = joinLines(lines, 0);
  const rings = closeGaps
    ? joinLines(chains, Infinity).map((line) => (isClosed(line) ? line : [...line, line[0]]))
    : chains.filter(isClosed);
  return rings.filter((ring) => ring.length > 3);
}

/** Extends each line at both ends by the nearest loose end within `reach`, until it closes. */
function joinLines(lines, reach) {
  const joined = lines.filter(isClosed);
  const loose = new Set(lines.filter((line) => !isClosed(line)));
  for (const first of loose) {
    loose.delete(first);
    const chain = [...first];
    extend(chain, loose, reach);
    extend(chain.reverse(), loose, reach);
    joined.push(chain.reverse());
  }
  return joined;
}

function extend(chain, loose, reach) {
  for (;;) {
    const end = chain.at(-1);
    let nearest = { gap: gapBetween(end, chain[0]) };
    for (const line of loose) {
      const toStart = gapBetween(end, line[0]);
      const gap = Math.min(toStart, gapBetween(end, line.at(-1)));
      if (gap < nearest.gap) nearest = { gap, line, forward: gap === toStart };
    }
    if (!nearest.line || nearest.gap > reach) return;
    loose.delete(nearest.line);
    const next = nearest.forward ? nearest.line : nearest.line.toReversed();
    for (const position of next.slice(nearest.gap === 0 ? 1 : 0)) chain.push(position);
  }
}
