import { useCarsStore } from '../stores/cars.store';
import { useChatSeenStore } from '../stores/chatSeen.store';
import { dropAbandonedDraft, useDraftStore } from '../stores/draft.store';
import { useLocationStore } from '../stores/location.store';
import { useOutboxStore } from '../stores/outbox.store';
import { dropTokens, readStoredTokens, useSessionStore } from '../stores/session.store';
import { clearQueryCache, loadQueryCache } from './queryCache';
import { followRider } from './riderLocation';

// Named here because a module runs only when first used, so a store cannot sign itself up in time.
const RIDER_STORES = [useChatSeenStore, useDraftStore, useLocationStore, useOutboxStore];

const loadRiderStores = () => Promise.all(RIDER_STORES.map((store) => store.persist.rehydrate()));

const clearRiderStores = () =>
  Promise.all(RIDER_STORES.map((store) => store.setState(store.getInitialState(), true)));

/** Reads everything that the phone keeps, before the first screen. */
export async function loadLocalData() {
  const [tokens] = await Promise.all([readStoredTokens(), loadRiderStores(), loadQueryCache()]);
  dropAbandonedDraft();
  // GPS looks for the rider while the Map is being drawn, and the Map then takes it over.
  if (tokens) followRider({ ask: true });
  useSessionStore.setState({ isLoaded: true, tokens });
}

export async function clearLocalData() {
  useCarsStore.setState({}, true);
  await Promise.all([clearRiderStores(), clearQueryCache()]);
}

export async function endSession() {
  await dropTokens();
  await clearLocalData();
}
