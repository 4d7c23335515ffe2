import { expect, test } from './testing/fixtures.js';
import { WORK } from './testing/places.js';

const ROWS = 2000;
const SCROLLED_ROWS = 200;
const MOST_MOUNTED = 60;
const AT_ONCE = 50;

const env = { RATE_LIMIT_PER_MIN: '100000', MAX_ACTIVE_ORDERS: '1000' };

// Only a running sandbox forgets finished orders. At this speed its cars get nowhere.
const withManyOrders = test.extend({ serverOptions: { env, drivers: true, speed: 0.01 } });

async function repeat(times, action) {
  for (let done = 0; done < times; done += AT_ONCE) {
    await Promise.all(Array.from({ length: AT_ONCE }, (_, index) => action(done + index)));
  }
}

/** Scrolls until many different rows have been shown, and gives the most ever mounted at once. */
async function scrollThrough(app, rows, pixels) {
  const shown = new Set();
  let mostMounted = 0;
  await expect(rows.first()).toBeAttached();
  await app.page.mouse.move(195, 400);
  await expect
    .poll(
      async () => {
        await app.page.mouse.wheel(0, pixels);
        const texts = await rows.allTextContents();
        mostMounted = Math.max(mostMounted, texts.length);
        texts.forEach((text) => shown.add(text));
        return shown.size;
      },
      { intervals: [50], timeout: 120_000 },
    )
    .toBeGreaterThan(SCROLLED_ROWS);
  return mostMounted;
}

withManyOrders('a long History mounts only what is near the screen', async ({ app, account }) => {
  await repeat(ROWS, async (number) => {
    const { id } = await account.order({ destination: { ...WORK, label: `Trip ${number}` } });
    await account.call('POST', `/v1/orders/${id}/cancel`);
  });
  await app.open(account);
  await app.openTab('History');
  const rows = app.page.getByTestId('past-order');
  expect(await scrollThrough(app, rows, 1200)).toBeLessThan(MOST_MOUNTED);
});

test('a long chat opens at its end and mounts only what is near the screen', async ({
  app,
  account,
  driver,
}) => {
  const order = await driver.advance(await account.order(), 'arriving');
  await repeat(ROWS, (number) => driver.write(order, `Message ${number}`));
  await driver.write(order, 'The newest');
  await app.open(account);
  await app.tap(/^Chat/);
  await expect(app.text('The newest')).toBeInViewport();
  const rows = app.page.getByTestId('chat-message');
  expect(await scrollThrough(app, rows, -1200)).toBeLessThan(MOST_MOUNTED);
});
