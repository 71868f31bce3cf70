import { AppError } from '@xincheng/domain';

import { findRecord, getTimestamp } from './documents.js';
import { auth, db } from './firebase.js';

export function getProfileReference(userId) {
  return db.doc(`Profile/${userId}`);
}

export function getCompanyReference(companyId) {
  return db.doc(`Company/${companyId}`);
}

/** Throws `forbidden` unless `isAllowed`. `resource` is a document path or a description. */
export function assertAccess(isAllowed, userId, resource) {
  if (!isAllowed) throw new AppError('forbidden', `User ${userId} has no access to ${resource}`);
}

/** Returns the record at `reference` if `userId` owns it. A missing record is `forbidden` too. */
export async function requireOwnedRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(record?.ownerId === userId, userId, reference.path);
  return record;
}

/** Like `requireOwnedRecord`, but returns null for a missing record, whose id the caller may take. */
export async function findOwnedRecord(userId, reference, transaction) {
  const record = await findRecord(reference, transaction);
  assertAccess(!record || record.ownerId === userId, userId, reference.path);
  return record;
}

/** Returns the Company if `userId` is in its `adminIds`. */
export async function requireCompanyAdmin(userId, companyId, transaction) {
  const reference = getCompanyReference(companyId);
  const company = await findRecord(reference, transaction);
  assertAccess(company?.adminIds.includes(userId), userId, reference.path);
  return company;
}

/** The `canRead` of a record type that the admins of `record.companyId` read. */
export async function canReadCompanyRecord({ userId, record }) {
  const company = await findRecord(getCompanyReference(record.companyId));
  return Boolean(company?.adminIds.includes(userId));
}

/** Returns the Profile if its role is `adviser`. A claim would outlive the role by an hour. */
export async function requireAdviser(userId, transaction) {
  const profile = await findRecord(getProfileReference(userId), transaction);
  assertAccess(profile?.role === 'adviser', userId, 'the staff console');
  return profile;
}

/** Writes `role` to the user's custom claims and Profile. */
export async function setUserRole(userId, role) {
  await auth.setCustomUserClaims(userId, { role });
  await getProfileReference(userId).update({ role, updatedAt: getTimestamp() });
}
