import { screen } from '@testing-library/react-native';

import { NO_ANSWER } from '../cannedApi';
import * as canned from '../cannedData';
import { PRICE_LOCK, refusal } from '../cannedRoutes';
import { phone } from '../phone';
import {
  api,
  button,
  dispatch,
  expectNoText,
  expectText,
  happen,
  launchSignedIn,
  loseSignal,
  pickPlace,
  push,
  regainSignal,
  restart,
  tap,
  type,
  wait,
} from '../realApp';

const { HOME, PHARMACY, STATION, VILLAGE } = canned;

const placed = () => api.sent('POST /v1/orders');
const orderButton = () => button(/^Order (Economy|Comfort|Auction)/);

async function setUpTrip() {
  await launchSignedIn();
  await pickPlace('Where to?', STATION);
}

const phoneMoves = (point) => happen(() => phone.moveTo(point));

describe('ordering', () => {
  test('a Comfort trip, from the destination alone to the rating', async () => {
    await launchSignedIn();
    expectText(HOME.label);
    await tap(/^Comfort, from 150/);
    await pickPlace('Where to?', STATION);
    await tap('Order Comfort · 250 ₽');

    expect(placed().map(({ body }) => body)).toMatchObject([
      { tariff: 'comfort', pickup: HOME, destination: STATION, cars: 1, priceLock: PRICE_LOCK },
    ]);
    expectText('Looking for a car');
    expect(push.isRegistered).toBe(true);

    const [{ id }] = api.orders;
    const etaAt = new Date(Date.now() + 240_000).toISOString();
    await dispatch(id, { ...canned.WITH_CAR, etaAt });
    expectText('Your car is on its way');
    expect(screen.getByLabelText('Plate А001АА60')).toBeOnTheScreen();
    expect(screen.getByTestId('map-car')).toBeOnTheScreen();
    expectText('4:00');
    await wait(3000);
    expectText('3:57');

    await dispatch(id, { status: 'arrived' });
    expectText('Your car is waiting');
    await dispatch(id, { status: 'in_trip' });
    expectText('You are on your way');
    await dispatch(id, canned.completed(250));
    expectText('Trip completed');
    expectText('250 ₽');

    await tap('5 of 5');
    await tap('Send rating');
    expect(api.order(id).rating).toMatchObject({ stars: 5 });
  });

  test('switching the tariff or a wish reprices with no request', async () => {
    await setUpTrip();
    const before = api.requests.length;
    expect(button('Order Economy · 150 ₽')).toBeEnabled();
    await tap(/^Comfort, 250/);
    expect(button('Order Comfort · 250 ₽')).toBeEnabled();
    await tap('Child seat');
    expect(button('Order Comfort · 300 ₽')).toBeEnabled();
    expect(api.requests.slice(before)).toEqual([]);
  });

  test('an Auction offer below the minimum is blocked', async () => {
    await setUpTrip();
    await tap(/^Auction, 200/);
    await type('Your offer in roubles', '130');
    expectText('Minimum 140 ₽');
    expect(orderButton()).toBeDisabled();
    await type('Your offer in roubles', '140');
    await tap('Order Auction · 140 ₽');
    expect(placed()[0].body.offeredPrice).toBe(140);
  });

  test('an order for someone else needs their phone', async () => {
    await setUpTrip();
    await tap('Order for someone else');
    await tap(/^Order Economy/);
    expectText(/^Enter the passenger’s number/);
    expect(placed()).toEqual([]);
    await type('Passenger’s phone', '8 (921) 000-11-22');
    await tap(/^Order Economy/);
    expect(placed()[0].body.wishes.otherPhone).toBe('+79210001122');
  });

  test('three cars get a tab each, with its own status', async () => {
    await setUpTrip();
    await tap('3');
    await tap('Order Economy ×3 · 450 ₽');
    await dispatch(api.orders[1].id, canned.WITH_CAR);
    const tabs = screen.getAllByRole('tab', { name: /^Car \d/ });
    expect(tabs).toHaveLength(3);
    ['Searching', 'On the way', 'Searching'].forEach((status, index) =>
      expect(tabs[index]).toHaveTextContent(status, { exact: false }),
    );
  });

  test('a template fills in the destination, tariff and wishes', async () => {
    api.templates = [canned.TEMPLATE];
    await launchSignedIn();
    await tap('Work');
    expectText(canned.HOSPITAL.label);
    expect(button('Child seat', 'switch')).toBeChecked();
    expect(button('Order Comfort · 360 ₽')).toBeEnabled();
  });

  test('a build with no Maps key orders all the same', async () => {
    phone.hasMap = false;
    await setUpTrip();
    await tap(/^Order Economy/);
    expectText('Looking for a car');
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  test('with no signal nothing can be ordered until it is back', async () => {
    await setUpTrip();
    await loseSignal();
    expectText('You are offline. Ordering needs a connection.');
    expect(orderButton()).toBeDisabled();
    await regainSignal();
    expect(orderButton()).toBeEnabled();
  });

  test('an unanswered order survives a restart, waits for a tap and keeps its key', async () => {
    await setUpTrip();
    const place = api.routes['POST /v1/orders'];
    api.routes['POST /v1/orders'] = () => NO_ANSWER;
    await tap(/^Order Economy/);
    await restart();
    expectText(/^Your order is not confirmed/);
    expect(placed()).toHaveLength(1);

    api.routes['POST /v1/orders'] = place;
    await tap(/^Order Economy/);
    expect(placed()[1].key).toBe(placed()[0].key);
    expectText('Looking for a car');
  });

  test('a repeat of an order that has ended since says so, and the next tap orders anew', async () => {
    await setUpTrip();
    const place = api.routes['POST /v1/orders'];
    let first;
    api.routes['POST /v1/orders'] = (request) => (first = place(request)) && NO_ANSWER;
    await tap(/^Order Economy/);
    api.changeOrder(first.orders[0].id, { status: 'cancelled' });
    await restart();

    api.routes['POST /v1/orders'] = (request) =>
      request.key === placed()[0].key ? first : place(request);
    await tap(/^Order Economy/);
    expectText(/^Your earlier order went through and is already over/);
    await tap(/^Order Economy/);
    expectText('Looking for a car');
    expect(api.orders.map(({ status }) => status)).toEqual(['searching', 'cancelled']);
  });

  test('a refused repeat keeps the key, since the first request may yet arrive', async () => {
    await setUpTrip();
    api.routes['POST /v1/orders'] = () => NO_ANSWER;
    await tap(/^Order Economy/);
    await restart();
    api.routes['POST /v1/orders'] = () => Promise.reject(refusal('fare_changed', { fare: 120 }));
    await tap(/^Order Economy/);
    await tap(/^Order Economy/);
    expect(placed().map(({ key }) => key)).toEqual(Array(3).fill(placed()[0].key));
  });

  test('an order whose reply was lost is found, and not sent again', async () => {
    await setUpTrip();
    const place = api.routes['POST /v1/orders'];
    api.routes['POST /v1/orders'] = (request) => place(request) && NO_ANSWER;
    await tap(/^Order Economy/);
    await restart();
    expectText('Looking for a car');
    expect(placed()).toHaveLength(1);
  });
});

describe('the pickup', () => {
  test('must be typed when location is denied', async () => {
    phone.permission = { granted: false };
    await launchSignedIn();
    expectText('Location is off, so type the pickup address.');
    await pickPlace('Where to?', STATION);
    expect(orderButton()).toBeDisabled();
    await pickPlace(/^Pickup: /, PHARMACY);
    expect(button('Order Economy · 110 ₽')).toBeEnabled();
  });

  test('can be typed after 5 s with no fix, and a late fix still fills it', async () => {
    phone.fix = null;
    await launchSignedIn();
    await wait(4000);
    expectText('Finding your address…');
    await wait(1000);
    expectText(/^No location yet/);
    await phoneMoves(HOME);
    expectText(HOME.label);
    expectNoText(/^No location yet/);
  });

  test.each([
    ['a fix worse than 100 m', { fix: { ...HOME, accuracyM: 101 } }],
    [
      'Android’s coarse permission',
      { permission: { granted: true, android: { accuracy: 'coarse' } } },
    ],
    ['iOS’s reduced accuracy', { permission: { granted: true, ios: { accuracy: 'reduced' } } }],
  ])('needs confirming after %s', async (_, state) => {
    Object.assign(phone, state);
    await setUpTrip();
    expectText(/^Your location is approximate/);
    expect(orderButton()).toBeDisabled();
    await tap('Yes, pick me up here');
    expect(orderButton()).toBeEnabled();
  });

  test('can be typed by a rider who is outside the town, but only inside it', async () => {
    phone.moveTo(VILLAGE);
    await launchSignedIn();
    expectText(/^You are outside the town/);
    await pickPlace('Type address', VILLAGE);
    expectText(/^The pickup is outside the town/);
    await tap('Back');
    await pickPlace('Type address', HOME);
    await pickPlace('Where to?', STATION);
    expect(button('Order Economy · 150 ₽')).toBeEnabled();
  });

  test('follows GPS until it is typed, and never after', async () => {
    await launchSignedIn();
    await phoneMoves(PHARMACY);
    expectText(PHARMACY.label);
    await pickPlace(/^Pickup: /, HOME);
    await phoneMoves(canned.HOSPITAL);
    await pickPlace('Where to?', STATION);
    await tap(/^Order Economy/);
    expect(placed()[0].body.pickup).toEqual(HOME);
  });
});
