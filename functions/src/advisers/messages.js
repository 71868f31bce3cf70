import { AppError, assertUploadSize } from '@xincheng/domain';

import { writeAttachment } from './attachments.js';
import {
  describeThread,
  getMessageReference,
  getThreadReference,
  requireParticipant,
  writeMessage,
} from './threads.js';
import { assertAccess, getProfileReference } from '../platform/access.js';
import { findRecord, getRecord, getTimestamp } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Throws unless `attachment`, which is `{ name, bytes }`, has content within the upload limit. */
export function assertAttachmentSize({ bytes }) {
  assertUploadSize(bytes.length);
  if (bytes.length === 0) throw new AppError('attachment_empty', 'The attachment has 0 bytes');
}

/** Returns the thread's names as they are after a message from `senderName`, who may be renamed. */
function refreshNames(thread, role, senderName) {
  if (role === 'adviser') return { advisorName: senderName };
  return thread.companyId ? {} : describeThread(senderName, thread.order);
}

/** Reads the thread's order, then ticks the material `materialId` off its list. */
async function markMaterialProvided(transaction, thread, materialId) {
  const reference = db.doc(`ServiceOrder/${thread.order.id}`);
  const order = await getRecord(reference, transaction);
  const materials = order.materials.map((material) =>
    material.id === materialId ? { ...material, isProvided: true } : material,
  );
  transaction.update(reference, { materials, updatedAt: getTimestamp() });
}

/** Returns the thread, the sender's role in it, and whether an earlier call stored the message. */
async function readMessageContext({ userId, threadId, messageId }, transaction) {
  const { record: thread, role } = await requireParticipant(
    userId,
    getThreadReference(threadId),
    transaction,
  );
  const reference = getMessageReference(threadId, messageId);
  const message = await findRecord(reference, transaction);
  assertAccess(!message || message.senderId === userId, userId, reference.path);
  return { thread, role, isStored: message !== null };
}

/**
 * Adds a participant's message to a thread, once per `messageId`. `attachment` is `{ name, bytes }`,
 * and `materialId` names the material of the thread's order that it provides.
 */
export async function postMessage({ cipher, text = '', attachment, materialId, ...ids }) {
  if (attachment) {
    assertAttachmentSize(attachment);
    if ((await readMessageContext(ids)).isStored) return;
    const messageReference = getMessageReference(ids.threadId, ids.messageId);
    await writeAttachment({ cipher, messageReference, bytes: attachment.bytes });
  }

  const senderName = (await getRecord(getProfileReference(ids.userId))).displayName ?? '';
  await db.runTransaction(async (transaction) => {
    const { thread, role, isStored } = await readMessageContext(ids, transaction);
    if (isStored) return;
    if (attachment && materialId && thread.order) {
      await markMaterialProvided(transaction, thread, materialId);
    }
    writeMessage(
      transaction,
      { ...thread, ...refreshNames(thread, role, senderName) },
      {
        id: ids.messageId,
        senderId: ids.userId,
        senderRole: role,
        senderName,
        text,
        attachment: attachment && { name: attachment.name, sizeBytes: attachment.bytes.length },
      },
    );
  });
}
