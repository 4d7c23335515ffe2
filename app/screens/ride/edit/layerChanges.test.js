import fc from 'fast-check';

import { MAX_STOPS } from '../../../../rules/limits.js';
import { NO_WISHES } from '../../../../rules/wishes.js';
import {
  HOME,
  HOSPITAL,
  makeOrder,
  PHARMACY,
  STATION,
  WITH_CAR,
} from '../../../testing/cannedData';
import { edited } from '../../../testing/cannedRoutes';
import { layerChanges, pricedPart } from './layerChanges';

const [A, B, C] = [PHARMACY, HOSPITAL, STATION];
const IN_TRIP = { ...WITH_CAR, status: 'in_trip' };

const layerStops = (now, base, list, fields) =>
  layerChanges(makeOrder({ stops: now, ...fields }), { stops: { base, list } });

describe('stops', () => {
  test.each([
    ['the rider adds one', [A], [A], [A, B], [A, B]],
    ['the rider reorders them', [A, B], [A, B], [B, A], [B, A]],
    ['one was added elsewhere', [A, C], [A], [A, B], [A, B, C]],
    ['one was removed elsewhere', [], [A], [A, B], [B]],
    ['both added the same one', [A], [], [A], [A]],
    ['both removed one of two visits', [A], [A, A], [A], [A]],
    ['the rider calls at a place twice', [A, B], [A, B], [A, B, A], [A, B, A]],
  ])('%s', (_, now, base, list, expected) => {
    expect(layerStops(now, base, list).shown.stops).toEqual(expected);
  });

  test('one that the car passed meanwhile stays, and the rider is told', () => {
    const { shown, dropped } = layerStops([A, B], [A, B], [C], { ...IN_TRIP, stopsPassed: 1 });
    expect(shown.stops).toEqual([A, C]);
    expect(dropped).toEqual([{ code: 'stop_passed' }]);
  });
});

test('only what differs is sent, without the extras of a search result', () => {
  const wanted = {
    destination: { ...B, detail: 'Больница', inArea: true },
    wishes: { childSeat: false, comment: '  ', forOther: true, otherPhone: '8 921 000 11 22' },
  };
  expect(layerChanges(makeOrder(), wanted).change).toEqual({
    destination: B,
    wishes: { forOther: true, otherPhone: '+79210001122' },
  });
});

test('equipment that the car lacks is dropped, and the rest kept', () => {
  const order = makeOrder({ ...WITH_CAR, equipment: { childSeat: false, cardReader: true } });
  const { change, dropped } = layerChanges(order, {
    wishes: { childSeat: true, cardReader: true },
  });
  expect(change).toEqual({ wishes: { cardReader: true } });
  expect(dropped).toEqual([{ code: 'car_lacks_wish', wish: 'childSeat' }]);
});

test('only places and equipment need a preview', () => {
  expect(pricedPart({ wishes: { comment: 'hi' } })).toEqual({});
  expect(pricedPart({ stops: [A], wishes: { comment: 'hi', childSeat: true } })).toEqual({
    stops: [A],
    wishes: { childSeat: true },
  });
});

describe('for any order and any unsent changes', () => {
  const place = fc.constantFrom(HOME, A, B, C);
  const stops = fc.array(place, { maxLength: MAX_STOPS });
  const equipment = fc.record({ childSeat: fc.boolean(), cardReader: fc.boolean() });
  const orders = fc
    .record({
      status: fc.constantFrom('searching', 'no_cars', 'assigned', 'arrived', 'in_trip'),
      stops,
      passed: fc.nat(MAX_STOPS),
      equipment,
      wishes: equipment.map((chosen) => ({ ...NO_WISHES, ...chosen })),
    })
    .map(({ passed, ...fields }) => {
      const stopsPassed = fields.status === 'in_trip' ? Math.min(passed, fields.stops.length) : 0;
      return makeOrder({ ...fields, stopsPassed });
    });
  const wants = fc.record(
    {
      stops: fc.record({ base: stops, list: stops }),
      destination: place,
      wishes: fc.record(
        { childSeat: fc.boolean(), cardReader: fc.boolean(), comment: fc.constantFrom('', 'hi') },
        { requiredKeys: [] },
      ),
    },
    { requiredKeys: [] },
  );
  const holds = (check) => fc.assert(fc.property(orders, wants, check), { seed: 1, numRuns: 500 });

  test('the server accepts the change, and ends with what was shown', () =>
    holds((order, wanted) => {
      const { shown, change } = layerChanges(order, wanted);
      fc.pre(shown.stops.length <= MAX_STOPS);
      expect(edited(order, { version: order.version, ...change })).toMatchObject(shown);
    }));

  test('once it is applied nothing is left to send, so a lost reply can be recognised', () =>
    holds((order, { stops: wantedStops, ...rest }) => {
      const wanted = { ...rest, stops: wantedStops && { ...wantedStops, base: order.stops } };
      const { shown, change, dropped } = layerChanges(order, wanted);
      fc.pre(shown.stops.length <= MAX_STOPS && dropped.length === 0);
      const applied = edited(order, { version: order.version, ...change });
      expect(layerChanges(applied, wanted).change).toEqual({});
    }));

  test('stops that the rider left as they were follow the order', () =>
    holds((order, { stops: { base = [] } = {} }) => {
      const { shown } = layerChanges(order, { stops: { base, list: base } });
      const labels = (list) => list.map(({ label }) => label).sort();
      expect(labels(shown.stops)).toEqual(labels(order.stops));
    }));
});
