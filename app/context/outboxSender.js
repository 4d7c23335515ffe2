import { markRejected, removeFromOutbox, useOutboxStore } from '../stores/outbox.store';

/** Sends queued chat one message at a time, so that it is stored in the order it was written. */
export function createOutboxSender({ send, onDelivered }) {
  let awaitedId = null;

  function sendNext() {
    const next = useOutboxStore.getState().unsent.find((message) => !message.rejectedWith);
    if (!next || next.clientId === awaitedId) return;
    const { sentAt, ...frame } = next;
    awaitedId = send('chat.send', frame) ? next.clientId : null;
  }

  return {
    stop: useOutboxStore.subscribe(sendNext),
    /** On a new socket. The server answers a repeated message with the same ack. */
    resume() {
      awaitedId = null;
      sendNext();
    },
    acknowledge({ clientId, id }) {
      const message = useOutboxStore.getState().unsent.find((each) => each.clientId === clientId);
      if (message) onDelivered({ ...message, id, sender: 'rider', delivered: true });
      removeFromOutbox(clientId);
    },
    reject: ({ clientId, code }) => markRejected(clientId, code),
  };
}
