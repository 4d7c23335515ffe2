import { refusedWith } from '../testing/fixtures.js';
import { expect, test } from './fixtures.js';

const MINUTE_MS = 60_000;

test('a trip with changes', async ({ app, account, driver, tour, shot, places, say }) => {
  let [order] = await tour.order();
  await app.open(account);
  await tour.see('active.headline.searching');
  await shot('30-searching');
  order = await driver.advance(order, 'arriving', { childSeat: false });
  await driver.write(order, 'Подъезжаю');
  await shot('31-arriving');
  await tour.tap('active.edit');
  await shot('32-edit');
  await tour.pullSheetUp();
  await tour.tap('edit.changeFare');
  await app.scrollAndTap(app.button(/^\+10/));
  await shot('33-edit-fare');
  await tour.tap('common.back');
  await shot('34-discard');
  await tour.tap('common.discard');
  await tour.tap('route.addStop');
  await tour.pick(places.SHOP);
  await shot('35-edit-stop');
  order = await driver.advance(order, 'arrived');
  await tour.see('errors.stale_version');
  await shot('36-edit-reloaded');
  await tour.tap('edit.confirm');
  await tour.see('edit.updated');
  await shot('37-arrived');
  await tour.tap('active.cancel');
  await shot('38-cancel');
  await tour.tap('active.keepOrder');
  await tour.tap('route.pickupLabel');
  await shot('39-pickup-locked');
  await tour.tap('active.sendLocation');
  await tour.tap('active.chat');
  await app.field(say('chat.message')).fill('Выхожу, минуту');
  await app.tap(new RegExp(`${say('chat.send').source}$`));
  await shot('40-chat');
  await tour.tap('common.back');
  order = await driver.advance(order, 'in_trip');
  await driver.moveTo(order, places.SHOP);
  await driver.passStops(order, 1);
  await shot('41-in-trip');
  await tour.tap('route.destinationLabel');
  await tour.pick(places.FAR);
  await shot('42-edit-in-trip');
  await tour.tap('edit.confirm');
  await tour.see('active.headline.in_trip');
  await expect(app.text(say('edit.updated'))).toBeHidden();
  await tour.pullSheetUp();
  await tour.tap('fare.title');
  await shot('43-fare-changes');
  await tour.tap('common.close');
  await driver.advance(order, 'completed');
  await tour.see('summary.completed');
  await shot('44-summary');
});

test('a chat with a pin, a withdrawal and a refused message', async ({
  app,
  account,
  driver,
  tour,
  shot,
  network,
  say,
}) => {
  const order = await driver.advance((await tour.order())[0], 'arriving');
  await app.open(account);
  await tour.tap('active.chat');
  await shot('51-chat-empty');
  await tour.tap('chat.sendLocation');
  await app.scrollAndTap(app.text(say('chat.openPin')));
  await shot('52-chat-pin');
  await tour.tap('common.back');
  await driver.send('driver.withdrew', { orderId: order.id });
  await tour.see('chat.pin');
  await network.cut();
  await app.field(say('chat.message')).fill('Вы где?');
  await app.tap(new RegExp(`${say('chat.send').source}$`));
  await shot('53-chat-offline');
  await driver.send('order.status', { orderId: order.id, status: 'cancelled' });
  network.restore();
  await tour.see('chat.remove');
  await shot('54-chat-refused');
  await tour.tap('common.back');
  await shot('55-cancelled');
});

test('no cars, and a lost reply', async ({
  app,
  account,
  server,
  tour,
  shot,
  places,
  network,
  errors,
}) => {
  errors.allow(refusedWith(409));
  await tour.order();
  await app.open(account);
  server.advanceClock(10 * MINUTE_MS);
  await tour.see('active.headline.no_cars');
  await shot('45-no-cars');
  await tour.tap('active.changeTariff');
  await shot('46-other-tariff');
  await tour.tap('common.close');
  await tour.tap('active.edit');
  await shot('46-search-again');
  await tour.tap('route.destinationLabel');
  await tour.pick(places.FAR);
  network.dropRequests('PATCH');
  await tour.tap('edit.confirm');
  await tour.see('edit.unconfirmed');
  await shot('47-edit-unconfirmed');
});

test('three cars, and a lost signal', async ({ app, account, driver, tour, shot, network }) => {
  const cars = await tour.order({ cars: 3 });
  await driver.advance(cars[0], 'arriving');
  await driver.send('order.status', { orderId: cars[2].id, status: 'cancelled' });
  await app.open(account);
  await tour.see('active.total');
  await shot('48-cars');
  await tour.tap('common.back');
  await shot('49-map-with-order');
  await tour.tap('setup.carCount');
  await network.cut();
  await tour.see('common.offline');
  await shot('50-offline-order');
});

test('no location to send', async ({ app, context, account, driver, tour, shot }) => {
  await driver.advance((await tour.order())[0], 'arriving');
  await context.clearPermissions();
  await app.open(account);
  await tour.tap('active.chat');
  await tour.tap('chat.sendLocation');
  await tour.see('errors.location_denied');
  await shot('56-chat-location-off');
});
