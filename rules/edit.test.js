import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editOrder } from './edit.js';
import { estimateFare } from './fare.js';
import { offerBounds, priceWithGap } from './offer.js';
import { at, contains, OFF_ROAD, OUT_OF_TOWN, RATES, route } from './testing/world.js';
import { tripPoints } from './trip.js';
import { NO_WISHES } from './wishes.js';

const WORLD = { nowMs: 0, tariffs: RATES, contains, route };
const BOTH = { childSeat: true, cardReader: true };

/** On Auction its estimate is 200, and 50 more for each kilometre. */
function anOrder({ offerGap = 0, wishes, ...fields } = {}) {
  const order = {
    status: 'searching',
    tariff: 'auction',
    pickup: at(0),
    stops: [],
    stopsPassed: 0,
    waypoints: [],
    destination: at(4),
    paymentMethod: 'cash',
    equipment: BOTH,
    updatedAt: 0,
    wishes: { ...NO_WISHES, ...wishes },
    ...fields,
  };
  const [rates, found] = [RATES[order.tariff], route(tripPoints(order))];
  return {
    ...order,
    ...found,
    rates,
    ...priceWithGap(order.tariff, estimateFare(rates, found, order.wishes), offerGap),
  };
}

const edited = (order, change, world) => editOrder(order, change, { ...WORLD, ...world }).order;
const outcome = (order, change, world) =>
  editOrder(order, change, { ...WORLD, ...world }).refusal?.code ?? 'ok';

const COLUMNS = { searching: 0, no_cars: 1, assigned: 2, arriving: 2, arrived: 2, in_trip: 3 };
const ALWAYS = ['ok', 'ok', 'ok', 'ok'];
const UNTIL_ASSIGNED = (code) => ['ok', 'ok', code, code];
const UNTIL_TRIP = (code) => ['ok', 'ok', 'ok', code];
const TABLE = [
  ['add a stop', {}, { stops: [at(1, 1)] }, ALWAYS],
  ['change the destination', {}, { destination: at(6) }, ALWAYS],
  ['comment', {}, { wishes: { comment: 'у ворот' } }, ALWAYS],
  ['order for someone else', {}, { wishes: { forOther: true, otherPhone: '89161234567' } }, ALWAYS],
  ['add a seat that the car has', {}, { wishes: { childSeat: true } }, ALWAYS],
  ['add a reader that the car has', {}, { wishes: { cardReader: true } }, ALWAYS],
  [
    'add a seat that the car lacks',
    { equipment: {} },
    { wishes: { childSeat: true } },
    UNTIL_ASSIGNED('car_lacks_wish'),
  ],
  [
    'add a reader that the car lacks',
    { equipment: {} },
    { wishes: { cardReader: true } },
    UNTIL_ASSIGNED('car_lacks_wish'),
  ],
  [
    'add a reader to a card order',
    { paymentMethod: 'card' },
    { wishes: { cardReader: true } },
    ALWAYS.map(() => 'wish_locked'),
  ],
  [
    'remove the seat',
    { wishes: BOTH },
    { wishes: { childSeat: false } },
    UNTIL_TRIP('wish_locked'),
  ],
  ['remove the reader', { wishes: BOTH }, { wishes: { cardReader: false } }, ALWAYS],
  ['raise the fare', {}, { offeredPrice: 250 }, UNTIL_TRIP('fare_locked')],
  ['lower the fare', {}, { offeredPrice: 140 }, UNTIL_ASSIGNED('fare_locked')],
  [
    'go below the floor',
    {},
    { offeredPrice: 130 },
    ['offer_too_low', 'offer_too_low', 'fare_locked', 'fare_locked'],
  ],
  [
    'change the tariff',
    {},
    { tariff: 'comfort' },
    ['tariff_locked', 'ok', 'tariff_locked', 'tariff_locked'],
  ],
];

for (const [name, fields, change, expected] of TABLE) {
  test(`${name}, in every status`, () => {
    for (const [status, column] of Object.entries(COLUMNS)) {
      assert.equal(outcome(anOrder({ ...fields, status }), change), expected[column], status);
    }
    for (const status of ['completed', 'cancelled']) {
      assert.equal(outcome(anOrder({ ...fields, status }), change), 'order_closed');
    }
  });
}

