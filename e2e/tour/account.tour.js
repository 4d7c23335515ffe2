import { expect, test } from './fixtures.js';

test('an empty account', async ({ app, account, tour, shot }) => {
  await app.open(account);
  await tour.tab('History');
  await shot('60-history-empty');
  await tour.tab('Bonuses');
  await shot('61-bonuses');
  await tour.tab('Profile');
  await shot('62-profile');
  await tour.tap('profile.delete');
  await shot('63-delete-account');
  await tour.tap('confirm.cancel');
  await tour.tap('templates.title');
  await shot('64-templates-empty');
  await tour.tap('templates.create');
  await shot('65-template-editor');
  await tour.tap('common.back');
  await tour.tap('common.back');
  await tour.tap('cards.title');
  await shot('66-cards-empty');
});

test('a card that the bank never confirms', async ({ app, account, tour, shot }) => {
  await app.open(account);
  await tour.tab('Profile');
  await tour.tap('cards.title');
  const reply = app.page.waitForResponse('**/v1/cards/form');
  await tour.tap('payment.addCard');
  const { url, returnUrl } = await (await reply).json();
  await expect.poll(() => app.page.frame({ url })).toBeTruthy();
  await shot('67-card-form');
  await app.page.frame({ url }).evaluate((end) => location.assign(end), returnUrl);
  await tour.see('cards.confirming');
  await shot('68-card-confirming');
  await tour.see('cards.unconfirmed');
  await shot('69-card-unconfirmed');
});

test('a used account', async ({ app, account, driver, tour, shot, places }) => {
  await driver.advance((await tour.order({ stops: [places.SHOP] }))[0], 'completed');
  await account.addCard('declines');
  await driver.advance(
    (await tour.order({ paymentMethod: 'card', destination: places.FAR }))[0],
    'completed',
  );
  await account.call('POST', '/v1/templates', {
    name: 'Работа',
    destination: places.WORK,
    tariff: 'comfort',
    wishes: {},
    paymentMethod: 'cash',
  });
  await app.open(account);
  await tour.see('debt.notice');
  await shot('70-map-with-debt');
  await tour.tap('debt.pay');
  await shot('71-unpaid');
  await tour.tap('common.back');
  await tour.tab('History');
  await shot('72-history');
  await app.scrollAndTap(app.text(places.SHOP.label));
  await shot('73-trip-detail');
  await tour.tap('common.back');
  await tour.tab('Profile');
  await tour.tap('templates.title');
  await shot('74-templates');
  await tour.tap('common.back');
  await tour.tap('cards.title');
  await shot('75-cards');
});
