const tapListeners = new Set();
const shown = new Map();

// Each of these rejects in a browser that has no notifications for pages, as on most phones.
export const notifier = {
  isAllowed: async () => Notification.permission === 'granted',

  askPermission: async () => (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, ...data }) {
    const notification = new Notification(title, { body, tag: id, renotify: true });
    shown.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(data));
    };
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  async dismissAll() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};
