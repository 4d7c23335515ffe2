import { frameAt, gap } from './shapes.js';

const CELL_M = 3;
const SAMPLE_M = 2;

/** Remembers which ground is taken, so that no house stands on a road or on another house. */
export function createGround(reach) {
  const side = 2 * Math.ceil(reach / CELL_M);
  const taken = new Uint8Array(side * side);
  const cellOf = ({ x, y }) =>
    Math.floor((y + reach) / CELL_M) * side + Math.floor((x + reach) / CELL_M);

  function everyCell(frame, { from, to, near, far }, visit) {
    for (let ahead = from; ahead <= to; ahead += SAMPLE_M) {
      for (let left = Math.min(near, far); left <= Math.max(near, far); left += SAMPLE_M) {
        if (!visit(cellOf(frame(ahead, left)))) return false;
      }
    }
    return true;
  }

  const reserve = (frame, plot) => everyCell(frame, plot, (cell) => (taken[cell] = 1));

  return {
    reserveLine(points, halfWidth) {
      points.slice(1).forEach((end, n) => {
        const plot = { from: 0, to: gap(points[n], end), near: -halfWidth, far: halfWidth };
        reserve(frameAt(points[n], points[n], end), plot);
      });
    },
    /** Takes a rectangle in a frame's axes if all of it is free. */
    claim: (frame, plot) => everyCell(frame, plot, (cell) => !taken[cell]) && reserve(frame, plot),
  };
}
