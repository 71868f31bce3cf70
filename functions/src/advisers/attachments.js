import { AppError } from '@xincheng/domain';

import { getMessageReference, getThreadReference, requireParticipant } from './threads.js';
import { getRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// Encrypted and as base64, a chunk stays below Firestore's limit of 1 MiB a document.
const CHUNK_BYTES = 700_000;

function listChunkReferences(messageReference, sizeBytes) {
  return Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, index) =>
    messageReference.collection('AttachmentChunk').doc(String(index)),
  );
}

/**
 * Writes `bytes` as encrypted chunks below a message that is yet to be stored. A whole file is too
 * large for one commit, so the chunks go first: no stored message ever lacks one.
 */
export async function writeAttachment({ cipher, messageReference, bytes }) {
  await Promise.all(
    listChunkReferences(messageReference, bytes.length).map((reference, index) => {
      const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      return reference.set(
        stampDocument({ encrypted: cipher.encryptBytes(reference.path, chunk) }),
      );
    }),
  );
}

/** Returns a message's attachment as `{ name, base64 }` to a participant of its thread. */
export async function readAttachment({ cipher, userId, input }) {
  await requireParticipant(userId, getThreadReference(input.threadId));
  const messageReference = getMessageReference(input.threadId, input.messageId);
  const { attachment } = await getRecord(messageReference);
  if (!attachment) throw new AppError('not_found', `${messageReference.path} has no attachment`);

  const snapshots = await db.getAll(...listChunkReferences(messageReference, attachment.sizeBytes));
  const chunks = snapshots.map((chunk) =>
    cipher.decryptBytes(chunk.ref.path, chunk.get('encrypted')),
  );
  return { name: attachment.name, base64: Buffer.concat(chunks).toString('base64') };
}
