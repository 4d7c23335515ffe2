import { formatPhone } from '../rules/phone.js';
import { MINUTE } from '../server/time.js';
import { openAccount, PHONE } from './testing/account.js';
import { expect, refusedWith, test } from './testing/fixtures.js';
import { HOME, NEAR, SHOP, WORK } from './testing/places.js';

const withFare = (flatFare) => test.extend({ serverOptions: { flatFare } });
const withoutLocation = test.extend({ permissions: [] });

test('1. Auto pickup', async ({ app }) => {
  await app.open();
  await app.signIn();
  await expect(app.pickup(HOME)).toBeVisible();
});

withoutLocation('2. Manual pickup', async ({ app, account }) => {
  await app.open(account);
  await app.see('Location is off, so type the pickup address.');
  await app.goTo(WORK);
  await expect(app.orderButton()).toBeDisabled();

  await app.tap('Pickup: Enter the pickup address');
  await app.pick(NEAR);
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  expect(await account.activeOrders()).toMatchObject([{ pickup: { label: NEAR.label } }]);
});

withFare(200)('3. Auction limit', async ({ app, account }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap(app.tariff('Auction'));
  const offer = app.field('Your offer in roubles');
  await expect(offer).toHaveValue('200');

  await offer.fill('130');
  await app.see('Minimum 140 ₽');
  await expect(app.orderButton()).toBeDisabled();

  await offer.fill('140');
  await expect(app.button('−10 ₽')).toBeDisabled();
  await expect(app.button('Order Auction · 140 ₽')).toBeEnabled();
});

test('4. Template', async ({ app, secondApp, account }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap(app.tariff('Comfort'));
  await app.tap('Wishes');
  await app.tap(app.wish('Child seat'));
  await app.tap('Save as template');
  await app.type('Template name', 'Work');
  await app.tapInDialog('Save');
  await app.see('Template saved');
  await app.tap('Back');
  await expect(app.button('Work')).toBeVisible();

  // This phone has no draft that could supply the tariff and the wish.
  await secondApp.open(account);
  await secondApp.tap('Work');
  await expect(secondApp.destination(WORK)).toBeVisible();
  await expect(secondApp.tariff('Comfort')).toBeChecked();
  await expect(secondApp.wish('Child seat')).toBeChecked();
});

test('5. Order for someone else', async ({ app, account, driver }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap('Wishes');
  await app.tap(app.wish('Order for someone else'));
  await app.tap(app.orderButton());
  await app.see('Enter the passenger’s number: +7 and ten digits');
  expect(await account.activeOrders()).toEqual([]);

  await app.type('Passenger’s phone', '89210000001');
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  const orders = await account.activeOrders();
  expect(orders).toMatchObject([{ wishes: { forOther: true, otherPhone: '+79210000001' } }]);
  await driver.advance(orders[0], 'arrived');
  await app.tap(/^Chat/);
  await app.see(/The car has arrived\. Your passenger is told by SMS\./);
});

test('6. Multi-car order', async ({ app, account, driver }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap('Cars: 1');
  await app.tap(app.role('radio', '3'));
  await app.tap(/^Order Economy ×3 · /);
  const tabs = app.role('tab', /^Car \d/);
  await expect(tabs).toHaveText([/Searching/, /Searching/, /Searching/]);

  const orders = await account.activeOrders();
  const second = orders.find(({ carIndex }) => carIndex === 1);
  await driver.advance(second, 'arriving');
  await app.tap(tabs.last());
  await app.tap('Cancel');
  await app.tap('Cancel order');
  await expect(tabs).toHaveText([/Searching/, /On the way/, /Cancelled/]);
});

test('7. Edit order', async ({ app, account, driver, network, errors }) => {
  let order = await driver.advance(await account.order(), 'arriving');
  await app.open(account);
  await app.tap('Add stop');
  await app.pick(NEAR);
  const fare = await app.priceOn(app.confirmButton());
  expect(fare).toBeGreaterThan(order.fare);
  await app.tap(app.confirmButton());
  await app.see('Updated');
  await expect(app.fare(fare)).toBeVisible();
  const version = order.version + 1;
  order = await account.reread(order);
  expect(order).toMatchObject({ version, estimate: fare, stops: [{ label: NEAR.label }] });

  // The car arrives while the next edit is on its way to the server.
  errors.allow(refusedWith(409));
  await app.tap('Add stop');
  await app.pick(SHOP);
  const edit = network.holdRequests('PATCH');
  await app.tap(app.confirmButton());
  await edit.caught;
  await driver.advance(order, 'arrived');
  await edit.release();
  await app.see('Order changed, reloaded');
  await expect(app.stop(2, SHOP)).toBeVisible();
  await expect(app.confirmButton()).toBeEnabled();
  expect((await account.reread(order)).stops).toHaveLength(1);
});

