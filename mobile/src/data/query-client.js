import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { getStorageName } from './user-storage';

const MIRRORED_RECORD_COUNT = 200;
// Android cannot read an AsyncStorage value above 2 MB, and base64 adds a third.
const MAX_MIRROR_BYTES = 1_200_000;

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

/** Leaves out the largest queries when the mirror would pass its size limit. */
function serializeMirror({ clientState, ...metadata }) {
  const measureBytes = (query) => new TextEncoder().encode(JSON.stringify(query)).length;
  const sizedQueries = clientState.queries
    .map((query) => ({ query, sizeBytes: measureBytes(query) }))
    .sort((first, second) => first.sizeBytes - second.sizeBytes);
  const queries = [];
  let totalBytes = 0;
  for (const { query, sizeBytes } of sizedQueries) {
    totalBytes += sizeBytes;
    if (totalBytes <= MAX_MIRROR_BYTES) queries.push(query);
  }
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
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
    serialize: serializeMirror,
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
