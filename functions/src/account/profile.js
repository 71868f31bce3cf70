import { createProfileSchema } from '@xincheng/domain';

import { assertAccess, getProfileReference } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import {
  findRecord,
  getRecord,
  getTimestamp,
  getToday,
  stampDocument,
} from '../platform/documents.js';
import { auth, db } from '../platform/firebase.js';
import { toStoredFields } from '../platform/owned-record-type.js';

const PLAIN_FIELDS = ['displayName', 'cityCode'];

/** Creates the caller's Profile with the chosen role. A repeat call keeps the stored role. */
export async function createProfile({ features, userId, input }) {
  const reference = getProfileReference(userId);
  const role = await db.runTransaction(async (transaction) => {
    const profile = await findRecord(reference, transaction);
    if (!profile) transaction.create(reference, stampDocument({ ...input, ownerId: userId }));
    return (profile ?? input).role;
  });
  await auth.setCustomUserClaims(userId, { role });
  for (const feature of features) await feature.initializeUserData?.(userId);
}

export function defineProfileRecordType({ cipher }) {
  async function applyEdit({ transaction, userId, reference, edit }) {
    assertAccess(reference.id === userId && edit.action === 'update', userId, reference.path);
    const profile = await getRecord(reference, transaction);
    const fields = toStoredFields({
      cipher,
      path: reference.path,
      patch: parseInput(createProfileSchema(getToday()), edit.patch),
      plainFields: PLAIN_FIELDS,
      previousEncrypted: profile.encrypted,
    });
    transaction.update(reference, { ...fields, updatedAt: getTimestamp() });
  }

  return {
    collection: 'Profile',
    applyEdit,
    canRead: ({ userId, record }) => record.id === userId,
  };
}
