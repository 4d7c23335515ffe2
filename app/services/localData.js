import { useCarsStore } from '../stores/cars.store';
import { useChatSeenStore } from '../stores/chatSeen.store';
import { dropAbandonedDraft, useDraftStore } from '../stores/draft.store';
import { useLocationStore } from '../stores/location.store';
import { useOutboxStore } from '../stores/outbox.store';
import { dropTokens, loadSession } from '../stores/session.store';
import { clearQueryCache, loadQueryCache } from './queryCache';

// Named here because a module runs only when first used, so a store cannot sign itself up in time.
const RIDER_STORES = [useChatSeenStore, useDraftStore, useLocationStore, useOutboxStore];

const loadRiderStores = () => Promise.all(RIDER_STORES.map((store) => store.persist.rehydrate()));

const clearRiderStores = () =>
  Promise.all(RIDER_STORES.map((store) => store.setState(store.getInitialState(), true)));

/** Reads everything that the phone keeps, before the first screen. */
export async function loadLocalData() {
  await Promise.all([loadRiderStores(), loadQueryCache()]);
  dropAbandonedDraft();
  await loadSession();
}

export async function clearLocalData() {
  useCarsStore.setState({}, true);
  await Promise.all([clearRiderStores(), clearQueryCache()]);
}

export async function endSession() {
  await dropTokens();
  await clearLocalData();
}
