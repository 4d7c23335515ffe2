import fc from 'fast-check';

import { editLocks } from '../../../../rules/editLocks.js';
import { TARIFF_CODES } from '../../../../rules/fare.js';
import { priceWithGap } from '../../../../rules/offer.js';
import { HOSPITAL, makeOrder, PHARMACY, STATION } from '../../../testing/cannedData';
import { edited } from '../../../testing/cannedRoutes';
import { layerOffer } from './layerOffer';

const layer = (order, offer) => layerOffer(order, offer, { ...editLocks(order), ...order });
const typed = (price, { estimate, status }) => ({ gap: price - estimate, estimate, status });

const comfort = (fields) => makeOrder({ offeredPrice: 300, ...fields });

test.each([
  ['searching', 250, 750],
  ['arriving', 300, 750],
  ['in_trip', 300, 300],
])('a fare of 300 on an estimate of 250 can move, when %s, from %d to %d', (status, min, max) => {
  expect(layer(comfort({ status }))).toEqual({ min, max, value: 300 });
});

test.each([
  ['searching', 240, { code: 'offer_too_low', min: 250 }],
  ['searching', 760, { code: 'offer_too_high', max: 750 }],
  ['searching', 305, { code: 'invalid', field: 'offeredPrice' }],
  ['arriving', 290, { code: 'offer_too_low', min: 300 }],
])('when %s, a typed %d stays as typed and is refused', (status, price, problem) => {
  const order = comfort({ status });
  expect(layer(order, typed(price, order))).toMatchObject({
    value: price,
    problem,
    offeredPrice: undefined,
  });
});

test('an offer keeps its distance from a new estimate, clamped but not forgotten', () => {
  const order = makeOrder({ tariff: 'auction' });
  const offer = typed(600, order);
  const to = (destination) => layer(makeOrder({ tariff: 'auction', destination }), offer).value;
  expect([HOSPITAL, PHARMACY, STATION].map(to)).toEqual([640, 420, 600]);
});

test('an offer that the order has outrun is taken back', () => {
  expect(layer(comfort({ status: 'assigned' }), typed(260, comfort()))).toEqual({
    min: 300,
    max: 750,
    value: 300,
    dropped: { code: 'fare_locked' },
  });
});

test('whatever is offered, the server accepts; whatever is not, is the fare or has a reason', () => {
  const status = fc.constantFrom('searching', 'no_cars', 'assigned', 'arrived', 'in_trip');
  const tens = (min, max) => fc.integer({ min, max }).map((count) => count * 10);
  const orders = fc
    .record({
      status,
      tariff: fc.constantFrom(...TARIFF_CODES),
      destination: fc.constantFrom(PHARMACY, STATION, HOSPITAL),
      gap: tens(-10, 30),
    })
    .map(({ gap, ...fields }) => {
      const { fare } = priceWithGap(fields.tariff, makeOrder(fields).estimate, gap);
      return makeOrder({ ...fields, offeredPrice: fare });
    });
  const offers = fc.record({ status, gap: tens(-20, 80), estimate: fc.option(tens(10, 40)) });

  fc.assert(
    fc.property(orders, offers, (order, offer) => {
      const estimate = offer.estimate ?? order.estimate;
      const { min, max, value, offeredPrice, problem } = layer(order, { ...offer, estimate });
      expect(Boolean(problem)).toBe(value < min || value > max);
      if (problem) return expect(offeredPrice).toBeUndefined();
      expect(edited(order, { version: order.version, offeredPrice }).fare).toBe(value);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
