import { chatAlert, isNews, orderAlert } from './alertTexts';

/**
 * A PushChannel has three methods:
 *
 * - `register()` starts it, asking for permission if need be, and resolves to whether alerts are
 *   allowed. It may be called again.
 * - `onMessage(handler)` hears `{orderId, subject, isTapped}` when an alert arrives and again if the
 *   rider taps it; `subject` is order or chat. It returns a function that stops listening.
 * - `unregister()` stops it and takes its alerts off the screen.
 *
 * This one raises the phone's own notifications from live frames, so it works while the app runs.
 * `heldOrders()` are those the rider knows of already, and `isMuted(alert)` holds one back.
 */
export function createLocalPushChannel({ onFrame, notifier, heldOrders, isMuted }) {
  const handlers = new Set();
  const known = new Map();
  let stops = [];

  const emit = ({ orderId, subject }, isTapped) =>
    handlers.forEach((handler) => handler({ orderId, subject, isTapped }));

  function alertIfNews(order) {
    const before = known.get(order.id);
    if (before?.version >= order.version) return null;
    known.set(order.id, order);
    return !before || isNews(before, order) ? orderAlert(order) : null;
  }

  const alerts = { 'order.updated': alertIfNews, 'chat.message': chatAlert };

  function hear({ type, data }) {
    const alert = alerts[type]?.(data);
    if (!alert || isMuted(alert)) return;
    // Without permission this shows nothing, and the screens still follow the order.
    notifier.show(alert).catch(() => {});
    emit(alert, false);
  }

  return {
    register() {
      for (const order of heldOrders()) if (!known.has(order.id)) known.set(order.id, order);
      if (stops.length === 0) stops = [onFrame(hear), notifier.onTap((alert) => emit(alert, true))];
      return notifier.askPermission().catch(() => false);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      stops.splice(0).forEach((stop) => stop());
      known.clear();
      await notifier.dismissAll().catch(() => {});
    },
  };
}
