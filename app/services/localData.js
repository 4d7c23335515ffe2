import { useCarsStore } from '../stores/cars.store';
import { dropAbandonedDraft } from '../stores/draft.store';
import { clearRiderStores, loadRiderStores } from '../stores/riderStore';
import { dropTokens, loadSession } from '../stores/session.store';
import { clearQueryCache, loadQueryCache } from './queryCache';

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
