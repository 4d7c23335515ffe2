import { create } from 'zustand';

import { secureStorage } from '../platform/secureStorage';

const STORAGE_KEY = 'city-taxi.session';

export const useSessionStore = create(() => ({ isLoaded: false, tokens: null }));

/** An unreadable secure store, as after a restore onto another phone, counts as signed out. */
export const readStoredTokens = () =>
  secureStorage
    .read(STORAGE_KEY)
    .then(JSON.parse)
    .catch(() => null);

export async function keepTokens({ accessToken, refreshToken }) {
  const tokens = { accessToken, refreshToken };
  // A store that cannot be written costs a sign-in at the next launch, not this ride.
  await secureStorage.write(STORAGE_KEY, JSON.stringify(tokens)).catch(() => {});
  useSessionStore.setState({ tokens });
}

export async function dropTokens() {
  useSessionStore.setState({ tokens: null });
  await secureStorage.remove(STORAGE_KEY).catch(() => {});
}

export const useIsSignedIn = () => useSessionStore((session) => session.tokens !== null);
