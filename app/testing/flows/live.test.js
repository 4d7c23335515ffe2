import { screen } from '@testing-library/react-native';

import CarMarker from '../../platform/map/native/CarMarker';
import Countdown from '../../screens/ride/active/Countdown';
import { NO_ANSWER } from '../cannedApi';
import { completed, HOME, makeOrder, PHARMACY, WITH_CAR } from '../cannedData';
import { phone } from '../phone';
import {
  api,
  dispatch,
  expectNoText,
  expectText,
  happen,
  kill,
  launch,
  launchSignedIn,
  live,
  loseSignal,
  push,
  regainSignal,
  restart,
  tap,
  type,
  wait,
} from '../realApp';

const { id } = makeOrder();

const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
const lineage = (node) => (node ? [node.type, ...lineage(node.parent)] : []);

async function follow() {
  api.addOrder({ ...WITH_CAR, etaAt: inSeconds(300) });
  await launchSignedIn();
}

async function say(text) {
  await type('Message', text);
  await tap('Send');
}

describe('a live order', () => {
  test('a driver’s position re-renders only the car and the countdown', async () => {
    await follow();
    await wait(2000);
    const everything = () => screen.UNSAFE_root.findAll(() => true);
    // A component that renders gives its children new props objects.
    const before = new Map(everything().map((node) => [node, node.props]));

    const lat = PHARMACY.lat - 0.001;
    const position = { lat, lon: 30, heading: 180, etaAt: inSeconds(120), at: inSeconds(0) };
    live.emit('driver.position', { orderId: id, ...position });
    await wait(3000);

    const causes = everything()
      .filter((node) => before.get(node) !== node.props)
      .map((node) => lineage(node).find((type) => [CarMarker, Countdown].includes(type)));
    expect(new Set(causes)).toEqual(new Set([CarMarker, Countdown]));
    expect(screen.getByTestId('map-car').props.coordinate.latitude).toBeCloseTo(lat, 6);
    expectText(/^1:5[78]$/);
  });

  test('what the rider has just seen is there after the app is killed with no signal', async () => {
    await follow();
    await dispatch(id, { status: 'arrived' });
    await loseSignal();
    await kill();
    await launch();
    expectText('Your car is waiting');
  });

  test('an order that the server has lost to a restored backup ends', async () => {
    await follow();
    await loseSignal();
    api.orders.length = 0;
    await regainSignal();
    expectText('Order cancelled');
  });

  test('a search that found no cars leaves the active orders by itself', async () => {
    api.addOrder({ status: 'no_cars', updatedAt: inSeconds(10 - 30 * 60) });
    await launchSignedIn();
    expectText('Try again');
    await wait(15_000);
    expectNoText('Try again');
  });

  test('a screen that fails to draw leads back to the order', async () => {
    await follow();
    console.error.mockImplementation(() => {});
    const sound = api.order(id);
    await dispatch(id, { wishes: null });
    expectText('Something went wrong');
    console.error.mockClear();

    await dispatch(id, { wishes: sound.wishes });
    await tap('Back to my order');
    expectText('Your car is on its way');
  });

  test('an older order is ignored, from the socket or from a request', async () => {
    await follow();
    const older = api.order(id);
    await dispatch(id, { status: 'arrived' });
    live.emit('order.updated', older);
    await wait();
    expectText('Your car is waiting');

    api.orders = [older];
    live.drop();
    await wait(1000);
    expect(live.isConnected()).toBe(true);
    expectText('Your car is waiting');
  });

  test('stays on screen with no signal, and catches up when it is back', async () => {
    await follow();
    await loseSignal();
    await wait(7000);
    expectText('You are offline.');
    expectText(/^Last update 0:0[78] ago$/);
    expect(screen.getByLabelText('Plate А001АА60')).toBeOnTheScreen();

    api.changeOrder(id, completed(250));
    await regainSignal();
    expectText('Trip completed');
  });

  test('a cancel with no answer is shown as unconfirmed', async () => {
    await follow();
    api.routes['POST /v1/orders/:id/cancel'] = () => NO_ANSWER;
    await tap('Cancel');
    await tap('Cancel order');
    await wait(10_000);
    expectText('No answer. The cancellation is not confirmed.');
    expectNoText('Order cancelled');
  });

  test('a tapped alert opens the chat', async () => {
    await follow();
    const message = { id: 'm1', orderId: id, sender: 'driver', text: 'Еду', sentAt: inSeconds(0) };
    api.messages.push(message);
    live.emit('chat.message', message);
    await wait();
    expect(screen.getByLabelText('Chat, unread: 1')).toBeOnTheScreen();
    await happen(() => push.emit({ orderId: id, subject: 'chat', isTapped: true }));
    expectText('Еду');
  });
});

describe('chat', () => {
  test('the outbox keeps its order across a restart, and is delivered once', async () => {
    await follow();
    await tap('Chat');
    await loseSignal();
    const texts = ['first', 'second', 'third'];
    for (const text of texts) await say(text);
    await restart();
    await tap('Chat');
    expect(screen.getAllByText(/Sending…/)).toHaveLength(3);

    await regainSignal();
    const sent = live.received.filter((frame) => frame.type === 'chat.send');
    expect(sent.map(({ data }) => data.text)).toEqual(texts);
    expect(screen.getAllByText(/Delivered/)).toHaveLength(3);
  });

  test('a message into a dead socket is delivered only after the heartbeat replaces it', async () => {
    await follow();
    await tap('Chat');
    live.isSilent = true;
    await say('hello');
    await wait(10_000);
    expectText(/Sending…/);
    live.isSilent = false;
    await wait(7000);
    expectText(/Delivered/);
    expect(api.messages).toHaveLength(1);
  });

  test('the location button sends a pin, or says that there was no fix in 10 s', async () => {
    await follow();
    await tap('Chat');
    await tap('Send my location');
    expect(api.messages).toMatchObject([{ lat: HOME.lat, lon: HOME.lon }]);
    expectText(/Delivered/);

    phone.fix = null;
    await tap('Send my location');
    await wait(10_000);
    expectText('Could not find your location in 10 seconds.');
    await tap('My location');
    expect(screen.getByTestId('map-marker-pin')).toBeOnTheScreen();
  });
});
