import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '../../town/geo.js';
import { openGeneratedTown } from '../testing/generatedTown.js';
import { advanceRide, learnOrder, newRide } from './ride.js';

const SPEED = 6;
const TICK_S = 0.5;
const KERB_M = 70;

const town = await openGeneratedTown();
const [market, hospital, station, university] = [
  'Центральный рынок',
  'Городская больница',
  'Железнодорожный вокзал',
  'Университет',
].map((name) => town.search(name)[0]);

/** A ride whose server accepts every event. `turns` is all that the driver has reported. */
function startRide(fields) {
  const texts = [];
  const turns = [];
  const world = { town, speed: SPEED, sendText: (text) => texts.push(text) };
  let ride = newRide({
    id: '0a1b2c3d',
    version: 1,
    status: 'searching',
    tariff: 'comfort',
    fare: 200,
    estimate: 200,
    pickup: market,
    stops: [],
    stopsPassed: 0,
    destination: hospital,
    wishes: {},
    ...fields,
  });
  const change = (changes) =>
    learnOrder(ride, { ...ride.order, ...changes, version: ride.order.version + 1 });

  function tick() {
    // Through JSON each time, as after a restart.
    ride = JSON.parse(JSON.stringify(ride));
    turns.push(advanceRide(ride, TICK_S * SPEED, world));
    const { type, data, onAccepted } = turns.at(-1).event ?? {};
    if (type) change(type === 'driver.assigned' ? { ...data, status: 'assigned' } : data);
    onAccepted?.();
    return turns.at(-1);
  }

  function runUntil(status) {
    while (ride.order.status !== status && turns.length < 2000) tick();
    assert.equal(ride.order.status, status);
    return turns.findLast(({ position }) => position)?.position;
  }

  const learn = (order) => learnOrder(ride, order);
  return { texts, turns, tick, change, learn, runUntil, order: () => ride.order };
}

test('a car comes and finishes the trip in a minute or two, without a jump', () => {
  const { turns, runUntil } = startRide();
  assert.ok(distanceM(runUntil('arrived'), market) < KERB_M);
  assert.ok(distanceM(runUntil('completed'), hospital) < KERB_M);
  assert.ok(turns.length * TICK_S > 60 && turns.length * TICK_S < 120);
  const track = turns.flatMap(({ position }) => position ?? []);
  for (const [n, position] of track.slice(1).entries()) {
    assert.ok(distanceM(track[n], position) < 20 * SPEED * TICK_S);
    assert.ok(Number.isInteger(position.heading) && position.heading < 360);
  }
});

test('every ETA comes true within two seconds, through the stops too', () => {
  const { turns, runUntil } = startRide({ stops: [station, university] });
  for (const goal of ['arrived', 'completed']) {
    const start = turns.length;
    runUntil(goal);
    for (const [n, { position, event }] of [...turns.entries()].slice(start)) {
      const etaS = position?.etaS ?? event?.data?.etaS;
      if (etaS != null) assert.ok(Math.abs(etaS - (turns.length - 1 - n) * TICK_S) <= 2);
    }
  }
});

test('the car turns to an added stop, reports it there, and goes on to a new destination', () => {
  const { turns, tick, change, runUntil } = startRide();
  runUntil('in_trip');
  for (let n = 0; n < 20; n++) tick();
  change({ stops: [station], destination: university });
  assert.ok(distanceM(runUntil('completed'), university) < KERB_M);
  const passes = turns.filter(({ event }) => event?.type === 'stop.passed');
  assert.equal(passes.length, 1);
  assert.ok(distanceM(passes[0].position, station) < KERB_M);
});

test('an older version that arrives late changes nothing', () => {
  const { learn, order, runUntil } = startRide();
  const first = order();
  runUntil('in_trip');
  learn(first);
  assert.equal(order().status, 'in_trip');
});

test('a raised offer ends a search that had no hope, and is accepted at its new version', () => {
  const { tick, change, order, runUntil, turns } = startRide({ tariff: 'auction', fare: 140 });
  for (let n = 0; n < 200; n++) tick();
  assert.equal(order().status, 'searching');
  change({ fare: 240 });
  runUntil('assigned');
  assert.equal(turns.at(-1).event.data.version, 2);
});

test('the other person gets one text, on arrival', () => {
  const { texts, runUntil, order } = startRide({ wishes: { forOther: true, otherPhone: '+7900' } });
  runUntil('arriving');
  assert.deepEqual(texts, []);
  runUntil('completed');
  assert.deepEqual(
    texts.map(({ phone, text }) => [phone, text.includes(order().driver.plate)]),
    [['+7900', true]],
  );
});

test('a cancel is free until the car has arrived, and is then charged once', () => {
  for (const [status, fee] of Object.entries({ arriving: undefined, arrived: 100 })) {
    const { tick, change, runUntil } = startRide();
    runUntil(status);
    change({ status: 'cancelled' });
    assert.equal(tick().event?.data.cancelFee, fee);
    assert.equal(tick().isOver, true);
  }
});
