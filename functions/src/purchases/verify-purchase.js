import { AppError, idSchema } from '@xincheng/domain';
import * as v from 'valibot';

import {
  getIntentReference,
  getPurchaseId,
  getPurchaseReference,
  getRevocationReference,
  syncPurchasedItem,
} from './purchase-records.js';
import { applyRevocation } from './revocations.js';
import { findRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** A paper of a deleted account has no owner, and passes to the first account that restores it. */
function assertClaimable(userId, { id, ownerId }, item) {
  if (ownerId === userId || (ownerId === null && item.paperId)) return;
  throw new AppError('purchase_other_account', `${id} does not belong to user ${userId}`);
}

/** Returns the item that the server meant `userId` to buy with this payment. */
async function requireIntendedItem(userId, { intentId, productId }) {
  const intent = v.is(idSchema, intentId) && (await findRecord(getIntentReference(intentId)));
  if (!intent || intent.item.productId !== productId) {
    throw new AppError('purchase_invalid_receipt', `The receipt has no intent for ${productId}`);
  }
  assertClaimable(userId, intent, intent.item);
  return intent.item;
}

/** Stores the Purchase and delivers its item, once. Returns the Purchase, or null when revoked. */
function recordPurchase({ userId, store, payment, item }) {
  const id = getPurchaseId(store, payment.transactionId);
  return db.runTransaction(async (transaction) => {
    const storedPurchase = await findRecord(getPurchaseReference(id), transaction);
    if (storedPurchase) assertClaimable(userId, storedPurchase, storedPurchase);
    const revocation = await findRecord(getRevocationReference(id), transaction);
    if (revocation?.revokedAt) return null;
    if (storedPurchase?.ownerId === userId) return storedPurchase;

    const { isSandbox } = payment;
    const purchase = { ...item, ownerId: userId, store, isSandbox, revokedAt: null };
    await syncPurchasedItem(transaction, { ...purchase, id });
    transaction.set(getPurchaseReference(id), stampDocument(purchase));
    return purchase;
  });
}

/**
 * Verifies a receipt with its store and delivers what it paid for. Returns `{ status, paperId,
 * orderId }`, where the status is `purchased`, `pending`, `cancelled` or `revoked`.
 */
export async function verifyPurchase({ storeClients, userId, input }) {
  const { store, productId, receipt } = input;
  const payment = await storeClients[store].verifyReceipt({ productId, receipt });
  const item = await requireIntendedItem(userId, payment);
  const toResult = (status, { paperId, orderId }) => ({ status, paperId, orderId });
  if (payment.state !== 'purchased') return toResult(payment.state, item);

  const { transactionId, revokedAt } = payment;
  if (revokedAt) await applyRevocation(store, { transactionId, revokedAt, decidedAt: revokedAt });
  const purchase = await recordPurchase({ userId, store, payment, item });
  if (!purchase) return toResult('revoked', item);

  if (!payment.isAcknowledged) {
    const isConsumable = Boolean(purchase.orderId);
    await storeClients[store].acknowledgeReceipt({ productId, receipt, isConsumable });
  }
  return toResult('purchased', purchase);
}
