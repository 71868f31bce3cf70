import { AppError, isOrderPaymentDue } from '@xincheng/domain';

import { getOrderReference, recordOrderEvent, requireOrderAccess } from './update-order.js';
import { assertAccess } from '../platform/access.js';
import { findRecord } from '../platform/documents.js';

/** Returns the order if `userId` is its client and may now pay it in a store. */
export async function requirePayableOrder({ userId, orderId }) {
  const { order, role } = await requireOrderAccess(userId, orderId);
  assertAccess(role === 'client', userId, `the payment of order ${orderId}`);
  if (order.status !== 'submitted' || !isOrderPaymentDue(order) || order.isTransferReported) {
    throw new AppError(
      'order_state_changed',
      `Order ${orderId} in status ${order.status} takes no store payment`,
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
  await recordOrderEvent(transaction, order, {
    actor: 'store',
    action: 'pay_in_store',
    purchaseId,
  });
}

/** Records that the store refunded a recorded purchase. It is called like `recordStorePayment`. */
export async function recordStoreRefund({ transaction, orderId, purchaseId }) {
  const order = await findRecord(getOrderReference(orderId), transaction);
  if (!order || !hasPurchaseEvent(order, purchaseId, ['pay_in_store'])) return;
  if (hasPurchaseEvent(order, purchaseId, ['revoke_payment', 'revoke_surplus_payment'])) return;
  const isSurplus = order.payment.purchaseId !== purchaseId;
  const action = isSurplus ? 'revoke_surplus_payment' : 'revoke_payment';
  await recordOrderEvent(transaction, order, { actor: 'store', action, purchaseId });
}
