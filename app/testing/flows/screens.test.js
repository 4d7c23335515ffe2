import { fireEvent, screen } from '@testing-library/react-native';

import { mapCommands } from '../../platform/map/testing/mapsStandIn';
import { NO_ANSWER } from '../cannedApi';
import { CARD, completed, HOME, PHARMACY, STATION, TEMPLATE, WITH_CAR } from '../cannedData';
import { refusal } from '../cannedRoutes';
import {
  api,
  button,
  expectText,
  happen,
  kill,
  launch,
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

const SERVER_FAILED = 'Something went wrong on our side. Try again.';
const TIMED_OUT = 'The server did not answer in 10 seconds.';

const taps =
  (...names) =>
  async () => {
    for (const name of names) await tap(name);
  };

const withText = (text) => () => expectText(text);

const alertAboutPastTrip = () => happen(() => push.emit({ orderId: 'past', isTapped: true }));

// `empty` is what shows with no data, and `full` once `fill` has given the server some.
const SCREENS = {
  History: {
    route: 'GET /v1/orders',
    open: taps(/^History/),
    empty: 'No trips yet',
    fill: () => api.addOrder(completed(250)),
    full: withText(STATION.label),
  },
  Bonuses: {
    route: 'GET /v1/bonuses',
    open: taps(/^Bonuses/),
    empty: /^Nothing yet/,
    fill: () => api.bonusEntries.push({ id: 'b', amount: 100, reason: 'referral', createdAt: 0 }),
    full: withText('A friend’s first trip'),
  },
  Profile: { route: 'GET /v1/me', open: taps(/^Profile/), full: withText('+7 (916) 123-45-67') },
  Templates: {
    route: 'GET /v1/templates',
    open: taps(/^Profile/, 'Templates'),
    empty: 'No templates yet',
    fill: () => api.templates.push(TEMPLATE),
    full: withText(TEMPLATE.name),
  },
  Cards: {
    route: 'GET /v1/cards',
    open: taps(/^Profile/, 'Payment cards'),
    empty: 'No cards yet',
    fill: () => api.cards.push(CARD),
    full: withText(/4242/),
  },
  'Add card': {
    route: 'POST /v1/cards/form',
    open: taps(/^Profile/, 'Payment cards', 'Add a card'),
    full: () => expect(screen.getByLabelText('Card form')).toBeOnTheScreen(),
  },
  Chat: {
    route: 'GET /v1/orders/:id/messages',
    before: () => api.addOrder(WITH_CAR),
    open: taps('Chat'),
    empty: 'No messages yet',
    fill: () =>
      api.messages.push({ id: 'm', orderId: 'order-1', sender: 'driver', text: 'Еду', sentAt: 0 }),
    full: withText('Еду'),
  },
  'Trip detail': {
    route: 'GET /v1/orders/:id',
    before: () => api.addOrder(),
    open: alertAboutPastTrip,
    fill: () => api.addOrder({ id: 'past', ...completed(250) }),
    full: withText('Final fare'),
  },
  'Address search': {
    route: 'GET /v1/places/search',
    open: () => tap('Where to?').then(() => type('Destination address', 'Вок')),
    full: withText(STATION.label),
  },
  'Pin picker': {
    route: 'GET /v1/places/reverse',
    open: taps('Where to?', 'Set on map'),
    full: () => expect(button('Done')).toBeEnabled(),
  },
  'Order setup': {
    route: 'POST /v1/quotes',
    open: () => pickPlace('Where to?', STATION),
    full: () => expect(button('Order Economy · 150 ₽')).toBeEnabled(),
  },
  'Edit order': {
    route: 'POST /v1/orders/:id/preview',
    before: () => api.addOrder(),
    open: taps('Edit', 'Child seat'),
    full: () => expect(button('Confirm · 300 ₽')).toBeEnabled(),
  },
};

const screens = Object.entries(SCREENS);

test.each(screens)('%s loads, fails and is tried again', async (_, { route, open, ...state }) => {
  state.before?.();
  const answer = api.routes[route];
  const waiting = [];
  api.routes[route] = (request) =>
    request.params.active ? answer(request) : new Promise((_, fail) => waiting.push(fail));
  await launchSignedIn();
  await open();
  expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();

  waiting.forEach((fail) => fail(refusal('internal')));
  await wait();
  expectText(SERVER_FAILED);

  api.routes[route] = answer;
  state.fill?.();
  await tap('Retry');
  state.full();
});

test.each(screens.filter(([, { empty }]) => empty))('%s can be empty', async (_, state) => {
  state.before?.();
  await launchSignedIn();
  await state.open();
  expectText(state.empty);
});

test('the Map says when the town cannot be loaded', async () => {
  const answer = api.routes['GET /v1/town'];
  api.routes['GET /v1/town'] = () => Promise.reject(refusal('internal'));
  await launchSignedIn();
  expectText(SERVER_FAILED);
  api.routes['GET /v1/town'] = answer;
  await tap('Retry');
  expect(button(/^Comfort, from/, 'radio')).toBeOnTheScreen();
});

test('a slow call ends after 10 s, with a retry', async () => {
  api.routes['GET /v1/bonuses'] = () => NO_ANSWER;
  await launchSignedIn();
  await tap(/^Bonuses/);
  await wait(10_000);
  expectText(TIMED_OUT);
  expect(button('Retry')).toBeEnabled();
});

test('a call that a proxy keeps failing is not repeated in a loop', async () => {
  api.routes['GET /v1/bonuses'] = () => Promise.reject({ status: 502 });
  await launchSignedIn();
  await tap(/^Bonuses/);
  expect(api.sent('GET /v1/bonuses').length).toBeLessThanOrEqual(2);
  expect(button('Retry')).toBeEnabled();
});

test('what failed with no signal loads by itself when it is back', async () => {
  await launchSignedIn();
  await loseSignal();
  await tap(/^Bonuses/);
  expectText('No connection to the server.');
  await regainSignal();
  expectText('Your bonuses');
});

test('Address search gives a hint at first, and says when it finds nothing', async () => {
  await launchSignedIn();
  await tap('Where to?');
  expectText('A street and a house, or a place');
  await type('Destination address', 'zzz');
  expectText('Nothing found in town');
});

test('dragging the Map moves the pickup to the place under the pin', async () => {
  await launchSignedIn();
  const map = screen.getByTestId('map-view');
  const region = {
    latitude: PHARMACY.lat,
    longitude: 30,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  };
  mapCommands.coordinateForPoint.mockResolvedValue(region);
  fireEvent(map, 'mapReady');
  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChangeStart', region, { isGesture: true });
  await wait();
  fireEvent(map, 'regionChangeComplete', region, { isGesture: true });
  await wait();
  expectText(PHARMACY.label);
});

test('History and Templates are read with no signal, though never opened before', async () => {
  api.addOrder(completed(250));
  api.templates.push(TEMPLATE);
  await launchSignedIn();
  await wait(1000);
  await loseSignal();
  await restart();
  await taps(/^History/, STATION.label)();
  expectText('Final fare');
  await taps('Back', /^Profile/, 'Templates', 'Edit Work')();
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Work');
});

test('a past trip can be repeated, and an unpaid one offers its ways to pay', async () => {
  api.addOrder({ ...completed(250), paymentMethod: 'card', paymentStatus: 'unpaid' });
  await launchSignedIn();
  await taps(/^History/, STATION.label)();
  expect(button('Retry payment')).toBeEnabled();
  await tap('Repeat');
  expectText(HOME.label);
  expect(button('Order Comfort · 250 ₽')).toBeEnabled();
});

test('a launch fetches History again only if a trip has ended since', async () => {
  const pagesFetched = () =>
    api.sent('GET /v1/orders').filter(({ params }) => 'cursor' in params).length;
  const { id } = api.addOrder(WITH_CAR);
  await launchSignedIn();
  await wait(3000);
  await restart();
  await wait(3000);
  expect(pagesFetched()).toBe(1);

  await kill();
  api.changeOrder(id, completed(250));
  await launch();
  await wait(3000);
  expect(pagesFetched()).toBe(2);
});
