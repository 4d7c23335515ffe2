import { deserialize, serialize } from 'node:v8';
import { createSketch, squareTown } from '../../testing/sketch.js';
import { buildAddresses, openAddresses } from '../index.js';

const HOUSE_SPACING_M = 40;

/** Draws a town by `draw(sketch)` and opens it as a server does: from its saved form. */
export async function openSmallTown(draw, town = squareTown()) {
  const sketch = createSketch();

  sketch.house = (spot, street, number, tags = {}) =>
    sketch.box(spot, 8, {
      building: 'yes',
      ...(street && { 'addr:street': street }),
      'addr:housenumber': number,
      ...tags,
    });

  /** A road that runs east from a spot, with its houses 25 m north of it. */
  sketch.street = (name, [x, y], numbers = [], houseTags = {}) => {
    const end = [x + HOUSE_SPACING_M * (numbers.length + 1), y];
    sketch.way([[x, y], end], { highway: 'residential', name });
    numbers.forEach((number, index) =>
      sketch.house([x + HOUSE_SPACING_M * (index + 1), y + 25], name, number, houseTags),
    );
  };

  draw(sketch);
  const data = buildAddresses(await sketch.extract(), town);
  return openAddresses(deserialize(serialize(data)), town);
}

/** `streets` maps each name to its house numbers, parted by «;». */
export const drawStreets = (sketch, streets) =>
  Object.entries(streets).forEach(([name, numbers], row) =>
    sketch.street(name, [0, 100 * row - 2000], numbers.split('; ')),
  );
