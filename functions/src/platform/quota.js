import { findRecord, stampDocument } from './documents.js';
import { db } from './firebase.js';

/**
 * Counts `count` uses of the quota `name` by `ownerId`, a user or a company. Returns false, and
 * counts nothing, when that would pass `limit`. A new `period` (a day, an hour) restarts the count.
 */
export function consumeQuota({ name, ownerId, period, limit, count = 1 }) {
  const reference = db.doc(`Quota/${name}_${ownerId}`);
  return db.runTransaction(async (transaction) => {
    const quota = await findRecord(reference, transaction);
    const usedCount = (quota?.period === period ? quota.usedCount : 0) + count;
    if (usedCount > limit) return false;
    transaction.set(reference, stampDocument({ ownerId, period, usedCount }));
    return true;
  });
}
