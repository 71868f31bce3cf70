import { AppError } from '@xincheng/domain';

import {
  getPurchaseId,
  getPurchaseReference,
  getRevocationReference,
  syncPurchasedItem,
} from './purchase-records.js';
import { logError } from '../platform/callable.js';
import { findRecord, getTimestamp, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/**
 * Applies a store's refund, or its reversal when `revokedAt` is null. Decisions can repeat, arrive
 * out of order or precede the receipt, so the latest by `decidedAt` is kept apart from the Purchase.
 */
export function applyRevocation(store, { transactionId, revokedAt, decidedAt }) {
  const purchaseId = getPurchaseId(store, transactionId);
  return db.runTransaction(async (transaction) => {
    const revocation = await findRecord(getRevocationReference(purchaseId), transaction);
    if (revocation && revocation.decidedAt >= decidedAt) return;
    const purchase = await findRecord(getPurchaseReference(purchaseId), transaction);
    if (purchase) {
      await syncPurchasedItem(transaction, { ...purchase, revokedAt });
      transaction.update(getPurchaseReference(purchaseId), {
        revokedAt,
        updatedAt: getTimestamp(),
      });
    }
    transaction.set(getRevocationReference(purchaseId), stampDocument({ revokedAt, decidedAt }));
  });
}

/** Returns the HTTP status for an App Store notification. Apple sends it again after a failure. */
export async function handleAppStoreNotification(appleClient, signedPayload) {
  if (typeof signedPayload !== 'string') return 400;
  try {
    const revocation = await appleClient.readRevocation(signedPayload);
    if (revocation) await applyRevocation('apple', revocation);
    return 200;
  } catch (error) {
    if (error instanceof AppError && error.code === 'purchase_invalid_receipt') return 400;
    logError('App Store notification failed', error);
    return 500;
  }
}

/** One refund's failure does not stop the others. The next run lists it again. */
export async function syncPlayRefunds(googleClient) {
  for (const revocation of await googleClient.listRevocations()) {
    await applyRevocation('google', revocation).catch((error) =>
      logError('Google Play refund failed', error),
    );
  }
}
