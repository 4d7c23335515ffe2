import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAbout, pathOf, sketchRoads } from '../testing/roads.js';
import { squareTown } from '../testing/sketch.js';

async function openStreet(draw = () => {}, area) {
  const town = sketchRoads();
  town.road('0,0 500,0 1000,0');
  draw(town);
  return town.open(area);
}

describe('snapping', () => {
  test('goes to the nearest spot of a segment, not to a node', async () => {
    const route = (await openStreet())('120,30 380,-40');
    assert.equal(pathOf(route), '120,0 380,0');
    assertAbout(route.distanceM, 260);
  });

  test('prefers the nearer road to the one whose box holds the point', async () => {
    const drive = await openStreet((town) => town.road('0,0 -1000,1000 1000,10'));
    assert.equal(pathOf(drive('300,20 100,0')), '300,0 100,0');
  });

  test('measures east and north alike', async () => {
    const drive = await openStreet((town) => town.road('500,0 500,500'));
    assert.equal(pathOf(drive('470,40 500,100')), '500,40 500,100');
  });

  for (const [what, draw] of Object.entries({
    'a road that joins nothing': (town) => town.road('400,100 600,100'),
    'a footway': (town) => town.road('500,0 500,100', { highway: 'footway' }),
    'a private road': (town) => town.road('500,0 500,100', { access: 'private' }),
    'a one-way with no way out': (town) => town.road('500,0 500,100', { oneway: 'yes' }),
    'a one-way with no way in': (town) => town.road('500,100 500,0', { oneway: 'yes' }),
  })) {
    test(`passes over ${what}`, async () =>
      assert.equal(pathOf((await openStreet(draw))('100,0 500,100')), '100,0 500,0'));
  }

  test('stops at a barrier that closes off the rest', async () => {
    const drive = await openStreet((town) => {
      town.road('500,0 500,100 500,200');
      town.node('500,100', { barrier: 'block' });
    });
    assert.equal(pathOf(drive('100,0 500,200')), '100,0 500,0 500,100');
  });

  test('a place on a junction is reached without the banned turn into its arm', async () => {
    const town = sketchRoads();
    const [side, west] = [town.road('0,0 0,500'), town.road('-500,0 0,0')];
    town.road('0,0 500,0');
    town.restrict('no_left_turn', west, town.node('0,0'), side);
    assertAbout((await town.open())('-100,0 0,0').distanceM, 100);
  });

  test('keeps what is left of a way that the extract cuts', async () => {
    const drive = await openStreet((town) => {
      town.road('1000,0 1200,0 1400,0 1600,0 1800,0');
      town.cutOff([1400, 0]);
    });
    assert.equal(pathOf(drive('900,0 1700,0')), '900,0 1000,0 1200,0');
  });
});

describe('far from roads', () => {
  test('the middle of a large park in town is served from its edge', async () => {
    assertAbout((await openStreet())('0,0 700,1800').distanceM, 700);
  });

  test('a point beyond reach has no route, at any place in the trip', async () => {
    const drive = await openStreet();
    for (const trip of ['0,0 700,2100', '700,2100 0,0', '0,0 700,2100 500,0', '0,0 0,900000']) {
      assert.equal(drive(trip), null, trip);
    }
    assert.equal(drive('0,0 NaN,0'), null);
  });

  test('outside the town the reach is shorter', async () => {
    const drive = await openStreet(undefined, squareTown(300));
    assertAbout(drive('0,0 700,900').distanceM, 700);
    assert.equal(drive('0,0 700,1100'), null);
  });
});

describe('stops', () => {
  test('are visited in order, out of town too, and the legs add up', async () => {
    const drive = await openStreet(undefined, squareTown(300));
    const route = drive('100,0 900,0 200,0');
    assert.equal(pathOf(route), '100,0 500,0 900,0 500,0 200,0');
    assert.deepEqual(route.legs, [
      { distanceM: 800, durationS: 115 },
      { distanceM: 700, durationS: 101 },
    ]);
    assert.deepEqual([route.distanceM, route.durationS], [1500, 216]);
  });

  test('a trip to the same spot has no length', async () => {
    const route = (await openStreet())('300,10 300,10');
    assert.deepEqual(route.legs, [{ distanceM: 0, durationS: 0 }]);
    assert.equal(pathOf(route), '300,0');
  });

  test('one point is not a trip', async () => assert.equal((await openStreet())('0,0'), null));
});
