import { AppError } from '@xincheng/domain';

import {
  assertAccess,
  getCompanyReference,
  getProfileReference,
  requireCompanyAdmin,
  setUserRole,
} from '../platform/access.js';
import {
  deleteMatchingDocuments,
  findRecord,
  getRecord,
  getTimestamp,
} from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Returns the Profile if the user may join a company: one at most, and an adviser none. */
export async function requireEligibleProfile(transaction, userId) {
  const profile = await getRecord(getProfileReference(userId), transaction);
  assertAccess(profile.role !== 'adviser', userId, 'company administration');
  if (profile.companyId) {
    throw new AppError('company_already_joined', `User ${userId} is an admin of a company`);
  }
  return profile;
}

/** Writes the company and the role together, so that the app never sees one without the other. */
export function writeMembership(transaction, userId, companyId) {
  transaction.update(getProfileReference(userId), {
    companyId,
    role: companyId ? 'admin' : 'individual',
    updatedAt: getTimestamp(),
  });
}

/** Returns `[{ id, name }]`. `name` is null for an admin who has not entered one. */
export async function listCompanyAdmins({ userId, input }) {
  const { adminIds } = await requireCompanyAdmin(userId, input.companyId);
  const profiles = await db.getAll(...adminIds.map((adminId) => getProfileReference(adminId)));
  return profiles.map((profile) => ({ id: profile.id, name: profile.get('displayName') || null }));
}

/**
 * Removes an admin, who may be the caller. The new `inviteEpoch` voids every unused invite code,
 * of admins and of employees, since the removed admin may have kept one.
 */
export async function removeCompanyAdmin({ userId, input: { companyId, adminId } }) {
  await db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    if (!company.adminIds.includes(adminId)) {
      throw new AppError('not_found', `User ${adminId} is not an admin of company ${companyId}`);
    }
    if (company.adminIds.length === 1) {
      throw new AppError('company_last_admin', `User ${adminId} is the last admin of ${companyId}`);
    }
    transaction.update(getCompanyReference(companyId), {
      adminIds: company.adminIds.filter((id) => id !== adminId),
      inviteEpoch: company.inviteEpoch + 1,
      updatedAt: getTimestamp(),
    });
    writeMembership(transaction, adminId, null);
  });
  await setUserRole(adminId, 'individual');
  await deleteMatchingDocuments(db.collection('AdminInvite').where('ownerId', '==', adminId));
}

async function findUserCompany(userId) {
  const profile = await findRecord(getProfileReference(userId));
  return profile?.companyId ? findRecord(getCompanyReference(profile.companyId)) : null;
}

export async function listAdminBlockers(userId) {
  const company = await findUserCompany(userId);
  const isLastAdmin = company?.adminIds.length === 1;
  return isLastAdmin ? [{ code: 'company_last_admin', companyName: company.name }] : [];
}

export async function leaveCompany(userId) {
  const company = await findUserCompany(userId);
  if (company)
    await removeCompanyAdmin({ userId, input: { companyId: company.id, adminId: userId } });
}
