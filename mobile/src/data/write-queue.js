import { randomUUID } from 'expo-crypto';

import { getIsOnline } from './connection';
import { getStorageName, QUEUE_ITEM } from './user-storage';

const RETRY_DELAY_MS = 15_000;
const TRANSIENT_ERROR_CODES = ['unreachable', 'unauthenticated'];

function isSameRecord(first, second) {
  return first.collection === second.collection && first.recordId === second.recordId;
}

/** Returns the oldest edit that has not failed and does not follow another edit of its record. */
function findNextEdit(edits) {
  return edits.find(
    (edit) => !edit.error && edits.find((other) => isSameRecord(other, edit)) === edit,
  );
}

function haveCommonField(first, second) {
  const firstFields = { ...first.patch, ...first.localFields };
  return Object.keys(second.patch).some((name) => name in firstFields);
}

/**
 * Merges the next mergeable edit of the record into `refusedEdit`, which is then sent again. That
 * correction overtakes other edits only if they change none of its fields. The result takes the
 * correction's operation id, which was never sent and so has no receipt on the server.
 */
function mergeCorrection(edits, refusedEdit) {
  const laterEdits = edits.filter(
    (edit) => edit !== refusedEdit && isSameRecord(edit, refusedEdit),
  );
  const correction = laterEdits.find(
    (edit, index) =>
      edit.isMergeable &&
      !laterEdits.slice(0, index).some((earlierEdit) => haveCommonField(earlierEdit, edit)),
  );
  if (!correction) return edits;
  const mergedEdit = {
    ...refusedEdit,
    operationId: correction.operationId,
    patch: { ...refusedEdit.patch, ...correction.patch },
    localFields: { ...refusedEdit.localFields, ...correction.localFields },
    error: undefined,
  };
  return edits
    .filter((edit) => edit !== correction)
    .map((edit) => (edit === refusedEdit ? mergedEdit : edit));
}

function mergeCorrections(edits) {
  return edits.filter((edit) => edit.error && edit.isMergeable).reduce(mergeCorrection, edits);
}

function updateEdit(edits, operationId, changes) {
  return edits.map((edit) => (edit.operationId === operationId ? { ...edit, ...changes } : edit));
}

/**
 * The stored queue of a user's edits. They are sent in order with `sendEdit`, and the server applies
 * each operation id once. A refused edit keeps its `error` and holds back only its own record.
 * An edit that got no answer is marked `isRetrying`.
 */
export function createWriteQueue({ storage, userId, sendEdit, onApplied }) {
  const storageName = getStorageName(userId, QUEUE_ITEM);
  const listeners = new Set();
  let edits = [];
  let isStarted = false;
  let isSending = false;
  let retryTimer;

  function publishEdits(nextEdits) {
    edits = nextEdits;
    listeners.forEach((listener) => listener());
  }

  function saveEdits(nextEdits) {
    publishEdits(mergeCorrections(nextEdits));
    if (edits.length === 0) return storage.removeItem(storageName);
    return storage.setItem(storageName, JSON.stringify(edits));
  }

  function removeEdit(operationId) {
    return saveEdits(edits.filter((edit) => edit.operationId !== operationId));
  }

  function setEditError(operationId, error) {
    return saveEdits(updateEdit(edits, operationId, { error, isRetrying: false }));
  }

  /** Returns false when the server was not reached, which stops the run. */
  async function sendOneEdit(edit) {
    const { localFields, isMergeable, isRetrying, error: previousError, ...request } = edit;
    try {
      await sendEdit(request);
    } catch ({ code, details }) {
      if (TRANSIENT_ERROR_CODES.includes(code)) {
        publishEdits(updateEdit(edits, edit.operationId, { isRetrying: true }));
        return false;
      }
      if (isStarted) await setEditError(edit.operationId, { code, details });
      return true;
    }
    if (isStarted) {
      onApplied(edit);
      await removeEdit(edit.operationId);
    }
    return true;
  }

  async function sendEdits() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (isStarted && getIsOnline() && findNextEdit(edits)) {
        if (!(await sendOneEdit(findNextEdit(edits)))) {
          if (isStarted) retryTimer = setTimeout(sendEdits, RETRY_DELAY_MS);
          return;
        }
      }
    } finally {
      isSending = false;
    }
  }

  /**
   * Stores an edit and resolves to its record id. `localFields` show until the server answers.
   * `isMergeable` marks a `patch` of plain field values, which can correct a refused one.
   */
  async function enqueueEdit({
    collection,
    action,
    recordId = randomUUID(),
    patch,
    localFields,
    isMergeable,
  }) {
    const edit = {
      operationId: randomUUID(),
      authorId: userId,
      createdAt: new Date().toISOString(),
      ...{ collection, action, recordId, patch, localFields, isMergeable },
    };
    try {
      await saveEdits([...edits, edit]);
    } catch (error) {
      publishEdits(edits.filter((queuedEdit) => queuedEdit !== edit));
      throw error;
    }
    sendEdits();
    return recordId;
  }

  return {
    enqueueEdit,
    sendEdits,
    getEdits: () => edits,
    async start() {
      publishEdits(JSON.parse((await storage.getItem(storageName)) ?? '[]'));
      isStarted = true;
      sendEdits();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async retryEdit(operationId) {
      await setEditError(operationId, undefined);
      sendEdits();
    },
    async discardEdit(operationId) {
      await removeEdit(operationId);
      sendEdits();
    },
    discardAllEdits: () => saveEdits([]),
  };
}
