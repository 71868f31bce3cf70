import { randomUUID } from 'node:crypto';

import {
  AppError,
  applyOrderEvent,
  findNextOrderStatus,
  FUND_WITHDRAWAL_SERVICE_ID,
  getOrderThreadId,
} from '@xincheng/domain';

import { getThreadReference, requireParticipant, writeMessage } from '../advisers/index.js';
import { getProfileReference } from '../platform/access.js';
import { getRecord, getTimestamp } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { hasWithdrawalEntry } from '../wallet/index.js';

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

/** A withdrawal order is `done` only with its ledger entry, and `cancelled` only without one. */
async function assertStatusMatchesLedger(transaction, order, nextStatus) {
  const hasEntry = await hasWithdrawalEntry(order.id, transaction);
  if (nextStatus === 'done' && !hasEntry) {
    throw new AppError(
      'order_withdrawal_not_recorded',
      `Order ${order.id} has no withdrawal entry`,
    );
  }
  if (nextStatus === 'cancelled' && hasEntry) {
    throw new AppError('order_withdrawal_recorded', `Order ${order.id} has a withdrawal entry`);
  }
}

export async function updateOrder({ userId, input: { orderId, ...eventFields } }) {
  const sender = await getRecord(getProfileReference(userId));
  await db.runTransaction(async (transaction) => {
    const { order, role } = await requireOrderAccess(userId, orderId, transaction);
    if (order.service === FUND_WITHDRAWAL_SERVICE_ID) {
      const nextStatus = findNextOrderStatus(order, role, eventFields.action);
      await assertStatusMatchesLedger(transaction, order, nextStatus);
    }
    await recordOrderEvent(transaction, order, { ...eventFields, actor: role, sender });
  });
}
