import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_VERSION = 1;

/**
 * A store of the signed-in rider's own data. List it in services/localData.js, which loads it at
 * launch and empties it at sign-out.
 */
export function createRiderStore(name, initialState, options) {
  return create(
    persist(() => initialState, {
      name: `city-taxi.${name}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
}
