import { getProfileReference } from '../platform/access.js';
import { findRecord, getTimestamp } from '../platform/documents.js';

export async function hasAiConsent(userId) {
  const profile = await findRecord(getProfileReference(userId));
  return Boolean(profile?.aiConsentedAt);
}

/** Records or withdraws the caller's consent to sending their text to the model provider. */
export async function setAiConsent({ userId, input }) {
  const updatedAt = getTimestamp();
  const aiConsentedAt = input.isGranted ? updatedAt : null;
  await getProfileReference(userId).update({ aiConsentedAt, updatedAt });
}
