import { countUnread, storedMessages, withMessage, withUnsent } from './chatLog';

const message = (id, sender = 'driver', more = {}) => ({ id, sender, text: id, ...more });
const chatOf = (...pages) => ({ pages: pages.map((messages) => ({ messages })) });
const texts = (messages) => messages.map(({ text }) => text);

test('older pages come first, and the cached pages keep their order', () => {
  const chat = chatOf([message('c'), message('d')], [message('a'), message('b')]);
  expect(texts(storedMessages(chat))).toEqual(['a', 'b', 'c', 'd']);
  expect(texts(chat.pages[0].messages)).toEqual(['c', 'd']);
});

test('a message that arrives as an event and as an ack is added once, at the end', () => {
  const chat = chatOf([message('b')], [message('a')]);
  const once = withMessage(chat, message('c'));
  expect(texts(storedMessages(once))).toEqual(['a', 'b', 'c']);
  expect(withMessage(once, message('c'))).toBe(once);
  expect(withMessage(once, message('a'))).toBe(once);
});

test('a message is kept even if its chat has not been loaded', () => {
  expect(texts(storedMessages(withMessage(undefined, message('a'))))).toEqual(['a']);
});

test('unsent messages follow the stored ones in their order, and are not delivered', () => {
  const unsent = [
    { clientId: '1', text: 'first' },
    { clientId: '2', text: 'second', rejectedWith: 'order_closed' },
  ];
  expect(withUnsent([message('a')], unsent)).toMatchObject([
    { text: 'a' },
    { text: 'first', sender: 'rider', delivered: false },
    { text: 'second', delivered: false, rejectedWith: 'order_closed' },
  ]);
});

test('a stored message whose ack was lost shows once', () => {
  const stored = [message('a', 'rider', { clientId: '1', delivered: true })];
  expect(withUnsent(stored, [{ clientId: '1', text: 'a' }])).toEqual(stored);
});

test.each([
  [undefined, 3],
  ['on an older page', 3],
  ['a', 2],
  ['b', 2],
  ['d', 0],
])('with the last seen message %s, %i are unread', (lastSeenId, unread) => {
  const stored = [message('a'), message('b', 'rider'), message('c', 'system'), message('d')];
  expect(countUnread(stored, lastSeenId)).toBe(unread);
});
