import { expect, test as base } from '../testing/fixtures.js';

const test = base.extend({
  /** An order whose chat is open, on a working network. */
  async order({ app, account, driver, network }, use) {
    const order = await driver.advance(await account.order(), 'arriving');
    network.restore();
    await app.open(account);
    await app.tap('Chat');
    await app.writeInChat('Hello');
    await expect(app.testId('chat-message')).toHaveText([/Hello.*Delivered/]);
    await use(order);
  },
});

/** The list reuses its rows, so their order on screen is not their order in the page. */
const expectChat = (app, patterns) =>
  expect
    .poll(() =>
      app.testId('chat-message').evaluateAll((rows) => {
        const top = (row) => row.getBoundingClientRect().top;
        return rows.sort((a, b) => top(a) - top(b)).map((row) => row.textContent);
      }),
    )
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));

const storedTexts = async (account, order) =>
  (await account.messagesOf(order)).map(({ text }) => text);

test('messages written offline survive a reload, and are sent once and in order', async ({
  app,
  account,
  network,
  order,
}) => {
  await network.cut();
  await app.see('You are offline. Messages will be sent when the connection is back.');
  await app.writeInChat('First');
  await app.writeInChat('Second');
  await expectChat(app, [/Hello/, /First.*Sending/, /Second.*Sending/]);

  await app.page.reload();
  await app.tap('Chat');
  await app.see('Second');
  network.restore();
  await expectChat(app, [/Hello/, /First.*Delivered/, /Second.*Delivered/]);
  expect(await storedTexts(account, order)).toEqual(['Hello', 'First', 'Second']);
});

test('a message whose acknowledgement is lost is stored once', async ({
  app,
  account,
  network,
  order,
}) => {
  network.deafenSocket();
  network.dropRequests('GET /messages');
  await app.writeInChat('Once');
  await expect.poll(() => storedTexts(account, order)).toContain('Once');
  await expectChat(app, [/Hello/, /Once.*Sending/]);

  await network.cutSocket();
  network.restore();
  await app.writeInChat('After');
  await expectChat(app, [/Hello/, /Once.*Delivered/, /After.*Delivered/]);
  expect(await storedTexts(account, order)).toEqual(['Hello', 'Once', 'After']);
});

test('what the driver wrote during an outage arrives after it', async ({
  app,
  driver,
  network,
  order,
}) => {
  await network.cut();
  await driver.write(order, 'Я у второго подъезда');
  network.restore();
  await expectChat(app, [/Hello/, /Я у второго подъезда/]);
});

test('a slow reload of the chat loses nothing that was written meanwhile', async ({
  app,
  driver,
  network,
  order,
}) => {
  const slow = network.holdReplies('GET /messages');
  await network.cutSocket();
  network.openSocket();
  await slow.caught;
  await app.writeInChat('Meanwhile');
  await expectChat(app, [/Hello/, /Meanwhile.*Delivered/]);
  await slow.release();
  await driver.write(order, 'Еду');
  await expectChat(app, [/Hello/, /Meanwhile.*Delivered/, /Еду/]);
});