test('an offer keeps its distance from the estimate, and only the result is clamped', () => {
  assert.equal(
    edited(anOrder({ offerGap: -50, status: 'in_trip' }), { destination: at(6) }).fare,
    250,
  );
  const shortened = edited(anOrder({ offerGap: 400 }), { destination: at(2) });
  assert.deepEqual([shortened.estimate, shortened.fare], [100, 300]);
  assert.equal(edited(shortened, { destination: at(4) }).fare, 600);
});

test('a new tariff drops the offer, and on Comfort the estimate is no offer', () => {
  const moved = edited(anOrder({ offerGap: 100, status: 'no_cars' }), { tariff: 'comfort' });
  assert.deepEqual([moved.offeredPrice, moved.fare], [null, 220]);
  assert.equal(
    edited(anOrder({ tariff: 'comfort', offerGap: 50 }), { offeredPrice: 220 }).offeredPrice,
    null,
  );
});

test('a trip is priced whole, through where the car was at each edit', () => {
  const trip = anOrder({ tariff: 'comfort', status: 'in_trip' });
  const turned = edited(trip, { destination: at(0, 1) }, { car: at(3) });
  assert.deepEqual([turned.distanceM, turned.durationS, turned.fare], [7000, 840, 310]);
  assert.equal(edited(turned, { destination: at(1) }, { car: at(2) }).distanceM, 5000);
  assert.equal(edited(turned, { wishes: { comment: 'тише' } }, { car: at(9) }).fare, 310);
  for (const car of [null, OFF_ROAD])
    assert.equal(edited(trip, { destination: at(0, 1) }, { car }).distanceM, 1000);
});

test('passed stops are locked, come before the car and count toward the three', () => {
  const trip = anOrder({ status: 'in_trip', stops: [at(1), at(2)], stopsPassed: 1 });
  assert.equal(outcome(trip, { stops: [at(2), at(1)] }), 'stop_passed');
  assert.equal(outcome(trip, { stops: [] }), 'stop_passed');
  assert.equal(outcome(trip, { stops: [at(1), at(2), at(3), at(5)] }), 'invalid');
  assert.equal(edited(trip, { stops: [at(1)] }, { car: at(0, 1) }).distanceM, 8000);
  assert.deepEqual(edited(trip, { destination: at(6) }).stops, trip.stops);
});

test('a stop may leave the town, but not the roads', () => {
  assert.equal(edited(anOrder(), { stops: [OUT_OF_TOWN] }).intercity, true);
  assert.equal(outcome(anOrder(), { stops: [OFF_ROAD] }), 'no_route');
  assert.equal(outcome(anOrder(), { destination: OUT_OF_TOWN }), 'outside_area');
});

test('an empty edit changes nothing, except that it retries no_cars for 30 minutes', () => {
  assert.deepEqual(editOrder(anOrder(), { destination: at(4), offeredPrice: 200 }, WORLD).what, []);
  const noCars = anOrder({ status: 'no_cars' });
  assert.deepEqual(editOrder(noCars, {}, { ...WORLD, nowMs: 1_799_999 }).what, ['retry']);
  assert.equal(outcome(noCars, {}, { nowMs: 1_800_000 }), 'order_closed');
});

test('any change of places keeps the fare in bounds, and undoing it restores the fare', () => {
  const place = fc.tuple(fc.nat(20), fc.nat(9)).map((km) => at(...km));
  const start = fc.record({
    tariff: fc.constantFrom(...Object.keys(RATES)),
    status: fc.constantFrom(...Object.keys(COLUMNS)),
    offerGap: fc.integer({ min: -6, max: 40 }).map((steps) => steps * 10),
  });
  const property = fc.property(
    start,
    fc.array(place, { maxLength: 3 }),
    place,
    (fields, stops, destination) => {
      const order = anOrder(fields);
      const changed = edited(order, { stops, destination });
      const { min, max } = offerBounds(order.tariff, changed.estimate);
      assert.ok(changed.fare >= min && changed.fare <= max && changed.fare % 10 === 0);
      assert.equal(edited(changed, { stops: [], destination: order.destination }).fare, order.fare);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
