import { HOUR } from '../../server/time.js';
import { CAR } from '../testing/driver.js';
import { expect, refusedWith, test } from '../testing/fixtures.js';
import { WORK } from '../testing/places.js';

async function followCar({ app, account, driver }) {
  const order = await driver.advance(await account.order(), 'arriving');
  await app.open(account);
  await app.seeHeading('Your car is on its way');
  return order;
}

test('the order stays on screen with no signal, and catches up when it is back', async ({
  app,
  account,
  driver,
  network,
}) => {
  const order = await followCar({ app, account, driver });
  await network.cut();
  await app.see('You are offline.');
  await driver.advance(order, 'arrived');

  await app.page.reload();
  await app.see(/^Last update \d+:\d\d ago$/);
  await app.seeHeading('Your car is on its way');
  await expect(app.role('img', `Plate ${CAR.plate}`)).toBeVisible();
  await expect(app.fare(order.fare)).toBeVisible();
  await expect(app.button('Call dispatcher')).toBeVisible();

  network.restore();
  await app.seeHeading('Your car is waiting');
  await expect(app.text('You are offline.')).toBeHidden();
});

test('a trip that ended during an outage shows its summary', async ({
  app,
  account,
  driver,
  network,
}) => {
  const order = await followCar({ app, account, driver });
  await network.cut();
  await driver.advance(order, 'completed');
  network.restore();
  await expect(app.finalFare()).toHaveText(`${order.fare} ₽`);
});

test('the heartbeat finds a socket that has gone silent', async ({
  app,
  account,
  driver,
  network,
}) => {
  const order = await followCar({ app, account, driver });
  await network.untilSocketOpens();
  network.deafenSocket();
  network.restore();
  await driver.advance(order, 'arrived');
  await app.seeHeading('Your car is waiting');
});

for (const [direction, offsetMs] of [
  ['ahead', HOUR],
  ['behind', -HOUR],
]) {
  test(`a phone clock an hour ${direction} spoils neither the price nor the countdown`, async ({
    app,
    account,
    driver,
  }) => {
    await app.page.clock.setSystemTime(Date.now() + offsetMs);
    await app.open(account);
    await app.goTo(WORK);
    await app.tap(app.orderButton());
    await app.seeHeading('Looking for a car');
    await driver.advance((await account.activeOrders())[0], 'assigned');
    await expect(app.role('timer')).toHaveText(/^[1-5]:\d\d\s*to pickup$/);
  });
}

test('ordering works while the browser claims to be offline', async ({ app, account, driver }) => {
  await app.page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.open(account);
  await app.goTo(WORK);
  await app.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  await driver.advance((await account.activeOrders())[0], 'assigned');
  await app.seeHeading('A driver took your order');
  await expect(app.text(/You are offline/)).toBeHidden();
});

test.describe('a token that expires under an open socket', () => {
  test.beforeEach(({ errors }) => errors.allow(refusedWith(401), /WebSocket.*Authentication/));

  test('is renewed once, and live events go on', async ({
    app,
    account,
    driver,
    server,
    network,
  }) => {
    const renewals = [];
    app.page.on(
      'request',
      (request) => request.url().endsWith('/refresh') && renewals.push(request),
    );
    const order = await followCar({ app, account, driver });
    await network.untilSocketOpens();

    server.advanceClock(2 * HOUR);
    await expect.poll(() => renewals).toHaveLength(1);
    await app.tap('Chat');
    await app.writeInChat('Still here');
    await app.see(/Delivered/);
    await driver.write(order, 'Еду');
    await app.see('Еду');
    expect(renewals).toHaveLength(1);
  });

  test('never signs the rider out when the renewal’s reply is lost', async ({
    app,
    account,
    driver,
    server,
    network,
  }) => {
    const order = await followCar({ app, account, driver });
    network.dropReplies('POST /auth/refresh');
    const lost = app.page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/refresh'),
    );
    server.advanceClock(2 * HOUR);
    await lost;
    await driver.advance(order, 'arrived');

    network.restore();
    await app.seeHeading('Your car is waiting');
  });
});
