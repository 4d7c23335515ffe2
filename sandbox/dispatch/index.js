import { createReceiver, createSender } from '../signedEvents.js';
import { createTextMessages } from './textMessages.js';
import { createTraffic } from './traffic.js';

/**
 * A dispatch system on a loopback port of its own. Its drivers work once `startDrivers` is called;
 * without that it only records what it receives, and `send` plays the drivers by hand.
 */
export async function startDispatch({ serverUrl, secret, town, stateFile, speed }) {
  const send = createSender(`${serverUrl}/v1/dispatch/events`, secret);
  const textMessages = createTextMessages();
  const traffic = createTraffic({ send, town, stateFile, speed, sendText: textMessages.add });
  const { app, received } = createReceiver(secret, {
    'sms.send': textMessages.add,
    'order.updated': traffic.takeOrder,
    'chat.message': traffic.takeMessage,
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/events`,
    send,
    received,
    textsTo: textMessages.to,
    startDrivers: traffic.start,
    stopDrivers: traffic.stop,
    close: () => traffic.stop().then(() => app.close()),
  };
}
