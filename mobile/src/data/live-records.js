import { hashKey } from '@tanstack/react-query';

import { overlayEdit } from './overlay-edits';
import { createRecordDecryptor, toPlainRecords } from './record-decryption';

/**
 * Keeps Firestore listeners, one for all readers of a query, and writes their results to the query
 * cache as `{ records, hasMore, errorCode }`.
 */
export function createLiveRecords({ firebase, queryClient, userId }) {
  const subscriptions = new Map();
  const getQueryKey = (recordQuery) => [userId, 'records', recordQuery];
  const findSubscription = (recordQuery) => subscriptions.get(hashKey([recordQuery]));

  function startListener(recordQuery) {
    const setData = (data) => queryClient.setQueryData(getQueryKey(recordQuery), data);
    const toRecords = recordQuery.withEncryptedFields
      ? createRecordDecryptor(firebase.callFunction, recordQuery.collection)
      : toPlainRecords;
    let latestDocuments;

    function onError(errorCode) {
      // Records that the user may no longer read leave the cache.
      setData((data) => (errorCode === 'forbidden' ? { errorCode } : { ...data, errorCode }));
    }

    async function onData(documents, hasMore) {
      latestDocuments = documents;
      try {
        const records = await toRecords(documents);
        if (documents === latestDocuments) setData({ records, hasMore });
      } catch (error) {
        if (documents === latestDocuments) onError(error.code);
      }
    }

    setData((data) => data && { ...data, errorCode: undefined });
    const listener = firebase.listenToRecords(recordQuery, { onData, onError });
    return {
      loadMore: listener.loadMore,
      stop() {
        latestDocuments = null;
        listener.stop();
      },
    };
  }

  function subscribe(recordQuery) {
    const hash = hashKey([recordQuery]);
    if (!subscriptions.has(hash)) {
      subscriptions.set(hash, { readerCount: 0, listener: startListener(recordQuery) });
    }
    const subscription = subscriptions.get(hash);
    subscription.readerCount += 1;
    return () => {
      subscription.readerCount -= 1;
      if (subscription.readerCount > 0) return;
      subscription.listener.stop();
      subscriptions.delete(hash);
    };
  }

  function restart(recordQuery) {
    const subscription = findSubscription(recordQuery);
    if (!subscription) return;
    subscription.listener.stop();
    subscription.listener = startListener(recordQuery);
  }

  /** Writes an applied edit into the cached results, which its snapshot reaches a moment later. */
  function cacheAppliedEdit(edit) {
    for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: [userId, 'records'] })) {
      const recordQuery = queryKey.at(-1);
      if (recordQuery?.collection !== edit.collection) continue;
      if (data?.records) {
        const records = overlayEdit(data.records, edit, recordQuery);
        queryClient.setQueryData(queryKey, { ...data, records });
      }
      // The rules refuse a listener on a document that does not exist yet, and that refusal may
      // arrive after the create is applied. A first result still on its way may predate the edit.
      const isCreated = edit.action === 'create' && recordQuery.id === edit.recordId;
      if (isCreated || !data?.records || data.errorCode) restart(recordQuery);
    }
  }

  return {
    getQueryKey,
    subscribe,
    restart,
    cacheAppliedEdit,
    loadMore: (recordQuery) => findSubscription(recordQuery)?.listener.loadMore(),
  };
}
