import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../town/testing/scratchFolder.js';
import { createReceiver, createSender, newSecret } from '../signedEvents.js';
import { startCardProvider } from './index.js';
import { readCardForm, TEST_CARDS } from './testCards.js';

const HOST = '127.0.0.1';
const RETURN_URL = 'http://127.0.0.1/done';
const filled = (card) => ({ number: card.number, expiry: '12/99', cvc: '123' });

async function start(t, stateFile = join(scratchFolder(), 'cards.json')) {
  const secret = newSecret();
  const server = createReceiver(secret, {});
  // The stand-in server listens at /events, so the provider's own path goes into the query.
  const serverUrl = `${await server.app.listen({ host: HOST, port: 0 })}/events?path=`;
  const options = { serverUrl, secret, stateFile, host: HOST, publicHost: HOST };
  const provider = await startCardProvider(options);
  t.after(() => Promise.all([provider.close(), server.app.close()]));
  const send = createSender(provider.url, secret);

  const openForm = async () =>
    (await send('form.create', { formId: 'form', returnUrl: RETURN_URL })).body.url;
  const submit = (url, fields) =>
    fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  async function addCard(card) {
    await submit(await openForm(), filled(card));
    return server.received.at(-1).data.providerToken;
  }
  const charge = async (chargeId, providerToken) =>
    (await send('charge.create', { chargeId, providerToken, amount: 200 })).body.status;
  return { server, provider, stateFile, send, openForm, submit, addCard, charge };
}

test('the form saves a card once, without its number, and returns to the app', async (t) => {
  const { server, openForm, submit } = await start(t);
  const url = await openForm();
  for (let n = 0; n < 2; n++) {
    const response = await submit(url, filled(TEST_CARDS.pays));
    assert.deepEqual([response.status, response.headers.get('location')], [303, RETURN_URL]);
  }
  assert.equal(server.received.length, 1);
  const { providerToken, ...card } = server.received[0].data;
  assert.deepEqual(card, { formId: 'form', last4: '4242', brand: 'Visa' });
  assert.doesNotMatch(providerToken, /4242 ?4242/);
});

test('one test card pays and the other declines, also after a restart', async (t) => {
  const first = await start(t);
  const pays = await first.addCard(TEST_CARDS.pays);
  const declines = await first.addCard(TEST_CARDS.declines);
  const { charge } = await start(t, first.stateFile);
  assert.deepEqual([await charge('a', pays), await charge('b', declines)], ['paid', 'declined']);
});

test('a repeated charge keeps its first outcome, while a deleted card pays no more', async (t) => {
  const { send, addCard, charge } = await start(t);
  const providerToken = await addCard(TEST_CARDS.pays);
  await charge('a', providerToken);
  await send('card.delete', { providerToken });
  assert.equal(await charge('a', providerToken), 'paid');
  assert.equal(await charge('b', providerToken), 'declined');
});

test('a wrong field is named, and what was typed stays, as text', async (t) => {
  const { server, openForm, submit } = await start(t);
  const response = await submit(await openForm(), { ...filled(TEST_CARDS.pays), number: '"><b>' });
  const page = await response.text();
  assert.match(page, /Use one of the test cards/);
  assert.match(page, /value="12\/99"/);
  assert.doesNotMatch(page, /<b>/);
  assert.deepEqual(server.received, []);
});

test('a card that the server could not take is shown as not saved', async (t) => {
  const { server, openForm, submit } = await start(t);
  await server.app.close();
  const response = await submit(await openForm(), filled(TEST_CARDS.pays));
  assert.match(await response.text(), /was not saved/);
});

test("the form speaks the browser's language, and an unknown one has expired", async (t) => {
  const url = await (await start(t)).openForm();
  const read = async (url, languages) =>
    (await fetch(url, { headers: { 'accept-language': languages } })).text();
  assert.match(await read(url, 'de,ru-RU;q=0.9,en;q=0.8'), /Сохранить карту/);
  assert.match(await read(url, 'en-GB,ru;q=0.9'), /Save card/);
  assert.match(await read(`${url}0`, 'fr'), /has expired/);
});

test('an event signed with another secret is refused', async (t) => {
  const { provider } = await start(t);
  const { status } = await createSender(provider.url, newSecret())('form.create', {});
  assert.deepEqual([status, provider.received], [401, []]);
});

test('a card is read however it is typed, and is good until its month ends', () => {
  const read = (expiry) =>
    readCardForm({ number: '4242-42424242 4242 ', expiry, cvc: ' 123' }, new Date(2030, 2, 31));
  for (const expiry of ['03/30', '0330', '3/30', '03 / 2030', '12.30', '1230', '102030']) {
    assert.deepEqual(read(expiry), { card: TEST_CARDS.pays, wrong: [] }, expiry);
  }
  for (const expiry of ['02/30', '13/31', '00/31', '']) {
    assert.deepEqual(read(expiry).wrong, ['expiry'], expiry);
  }
});
