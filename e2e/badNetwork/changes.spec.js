import { expect, refusedWith, test } from '../testing/fixtures.js';
import { FAR, WORK } from '../testing/places.js';

const EDIT_UNCONFIRMED = 'No answer. The change is not confirmed.';
const CANCEL_UNCONFIRMED = 'No answer. The cancellation is not confirmed.';

async function openOrder({ app, account }) {
  const order = await account.order();
  await app.open(account);
  await app.seeHeading('Looking for a car');
  return order;
}

test.describe('an edit', () => {
  /** Gives the fare that the rider agreed to. */
  async function loseEdit({ app, network }, lost) {
    await app.changeDestination(FAR);
    const fare = await app.priceOn(app.confirmButton());
    await network.cutDuring('PATCH', lost, () => app.tap(app.confirmButton()));
    await app.see(EDIT_UNCONFIRMED);
    return fare;
  }

  for (const [lost, truth] of [
    ['request', WORK],
    ['reply', FAR],
  ]) {
    test(`whose ${lost} is lost is applied once by Retry`, async ({ app, account, network }) => {
      const order = await openOrder({ app, account });
      const fare = await loseEdit({ app, network }, lost);

      network.letThrough('PATCH');
      await app.tap('Retry');
      await app.see('Updated');
      await expect(app.fare(fare)).toBeVisible();
      expect(await account.reread(order)).toMatchObject({ fare, version: order.version + 1 });
    });

    test(`whose ${lost} is lost shows the truth after a reload`, async ({
      app,
      account,
      network,
    }) => {
      const order = await openOrder({ app, account });
      await loseEdit({ app, network }, lost);

      await app.page.reload();
      network.restore();
      await network.untilSocketOpens();
      await expect(app.destination(truth)).toBeVisible();
      await expect(app.fare((await account.reread(order)).fare)).toBeVisible();
    });
  }

  test('whose reply is slow is not shown as done before it, and is applied once', async ({
    app,
    account,
    network,
  }) => {
    const order = await openOrder({ app, account });
    await app.changeDestination(FAR);
    const fare = await app.priceOn(app.confirmButton());
    const slow = network.holdReplies('PATCH');
    await app.tap(app.confirmButton());
    await slow.caught;
    await expect(app.confirmButton()).toBeDisabled();
    await expect(app.text('Updated')).toBeHidden();

    await slow.release();
    await app.see('Updated');
    expect(await account.reread(order)).toMatchObject({ fare, version: order.version + 1 });
  });

  test('of the fare whose reply is lost is confirmed by the order itself', async ({
    app,
    account,
    network,
  }) => {
    const order = await openOrder({ app, account });
    await network.cutDuring('PATCH', 'reply', () => app.tap(/^\+50\s₽/));
    await app.see(EDIT_UNCONFIRMED);
    await expect(app.fare(order.fare)).toBeVisible();

    network.restore();
    await expect(app.fare(order.fare + 50)).toBeVisible();
    await expect(app.text(EDIT_UNCONFIRMED)).toBeHidden();
  });
});

test.describe('a cancel', () => {
  async function cancel(app) {
    await app.tap('Cancel');
    await app.tap('Cancel order');
  }

  async function loseCancel({ app, network }, lost) {
    await network.cutDuring('POST /cancel', lost, () => cancel(app));
    await app.see(CANCEL_UNCONFIRMED);
  }

  test('whose request is lost is never shown as done', async ({ app, account, network }) => {
    const order = await openOrder({ app, account });
    await loseCancel({ app, network }, 'request');
    expect((await account.reread(order)).status).toBe('searching');

    network.restore();
    await app.tap('Retry');
    await app.seeHeading('Order cancelled');
  });

  test('whose reply is lost shows as done when the network is back', async ({
    app,
    account,
    network,
  }) => {
    await openOrder({ app, account });
    await loseCancel({ app, network }, 'reply');

    network.restore();
    await app.seeHeading('Order cancelled');
    await expect(app.role('dialog')).toBeHidden();
  });

  test('whose reply is lost shows as done after a reload', async ({ app, account, network }) => {
    await openOrder({ app, account });
    await loseCancel({ app, network }, 'reply');

    await app.page.reload();
    await app.seeHeading('Looking for a car');
    network.restore();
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
