/** A PushChannel whose messages come from the test, through `emit`. */
export function createScriptedPushChannel({ isAllowed = true } = {}) {
  const handlers = new Set();
  const channel = {
    isRegistered: false,
    async register() {
      channel.isRegistered = true;
      return isAllowed;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      channel.isRegistered = false;
    },
    emit(...messages) {
      if (!channel.isRegistered) return;
      for (const message of messages) {
        handlers.forEach((handler) => handler({ subject: 'order', isTapped: false, ...message }));
      }
    },
  };
  return channel;
}
