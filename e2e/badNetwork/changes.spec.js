import { expect, refusedWith, test } from '../testing/fixtures.js';
import { FAR, WORK } from '../testing/places.js';

const EDIT_UNCONFIRMED = 'No answer. The change is not confirmed.';
const CANCEL_UNCONFIRMED = 'No answer. The cancellation is not confirmed.';

/** Leaves the app on an order, with replies as its only source of news. */
async function openOrder({ app, account, network }) {
  const order = await account.order();
  await app.open(account);
  await app.seeHeading('Looking for a car');
  await network.cutSocket();
  network.holdRequests('GET /v1/orders');
  return order;
}

test.describe('an edit', () => {
  for (const [lost, fault] of [
    ['request', 'dropRequests'],
    ['reply', 'dropReplies'],
  ]) {
    test(`whose ${lost} is lost is applied once by Retry`, async ({ app, account, network }) => {
      const order = await openOrder({ app, account, network });
      await app.changeDestination(FAR);
      const fare = await app.priceOn(app.confirmButton());
      const endFault = network[fault]('PATCH');
      await app.tap(app.confirmButton());
      await app.see(EDIT_UNCONFIRMED);

      endFault();
      await app.tap('Retry');
      await app.see('Updated');
      await expect(app.fare(fare)).toBeVisible();
      expect(await account.reread(order)).toMatchObject({ fare, version: order.version + 1 });
    });
  }

  test('of the fare whose reply is lost is confirmed by the order itself', async ({
    app,
    account,
    network,
  }) => {
    const order = await openOrder({ app, account, network });
    network.dropReplies('PATCH');
    await app.tap(/^\+50\s₽/);
    await app.see(EDIT_UNCONFIRMED);
    await expect(app.fare(order.fare)).toBeVisible();

    network.restore();
    await expect(app.fare(order.fare + 50)).toBeVisible();
    await expect(app.text(EDIT_UNCONFIRMED)).toBeHidden();
  });

  for (const [moment, fault, shown] of [
    ['before it reaches the server', 'holdRequests', WORK],
    ['before its reply', 'holdReplies', FAR],
  ]) {
    test(`cut by a reload ${moment} leaves the truth on screen`, async ({
      app,
      account,
      network,
    }) => {
      const order = await openOrder({ app, account, network });
      await app.changeDestination(FAR);
      const edit = network[fault]('PATCH');
      await app.tap(app.confirmButton());
      await edit.caught;

      network.restore();
      await app.page.reload();
      await expect(app.fare((await account.reread(order)).fare)).toBeVisible();
      await expect(app.destination(shown)).toBeVisible();
    });
  }
});

test.describe('a cancel', () => {
  async function cancel(app) {
    await app.tap('Cancel');
    await app.tap('Cancel order');
  }

  test('whose request is lost is never shown as done', async ({ app, account, network }) => {
    const order = await openOrder({ app, account, network });
    const endFault = network.dropRequests('POST /cancel');
    await cancel(app);
    await app.see(CANCEL_UNCONFIRMED);
    expect((await account.reread(order)).status).toBe('searching');

    endFault();
    await app.tap('Retry');
    await app.seeHeading('Order cancelled');
  });

  test('whose reply is lost shows as done when the network is back', async ({
    app,
    account,
    network,
  }) => {
    await openOrder({ app, account, network });
    network.dropReplies('POST /cancel');
    await cancel(app);
    await app.see(CANCEL_UNCONFIRMED);

    network.restore();
    await app.seeHeading('Order cancelled');
    await expect(app.role('dialog')).toBeHidden();
  });

  test('cut by a reload before its reply shows as done', async ({ app, account, network }) => {
    await app.untilStored((await openOrder({ app, account, network })).id);
    const reply = network.holdReplies('POST /cancel');
    await cancel(app);
    await reply.caught;

    network.restore();
    await app.page.reload();
    await app.seeHeading('Order cancelled');
  });

  test('that is overtaken by the car’s arrival asks again', async ({
    app,
    account,
    driver,
    network,
    errors,
  }) => {
    errors.allow(refusedWith(422));
    const order = await driver.advance(await account.order(), 'arriving');
    await app.open(account);
    const slow = network.holdRequests('POST /cancel');
    await cancel(app);
    await slow.caught;
    await driver.advance(order, 'arrived');
    await slow.release();

    await app.see('The car has just arrived. Confirm to cancel.');
    expect((await account.reread(order)).status).toBe('arrived');
    await app.tap('Cancel order');
    await app.seeHeading('Order cancelled');
  });
});
