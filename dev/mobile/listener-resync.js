const RESYNC_DELAY_MS = 2000;

/** Returns a write that changes nothing, yet makes the emulator run `recordQuery` again. */
function createNoOpWrite(documentsPath, { collection, id }) {
  if (!id) return { delete: `${documentsPath}/${collection}/listener-resync` };
  return {
    update: { name: `${documentsPath}/${collection}/${id}` },
    updateMask: { fieldPaths: [] },
    currentDocument: { exists: true },
  };
}

/**
 * The Firestore emulator reads a listener's first result before it registers the listener, and
 * never reports a write that falls between the two. Returns a `listenToRecords` that follows each
 * first result with a no-op write, after which the emulator sends the current result.
 */
export function withListenerResync(listenToRecords, { origin, projectId }) {
  const documentsPath = `projects/${projectId}/databases/(default)/documents`;

  function sendNoOpWrite(recordQuery) {
    const request = {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ writes: [createNoOpWrite(documentsPath, recordQuery)] }),
    };
    // A failed request means that the device is offline; the listener then starts again.
    fetch(`${origin}/v1/${documentsPath}:commit`, request).catch(() => {});
  }

  return (recordQuery, { onData, onError }) => {
    let timer;
    const listener = listenToRecords(recordQuery, {
      onError,
      onData(documents, hasMore) {
        timer ??= setTimeout(() => sendNoOpWrite(recordQuery), RESYNC_DELAY_MS);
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
