import { nextCode, PHONE } from '../testing/account.js';
import { expect, refusedWith, test } from '../testing/fixtures.js';
import { HOME } from '../testing/places.js';

const NO_CONNECTION = 'No connection to the server.';

test('a lost request for a code is retried with the number kept', async ({
  app,
  network,
  server,
}) => {
  network.dropRequests('POST /auth/code');
  await app.open();
  await app.type('Phone number', PHONE);
  await app.tap('Get code');
  await app.see(NO_CONNECTION);

  network.restore();
  await app.type('Code from the SMS', await nextCode(server, PHONE, () => app.tap('Retry')));
  await expect(app.pickup(HOME)).toBeVisible();
});

test('a code whose reply is lost still signs in, after a reload too', async ({
  app,
  network,
  server,
  errors,
}) => {
  errors.allow(refusedWith(429));
  network.dropReplies('POST /auth/code');
  await app.open();
  await app.askForCode();
  await app.see(NO_CONNECTION);

  network.restore();
  await app.page.reload();
  await app.type('Phone number', PHONE);
  await app.tap('Get code');
  await app.seeHeading('Enter the code');
  await app.type('Code from the SMS', server.codesTo(PHONE).at(-1));
  await expect(app.pickup(HOME)).toBeVisible();
});

test('a check of the code that gets no answer times out, and Retry signs in', async ({
  app,
  network,
}) => {
  network.holdRequests('POST /auth/verify');
  await app.open();
  await app.type('Code from the SMS', await app.askForCode());
  await app.see('The server did not answer in 10 seconds.');

  network.restore();
  await app.tap('Retry');
  await expect(app.pickup(HOME)).toBeVisible();
});

test('Retry signs in when the reply to a right code was lost', async ({ app, network }) => {
  network.dropReplies('POST /auth/verify');
  await app.open();
  await app.type('Code from the SMS', await app.askForCode());
  await app.see(NO_CONNECTION);

  network.restore();
  await app.tap('Retry');
  await expect(app.pickup(HOME)).toBeVisible();
});
