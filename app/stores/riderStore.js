import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_VERSION = 1;

const stores = [];

/** A store of the signed-in rider's own data: it survives a restart, and sign-out empties it. */
export function createRiderStore(name, initialState, options) {
  const store = create(
    persist(() => initialState, {
      name: `city-taxi.${name}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

export const loadRiderStores = () => Promise.all(stores.map((store) => store.persist.rehydrate()));

export const clearRiderStores = () =>
  Promise.all(stores.map((store) => store.setState(store.getInitialState(), true)));
