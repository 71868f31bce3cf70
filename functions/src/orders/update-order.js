import { randomUUID } from 'node:crypto';

import { applyOrderEvent, getOrderThreadId } from '@xincheng/domain';

import { getThreadReference, requireParticipant, writeMessage } from '../advisers/index.js';
import { getProfileReference } from '../platform/access.js';
import { getRecord, getTimestamp } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

export function getOrderReference(orderId) {
  return db.doc(`ServiceOrder/${orderId}`);
}

/** Returns `{ order, role }`, where `role` is `client` or `adviser`, or throws `forbidden`. */
export async function requireOrderAccess(userId, orderId, transaction) {
  const { record, role } = await requireParticipant(
    userId,
    getOrderReference(orderId),
    transaction,
  );
  return { order: record, role };
}

/** Reads the order's thread, then applies the event to the order and announces it there. */
export async function recordOrderEvent(transaction, order, { sender, ...eventFields }) {
  const event = { ...eventFields, at: getTimestamp() };
  const changes = applyOrderEvent(order, event);
  const thread = await getRecord(getThreadReference(getOrderThreadId(order.id)), transaction);
  transaction.update(getOrderReference(order.id), { ...changes, updatedAt: event.at });
  writeMessage(
    transaction,
    { ...thread, order: { ...thread.order, status: changes.status } },
    {
      id: randomUUID(),
      senderId: sender?.id ?? null,
      senderName: sender?.displayName ?? '',
      senderRole: event.actor,
      text: event.note ?? '',
      event: { action: event.action, priceFen: event.priceFen },
    },
  );
}

export async function updateOrder({ userId, input: { orderId, ...eventFields } }) {
  const sender = await getRecord(getProfileReference(userId));
  await db.runTransaction(async (transaction) => {
    const { order, role } = await requireOrderAccess(userId, orderId, transaction);
    await recordOrderEvent(transaction, order, { ...eventFields, actor: role, sender });
  });
}
