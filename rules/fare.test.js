import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateFare, fareBreakdown } from './fare.js';
import { checkOffer, offerBounds } from './offer.js';
import { bonusShares } from './payment.js';

const SEEDED = { seed: 2027, numRuns: 500 };
const flat = (baseFare) => ({ baseFare, perKm: 0, perMin: 0, minFare: 100 });
const NOWHERE = { distanceM: 0, durationS: 0 };
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const tariffs = fc.record({
  baseFare: fc.nat(500),
  perKm: fc.nat(90),
  perMin: fc.nat(40),
  minFare: fc.integer({ min: 10, max: 900 }),
});
const routes = fc.record({ distanceM: fc.nat(200_000), durationS: fc.nat(20_000) });

test('an estimate is rounded half up to 10, and surcharges come after the minimum', () => {
  assert.equal(estimateFare(flat(245), NOWHERE), 250);
  assert.equal(estimateFare(flat(244), NOWHERE), 240);
  assert.equal(estimateFare(flat(80), NOWHERE, { childSeat: true }), 150);
  assert.equal(estimateFare(flat(80), NOWHERE, { cardReader: true }), 100);
});

test('an estimate is the nearest 10 to the formula', () => {
  const property = fc.property(tariffs, routes, (tariff, route) => {
    const formula =
      tariff.baseFare +
      (tariff.perKm * route.distanceM) / 1000 +
      (tariff.perMin * route.durationS) / 60;
    const estimate = estimateFare(tariff, route);
    assert.equal(estimate % 10, 0);
    assert.ok(Math.abs(estimate - Math.max(tariff.minFare, formula)) <= 5 + 1e-9);
  });
  fc.assert(property, SEEDED);
});

test('a breakdown is whole roubles that sum to the fare', () => {
  const property = fc.property(
    tariffs,
    routes,
    fc.boolean(),
    fc.nat(5000),
    (tariff, route, childSeat, fare) => {
      const parts = fareBreakdown(tariff, route, { childSeat }, fare);
      assert.ok(Object.values(parts).every(Number.isInteger));
      assert.equal(sum(Object.values(parts)), fare);
      assert.ok(Math.abs(parts.rounding) <= 6 && parts.minimum >= 0);
    },
  );
  fc.assert(property, SEEDED);
});

test('an Auction offer runs from 0.7 of the estimate, rounded up, to three times it', () => {
  assert.deepEqual(offerBounds('auction', 200), { min: 140, max: 600 });
  assert.deepEqual(offerBounds('auction', 230), { min: 170, max: 690 });
  assert.deepEqual(offerBounds('auction', 700), { min: 490, max: 2100 });
  assert.deepEqual(checkOffer('auction', 200, 130), { code: 'offer_too_low', min: 140 });
  assert.deepEqual(checkOffer('auction', 200, 610), { code: 'offer_too_high', max: 600 });
  assert.equal(checkOffer('auction', 200, 145).code, 'invalid');
  assert.equal(checkOffer('auction', 200, 140), null);
});

test('on other tariffs the floor is the estimate', () => {
  assert.deepEqual(offerBounds('comfort', 200), { min: 200, max: 600 });
});

test('bonuses go car by car, never past half a fare or the balance', () => {
  assert.deepEqual(bonusShares(200, [300, 300, 300]), [150, 50, 0]);
  assert.deepEqual(bonusShares(500, [300]), [150]);
  const property = fc.property(
    fc.nat(2000),
    fc.array(fc.nat(999), { maxLength: 5 }),
    (balance, fares) => {
      const shares = bonusShares(balance, fares);
      assert.ok(shares.every((share, car) => share >= 0 && share * 2 <= fares[car]));
      assert.equal(sum(shares), Math.min(balance, sum(fares.map((fare) => fare >> 1))));
    },
  );
  fc.assert(property, SEEDED);
});
