import { assertAccess, findOwnedRecord } from './access.js';
import { parseInput } from './callable.js';
import {
  assertRecordExists,
  deleteMatchingDocuments,
  getTimestamp,
  stampDocument,
} from './documents.js';
import { db } from './firebase.js';

/**
 * Returns the document fields that store `patch`: the fields named in `plainFields` as they are,
 * and all others merged into `previousEncrypted`.
 */
export function toStoredFields({ cipher, path, patch, plainFields, previousEncrypted }) {
  const storedFields = {};
  const sensitiveFields = cipher.decryptFields(path, previousEncrypted);
  for (const [name, value] of Object.entries(patch)) {
    const target = plainFields.includes(name) ? storedFields : sensitiveFields;
    if (value !== undefined) target[name] = value;
  }
  return { ...storedFields, encrypted: cipher.encryptFields(path, sensitiveFields) };
}

/**
 * Describes a collection whose documents belong to their `ownerId`, who may read and delete them
 * and loses them with the account. `createSchema` and `updateSchema` each allow that queued edit.
 * A field is encrypted unless `plainFields` names it.
 */
export function defineOwnedRecordType({
  cipher,
  collection,
  createSchema,
  updateSchema,
  plainFields = [],
}) {
  async function applyEdit({ transaction, userId, reference, edit }) {
    const { path } = reference;
    const record = await findOwnedRecord(userId, reference, transaction);
    if (edit.action === 'delete') {
      transaction.delete(reference);
      return;
    }

    const schema = edit.action === 'create' ? createSchema : updateSchema;
    assertAccess(schema, userId, `${edit.action} of ${collection}`);
    const patch = parseInput(schema, edit.patch);
    const previousEncrypted = record?.encrypted;
    const fields = toStoredFields({ cipher, path, patch, plainFields, previousEncrypted });
    if (edit.action === 'create') {
      assertAccess(!record, userId, `a second create of ${path}`);
      const { createdAt } = edit;
      transaction.create(reference, stampDocument({ ...fields, ownerId: userId, createdAt }));
    } else {
      assertRecordExists(record, reference);
      transaction.update(reference, { ...fields, updatedAt: getTimestamp() });
    }
  }

  return {
    collection,
    applyEdit,
    canRead: ({ userId, record }) => record.ownerId === userId,
    deleteUserData: (userId) =>
      deleteMatchingDocuments(db.collection(collection).where('ownerId', '==', userId)),
  };
}
