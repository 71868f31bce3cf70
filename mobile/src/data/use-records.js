import { skipToken, useQuery } from '@tanstack/react-query';
import { AppError } from '@xincheng/domain';
import { useEffect, useMemo } from 'react';

import { useIsOnline } from './connection';
import { overlayEdits } from './overlay-edits';
import { useSession } from './SessionProvider';
import { useQueuedEdits } from './use-edits';

const NO_RECORDS = [];

/**
 * Reads a live, paged list with the user's queued edits overlaid. `recordQuery` is null (read
 * nothing) or `{ collection, filters: [[field, operator, value]], orderBy: [field, direction],
 * pageSize, withEncryptedFields, isMirrored }`. A mirrored query is readable offline.
 *
 * Returns `{ records, isLoading, error, refetch, hasMore, loadMore }`. `error` is set only when
 * there is nothing to show.
 */
export function useRecords(recordQuery) {
  const { liveRecords } = useSession();
  const isOnline = useIsOnline();
  const edits = useQueuedEdits();
  const serializedQuery = JSON.stringify(recordQuery);
  const stableQuery = useMemo(() => JSON.parse(serializedQuery), [serializedQuery]);

  const { data } = useQuery({
    queryKey: liveRecords.getQueryKey(stableQuery),
    queryFn: skipToken,
    ...(stableQuery?.isMirrored && { gcTime: Infinity, meta: { isMirrored: true } }),
  });

  useEffect(() => {
    if (stableQuery && isOnline) return liveRecords.subscribe(stableQuery);
  }, [liveRecords, stableQuery, isOnline]);

  return useMemo(() => {
    const records = stableQuery
      ? overlayEdits(data?.records ?? NO_RECORDS, edits, stableQuery)
      : NO_RECORDS;
    const isMissing = stableQuery !== null && !data?.records && records.length === 0;
    const errorCode = isMissing && (isOnline ? data?.errorCode : 'offline');
    return {
      records,
      isLoading: isMissing && !errorCode,
      error: errorCode ? new AppError(errorCode, `Cannot read ${stableQuery.collection}`) : null,
      refetch: () => liveRecords.restart(stableQuery),
      hasMore: isOnline && Boolean(data?.hasMore),
      loadMore: () => liveRecords.loadMore(stableQuery),
    };
  }, [data, edits, isOnline, liveRecords, stableQuery]);
}

/**
 * Reads one live document, or nothing while `id` is empty. `options` are `withEncryptedFields` and
 * `isMirrored`. Returns `{ record, isLoading, error, refetch }`; a missing `record` is null.
 */
export function useRecord(collection, id, options) {
  const { records, isLoading, error, refetch } = useRecords(
    id ? { collection, id, ...options } : null,
  );
  return { record: records[0] ?? null, isLoading, error, refetch };
}
