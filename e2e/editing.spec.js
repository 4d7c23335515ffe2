import { MINUTE } from '../server/time.js';
import { expect, refusedWith, test } from './testing/fixtures.js';
import { FAR, NEAR, SHOP, WORK } from './testing/places.js';

const labelsOf = (places) => places.map(({ label }) => label);

test('a new destination in a trip takes three taps, and its preview is the final fare', async ({
  app,
  account,
  driver,
  server,
}) => {
  const order = await driver.advance(await account.order(), 'in_trip');
  await driver.moveTo(order, server.addressOf(NEAR));
  await app.open(account);
  await app.changeDestination(FAR);
  const fare = await app.priceOn(app.confirmButton());
  const oldToNew = new RegExp(
    `^Fare ${order.fare}\\s₽ → ${fare}\\s₽\\. \\+[\\d.]+\\skm, \\+\\d+\\smin`,
  );
  await expect(app.role('status', oldToNew)).toBeVisible();

  // The car drives on while the rider thinks.
  await driver.moveTo(order, server.addressOf(SHOP));
  await app.tap(app.confirmButton());
  await app.see('Updated');
  await expect(app.fare(fare)).toBeVisible();
  expect(await app.countTaps()).toBe(3);

  await driver.advance(order, 'completed');
  await expect(app.finalFare()).toHaveText(`${fare} ₽`);
  await app.see(FAR.label);
});

test('a higher fare while searching takes one tap', async ({ app, account }) => {
  const order = await account.order();
  const fare = order.fare + 20;
  await app.open(account);
  await app.tap(`+20 ₽ → ${fare} ₽`);
  await expect(app.fare(fare)).toBeVisible();
  expect(await app.countTaps()).toBe(1);
  expect(await account.reread(order)).toMatchObject({ offeredPrice: fare });

  await app.tap(app.fare(fare));
  await expect(app.dialog('Fare details')).toContainText(/Your changes.*your offer/);
});

test('wishes and the fare change in one edit', async ({ app, account, driver }) => {
  const order = await driver.advance(await account.order(), 'arriving');
  await app.open(account);
  await app.tap('Edit');
  await expect(app.confirmButton()).toBeDisabled();
  await app.tap('Wishes');
  await app.tap(app.wish('Child seat'));
  await app.field('Comment for the driver').fill('У шлагбаума');
  await expect(app.button(`Confirm · ${order.fare + 50} ₽`)).toBeEnabled();
  await expect(app.button('−10 ₽')).toBeDisabled();
  await app.tap('+10 ₽');
  await expect(app.role('status', /child seat \+50\s₽, your offer \+10\s₽/)).toBeVisible();
  await app.tap(`Confirm · ${order.fare + 60} ₽`);

  await expect(app.fare(order.fare + 60)).toBeVisible();
  expect(await account.reread(order)).toMatchObject({
    version: order.version + 1,
    wishes: { childSeat: true, comment: 'У шлагбаума' },
  });
});

test('a seat that the car lacks is locked, and leads to a new order with one', async ({
  app,
  account,
  driver,
}) => {
  const order = await driver.advance(await account.order(), 'arriving', { childSeat: false });
  await app.open(account);
  await app.tap('Edit');
  await app.tap('Wishes');
  await expect(app.wish('Child seat')).toBeDisabled();
  await expect(app.wish('Child seat')).toContainText('This car has no child seat');

  await app.tap('Reorder with a child seat');
  await app.tapInDialog('Cancel and reorder');
  await app.tap(`Order Comfort · ${order.fare + 50} ₽`);
  await app.seeHeading('Looking for a car');
  expect(await account.activeOrders()).toMatchObject([
    { destination: order.destination, wishes: { childSeat: true } },
  ]);
});

test('stops are reordered and removed, but not a passed one', async ({ app, account, driver }) => {
  const order = await driver.advance(await account.order({ stops: [NEAR, SHOP, FAR] }), 'in_trip');
  await driver.passStops(order, 1);
  await app.open(account);
  await app.tap('Edit');
  await app.seeHeading('Edit order');
  await app.see('Passed');
  for (const name of ['Remove stop 1', 'Move stop 2 up', 'Add stop']) {
    await expect(app.button(name)).toBeHidden();
  }

  await app.tap('Move stop 3 up');
  await expect(app.stop(2, FAR)).toBeVisible();
  await app.tap(app.confirmButton());
  await app.seeHeading('You are on your way');
  expect(labelsOf((await account.reread(order)).stops)).toEqual(labelsOf([NEAR, FAR, SHOP]));

  await app.tap('Edit');
  await app.tap('Remove stop 2');
  await app.tap(app.confirmButton());
  await app.seeHeading('You are on your way');
  expect(labelsOf((await account.reread(order)).stops)).toEqual(labelsOf([NEAR, SHOP]));
});

