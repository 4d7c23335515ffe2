import { nextCode } from '../testing/account.js';
import { gpsFix } from '../testing/fixtures.js';
import { ANOTHER_TOWN } from '../testing/places.js';
import { expect, test } from './fixtures.js';

test('a first ride', async ({ app, page, server, tour, shot, places, say }) => {
  await app.open();
  await tour.tap('auth.haveReferral');
  await tour.tap('auth.getCode');
  await shot('10-sign-in');
  await app.field(say('auth.phone')).fill('89110001122');
  const code = await nextCode(server, '+79110001122', () => tour.tap('auth.getCode'));
  await app.field(say('auth.code')).fill(code.slice(0, 3));
  await shot('11-code');
  await app.field(say('auth.code')).fill(code);
  await app.see(places.HOME.label);
  await shot('12-map');
  await tour.tap('place.entrance');
  await shot('13-entrance');
  await page.keyboard.type('2\n');
  await tour.tap('place.whereTo');
  await shot('14-search-empty');
  await page.keyboard.type(places.WORK.typed.slice(0, 4));
  await shot('15-search');
  await page.keyboard.type(places.WORK.typed.slice(4));
  await app.scrollAndTap(app.result(places.WORK).first());
  await tour.tariff('comfort');
  await shot('16-setup');
  await tour.tap('fare.details');
  await shot('17-fare');
  await tour.tap('common.close');
  await tour.tap('route.addStop');
  await tour.tap('place.setOnMap');
  await shot('18-pin');
  await tour.tap('common.back');
  await tour.pick(places.SHOP);
  await tour.tap('route.addStop');
  await tour.pick(places.FAR);
  await shot('19-stops');
});

test('wishes, Auction and payment', async ({ app, account, tour, shot, places, say }) => {
  await account.addCard('pays');
  await app.open(account);
  await tour.tap('place.whereTo');
  await tour.pick(places.WORK);
  await tour.tariff('auction');
  await app.field(say('offer.label')).fill('30');
  await shot('20-auction');
  await tour.tariff('comfort');
  await tour.tap('payment.title');
  await shot('21-payment');
  await tour.tap('common.done');
  await tour.tap('wishes.title');
  await app.scrollAndTap(app.wish(say('wishes.childSeat').source.slice(1)));
  await tour.tap('setup.saveTemplate');
  await shot('22-save-template');
  await app.field(say('templates.name')).fill('Работа');
  await tour.tap('common.save');
  await app.scrollAndTap(app.wish(say('wishes.forOther').source.slice(1)));
  await app.scrollAndTap(app.button(/₽$/).last());
  await tour.see('errors.invalid_otherPhone');
  await shot('23-wishes');
  await tour.tap('common.back');
  await expect(app.button('Работа')).toBeVisible();
  await shot('24-map-with-template');
});

test('trouble with the location', async ({
  app,
  context,
  account,
  tour,
  shot,
  places,
  network,
}) => {
  await account.call('POST', `/v1/orders/${(await tour.order())[0].id}/cancel`, {});
  await context.setGeolocation(gpsFix(places.HOME, 400));
  await app.open(account);
  await tour.see('location.coarse');
  await shot('25-coarse');
  await context.setGeolocation(gpsFix(ANOTHER_TOWN));
  await tour.see('location.outside');
  await shot('26-outside');
  await context.clearPermissions();
  await app.page.reload();
  await tour.see('location.denied');
  await shot('27-denied');
  await tour.tap('location.placeInTown');
  await network.cut();
  await tour.see('common.offline');
  await shot('28-offline-map');
  await app.tap(places.WORK.label);
  await shot('29-offline-setup');
});

test('GPS that finds nothing', async ({ app, context, account, tour, shot }) => {
  await context.setGeolocation(null);
  await app.open(account);
  await tour.see('location.slow');
  await shot('25-slow');
});
