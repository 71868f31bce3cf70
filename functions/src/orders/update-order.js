import { randomUUID } from 'node:crypto';

import { AppError, applyOrderEvent, getOrderThreadId, isOrderPaymentDue } from '@xincheng/domain';

import { getThreadReference, requireParticipant, writeMessage } from '../advisers/index.js';
import { assertAccess, getProfileReference } from '../platform/access.js';
import { findRecord, getRecord, getTimestamp } from '../platform/documents.js';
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
async function recordEvent(transaction, order, { sender, ...eventFields }) {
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
    await recordEvent(transaction, order, { ...eventFields, actor: role, sender });
  });
}

/** Returns the order if `userId` is its client and may now pay it with the store product `productId`. */
export async function requirePayableOrder({ transaction, userId, orderId, productId }) {
  const { order, role } = await requireOrderAccess(userId, orderId, transaction);
  assertAccess(role === 'client', userId, `the payment of order ${orderId}`);
  if (order.status !== 'submitted' || !isOrderPaymentDue(order) || order.isTransferReported) {
    throw new AppError(
      'order_state_changed',
      `Order ${orderId} in status ${order.status} takes no store payment`,
    );
  }
  if (order.productId !== productId) {
    throw new AppError(
      'order_price_changed',
      `productId is ${productId}, but order ${orderId} costs ${order.productId}`,
    );
  }
  return order;
}

function hasPurchaseEvent(order, purchaseId, actions) {
  return order.events.some(
    (event) => event.purchaseId === purchaseId && actions.includes(event.action),
  );
}

/**
 * Records a verified store purchase, once per `purchaseId`. It reads and then writes, so it goes
 * between the reads and the writes of `transaction`.
 */
export async function recordStorePayment({ transaction, orderId, purchaseId }) {
  const order = await findRecord(getOrderReference(orderId), transaction);
  if (!order || hasPurchaseEvent(order, purchaseId, ['pay_in_store'])) return;
  await recordEvent(transaction, order, { actor: 'store', action: 'pay_in_store', purchaseId });
}

/** Records that the store refunded a recorded purchase. It is called like `recordStorePayment`. */
export async function recordStoreRefund({ transaction, orderId, purchaseId }) {
  const order = await findRecord(getOrderReference(orderId), transaction);
  if (!order || !hasPurchaseEvent(order, purchaseId, ['pay_in_store'])) return;
  if (hasPurchaseEvent(order, purchaseId, ['revoke_payment', 'revoke_surplus_payment'])) return;
  const isSurplus = order.payment.purchaseId !== purchaseId;
  const action = isSurplus ? 'revoke_surplus_payment' : 'revoke_payment';
  await recordEvent(transaction, order, { actor: 'store', action, purchaseId });
}
