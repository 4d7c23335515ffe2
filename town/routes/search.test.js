import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertAbout, pathOf, sketchRoads, spots } from '../testing/roads.js';
import { createSearch, SHORT_CUT_COST } from './search.js';

const SETTINGS = { seed: 20, numRuns: 60 };
const SIDE = 5;
const BLOCK_M = 100;

const CORNERS = Array.from({ length: SIDE * SIDE }, (_, i) => [i % SIDE, Math.floor(i / SIDE)]);
const nameOf = ([x, y]) => `${x * BLOCK_M},${y * BLOCK_M}`;
const BLOCK_SIDES = CORNERS.flatMap(([x, y]) =>
  [
    [x + 1, y],
    [x, y + 1],
  ]
    .filter((end) => Math.max(...end) < SIDE)
    .map((end) => [nameOf([x, y]), nameOf(end)]),
);

const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });
const roadTags = fc.record({
  highway: fc.constantFrom('residential', 'primary', 'tertiary', 'service', 'footway'),
  oneway: fc.constantFrom('no', 'no', 'no', 'yes', '-1'),
});
const walk = fc.record({
  start: fc.constantFrom(...CORNERS.map(nameOf)),
  choices: fc.array(fc.nat(11), { minLength: 2, maxLength: 4 }),
});
const plans = fc.record({
  roads: exactly(BLOCK_SIDES.length, roadTags),
  bans: exactly(25, walk),
  gates: exactly(2, fc.constantFrom(...CORNERS.map(nameOf))),
});
const corner = fc.constantFrom(...CORNERS.map(nameOf));
const anySpot = exactly(2, fc.nat((SIDE - 1) * BLOCK_M)).map(String);

/** Draws a grid with random roads and banned walks; gives it with all that a path must not hold. */
function draw({ roads, bans, gates }) {
  const town = sketchRoads();
  const sides = BLOCK_SIDES.map((ends, i) => ({ ends, way: town.road(ends.join(' '), roads[i]) }));
  town.road('0,0 -100,0');
  for (const spot of gates) town.node(spot, { barrier: 'gate' });

  const forbidden = BLOCK_SIDES.flatMap(([a, b], i) => {
    const isClosed = (against) => roads[i].highway === 'footway' || roads[i].oneway === against;
    return [isClosed('-1') && `${a} ${b}`, isClosed('yes') && `${b} ${a}`].filter(Boolean);
  });
  for (const { start, choices } of bans) {
    const passed = [start];
    const ways = [];
    for (const choice of choices) {
      const isOnward = ({ ends }) =>
        ends.includes(passed.at(-1)) && ends.some((end) => !passed.includes(end));
      const onward = sides.filter(isOnward);
      const side = onward[choice % onward.length];
      if (!side) break;
      passed.push(side.ends.find((end) => !passed.includes(end)));
      ways.push(side.way);
    }
    const via = ways.length === 2 ? town.node(passed[1]) : ways.slice(1, -1);
    town.restrict('no_straight_on', ways[0], via, ways.at(-1));
    forbidden.push(passed.join(' '));
  }
  return { town, forbidden };
}

function dijkstra(graph, starts, ends) {
  const { arcCost, stateArc, statePocket, firstMove, moveTo, moveCost } = graph;
  const along = ({ state, share }) => Math.round(arcCost[stateArc[state]] * share);
  const costs = Array.from(stateArc, () => Infinity);
  function leave(state, cost) {
    for (let move = firstMove[state]; move < firstMove[state + 1]; move++) {
      const free = [0, statePocket[ends[0].state], statePocket[state]];
      const penalty = free.includes(statePocket[moveTo[move]]) ? 0 : SHORT_CUT_COST;
      costs[moveTo[move]] = Math.min(costs[moveTo[move]], cost + moveCost[move] + penalty);
    }
  }
  for (const start of starts) leave(start.state, -along(start));
  for (const open = new Set(costs.keys()); open.size > 0;) {
    const state = [...open].reduce((a, b) => (costs[b] < costs[a] ? b : a));
    open.delete(state);
    leave(state, costs[state]);
  }
  return Math.min(
    ...ends.flatMap((end) => [
      costs[end.state] + along(end),
      ...starts
        .filter((start) => start.state === end.state && start.share <= end.share)
        .map((start) => along(end) - along(start)),
    ]),
  );
}

test("the search's cost equals plain Dijkstra's", async () => {
  const stands = fc.array(fc.tuple(fc.nat(), fc.nat(10)), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(
    plans,
    exactly(15, fc.tuple(stands, stands)),
    async (plan, trips) => {
      const { graph } = await draw(plan).town.build();
      const cheapest = createSearch(graph);
      const toStand = ([n, tenths]) => ({ state: n % graph.stateArc.length, share: tenths / 10 });
      const pocketOf = ({ state }) => graph.statePocket[state];
      for (const trip of trips) {
        const [starts, anyEnds] = trip.map((side) => side.map(toStand));
        const ends = anyEnds.filter((end) => pocketOf(end) === pocketOf(anyEnds[0]));
        assert.equal(cheapest(starts, ends).cost, dijkstra(graph, starts, ends));
      }
    },
  );
  await fc.assert(property, SETTINGS);
});

test('no route breaks a one-way or a ban, however the bans overlap', async () => {
  const trips = exactly(30, fc.tuple(corner, corner));
  const property = fc.asyncProperty(plans, trips, async (plan, pairs) => {
    const { town, forbidden } = draw(plan);
    const drive = await town.open();
    for (const pair of pairs) {
      const path = ` ${pathOf(drive(pair.join(' ')))} `;
      assert.deepEqual(
        forbidden.filter((run) => path.includes(` ${run} `)),
        [],
      );
    }
  });
  await fc.assert(property, SETTINGS);
});

test('a trip is its legs, is as long as its path, and comes out the same again', async () => {
  const property = fc.asyncProperty(plans, exactly(4, anySpot), async (plan, stops) => {
    const { town } = draw(plan);
    const [drive, driveAgain] = [await town.open(), await town.open()];
    const legs = stops.slice(1).flatMap((stop, i) => drive(`${stops[i]} ${stop}`).legs);
    const route = drive(stops.join(' '));
    assert.deepEqual(route.legs, legs);
    assert.deepEqual(driveAgain(stops.join(' ')), route);

    const path = spots(pathOf(route));
    const steps = path.slice(1).map(([x, y], i) => Math.hypot(x - path[i][0], y - path[i][1]));
    const drawnM = steps.reduce((sum, step) => sum + step, 0);
    assertAbout(route.distanceM, drawnM, 10 * stops.length);
  });
  await fc.assert(property, SETTINGS);
});
