import assert from 'node:assert/strict';
import polyline from '@mapbox/polyline';
import { buildRoutes } from '../routes/buildRoutes.js';
import { openRoutes } from '../routes/openRoutes.js';
import { at, createSketch, spotOf, squareTown } from './sketch.js';

export const STREET = { highway: 'residential' };

/** 'x,y x,y …' as a list of spots. */
export const spots = (text) => text.split(' ').map((spot) => spot.split(',').map(Number));

/** A sketch whose roads, restrictions and trips are written as 'x,y x,y …'. */
export function sketchRoads() {
  const sketch = createSketch();
  const road = (line, tags) => sketch.way(spots(line), { ...STREET, ...tags });
  const node = (spot, tags) => sketch.node(spots(spot)[0], tags);

  function restrict(tags, from, via, to) {
    const inRole = (role, members) => [members].flat().map((member) => ({ ...member, role }));
    const members = [...inRole('from', from), ...inRole('via', via), ...inRole('to', to)];
    const rule = typeof tags === 'string' ? { restriction: tags } : tags;
    sketch.relation(members, { type: 'restriction', ...rule });
  }

  async function build(town = squareTown()) {
    return buildRoutes(await sketch.extract(), town);
  }

  /** Gives drive('x,y x,y …'), which routes through those spots. */
  async function open(town = squareTown()) {
    const { route } = openRoutes(await build(town), town);
    return (trip) => route(spots(trip).map((spot) => at(...spot)));
  }

  return { ...sketch, road, node, restrict, build, open };
}

/** A route's path as 'x,y x,y …', to the nearest 10 m. */
export function pathOf(route) {
  return polyline
    .decode(route.path)
    .map(([lat, lon]) => String(spotOf({ lat, lon }).map((metres) => Math.round(metres / 10) * 10)))
    .filter((spot, index, all) => spot !== all[index - 1])
    .join(' ');
}

export function assertAbout(actual, expected, tolerance = 2) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not about ${expected}`);
}
