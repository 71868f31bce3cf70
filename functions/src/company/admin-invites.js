import { createHash, randomInt } from 'node:crypto';

import {
  addDaysToDay,
  ADMIN_INVITE_CODE_LENGTH,
  ADMIN_INVITE_VALID_DAY_COUNT,
  AppError,
  LIMITS,
} from '@xincheng/domain';

import { requireEligibleProfile, writeMembership } from './admins.js';
import { getCompanyReference, requireCompanyAdmin, setUserRole } from '../platform/access.js';
import { findRecord, getTimestamp, getToday, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { consumeQuota } from '../platform/quota.js';

// Without the look-alikes 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: ADMIN_INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Only the hash of a code is stored. */
function getInviteReference(code) {
  return db.doc(`AdminInvite/${createHash('sha256').update(code).digest('hex')}`);
}

/** Creates a single-use code that makes its holder an admin. Returns `{ code, validUntil }`. */
export async function createAdminInvite({ userId, input: { companyId } }) {
  const { inviteEpoch } = await requireCompanyAdmin(userId, companyId);
  const code = generateCode();
  const validUntil = addDaysToDay(getToday(), ADMIN_INVITE_VALID_DAY_COUNT);
  await getInviteReference(code).create(
    stampDocument({ ownerId: userId, companyId, inviteEpoch, validUntil }),
  );
  return { code, validUntil };
}

async function countAttempt(userId) {
  const limit = LIMITS.inviteHourlyAttemptCount;
  const period = getTimestamp().slice(0, 'YYYY-MM-DDTHH'.length);
  if (!(await consumeQuota({ name: 'adminInvite', ownerId: userId, period, limit }))) {
    throw new AppError(
      'company_invite_attempts',
      `User ${userId} passed ${limit} attempts an hour`,
    );
  }
}

/** Redeems a code. Returns `{ companyId }`. */
export async function joinCompany({ userId, input: { code } }) {
  await countAttempt(userId);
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
