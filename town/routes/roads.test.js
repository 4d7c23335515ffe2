import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAbout, pathOf, sketchRoads } from '../testing/roads.js';
import { squareTown } from '../testing/sketch.js';

// A street whose middle has the given tags, and a way round that middle.
async function openBypass(tags, nodeTags = {}) {
  const town = sketchRoads();
  town.road('0,0 100,0');
  town.road('100,0 200,0 300,0', tags);
  town.road('300,0 400,0');
  town.road('100,0 100,1000 300,1000 300,0');
  town.node('200,0', nodeTags);
  const drive = await town.open();
  const isDirect = (trip) => drive(trip).distanceM < 400;
  return { east: isDirect('50,0 350,0'), west: isDirect('350,0 50,0') };
}

const BOTH = { east: true, west: true };
const EAST = { east: true, west: false };
const WEST = { east: false, west: true };
const NEITHER = { east: false, west: false };

describe("a way's tags", () => {
  for (const [tags, expected] of [
    [{}, BOTH],
    [{ oneway: 'yes' }, EAST],
    [{ oneway: '1' }, EAST],
    [{ oneway: '-1' }, WEST],
    [{ oneway: 'no' }, BOTH],
    [{ oneway: 'reversible' }, NEITHER],
    [{ oneway: 'yes', 'oneway:taxi': 'no' }, BOTH],
    [{ oneway: 'yes', 'oneway:psv': 'no' }, EAST],
    [{ highway: 'motorway' }, EAST],
    [{ highway: 'primary_link' }, BOTH],
    [{ 'motor_vehicle:forward': 'no' }, WEST],
    [{ access: 'no' }, NEITHER],
    [{ access: 'private' }, NEITHER],
    [{ access: 'no', motorcar: 'yes' }, BOTH],
    [{ access: 'no', psv: 'yes' }, NEITHER],
    [{ motor_vehicle: 'no', taxi: 'designated' }, BOTH],
    [{ access: 'yes', vehicle: 'agricultural;forestry' }, NEITHER],
    [{ access: 'unknown' }, BOTH],
    [{ access: 'destination' }, NEITHER],
    [{ highway: 'service' }, NEITHER],
    [{ highway: 'living_street' }, NEITHER],
    [{ living_street: 'yes' }, NEITHER],
    [{ highway: 'track' }, NEITHER],
    [{ highway: 'footway' }, NEITHER],
    [{ highway: 'construction' }, NEITHER],
    [{ highway: 'constructor' }, NEITHER],
    [{ smoothness: 'impassable' }, NEITHER],
    [{ ice_road: 'yes' }, NEITHER],
    [{ maxspeed: '0' }, BOTH],
  ]) {
    test(JSON.stringify(tags), async () => assert.deepEqual(await openBypass(tags), expected));
  }
});

describe("a node's tags", () => {
  for (const [tags, expected] of [
    [{ barrier: 'bollard' }, NEITHER],
    [{ barrier: 'block' }, NEITHER],
    [{ barrier: 'gate', access: 'private' }, NEITHER],
    [{ barrier: 'gate', locked: 'yes' }, NEITHER],
    [{ barrier: 'lift_gate' }, BOTH],
    [{ barrier: 'bollard', motorcar: 'yes' }, BOTH],
    [{ barrier: 'kerb' }, BOTH],
    [{ highway: 'crossing', motor_vehicle: 'no' }, BOTH],
  ]) {
    test(JSON.stringify(tags), async () => assert.deepEqual(await openBypass({}, tags), expected));
  }
});

test('a roundabout is driven one way round', async () => {
  const town = sketchRoads();
  town.road('0,-50 50,0 0,50 -50,0 0,-50', { junction: 'roundabout' });
  town.road('0,-300 0,-50');
  town.road('-50,0 -300,0');
  const drive = await town.open();
  assert.equal(pathOf(drive('0,-200 -200,0')), '0,-200 0,-50 50,0 0,50 -50,0 -200,0');
  assert.equal(pathOf(drive('-200,0 0,-200')), '-200,0 -50,0 0,-50 0,-200');
});

test('a place just behind on a one-way takes a loop round the block', async () => {
  const town = sketchRoads();
  town.road('0,0 400,0 400,100 0,100 0,0', { oneway: 'yes' });
  const drive = await town.open();
  assertAbout(drive('100,0 300,0').distanceM, 200);
  assertAbout(drive('300,0 100,0').distanceM, 800);
});

