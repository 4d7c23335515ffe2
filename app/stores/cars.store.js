import { create } from 'zustand';

/**
 * The latest position and arrival time of each order's car, by order id. They are kept apart from
 * the order so that a moving car redraws only itself and the countdown.
 */
export const useCarsStore = create(() => ({}));

/** A position with no `etaAt` keeps the last one, and an order's null `etaAt` clears it. */
export function noteCarPosition({ orderId, lat, lon, heading, etaAt, at }) {
  const known = useCarsStore.getState()[orderId];
  if (known?.at > at) return;
  useCarsStore.setState({
    [orderId]: { lat, lon, heading, etaAt: etaAt === undefined ? known?.etaAt : etaAt, at },
  });
}

export function forgetCar(orderId) {
  const { [orderId]: gone, ...others } = useCarsStore.getState();
  if (gone) useCarsStore.setState(others, true);
}

/** The map follows a car through this, outside React. */
export const carFeed = (orderId) => ({
  getPosition: () => useCarsStore.getState()[orderId] ?? null,
  subscribe: (listener) =>
    useCarsStore.subscribe((cars, before) => {
      if (cars[orderId] && cars[orderId] !== before[orderId]) listener(cars[orderId]);
    }),
});
