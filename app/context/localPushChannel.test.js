import { createLocalPushChannel } from './localPushChannel';

const ORDER = {
  id: 'a',
  version: 1,
  status: 'searching',
  paymentStatus: 'none',
  finalFare: 300,
  bonusApplied: 100,
  destination: { label: 'Вокзал' },
  driver: { color: 'White', carModel: 'Lada Vesta', plate: 'А001АА' },
};

function setUp({ held = [ORDER], isMuted = () => false, ...overrides } = {}) {
  const listeners = { frame: new Set(), tap: new Set() };
  const listen = (kind) => (listener) => {
    listeners[kind].add(listener);
    return () => listeners[kind].delete(listener);
  };
  const notifier = {
    askPermission: jest.fn(async () => true),
    show: jest.fn(async () => {}),
    dismissAll: jest.fn(async () => {}),
    onTap: listen('tap'),
    ...overrides,
  };
  const onFrame = listen('frame');
  const channel = createLocalPushChannel({ onFrame, notifier, heldOrders: () => held, isMuted });
  const heard = [];
  channel.onMessage((message) => heard.push(message));

  const frame = (type, data) => listeners.frame.forEach((listener) => listener({ type, data }));
  let version = 1;
  return {
    channel,
    notifier,
    heard,
    frame,
    update: (fields) => frame('order.updated', { ...ORDER, version: ++version, ...fields }),
    tap: (alert) => listeners.tap.forEach((listener) => listener(alert)),
    titles: () => notifier.show.mock.calls.map(([{ title }]) => title),
  };
}

test('nothing is asked or shown before register', () => {
  const { notifier, update, titles } = setUp();
  update({ status: 'assigned' });
  expect(notifier.askPermission).not.toHaveBeenCalled();
  expect(titles()).toEqual([]);
});

test('a ride alerts once at each step that matters, however often it is edited', async () => {
  const { channel, notifier, update, titles } = setUp();
  await channel.register();
  await channel.register();
  const statuses = ['assigned', 'arriving', 'arriving', 'arrived', 'arrived', 'in_trip'];
  for (const status of [...statuses, 'completed']) update({ status });

  expect(titles()).toEqual(['A car has been found', 'Your car has arrived', 'Trip completed']);
  expect(notifier.show.mock.calls[1][0].body).toBe('Lada Vesta, White · А001АА');
});

test('what the rider knew before a restart, and a late frame, are no news', async () => {
  const { channel, update, titles } = setUp({ held: [{ ...ORDER, status: 'arrived' }] });
  await channel.register();
  update({ status: 'arrived' });
  update({ status: 'assigned', version: 1 });
  expect(titles()).toEqual([]);
});

test('a declined card alerts with the amount due, and paying it does not', async () => {
  const { channel, notifier, update, titles } = setUp();
  await channel.register();
  for (const paymentStatus of ['pending', 'unpaid', 'pending', 'paid']) {
    update({ status: 'completed', paymentStatus });
  }
  expect(titles()).toEqual(['Trip completed', 'The card was declined']);
  expect(notifier.show.mock.calls[1][0].body).toBe('200\u00A0₽');
});

test('chat alerts skip the rider’s own messages and a muted chat', async () => {
  const { channel, notifier, frame } = setUp({ isMuted: ({ orderId }) => orderId === 'open' });
  await channel.register();
  frame('chat.message', { orderId: 'a', sender: 'rider', text: 'Hello' });
  frame('chat.message', { orderId: 'open', sender: 'driver', text: 'Seen' });
  frame('chat.message', { orderId: 'a', sender: 'driver', text: '{{code}} $t(chat.title)' });
  frame('chat.message', { orderId: 'a', sender: 'system', code: 'arrived_for_other' });
  frame('chat.message', { orderId: 'a', sender: 'system', code: 'newer', text: 'As sent' });

  expect(notifier.show.mock.calls.map(([{ body }]) => body)).toEqual([
    '{{code}} $t(chat.title)',
    'The car has arrived. Your passenger is told by SMS.',
    'As sent',
  ]);
});

test('handlers hear an alert when it arrives and when it is tapped', async () => {
  const { channel, heard, update, tap } = setUp();
  await channel.register();
  update({ status: 'no_cars' });
  tap({ orderId: 'a', subject: 'order' });
  expect(heard).toEqual([
    { orderId: 'a', subject: 'order', isTapped: false },
    { orderId: 'a', subject: 'order', isTapped: true },
  ]);
});

test.each([
  ['denied', async () => false],
  ['unavailable', () => Promise.reject(new Error('unavailable'))],
])('with notifications %s, the open app still hears updates', async (_, askPermission) => {
  const { channel, heard, update } = setUp({
    askPermission,
    show: () => Promise.reject(new Error('not allowed')),
  });
  expect(await channel.register()).toBe(false);
  update({ status: 'arrived' });
  expect(heard).toHaveLength(1);
});

test('unregister stops alerts and clears those on screen', async () => {
  const { channel, notifier, heard, update, tap } = setUp();
  await channel.register();
  await channel.unregister();
  update({ status: 'arrived' });
  tap({ orderId: 'a', subject: 'order' });
  expect(heard).toEqual([]);
  expect(notifier.dismissAll).toHaveBeenCalledTimes(1);
});
