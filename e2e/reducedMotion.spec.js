import { expect, test } from './testing/fixtures.js';
import { carFromPickup } from './testing/map.js';
import { NEAR } from './testing/places.js';

test.use({ hasMap: true });

test('with reduced motion the car is at its next position at once', async ({
  app,
  account,
  driver,
  server,
}) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  const order = await driver.advance(await account.order(), 'arriving');
  await driver.moveTo(order, server.addressOf(NEAR));
  await app.open(account);
  await expect.poll(() => carFromPickup(app)).toBeGreaterThan(100);

  const places = await app.testId('map-car').evaluateHandle((car) => {
    const seen = new Set();
    const note = () => seen.add(car.getBoundingClientRect().x);
    new MutationObserver(note).observe(car, { attributes: true });
    return seen;
  });
  await driver.moveTo(order, order.pickup, 0);
  await expect.poll(() => carFromPickup(app)).toBeLessThan(5);
  expect(await places.evaluate((seen) => seen.size)).toBeLessThanOrEqual(2);
});
