import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { until } from './testing/outside.js';
import { startServer } from './testing/startServer.js';

test('closing finishes a request under way, and does not wait for its idle connection', async () => {
  const server = await startServer();
  const { accessToken } = await server.signIn();
  let release;
  const answered = new Promise((resolve) => (release = resolve));
  server.outside.answers['form.create'] = () => answered;
  const asking = request(`${server.url}/v1/cards/form`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${accessToken}` },
  }).end();
  await server.outside.next('form.create');

  const closed = server.app.close();
  await until(() => !server.app.server.listening);
  release();
  const [answer] = await once(asking, 'response');
  assert.equal((await json(answer)).url, 'https://cards.test/form');
  assert.equal(answer.headers.connection, 'close');
  await closed;
});