test('leaving with unsent changes asks first', async ({ app, account }) => {
  const order = await account.order();
  await app.open(account);
  await app.changeDestination(FAR);
  await app.tap('Back');
  await app.tapInDialog('Keep editing');
  await expect(app.destination(FAR)).toBeVisible();

  await app.tap('Back');
  await app.tapInDialog('Discard');
  await app.seeHeading('Looking for a car');
  await expect(app.destination(WORK)).toBeVisible();
  expect((await account.reread(order)).version).toBe(order.version);
});

test('the keyboard reaches the wishes, and Back stays within reach', async ({ app, account }) => {
  await account.order();
  await app.open(account);
  await app.tap('Edit');
  await expect(app.button('Fare')).toBeInViewport();
  await app.button('Fare').press('Tab');
  await expect(app.wish('Child seat')).toBeFocused();
  await expect(app.field('Comment for the driver')).toBeInViewport({ ratio: 1 });

  await app.tap('Back');
  await app.seeHeading('Looking for a car');
});

test.describe('under an open editor', () => {
  test('the trip begins: a raise is dropped and the rest is kept', async ({
    app,
    account,
    driver,
  }) => {
    const order = await driver.advance(await account.order(), 'arrived');
    await app.open(account);
    await app.changeDestination(FAR);
    const fare = await app.priceOn(app.confirmButton());
    await app.tap('Fare');
    await app.tap('+10 ₽');
    await expect(app.button(`Confirm · ${fare + 10} ₽`)).toBeEnabled();

    await driver.advance(order, 'in_trip');
    await app.see('Order changed, reloaded');
    await app.see('During the trip it changes only with the route and wishes');
    await app.tap(`Confirm · ${fare} ₽`);
    await expect(app.fare(fare)).toBeVisible();
    expect(await account.reread(order)).toMatchObject({
      offeredPrice: null,
      destination: { label: FAR.label },
    });
  });

  test('a car with no seat is assigned: the seat is not sent', async ({ app, account, driver }) => {
    const order = await account.order();
    await app.open(account);
    await app.tap('Edit');
    await app.tap('Wishes');
    await app.tap(app.wish('Child seat'));
    await expect(app.confirmButton()).toBeEnabled();

    await driver.advance(order, 'assigned', { childSeat: false });
    await expect(app.role('alert').filter({ hasText: 'This car has no child seat' })).toBeVisible();
    await expect(app.wish('Child seat')).not.toBeChecked();
    await expect(app.confirmButton()).toBeDisabled();
  });

  test('the trip ends: the summary has the old fare', async ({ app, account, driver }) => {
    const order = await driver.advance(await account.order(), 'in_trip');
    await app.open(account);
    await app.changeDestination(FAR);
    await expect(app.confirmButton()).toBeEnabled();

    await driver.advance(order, 'completed');
    await app.see('This order is over and cannot be changed.');
    await expect(app.finalFare()).toHaveText(`${order.fare} ₽`);
  });
});

test('a price that has lapsed and changed is asked about again', async ({
  app,
  account,
  driver,
  server,
  errors,
}) => {
  errors.allow(refusedWith(422));
  const order = await driver.advance(await account.order(), 'in_trip');
  await app.open(account);
  await app.changeDestination(FAR);
  const lapsed = await app.priceOn(app.confirmButton());

  server.advanceClock(3 * MINUTE);
  await driver.moveTo(order, server.addressOf(SHOP));
  await app.tap(app.confirmButton());
  await app.see('The price has changed. Check it and confirm again.');
  await expect(app.button(`Confirm · ${lapsed} ₽`)).toBeHidden();
  const fare = await app.priceOn(app.confirmButton());
  expect((await account.reread(order)).fare).toBe(order.fare);
  await app.tap(app.confirmButton());
  await expect(app.fare(fare)).toBeVisible();
});

test('two phones edit one order, and both changes stay', async ({ app, secondApp, account }) => {
  const order = await account.order();
  await app.open(account);
  await secondApp.open(account);
  await app.changeDestination(FAR);
  await expect(app.confirmButton()).toBeEnabled();

  await secondApp.tap('Add stop');
  await secondApp.pick(NEAR);
  await secondApp.tap(secondApp.confirmButton());
  await secondApp.see('Updated');

  await app.see('Order changed, reloaded');
  await expect(app.stop(1, NEAR)).toBeVisible();
  await expect(app.destination(FAR)).toBeVisible();
  const fare = await app.priceOn(app.confirmButton());
  await app.tap(app.confirmButton());
  for (const phone of [app, secondApp]) {
    await expect(phone.fare(fare)).toBeVisible();
    await expect(phone.destination(FAR)).toBeVisible();
    await phone.see(NEAR.label);
  }
  expect((await account.reread(order)).version).toBe(order.version + 2);
});
