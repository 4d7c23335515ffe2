import { randomId } from '../platform/randomId';
import { serverNow } from './connection.store';
import { createRiderStore } from './riderStore';

/** Chat messages that the server has not acknowledged yet, oldest first. */
export const useOutboxStore = createRiderStore('outbox', { unsent: [] });

const update = (change) => useOutboxStore.setState(({ unsent }) => ({ unsent: change(unsent) }));

/** `content` is `{text}` or `{lat, lon}`. The live connection sends it as soon as it can. */
export const queueMessage = (orderId, content) =>
  update((unsent) => [
    ...unsent,
    { orderId, clientId: randomId(), ...content, sentAt: new Date(serverNow()).toISOString() },
  ]);

export const removeFromOutbox = (clientId) =>
  update((unsent) => unsent.filter((message) => message.clientId !== clientId));

export const markRejected = (clientId, code) =>
  update((unsent) =>
    unsent.map((message) =>
      message.clientId === clientId ? { ...message, rejectedWith: code } : message,
    ),
  );
