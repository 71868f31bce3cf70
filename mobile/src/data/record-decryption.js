import { LIMITS } from '@xincheng/domain';

/** Turns documents into plain records, without their `encrypted` field. */
export function toPlainRecords(documents) {
  return documents.map((document) => {
    const { encrypted, ...fields } = document.data();
    return { ...fields, id: document.id };
  });
}

/**
 * Returns a function that turns documents of `collection` into records with their encrypted fields.
 * It asks the server only for ciphertexts that it has not seen.
 */
export function createRecordDecryptor(callFunction, collection) {
  const recordsByCiphertext = new Map();

  async function fetchRecords(documents) {
    const ids = documents.map((document) => document.id);
    const records = await callFunction('readRecords', { collection, ids });
    for (const document of documents) {
      const record = records.find((candidate) => candidate.id === document.id);
      recordsByCiphertext.set(document.get('encrypted'), record);
    }
  }

  return async function decryptDocuments(documents) {
    const unseenDocuments = documents.filter(
      (document) =>
        document.get('encrypted') && !recordsByCiphertext.has(document.get('encrypted')),
    );
    while (unseenDocuments.length > 0) {
      await fetchRecords(unseenDocuments.splice(0, LIMITS.recordReadCount));
    }
    return toPlainRecords(documents).flatMap((plainRecord, index) => {
      const ciphertext = documents[index].get('encrypted');
      if (!ciphertext) return [plainRecord];
      // The server omits a record that was deleted after this snapshot.
      const decryptedRecord = recordsByCiphertext.get(ciphertext);
      return decryptedRecord ? [{ ...decryptedRecord, ...plainRecord }] : [];
    });
  };
}
