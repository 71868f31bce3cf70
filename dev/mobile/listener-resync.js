const RESYNC_DELAY_MS = 2000;

/** Returns writes that leave the data as it is, yet make the emulator send the current result. */
function createResyncWrites(documentsPath, { collection, id }, documents) {
  if (!id) return [{ delete: `${documentsPath}/${collection}/listener-resync` }];
  const createUpdate = (fields) => ({
    update: { name: `${documentsPath}/${collection}/${id}`, fields },
    updateMask: { fieldPaths: ['resync'] },
    currentDocument: { exists: true },
  });
  if (documents.length > 0) return [createUpdate({})];
  // The SDK ignores a document that is older than the result that reported it as missing. Setting
  // a field and removing it again advances the update time.
  return [createUpdate({ resync: { booleanValue: true } }), createUpdate({})];
}

/**
 * The Firestore emulator reads a listener's first result before it registers the listener, and
 * never reports a write that falls between the two. Returns a `listenToRecords` that follows each
 * first result with writes that make the emulator report it.
 */
export function withListenerResync(listenToRecords, { origin, projectId }) {
  const documentsPath = `projects/${projectId}/databases/(default)/documents`;

  async function resyncListener(recordQuery, documents) {
    for (const write of createResyncWrites(documentsPath, recordQuery, documents)) {
      const request = {
        method: 'POST',
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ writes: [write] }),
      };
      // A failed request means that the device is offline; the listener then starts again.
      await fetch(`${origin}/v1/${documentsPath}:commit`, request).catch(() => {});
    }
  }

  return (recordQuery, { onData, onError }) => {
    let timer;
    let latestDocuments;
    const listener = listenToRecords(recordQuery, {
      onError,
      onData(documents, hasMore) {
        latestDocuments = documents;
        timer ??= setTimeout(() => resyncListener(recordQuery, latestDocuments), RESYNC_DELAY_MS);
        onData(documents, hasMore);
      },
    });
    return {
      ...listener,
      stop() {
        clearTimeout(timer);
        listener.stop();
      },
    };
  };
}
