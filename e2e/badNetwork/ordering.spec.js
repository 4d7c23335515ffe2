import { expect, test } from '../testing/fixtures.js';
import { WORK } from '../testing/places.js';

const UNCONFIRMED = 'Your order is not confirmed. Sending it again never orders twice.';

test.beforeEach(async ({ app, account, network }) => {
  // With no live events, only replies tell the app what happened.
  await network.cutSocket();
  await app.open(account);
  await app.goTo(WORK);
  await expect(app.orderButton()).toBeEnabled();
});

async function expectOneOrder({ app, account }) {
  await app.seeHeading('Looking for a car');
  const orders = await account.activeOrders();
  expect(orders).toHaveLength(1);
  await app.see(`Order ${orders[0].number}`);
}

test('a lost request is unconfirmed until Retry', async ({ app, account, network }) => {
  network.dropRequests('POST /v1/orders');
  await app.tap(app.orderButton());
  await app.see(UNCONFIRMED);
  expect(await account.activeOrders()).toEqual([]);

  network.restore();
  await app.tap('Retry');
  await expectOneOrder({ app, account });
});

test('after a lost reply the app finds its order by itself', async ({ app, account, network }) => {
  await network.cutDuring('POST /v1/orders', 'reply', () => app.tap(app.orderButton()));
  await app.see(UNCONFIRMED);

  network.restore();
  await expectOneOrder({ app, account });
});

test('a double tap on a slow network orders once', async ({ app, account, network }) => {
  const reply = network.holdReplies('POST /v1/orders');
  await app.orderButton().dblclick();
  await reply.caught;
  await reply.release();
  await expectOneOrder({ app, account });
});

test('a reload before the reply shows the order', async ({ app, account, network }) => {
  const reply = network.holdReplies('POST /v1/orders');
  await app.tap(app.orderButton());
  await reply.caught;

  await app.page.reload();
  await expectOneOrder({ app, account });
});

test('a reload before a delayed request arrives shows the draft, and one order results', async ({
  app,
  account,
  network,
  request,
}) => {
  const first = network.holdRequests('POST /v1/orders');
  await app.tap(app.orderButton());
  const delayed = await first.caught;

  network.restore();
  await app.page.reload();
  await app.see(UNCONFIRMED);
  await expect(app.destination(WORK)).toBeVisible();
  expect(await account.activeOrders()).toEqual([]);
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');

  const lateAnswer = await request.fetch(delayed);
  expect(await lateAnswer.text()).toMatch(/"orders"|key_reused/);
  await expectOneOrder({ app, account });
});
