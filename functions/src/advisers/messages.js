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

/**
 * Adds a participant's message to a thread, once per `messageId`. `attachment` is `{ name, bytes }`,
 * and `materialId` names the material of the thread's order that it provides.
 */
export async function postMessage({ cipher, userId, threadId, messageId, ...content }) {
  const { text = '', attachment, materialId } = content;
  if (attachment) assertAttachmentSize(attachment);
  const { displayName } = await getRecord(getProfileReference(userId));
  const senderName = displayName ?? '';
  const messageReference = getMessageReference(threadId, messageId);

  await db.runTransaction(async (transaction) => {
    const threadReference = getThreadReference(threadId);
    const { record: thread, role } = await requireParticipant(userId, threadReference, transaction);
    const storedMessage = await findRecord(messageReference, transaction);
    if (storedMessage) {
      assertAccess(storedMessage.senderId === userId, userId, messageReference.path);
      return;
    }

    if (attachment && materialId && thread.order) {
      await markMaterialProvided(transaction, thread, materialId);
    }
    if (attachment) {
      writeAttachment({ transaction, cipher, messageReference, bytes: attachment.bytes });
    }
    writeMessage(
      transaction,
      { ...thread, ...refreshNames(thread, role, senderName) },
      {
        id: messageId,
        senderId: userId,
        senderRole: role,
        senderName,
        text,
        attachment: attachment && { name: attachment.name, sizeBytes: attachment.bytes.length },
      },
    );
  });
}
