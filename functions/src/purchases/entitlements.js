import { findRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// An Entitlement lists a user's unrevoked Purchases of one paper, under an id that the rules can
// derive. It is written in the same transaction as the Purchase, and deleted when none is left.

function getEntitlementReference(ownerId, paperId) {
  return db.doc(`Entitlement/${ownerId}_${paperId}`);
}

export async function hasEntitlement(userId, paperId) {
  return Boolean(await findRecord(getEntitlementReference(userId, paperId)));
}

/** Makes the Entitlement follow `purchase`. It reads and then writes. */
export async function syncEntitlement(transaction, { id, ownerId, paperId, revokedAt }) {
  const reference = getEntitlementReference(ownerId, paperId);
  const entitlement = await findRecord(reference, transaction);
  const otherIds = (entitlement?.purchaseIds ?? []).filter((purchaseId) => purchaseId !== id);
  const purchaseIds = revokedAt ? otherIds : [...otherIds, id];
  if (purchaseIds.length === 0) transaction.delete(reference);
  else transaction.set(reference, stampDocument({ ownerId, paperId, purchaseIds }));
}
