import { create } from 'zustand';

/** What the screen that opened Address search wants back. Callbacks do not belong in route params. */
export const usePlaceRequestStore = create(() => ({ role: 'destination', onPicked: () => {} }));

/**
 * Opens Address search. `role` is pickup, stop or destination; `current` is the place being
 * replaced, if any. `onPicked` runs once the search has closed.
 */
export function askForPlace(navigation, { role, current = null, onPicked }) {
  usePlaceRequestStore.setState({ role, current, onPicked });
  navigation.navigate('AddressSearch');
}
