/**
 * The server's end of the socket, in this process. `openSocket` stands in for platform/socket. It
 * answers pings, stores and acknowledges chat, and replays whatever a test gives to `emit`.
 */
export function createScriptedLive(api) {
  const open = new Set();

  const live = {
    /** `{token, at}` of each handshake, accepted or not. */
    handshakes: [],
    received: [],
    /** A silent socket stays open and carries nothing, as in a tunnel. */
    isSilent: false,
    isConnected: () => open.size > 0,

    emit(type, data) {
      if (live.isSilent) return;
      const frame = { data: JSON.stringify({ type, data }) };
      open.forEach((socket) => setTimeout(() => socket.onmessage?.(frame)));
    },
    /** Changes an order as dispatch would, and tells the app. */
    update: (id, fields) => live.emit('order.updated', api.changeOrder(id, fields)),
    /** Ends the sockets without the app being told, as a carrier's gateway may. */
    forget: () => open.clear(),
    drop() {
      open.forEach((socket) => setTimeout(() => socket.onclose?.()));
      open.clear();
    },

    openSocket(url, token) {
      live.handshakes.push({ token, at: Date.now() });
      let isClosed = false;
      const socket = {
        send: (text) => hear(JSON.parse(text)),
        close() {
          isClosed = true;
          open.delete(socket);
        },
      };
      setTimeout(() => {
        if (isClosed || live.isSilent) return;
        if (!api.isReachable || token !== api.tokens.accessToken) return socket.onclose();
        open.add(socket);
        socket.onopen();
      });
      return socket;
    },
  };

  function acknowledge(message) {
    if (api.order(message.orderId).status === 'cancelled') {
      return live.emit('chat.rejected', { clientId: message.clientId, code: 'order_closed' });
    }
    const { clientId } = message;
    const id = `stored-${clientId}`;
    if (!api.messages.some((stored) => stored.id === id)) {
      const sentAt = new Date().toISOString();
      api.messages.push({ ...message, id, sender: 'rider', sentAt, delivered: true });
    }
    live.emit('chat.ack', { clientId, id });
  }

  function hear({ type, data }) {
    if (live.isSilent) return;
    live.received.push({ type, data });
    if (type === 'ping') live.emit('pong', { at: new Date().toISOString() });
    if (type === 'chat.send') acknowledge(data);
  }

  return live;
}
