import { CAR } from './testing/driver.js';
import { expect, test } from './testing/fixtures.js';
import { carFromPickup, countRoutePixels } from './testing/map.js';
import { HOME, NEAR, WORK } from './testing/places.js';

test.describe('on the map', () => {
  test.use({ hasMap: true });

  test('a Comfort trip, from sign-in to the summary', async ({ app, account, driver, server }) => {
    await app.open();
    await app.signIn();
    await expect(app.pickup(HOME)).toBeVisible();
    await expect(app.testId('town-map').locator('canvas')).toBeVisible();
    await expect(app.testId('map-marker-rider')).toBeInViewport();

    await app.goTo(WORK);
    await expect(app.testId('map-marker-pickup')).toBeInViewport();
    await expect(app.testId('map-marker-destination')).toBeInViewport();
    await expect.poll(() => countRoutePixels(app)).toBeGreaterThan(500);
    const economyFare = await app.priceOn(app.orderButton());
    await app.tap(app.tariff('Comfort'));
    const fare = await app.priceOn(app.button(/^Order Comfort/));
    expect(fare).toBeGreaterThan(economyFare);
    await app.tap(app.orderButton());

    await app.seeHeading('Looking for a car');
    await expect(app.fare(fare)).toBeVisible();
    let [order] = await account.activeOrders();
    expect(order).toMatchObject({ tariff: 'comfort', fare, destination: { label: WORK.label } });
    await app.see(`Order ${order.number}`);

    order = await driver.advance(order, 'assigned');
    await app.seeHeading('A driver took your order');
    await expect(app.role('img', `Plate ${CAR.plate}`)).toBeVisible();
    await app.see(`${CAR.carModel}, ${CAR.color}`);
    await expect(app.role('timer')).toHaveText(/\d:\d\d\s*to pickup/);

    await driver.moveTo(order, server.addressOf(NEAR));
    order = await driver.advance(order, 'arriving');
    await app.seeHeading('Your car is on its way');
    await expect(app.testId('map-car')).toBeInViewport();
    await expect.poll(() => carFromPickup(app)).toBeGreaterThan(100);
    await driver.moveTo(order, order.pickup, 0);
    await expect.poll(() => carFromPickup(app)).toBeLessThan(30);

    order = await driver.advance(order, 'arrived');
    await app.seeHeading('Your car is waiting');
    order = await driver.advance(order, 'in_trip');
    await app.seeHeading('You are on your way');
    await app.see('Comfort');

    await driver.advance(order, 'completed');
    await app.seeHeading('Trip completed');
    await expect(app.finalFare()).toHaveText(`${fare} ₽`);
    await app.see('Paid');
    await app.tap('Done');
    await expect(app.button(WORK.label)).toBeVisible();
  });
});

test.describe('with simulated drivers', () => {
  test.use({ serverOptions: { drivers: true, speed: 60 } });

  test('a car is found and drives the trip to its end', async ({ app, account }) => {
    await app.open(account);
    await app.goTo(NEAR);
    await app.tap(app.tariff('Comfort'));
    const fare = await app.priceOn(app.button(/^Order Comfort/));
    await app.tap(app.orderButton());

    await expect(app.heading('Trip completed')).toBeVisible({ timeout: 120_000 });
    await expect(app.finalFare()).toHaveText(`${fare} ₽`);
  });
});

test.describe('taps from launch to an ordered car', () => {
  async function order(app, tariff) {
    await app.tap(new RegExp(`^Order ${tariff} ·`));
    await app.seeHeading('Looking for a car');
    return app.countTaps();
  }

  test('a new destination takes three, plus typing', async ({ app, account }) => {
    await app.open(account);
    await app.goTo(WORK);
    expect(await order(app, 'Economy')).toBe(3);
  });

  test('Comfort takes one more at first, and then a recent destination takes two', async ({
    app,
    secondApp,
    account,
    driver,
  }) => {
    await app.open(account);
    await app.goTo(WORK);
    await app.tap(app.tariff('Comfort'));
    expect(await order(app, 'Comfort')).toBe(4);
    await driver.advance((await account.activeOrders())[0], 'completed');

    await secondApp.open(account);
    await secondApp.tap(WORK.label);
    expect(await order(secondApp, 'Comfort')).toBe(2);
  });
});

test('the session and the active order survive a reload', async ({ app, account, driver }) => {
  await app.open();
  await app.signIn();
  await app.page.reload();
  await app.goTo(WORK);
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  const order = await driver.advance((await account.activeOrders())[0], 'arriving');

  await app.page.reload();
  await app.seeHeading('Your car is on its way');
  await expect(app.role('img', `Plate ${CAR.plate}`)).toBeVisible();
  await driver.advance(order, 'arrived');
  await app.seeHeading('Your car is waiting');
});

test('cancelling is free on the way, and warns of a fee once the car has come', async ({
  app,
  account,
  driver,
}) => {
  const order = await driver.advance(await account.order(), 'arriving');
  await app.open(account);
  await app.tap('Cancel');
  await app.see('Cancelling is free until the car arrives.');

  await driver.advance(order, 'arrived');
  await app.see('The car has already come, so dispatch may charge a fee.');
  await app.tap('Cancel order');
  await app.seeHeading('Order cancelled');
  await driver.send('order.fee', { orderId: order.id, cancelFee: 70 });
  await expect(app.button('Cancellation fee: 70 ₽')).toBeVisible();
});

test.describe('in a Russian browser', () => {
  test.use({ locale: 'ru-RU' });

  test('the app speaks Russian', async ({ app, account }) => {
    await app.open(account);
    await app.tap(/Куда едем\?/);
    await app.pick(WORK, 'Конечный адрес');
    await app.tap(app.tariff('Комфорт'));
    await app.tap(/^Заказать Комфорт · \d+\s₽$/);
    await app.seeHeading('Ищем машину');
    await expect(app.page.locator('html')).toHaveAttribute('lang', 'ru');
  });
});