test('a bridge does not join the road beneath it', async () => {
  const town = sketchRoads();
  town.road('-200,0 200,0 200,200 0,200 0,-200');
  const drive = await town.open();
  assertAbout(drive('-100,0 0,-100').distanceM, 1000);
});

describe('yards', () => {
  function sketchYard() {
    const town = sketchRoads();
    town.road('0,0 100,0 2000,0 2000,100 100,100 0,100');
    town.road('100,0 100,100', { highway: 'service' });
    return town;
  }

  test('are not a short cut, even past a long detour', async () => {
    const drive = await sketchYard().open();
    assertAbout(drive('50,0 50,100').distanceM, 4000);
  });

  test('are driven to reach a place in them, from either end', async () => {
    const drive = await sketchYard().open();
    assert.equal(pathOf(drive('50,0 100,70')), '50,0 100,0 100,70');
    assert.equal(pathOf(drive('50,100 100,30')), '50,100 100,100 100,30');
    assert.equal(pathOf(drive('100,30 50,100')), '100,30 100,100 50,100');
  });

  test('are not a short cut to another yard across the street', async () => {
    const town = sketchYard();
    town.road('100,100 100,200', { highway: 'service' });
    assertAbout((await town.open())('50,0 100,150').distanceM, 4000);
  });

  test('do not include a gap in a median', async () => {
    const town = sketchRoads();
    town.road('0,0 100,0 2000,0 2000,20 100,20 0,20 0,0', { oneway: 'yes' });
    town.road('100,0 100,20', { highway: 'service' });
    assertAbout((await town.open())('50,0 50,20').distanceM, 120);
  });

  test('are crossed to a street that has no other way in', async () => {
    const town = sketchYard();
    town.road('0,0 -100,0', { highway: 'service' });
    town.road('-100,0 -300,0');
    assertAbout((await town.open())('50,0 -200,0').distanceM, 250);
  });
});

describe('duration', () => {
  async function secondsOn(tags, { nodeTags = {}, half = 5000 } = {}) {
    const town = sketchRoads();
    town.road('0,0 1000,0');
    town.road('1000,0 1500,0 2000,0', tags);
    town.node('1500,0', nodeTags);
    return (await town.open(squareTown(half)))('1000,0 2000,0').durationS;
  }

  for (const [tags, kmh] of [
    [{ highway: 'residential' }, 25],
    [{ highway: 'primary' }, 54],
    [{ highway: 'primary', maxspeed: '40' }, 36],
    [{ highway: 'primary', maxspeed: '25 mph' }, 36],
    [{ highway: 'primary', maxspeed: 'RU:rural' }, 70],
    [{ highway: 'primary', maxspeed: 'signals' }, 54],
    [{ highway: 'primary', surface: 'gravel' }, 30],
  ]) {
    test(`${JSON.stringify(tags)} is driven at ${kmh} km/h`, async () =>
      assertAbout(await secondsOn(tags), 3600 / kmh, 1));
  }

  test('outside the town a highway is faster, unless it is signed as a settlement', async () => {
    const outside = { half: 500 };
    assertAbout(await secondsOn({ highway: 'primary' }, outside), 3600 / 70, 1);
    assertAbout(await secondsOn({ highway: 'primary', maxspeed: 'RU:urban' }, outside), 67, 1);
  });

  test('signals add a wait for those who face them', async () => {
    const signals = { highway: 'traffic_signals' };
    const facingAway = { ...signals, 'traffic_signals:direction': 'backward' };
    assert.equal(await secondsOn({}, { nodeTags: signals }), 144 + 8);
    assert.equal(await secondsOn({}, { nodeTags: facingAway }), 144);
  });

  test('a left turn takes longer than a right, and a right than straight on', async () => {
    const town = sketchRoads();
    town.road('-200,0 0,0 200,0');
    town.road('0,-200 0,0 0,200');
    const drive = await town.open();
    const seconds = ['0,100', '100,0', '-100,0'].map((end) => drive(`0,-100 ${end}`).durationS);
    assert.deepEqual(seconds, [29, 32, 35]);
  });

  test('a main road is worth a slightly longer way', async () => {
    const town = sketchRoads();
    town.road('0,0 1000,0');
    town.road('0,0 0,200 1000,200 1000,0', { highway: 'primary' });
    assertAbout((await town.open())('0,0 1000,0').distanceM, 1400);
  });
});
