import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const STORAGE_VERSION = '1';
const DAY_MS = 86_400_000;

// What the rider can still read with no signal, by the first part of the query's key.
const KEPT_FOR_GOOD = ['town', 'rider', 'recent', 'activeOrders', 'history', 'templates', 'cards'];
const KEPT_FOR_A_DAY = ['order', 'messages'];
const PAGES_KEPT = 3;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, since only our API's answer says whether we are online.
    queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always', retry: false },
  },
});

for (const subject of [...KEPT_FOR_GOOD, ...KEPT_FOR_A_DAY]) {
  queryClient.setQueryDefaults([subject], { gcTime: Infinity });
}

// Replies and live events race, so an order older than the one we hold is ignored.
queryClient.setQueryDefaults(['order'], {
  gcTime: Infinity,
  structuralSharing: (held, next) =>
    held?.version > next.version ? held : replaceEqualDeep(held, next),
});

function isKept({ queryKey: [subject], state }) {
  if (state.data === undefined) return false;
  if (KEPT_FOR_A_DAY.includes(subject)) return Date.now() - state.dataUpdatedAt < DAY_MS;
  return KEPT_FOR_GOOD.includes(subject);
}

function firstPages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, PAGES_KEPT),
    pageParams: data.pageParams.slice(0, PAGES_KEPT),
  };
}

// A persister writes at once the first time, and then at most once a second.
const newPersister = () =>
  createAsyncStoragePersister({ storage: AsyncStorage, key: 'city-taxi.cache' });

const persistence = {
  queryClient,
  buster: STORAGE_VERSION,
  maxAge: Infinity,
  persister: newPersister(),
  dehydrateOptions: {
    shouldDehydrateQuery: isKept,
    shouldDehydrateMutation: () => false,
    serializeData: firstPages,
  },
};

/** Shows what was stored at once, and has each screen ask for it afresh. */
export async function loadQueryCache() {
  // A damaged cache is dropped by the library, and everything in it can be fetched again.
  await persistQueryClientRestore(persistence).catch(() => {});
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe(persistence);
}

export const storeQueryCacheNow = () =>
  persistQueryClientSave({ ...persistence, persister: newPersister() });

export async function clearQueryCache() {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'town' });
  await persistence.persister.removeClient();
}

export const refetchSubjects = (...subjects) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => subjects.includes(queryKey[0]) });
