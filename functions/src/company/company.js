import { AppError, createCompanySchema, hasValidCreditCodeChecksum } from '@xincheng/domain';

import { requireEligibleProfile, writeMembership } from './admins.js';
import { assertAccess, requireCompanyAdmin, setUserRole } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import { getTimestamp, getToday, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function parseCompanyFields(input) {
  const { isChecksumConfirmed, ...fields } = parseInput(createCompanySchema(getToday()), input);
  if (!isChecksumConfirmed && !hasValidCreditCodeChecksum(fields.creditCode)) {
    throw new AppError(
      'company_checksum_unconfirmed',
      'creditCode fails its checksum and isChecksumConfirmed is not set',
    );
  }
  return fields;
}

/** Creates a Company whose only admin is the caller. Returns `{ companyId }`. */
export async function createCompany({ userId, input }) {
  const fields = parseCompanyFields(input);
  const reference = db.collection('Company').doc();
  await db.runTransaction(async (transaction) => {
    const profile = await requireEligibleProfile(transaction, userId);
    transaction.create(
      reference,
      stampDocument({
        ...fields,
        adminIds: [userId],
        inviteEpoch: 0,
        headcount: 0,
        departments: [],
        rosterRevision: 0,
        fundedFen: 0,
        reservedFen: 0,
        grantedFen: 0,
        advisorId: profile.advisorId ?? null,
      }),
    );
    writeMembership(transaction, userId, reference.id);
  });
  await setUserRole(userId, 'admin');
  return { companyId: reference.id };
}

/** An admin's queued edit of the company's details. Its patch holds all of them. */
export const companyRecordType = {
  collection: 'Company',
  async applyEdit({ transaction, userId, reference, edit }) {
    assertAccess(edit.action === 'update', userId, `${edit.action} of ${reference.path}`);
    await requireCompanyAdmin(userId, reference.id, transaction);
    transaction.update(reference, { ...parseCompanyFields(edit.patch), updatedAt: getTimestamp() });
  },
};
