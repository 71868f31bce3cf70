import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { useCallFunction } from '../../data/use-callable';
import { useStoredValue } from '../../data/use-stored-value';
import { readUpload } from '../../data/use-upload';

const MUTATION_KEY = ['sendMessage'];
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Holds the messages of `threadId` that the server has not confirmed, oldest first, as `entries` of
 * `{ id, text, file, materialId, isSending, error, canRetry }`. They survive a restart, though a
 * file's content does not. They are sent in order, and again only when the user retries.
 */
export function useOutbox(threadId) {
  const callFunction = useCallFunction();
  const { value: storedEntries, isLoading, saveValue } = useStoredValue(`outbox-${threadId}`);
  const sendingIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables.id,
  });

  const updateEntries = useCallback(
    (update) =>
      saveValue((entries) => {
        const nextEntries = update(entries ?? []);
        return nextEntries.length > 0 ? nextEntries : null;
      }),
    [saveValue],
  );
  const removeEntry = useCallback(
    (id) => updateEntries((entries) => entries.filter((entry) => entry.id !== id)),
    [updateEntries],
  );

  const { mutate: sendEntry } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: threadId },
    // A send outlives its screen, and React Query checks on it once every gcTime until it ends.
    gcTime: 1000,
    async mutationFn({ id: messageId, text, file, materialId }) {
      const attachment = file ? await readUpload(file) : undefined;
      const message = { threadId, messageId, text, attachment, materialId };
      await callFunction('sendMessage', message, file ? { timeoutMs: UPLOAD_TIMEOUT_MS } : {});
    },
    onSuccess: (result, { id }) => removeEntry(id),
    onError({ code, details }, { id }) {
      const error = { code, details };
      updateEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, error } : entry)),
      );
    },
  });

  function addEntry(content) {
    const entry = { ...content, id: randomUUID() };
    sendEntry(entry);
    updateEntries((entries) => [...entries, entry]);
  }

  const entries = (storedEntries ?? []).map((entry) => ({
    ...entry,
    isSending: sendingIds.includes(entry.id),
    canRetry: !entry.file || Boolean(entry.file.readBase64),
  }));
  return { entries, isLoading, addEntry, retryEntry: sendEntry, removeEntry };
}
