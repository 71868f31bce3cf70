import { syncEntitlement } from './entitlements.js';
import { recordStorePayment, recordStoreRefund } from '../orders/index.js';
import { db } from '../platform/firebase.js';
import { hashText } from '../platform/hash.js';

/** A Google transaction id is the purchase token, a credential, so only its hash is stored. */
export function getPurchaseId(store, transactionId) {
  return `${store}_${hashText(transactionId)}`;
}

export function getPurchaseReference(purchaseId) {
  return db.doc(`Purchase/${purchaseId}`);
}

export function getIntentReference(intentId) {
  return db.doc(`PurchaseIntent/${intentId}`);
}

export function getRevocationReference(purchaseId) {
  return db.doc(`StoreRevocation/${purchaseId}`);
}

/** Delivers the paper or order of `purchase`, or withdraws it when revoked. It reads, then writes. */
export async function syncPurchasedItem(transaction, purchase) {
  const { id: purchaseId, ownerId, orderId, revokedAt } = purchase;
  if (orderId) {
    const recordOrderEvent = revokedAt ? recordStoreRefund : recordStorePayment;
    await recordOrderEvent({ transaction, orderId, purchaseId });
  } else if (ownerId) {
    await syncEntitlement(transaction, purchase);
  }
}
