import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TARIFF_CODES } from '../../rules/fare.js';
import { offerBounds } from '../../rules/offer.js';
import { createRandom } from '../random.js';
import { findDriver } from './drivers.js';
import { replyTo } from './replies.js';
import { searchTimeS } from './searchTime.js';

const SEED = { seed: 1 };
const estimates = fc.integer({ min: 10, max: 300 }).map((tens) => tens * 10);

test('a driver fits the tariff and the wishes, and has a Russian plate', () => {
  const orders = fc.record({
    tariff: fc.constantFrom(...TARIFF_CODES),
    wishes: fc.record({ childSeat: fc.boolean(), cardReader: fc.boolean() }),
  });
  const fits = ({ tariff, wishes }, seed) => {
    const { sex, carClass, equipment, details } = findDriver(
      { tariff, wishes },
      createRandom(seed),
    );
    assert.equal(carClass === 'comfort', tariff === 'comfort');
    assert.ok(tariff !== 'lady' || sex === 'female');
    for (const wish of Object.keys(wishes)) assert.ok(equipment[wish] || !wishes[wish]);
    assert.match(details.plate, /^[АВЕКМНОРСТУХ](?!000)\d{3}[АВЕКМНОРСТУХ]{2}\d\d$/);
  };
  fc.assert(fc.property(orders, fc.nat(), fits), SEED);
});

test('each step up in price finds a car sooner', () => {
  const isSooner = (estimate, steps) => {
    const fare = offerBounds('auction', estimate).min + 10 * steps;
    const waitAt = (fare) => searchTimeS({ tariff: 'auction', estimate, fare });
    return waitAt(fare + 10) < waitAt(fare);
  };
  fc.assert(fc.property(estimates, fc.nat(20), isSooner), SEED);
});

test('only the lowest auction offer finds no car', () => {
  const waitAt = (tariff, fare) => searchTimeS({ tariff, estimate: 200, fare });
  assert.equal(waitAt('auction', 140), Infinity);
  assert.ok(waitAt('auction', 150) < Infinity);
  assert.equal(waitAt('economy', 200), 30);
});

test("a driver answers in the rider's language", () => {
  assert.equal(replyTo({ text: 'Я у второго подъезда' }, 'arriving'), 'Хорошо, уже еду.');
  assert.equal(replyTo({ text: 'Coming down' }, 'arrived'), 'I am outside, take your time.');
  assert.equal(replyTo({ lat: 57, lon: 33 }, 'arriving'), '👍');
});
