import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { atEnd } from './startServer.js';

/** A TCP relay to `target`. `silence()` makes its open connections carry nothing, without closing. */
export async function startCable(target) {
  const url = new URL(target);
  const { hostname, port } = url;
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(port, hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  });
  url.port = relay.address().port;
  return { url: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}
