import { listQueueSearchTerms, summarizeThread } from '@xincheng/domain';

import { assertAccess, getCompanyReference } from '../platform/access.js';
import { findRecord, getTimestamp, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export function getThreadReference(threadId) {
  return db.doc(`Thread/${threadId}`);
}

export function getMessageReference(threadId, messageId) {
  return getThreadReference(threadId).collection('Message').doc(messageId);
}

/** Returns the fields by which an adviser recognises and finds a thread. */
export function describeThread(clientName, order) {
  const orderTexts = order ? [order.reference, ...Object.values(order.serviceName)] : [];
  return { clientName, searchTerms: listQueueSearchTerms([clientName, ...orderTexts]) };
}

/** Returns a thread with no messages. `order` is `{ id, reference, serviceName, icon, status }`. */
export function buildThread({ ownerId, companyId = null, clientPath, clientName, adviser, order }) {
  return stampDocument({
    ownerId,
    companyId,
    clientPath,
    ...describeThread(clientName, order),
    advisorId: adviser?.id ?? null,
    advisorName: adviser?.displayName ?? '',
    order: order ?? null,
    clientUnreadCount: 0,
    adviserUnreadCount: 0,
    isAwaitingReply: false,
  });
}

/** Returns `client`, `adviser` or null: what `userId` is to a Thread or a ServiceOrder. */
export async function findParticipantRole(userId, record, transaction) {
  if (record.advisorId === userId) return 'adviser';
  if (!record.companyId) return record.ownerId === userId ? 'client' : null;
  const company = await findRecord(getCompanyReference(record.companyId), transaction);
  return company?.adminIds.includes(userId) ? 'client' : null;
}

/** Returns `{ record, role }` for a participant. A missing record is `forbidden` too. */
export async function requireParticipant(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  const role = record && (await findParticipantRole(userId, record, transaction));
  assertAccess(role, userId, reference.path);
  return { record, role };
}

/**
 * Writes a message and its thread, which `transaction` has read or which is new. `message` is
 * `{ id, senderId, senderRole, senderName, text, attachment, event }`.
 */
export function writeMessage(transaction, { id: threadId, ...thread }, { id, ...fields }) {
  const message = stampDocument({ threadId, text: '', createdAt: getTimestamp(), ...fields });
  transaction.create(getMessageReference(threadId, id), message);
  transaction.set(getThreadReference(threadId), { ...thread, ...summarizeThread(thread, message) });
}

/** Clears the caller's unread count. With `isHandled`, an adviser closes a wait without replying. */
export function markThreadRead({ userId, input }) {
  const reference = getThreadReference(input.threadId);
  return db.runTransaction(async (transaction) => {
    const { role } = await requireParticipant(userId, reference, transaction);
    const isHandled = role === 'adviser' && input.isHandled;
    transaction.update(reference, {
      [`${role}UnreadCount`]: 0,
      ...(isHandled && { isAwaitingReply: false }),
    });
  });
}