test('8. Send location', async ({ app, account, driver, server }) => {
  const order = await driver.advance(await account.order(), 'arriving');
  await app.open(account);
  await app.tap('Chat');
  await app.tap('Send my location');
  await expect(app.testId('chat-message')).toHaveText([/My location.*Delivered/]);
  const { lat, lon } = server.addressOf(HOME);
  expect(await account.messagesOf(order)).toMatchObject([{ lat, lon, delivered: true }]);
});

withFare(300)('9. Bonus cap', async ({ app, account, driver, server }) => {
  const { referralCode } = await account.get('/v1/me');
  for (const digit of [1, 2, 3, 4, 5]) {
    const friend = await openAccount(server, {
      phone: `+7921000000${digit}`,
      referralCode,
    });
    await driver.advance(await friend.order(), 'completed');
  }
  await account.addCard('pays');

  await app.open(account);
  await app.goTo(WORK);
  await app.tap('Payment: Cash');
  await app.tap(app.role('radio', /Visa •• 4242/));
  await app.tap(app.role('switch', /Use bonuses You have 500\s₽/));
  await app.tapInDialog('Done');
  await app.see('150 ₽ from bonuses, 150 ₽ from the card');
  await app.tap('Order Economy · 300 ₽');
  await app.seeHeading('Looking for a car');
  await driver.advance((await account.activeOrders())[0], 'completed');

  await app.see('Paid');
  await expect(app.amount('Paid with bonuses')).toHaveText('150 ₽');
  await expect(app.amount('Card •• 4242')).toHaveText('150 ₽');
  expect(server.charges()).toMatchObject([{ amount: 150 }]);
  expect((await account.get('/v1/bonuses')).balance).toBe(350);
});

test('10. No cars', async ({ app, account, server }) => {
  const order = await account.order();
  await app.open(account);
  await app.seeHeading('Looking for a car');

  server.advanceClock(10 * MINUTE);
  await app.seeHeading('No cars found');
  await expect(app.button(`+50 ₽ → ${order.fare + 50} ₽`)).toBeEnabled();
  await expect(app.button('Try again')).toBeEnabled();
  await expect(app.button('Call dispatcher')).toBeEnabled();
  await app.tap('Change tariff');
  await app.tapInDialog(/Economy.*→/);
  await app.seeHeading('Looking for a car');
  expect(await account.reread(order)).toMatchObject({ status: 'searching', tariff: 'economy' });
});

test('11. Offline order', async ({ app, account, driver, network, context }) => {
  await driver.advance(await account.order({ destination: NEAR }), 'completed');
  const historyIsFetched = app.page.waitForResponse(/\/v1\/orders$/);
  await app.open(account);
  await app.goTo(WORK);
  await expect(app.orderButton()).toBeEnabled();
  await (await historyIsFetched).finished();

  await network.cut();
  await context.setOffline(true);
  await app.see('You are offline. Ordering needs a connection.');
  await expect(app.orderButton()).toBeDisabled();
  await app.tap('Back');
  await app.openTab('History');
  await expect(app.testId('past-order')).toContainText([NEAR.label]);
});

test('12. Account deletion', async ({ app, account, driver, errors }) => {
  // The session ends before the reply arrives, and the app may ask once more meanwhile.
  errors.allow(refusedWith(401));
  await account.call('PATCH', '/v1/me', { name: 'Вера' });
  await driver.advance(await account.order(), 'completed');
  await app.open(account);
  await app.openTab('Profile');
  await app.see('Вера');
  await app.tap(/Delete account/);
  await app.tapInDialog('Delete');

  await app.signIn();
  await app.openTab('Profile');
  await app.see('Add your name');
  await app.see(formatPhone(PHONE));
  await app.openTab('History');
  await app.see('No trips yet');
});
