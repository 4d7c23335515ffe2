// zustand itself, but keeping a list of the stores, so that a test can empty the app's memory.
const zustand = jest.requireActual('zustand');

const stores = [];

export function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const resetStores = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
