import {
  addDaysToDay,
  ADMIN_INVITE_CODE_LENGTH,
  ADMIN_INVITE_VALID_DAY_COUNT,
  AppError,
} from '@xincheng/domain';

import { requireEligibleProfile, writeMembership } from './admins.js';
import { consumeInviteAttempt, generateInviteCode, hashInviteCode } from './invite-codes.js';
import { getCompanyReference, requireCompanyAdmin, setUserRole } from '../platform/access.js';
import { findRecord, getTimestamp, getToday, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Only the hash of a code is stored. */
function getInviteReference(code) {
  return db.doc(`AdminInvite/${hashInviteCode(code)}`);
}

/** Creates a single-use code that makes its holder an admin. Returns `{ code, validUntil }`. */
export async function createAdminInvite({ userId, input: { companyId } }) {
  const { inviteEpoch } = await requireCompanyAdmin(userId, companyId);
  const code = generateInviteCode(ADMIN_INVITE_CODE_LENGTH);
  const validUntil = addDaysToDay(getToday(), ADMIN_INVITE_VALID_DAY_COUNT);
  await getInviteReference(code).create(
    stampDocument({ ownerId: userId, companyId, inviteEpoch, validUntil }),
  );
  return { code, validUntil };
}

/** Redeems a code. Returns `{ companyId }`. */
export async function joinCompany({ userId, input: { code } }) {
  if (!(await consumeInviteAttempt('adminInvite', userId))) {
    throw new AppError('company_invite_attempts', `User ${userId} has no attempts left this hour`);
  }
  const inviteReference = getInviteReference(code);
  const companyId = await db.runTransaction(async (transaction) => {
    await requireEligibleProfile(transaction, userId);
    const invite = await findRecord(inviteReference, transaction);
    const company =
      invite && (await findRecord(getCompanyReference(invite.companyId), transaction));
    if (!company || invite.inviteEpoch !== company.inviteEpoch || invite.validUntil < getToday()) {
      throw new AppError('company_invite_invalid', 'code is unknown, used, voided or expired');
    }
    transaction.delete(inviteReference);
    transaction.update(getCompanyReference(company.id), {
      adminIds: [...company.adminIds, userId],
      updatedAt: getTimestamp(),
    });
    writeMembership(transaction, userId, company.id);
    return company.id;
  });
  await setUserRole(userId, 'admin');
  return { companyId };
}
