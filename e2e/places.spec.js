import { expect, gpsFix, test } from './testing/fixtures.js';
import { dragMap } from './testing/map.js';
import { ANOTHER_TOWN, FAR, HOME, NEAR, WORK } from './testing/places.js';

async function orderTo(app, account, place) {
  await app.goTo(place);
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  return (await account.activeOrders())[0];
}

test.describe('on the map', () => {
  test.use({ hasMap: true });

  test('the pickup is set by moving the map, with an entrance', async ({
    app,
    account,
    server,
  }) => {
    await app.open(account);
    await expect(app.pickup(HOME)).toBeVisible();
    await expect(app.testId('map-marker-rider')).toBeVisible();

    await dragMap(app, { right: -90, down: 0 });
    await expect(app.pickup(HOME)).toBeHidden();
    await app.tap(/^Entr/);
    await app.type('Entrance', '4');
    await app.tapInDialog('Save');
    await expect(app.button('Entr. 4')).toBeVisible();

    const { pickup } = await orderTo(app, account, WORK);
    expect(pickup.entrance).toBe('4');
    expect(pickup.lon).toBeGreaterThan(server.addressOf(HOME).lon);
    await expect(app.button(`Pickup: ${pickup.label}, entrance 4`)).toBeVisible();
  });
});

test('a typed pickup stays when GPS jumps', async ({ app, account, server, context }) => {
  await app.open(account);
  await expect(app.pickup(HOME)).toBeVisible();
  await context.setGeolocation(gpsFix(server.addressOf(FAR)));
  await app.tap(app.pickup(FAR));
  await app.pick(NEAR);

  await context.setGeolocation(gpsFix(server.addressOf(HOME)));
  expect((await orderTo(app, account, WORK)).pickup.label).toBe(NEAR.label);
});

test('a coarse fix must be confirmed before ordering', async ({
  app,
  account,
  server,
  context,
}) => {
  await context.setGeolocation(gpsFix(server.addressOf(HOME), 800));
  await app.open(account);
  await app.see('Your location is approximate. Is the pickup right?');

  await app.goTo(WORK);
  await expect(app.button(/^Order Economy · /)).toBeDisabled();
  await app.tap('Yes, pick me up here');
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
});

test('with no fix a typed pickup is offered, and a late fix fills it', async ({
  app,
  account,
  server,
  context,
}) => {
  await context.setGeolocation(null);
  await app.open(account);
  await app.see('No location yet. You can type the pickup address.');

  await context.setGeolocation(gpsFix(server.addressOf(HOME)));
  await expect(app.pickup(HOME)).toBeVisible();
});

test('outside the town, the demo offers "Place me in town"', async ({ app, account, context }) => {
  await context.setGeolocation(gpsFix(ANOTHER_TOWN));
  await app.open(account);
  const notice = app.text('You are outside the town. Type a pickup address inside it.');
  await expect(notice).toBeVisible();
  await expect(app.button('Pickup: Enter the pickup address')).toBeVisible();

  await app.tap('Place me in town');
  await expect(notice).toBeHidden();
  expect((await orderTo(app, account, WORK)).pickup.label).toMatch(/, \d+/);
});

test('an older search answer never replaces a newer one', async ({ app, account, network }) => {
  await app.open(account);
  await app.tap(/Where to\?/);
  const older = network.holdReplies(`GET q=${NEAR.typed.replace(' ', '.')}`);
  await app.field('Destination address').fill(NEAR.typed);
  await older.caught;
  await app.field('Destination address').fill(WORK.typed);
  await expect(app.result(WORK)).toBeVisible();

  await older.release();
  await app.field('Destination address').press('Enter');
  await expect(app.destination(WORK)).toBeVisible();
});

test('a house that the data lacks keeps its typed number', async ({ app, account }) => {
  const missing = { typed: 'Некрасова 999', label: 'улица Некрасова, 999' };
  await app.open(account);
  await app.tap(/Where to\?/);
  await app.pick(missing);
  await app.see('Move the map under the pin');
  await app.see(missing.label);
  await app.tap('Done');

  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  expect(await account.activeOrders()).toMatchObject([{ destination: { label: missing.label } }]);
});
