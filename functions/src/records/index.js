import { editSchema, idSchema, LIMITS } from '@xincheng/domain';
import * as v from 'valibot';

import { assertAccess } from '../platform/access.js';
import { defineCallable } from '../platform/callable.js';
import { findRecord, stampDocument, toRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const readRecordsSchema = v.object({
  // A top-level collection, or the path of a subcollection.
  collection: v.pipe(v.string(), v.regex(/^[A-Z]\w*(\/[A-Za-z0-9][\w-]*\/[A-Z]\w*)?$/)),
  ids: v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(LIMITS.recordReadCount)),
});

/**
 * Creates the two callables that serve every record type:
 * `{ collection, canRead({ userId, record, reference }), applyEdit({ transaction, userId,
 * reference, edit }), deleteUserData(userId) }`. Only `collection` is required.
 */
export function createRecordFunctions({ cipher, recordTypes }) {
  function findRecordType(collectionId) {
    return recordTypes.find((recordType) => recordType.collection === collectionId);
  }

  /** Applies a queued edit. Its receipt is written in the same transaction, so it applies once. */
  async function applyEdit({ userId, input: edit }) {
    assertAccess(edit.authorId === userId, userId, `an edit by ${edit.authorId}`);
    const recordType = findRecordType(edit.collection);
    assertAccess(recordType?.applyEdit, userId, `edits of ${edit.collection}`);

    const reference = db.collection(edit.collection).doc(edit.recordId);
    const receiptReference = db.doc(`EditReceipt/${userId}_${edit.operationId}`);
    await db.runTransaction(async (transaction) => {
      if (await findRecord(receiptReference, transaction)) return;
      await recordType.applyEdit({ transaction, userId, reference, edit });
      transaction.create(receiptReference, stampDocument({ ownerId: userId }));
    });
  }

  /** Returns the existing records among `ids`, with their encrypted fields decrypted. */
  async function readRecords({ userId, input }) {
    const collection = db.collection(input.collection);
    const recordType = findRecordType(collection.id);
    assertAccess(recordType?.canRead, userId, input.collection);

    const snapshots = await db.getAll(...input.ids.map((id) => collection.doc(id)));
    const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
    return Promise.all(
      existingSnapshots.map(async (snapshot) => {
        const reference = snapshot.ref;
        const record = toRecord(snapshot);
        assertAccess(
          await recordType.canRead({ userId, record, reference }),
          userId,
          reference.path,
        );
        return cipher.decryptRecord(reference.path, record);
      }),
    );
  }

  return {
    applyEdit: defineCallable({ schema: editSchema, handler: applyEdit }),
    readRecords: defineCallable({ schema: readRecordsSchema, handler: readRecords }),
  };
}
