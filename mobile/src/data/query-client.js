import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { getStorageName } from './user-storage';

// Android caps AsyncStorage at 6 MB, so only the start of a long list is mirrored.
const MIRRORED_RECORD_COUNT = 200;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (count, error) => error.code === 'unreachable' && count < 1 },
      // A call made offline fails at once; only the write queue defers work.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function toMirroredData(data) {
  if (!data?.records) return data;
  return { records: data.records.slice(0, MIRRORED_RECORD_COUNT), hasMore: false };
}

/**
 * Creates the mirror of queries marked `meta.isMirrored`. It never expires and keeps a query whose
 * refetch failed. After `close()`, a throttled write no longer reaches the storage.
 */
export function createMirror({ storage, userId }) {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    storage: { ...storage, setItem: (name, value) => isOpen && storage.setItem(name, value) },
    key: getStorageName(userId, 'mirror'),
  });
  const persistOptions = {
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.isMirrored && state.data !== undefined,
      serializeData: toMirroredData,
    },
  };
  return {
    persistOptions,
    close() {
      isOpen = false;
    },
  };
}
