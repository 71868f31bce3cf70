import { AppError } from '@xincheng/domain';

import { getProfileReference } from '../platform/access.js';
import { deleteMatchingDocuments } from '../platform/documents.js';
import { auth, db } from '../platform/firebase.js';

const ACCOUNT_COLLECTIONS = ['EditReceipt', 'Quota', 'WechatIdentity'];

/** Returns what prevents deleting the account, each as `{ code, ...details }`. */
export async function listDeletionBlockers({ features, userId }) {
  const blockerLists = await Promise.all(
    features.map((feature) => feature.listDeletionBlockers?.(userId) ?? []),
  );
  return blockerLists.flat();
}

/** Deletes the user's data, then the sign-in, so that an interrupted call can be repeated. */
export async function deleteAccount({ features, userId }) {
  const blockers = await listDeletionBlockers({ features, userId });
  if (blockers.length > 0) {
    const codes = blockers.map((blocker) => blocker.code).join(', ');
    throw new AppError('deletion_blocked', `Account ${userId} has deletion blockers: ${codes}`);
  }

  for (const feature of features) {
    await feature.deleteUserData?.(userId);
    for (const recordType of feature.recordTypes ?? []) await recordType.deleteUserData?.(userId);
  }
  for (const collection of ACCOUNT_COLLECTIONS) {
    await deleteMatchingDocuments(db.collection(collection).where('ownerId', '==', userId));
  }
  await db.recursiveDelete(getProfileReference(userId));
  await auth.deleteUser(userId);
}
