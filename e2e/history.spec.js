import { DAY } from '../server/time.js';
import { expect, test } from './testing/fixtures.js';
import { HOME, NEAR, WORK } from './testing/places.js';

test('a trip is rated once, with a comment', async ({ app, account, driver }) => {
  const order = await account.order();
  await app.open(account);
  await app.seeHeading('Looking for a car');
  await driver.advance(order, 'completed');
  await app.tap(app.role('radio', '4 of 5'));
  await app.field('Comment (optional)').fill('Чисто и тихо');
  await app.tap('Send rating');
  await app.see('Thank you for the rating');
  expect((await account.reread(order)).rating).toEqual({ stars: 4, comment: 'Чисто и тихо' });

  await app.page.reload();
  await app.openTab('History');
  await app.tap(app.testId('past-order'));
  await app.see('Чисто и тихо');
  await expect(app.role('img', '4 of 5')).toBeVisible();
  await expect(app.button('Rate the trip')).toBeHidden();
});

test.describe('a day later', () => {
  test.use({ serverOptions: { env: { ACCESS_TOKEN_TTL_S: '86400' } } });

  test('a trip can no longer be rated', async ({ app, account, driver, server }) => {
    await driver.advance(await account.order({ destination: NEAR }), 'completed');
    server.advanceClock(DAY / 2);
    await driver.advance(await account.order(), 'completed');
    await app.open(account);
    server.advanceClock(DAY / 2 + 1);

    await app.page.reload();
    await app.openTab('History');
    await app.tap(app.testId('past-order').filter({ hasText: WORK.label }));
    await expect(app.button('Rate the trip')).toBeVisible();
    await app.tap('Back');
    await app.tap(app.testId('past-order').filter({ hasText: NEAR.label }));
    await app.see('Final fare');
    await expect(app.button('Rate the trip')).toBeHidden();
  });
});

test('Repeat orders the same trip again', async ({ app, account, driver }) => {
  const past = await account.order({ stops: [NEAR], wishes: { childSeat: true } });
  await driver.advance(past, 'completed');
  await app.open(account);
  await app.openTab('History');
  await app.tap(app.testId('past-order'));
  await app.tap('Repeat');
  await expect(app.pickup(HOME)).toBeVisible();
  await app.tap(`Order Comfort · ${past.fare} ₽`);

  await app.seeHeading('Looking for a car');
  const { tariff, stops, destination, wishes } = past;
  expect(await account.activeOrders()).toMatchObject([{ tariff, stops, destination, wishes }]);
});
