import { NO_WISHES } from '../../../../rules/wishes.js';
import { routeKeyOf } from '../../../services/ordering.service';
import { priceDraft } from './priceDraft';

const place = (lat) => ({ label: String(lat), lat, lon: 28 });
const DRAFT = {
  pickup: place(57.1),
  stops: [],
  destination: place(57.2),
  wishes: NO_WISHES,
  cars: 1,
  tariff: 'comfort',
  offer: null,
};
const QUOTE = {
  distanceM: 3000,
  durationS: 360,
  estimates: { economy: 190, comfort: 250, lady: 230, auction: 200 },
};
const OLD_TARIFFS = Object.keys(QUOTE.estimates).map((code) => ({
  code,
  baseFare: 50,
  perKm: 10,
  perMin: 5,
  minFare: 50,
}));

const price = (changes) => priceDraft({ ...DRAFT, ...changes }, QUOTE, OLD_TARIFFS);

test('shows the quoted prices even when the stored tariffs are out of date', () => {
  expect(price().prices).toEqual(QUOTE.estimates);
});

test('adds a child seat to each car', () => {
  expect(price({ cars: 3, wishes: { ...NO_WISHES, childSeat: true } })).toMatchObject({
    fare: 300,
    total: 900,
  });
});

test('an offer holds on its own route, and a new route resets it', () => {
  const offered = { tariff: 'auction', offer: { gap: -40, routeKey: routeKeyOf(DRAFT) } };
  expect(price(offered).fare).toBe(160);
  expect(price({ ...offered, destination: place(57.3) }).fare).toBe(200);
});
