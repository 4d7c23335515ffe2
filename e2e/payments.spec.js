import { expect, refusedWith, test } from './testing/fixtures.js';
import { WORK } from './testing/places.js';

test.use({ serverOptions: { flatFare: 300 } });

/** Leaves the app on the summary of a trip whose card was declined. */
async function rideWithDeclinedCard({ app, account, driver }) {
  await account.addCard('declines');
  const order = await account.order({ paymentMethod: 'card' });
  await app.open(account);
  await app.seeHeading('Looking for a car');
  await driver.advance(order, 'completed');
  await app.see('The card was declined. Until this is paid, you can order only for cash.');
  return order;
}

test('a card is added through the hosted form and pays for a trip', async ({
  app,
  account,
  driver,
  server,
}) => {
  await app.open(account);
  await app.goTo(WORK);
  await app.tap('Payment: Cash');
  await app.tapInDialog(/Add a card/);
  const form = app.page.getByTitle('Card form').contentFrame();
  await form.getByLabel('Card number').fill('4242 4242 4242 4242');
  await form.getByLabel('Expiry date').fill('12/99');
  await form.getByLabel('CVC').fill('123');
  await form.getByRole('button', { name: 'Save card' }).tap();
  await app.see('Card added');

  await app.tap(/^Payment: /);
  await app.tap(app.role('radio', /Visa •• 4242/));
  await app.tapInDialog('Done');
  await app.tap(app.orderButton());
  await app.seeHeading('Looking for a car');
  await driver.advance((await account.activeOrders())[0], 'completed');
  await app.see('Paid');
  await expect(app.amount('Card •• 4242')).toHaveText('300 ₽');
  expect(server.charges()).toMatchObject([{ amount: 300 }]);
});

test('a declined card is retried, and then another one pays', async ({
  app,
  account,
  driver,
  server,
}) => {
  await rideWithDeclinedCard({ app, account, driver });
  await app.tap('Retry payment');
  await app.see('The card was declined again. Use another one, or pay in cash.');

  await account.addCard('pays');
  await app.tap('Use another card');
  await app.tapInDialog(/Visa •• 4242/);
  await app.see('Paid');
  expect(server.charges()).toHaveLength(3);
});

test('a debt blocks card orders until dispatch confirms the cash', async ({
  app,
  account,
  driver,
  errors,
}) => {
  errors.allow(refusedWith(422));
  const order = await rideWithDeclinedCard({ app, account, driver });
  await app.tap('Done');
  await app.tap(WORK.label);
  await expect(app.button('Payment: Visa •• 0002')).toBeVisible();
  await app.tap(app.orderButton());
  await app.see('A past trip is unpaid. Pay it first, or choose cash.');
  await app.tap('Back');

  await app.see('Unpaid trip: 300 ₽');
  await app.tap('Pay');
  await app.tap('Pay in cash');
  await app.see('The driver has been told. The debt clears once the cash is confirmed.');
  expect(await account.messagesOf(order)).toMatchObject([
    { text: expect.stringMatching(/300\s₽ in cash/) },
  ]);
  await driver.send('debt.settled', { orderId: order.id });
  await app.see('Paid');
  await app.tap('Done');
  await expect(app.button(WORK.label)).toBeVisible();
  await expect(app.text('Unpaid trip: 300 ₽')).toBeHidden();
});
