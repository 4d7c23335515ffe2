import { expect, test } from './testing/fixtures.js';
import { WORK } from './testing/places.js';

async function rideToSummary({ app, account, driver }, expected) {
  await app.tap(app.orderButton());
  await expect(app.fare(expected.fare)).toBeVisible();
  const [order] = await account.activeOrders();
  expect(order).toMatchObject(expected);
  await driver.advance(order, 'completed');
  await expect(app.finalFare()).toHaveText(`${expected.fare} ₽`);
}

test('the women’s tariff, from the order to the summary', async ({ app, account, driver }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap(app.tariff('For women'));
  await app.see('For female riders, with a female driver');
  const fare = await app.priceOn(app.button(/^Order For women/));
  await rideToSummary({ app, account, driver }, { tariff: 'lady', fare });
});

test('an Auction offer below the estimate is the final fare', async ({ app, account, driver }) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap(app.tariff('Auction'));
  const estimate = await app.priceOn(app.button(/^Order Auction/));
  await app.tap('−10 ₽');
  await app.tap('−10 ₽');
  await app.see(`−20 ₽ on the usual ${estimate} ₽`);
  await rideToSummary(
    { app, account, driver },
    { tariff: 'auction', estimate, fare: estimate - 20 },
  );
});

test('switching the tariff needs no answer from the server', async ({ app, account, network }) => {
  await app.open(account);
  await app.goTo(WORK);
  const economy = await app.priceOn(app.orderButton());

  network.holdRequests('POST');
  await app.tap(app.tariff('Comfort'));
  const comfort = await app.priceOn(app.button(/^Order Comfort/));
  await expect(app.tariff('Comfort')).toHaveAccessibleName(
    `Comfort, ${comfort} ₽, +${comfort - economy} ₽ against Economy`,
  );
});
