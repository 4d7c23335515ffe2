import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { pathOf, sketchRoads } from '../testing/roads.js';

const ENDS = { left: '-100,0', straight: '0,100', right: '100,0' };

// A crossroads inside a ring road, entered from the south.
function sketchCrossroads() {
  const town = sketchRoads();
  town.road('0,-300 300,0 0,300 -300,0 0,-300');
  return { town, middle: town.node('0,0') };
}

async function openTurns(town) {
  const drive = await town.open();
  return Object.keys(ENDS).filter((turn) => drive(`0,-100 ${ENDS[turn]}`).distanceM < 210);
}

describe('via a node', () => {
  const ALL = ['left', 'straight', 'right'];
  const NOT_LEFT = ['straight', 'right'];
  const NO_LEFT = { restriction: 'no_left_turn' };

  function sketchArms() {
    const { town, middle } = sketchCrossroads();
    const [south, west, north] = ['0,-300', '-300,0', '0,300', '300,0'].map((end) =>
      town.road(`${end} 0,0`),
    );
    return { town, middle, south, west, north };
  }

  for (const [tags, expected] of [
    [NO_LEFT, NOT_LEFT],
    [{ restriction: 'only_left_turn' }, ['left']],
    [{ 'restriction:motorcar': 'no_left_turn' }, NOT_LEFT],
    [{ ...NO_LEFT, except: 'psv;bicycle' }, NOT_LEFT],
    [{ ...NO_LEFT, except: 'bus; taxi' }, ALL],
    [{ ...NO_LEFT, type: 'restriction:hgv' }, ALL],
    [{ 'restriction:hgv': 'no_left_turn' }, ALL],
    [{ restriction: 'no_left_turn_on_red' }, ALL],
    [{}, ALL],
  ]) {
    test(JSON.stringify(tags), async () => {
      const { town, middle, south, west } = sketchArms();
      town.restrict(tags, south, middle, west);
      assert.deepEqual(await openTurns(town), expected);
    });
  }

  test('two demands on one approach allow both turns', async () => {
    const { town, middle, south, west, north } = sketchArms();
    town.restrict('only_left_turn', south, middle, west);
    town.restrict('only_straight_on', south, middle, north);
    assert.deepEqual(await openTurns(town), ['left', 'straight']);
  });

  test('no_entry binds every approach that it lists', async () => {
    const { town, middle, south, west, north } = sketchArms();
    town.restrict('no_entry', [north, south], middle, west);
    assert.deepEqual(await openTurns(town), NOT_LEFT);
  });

  test('a relation with a missing member is ignored', async () => {
    const { town, middle, south, west } = sketchArms();
    town.restrict('only_left_turn', south, middle, { type: 'way', ref: 999 });
    town.restrict('no_left_turn', south, [], west);
    assert.deepEqual(await openTurns(town), ALL);
  });

  test('on ways that run through the junction, only the named turn is banned', async () => {
    const { town, middle } = sketchCrossroads();
    const [avenue, street] = [town.road('0,-300 0,0 0,300'), town.road('-300,0 0,0 300,0')];
    town.restrict('no_left_turn', avenue, middle, street);
    assert.deepEqual(await openTurns(town), NOT_LEFT);
  });

  test('a banned U-turn moves to the next junction', async () => {
    const town = sketchRoads();
    const approach = town.road('0,0 100,0');
    const street = town.road('100,0 200,0');
    town.road('200,0 300,0 900,0');
    town.road('200,0 200,900');
    town.road('300,0 300,900');
    town.road('-900,0 0,0', { oneway: 'yes' });
    town.road('900,0 900,-900 -900,-900 -900,0');
    town.restrict('no_left_turn', approach, town.node('100,0'), town.road('100,0 100,900'));
    town.restrict('no_u_turn', approach, town.node('100,0'), approach);
    town.restrict('no_u_turn', street, town.node('200,0'), street);
    const drive = await town.open();
    assert.equal(pathOf(drive('-50,0 100,50')), '-50,0 0,0 100,0 200,0 300,0 200,0 100,0 100,50');
  });
});

describe('via ways', () => {
  // A dual carriageway, with a gap in its median where a side street crosses.
  function sketchMedian() {
    const town = sketchRoads();
    const oneway = { oneway: 'yes' };
    const from = town.road('0,0 200,0', oneway);
    town.road('200,0 600,0 600,40 200,40', oneway);
    const to = town.road('200,40 0,40', oneway);
    town.road('0,40 0,0', oneway);
    town.road('200,-900 200,0');
    const north = town.road('200,40 200,900');
    const gap = [town.road('200,0 200,20'), town.road('200,40 200,20')];
    return { town, from, gap, to, north };
  }

  test('bans the whole manoeuvre and none of its parts', async () => {
    const { town, from, gap, to } = sketchMedian();
    town.restrict('no_u_turn', from, gap.toReversed(), to);
    const drive = await town.open();
    assert.match(pathOf(drive('100,0 100,40')), /600,0 600,40/);
    assert.equal(pathOf(drive('100,0 200,100')), '100,0 200,0 200,20 200,40 200,100');
    assert.equal(pathOf(drive('200,-100 100,40')), '200,-100 200,0 200,20 200,40 100,40');
    assert.equal(pathOf(drive('100,0 200,30')), '100,0 200,0 200,20 200,30');
    assert.equal(pathOf(drive('200,10 100,40')), '200,10 200,20 200,40 100,40');
  });

  test('a demand holds a car to the whole manoeuvre', async () => {
    const { town, from, gap, north } = sketchMedian();
    town.restrict('only_left_turn', from, gap, north);
    const drive = await town.open();
    for (const end of ['100,40', '400,0']) {
      assert.match(pathOf(drive(`100,0 ${end}`)), /^100,0 200,0 200,20 200,40 200,900/);
    }
    assert.equal(pathOf(drive('200,-100 400,0')), '200,-100 200,0 400,0');
  });
});
