import { canReceiveGrant, LIMITS } from '@xincheng/domain';

import { requireCompanyRecord } from './access.js';
import { batches } from './collections.js';
import { tryPartnerRequest } from './partner-errors.js';
import { reserveGrants, reserveResentGrants } from './reserve-grants.js';
import { describeEmployee, listRoster } from './roster.js';
import { settleBatch } from './settle-grants.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { getRecord } from '../platform/documents.js';

async function settleBatchAndCountGrants(context, batchId) {
  await tryPartnerRequest(settleBatch(context, batchId));
  const batch = await getRecord(batches.doc(batchId));
  const { pendingCount, sentCount, failedCount, refundedCount } = batch;
  return { batchId, pendingCount, sentCount, failedCount, refundedCount };
}

export async function grantBenefit(context, request) {
  await reserveGrants(context, request);
  return settleBatchAndCountGrants(context, request.input.requestId);
}

export async function resendGrants(context, request) {
  await reserveResentGrants(context, request);
  return settleBatchAndCountGrants(context, request.input.requestId);
}

/** Stops flagging failed grants that the admin will not resend. They can still be resent. */
export async function dismissGrantFailures({ getNow }, { userId, input }) {
  const reference = batches.doc(input.batchId);
  await requireCompanyRecord(userId, reference);
  await reference.update({ hasOpenFailures: false, updatedAt: getNow() });
}

function countByDepartment(recipients) {
  const counts = new Map();
  for (const { department } of recipients) {
    counts.set(department, (counts.get(department) ?? 0) + 1);
  }
  return [...counts].map(([name, recipientCount]) => ({ name, recipientCount }));
}

/** Expands a department, or everyone, into the recipients that the admin reviews and sends. */
export async function listGrantRecipients(context, { userId, input }) {
  await requireCompanyAdmin(userId, input.companyId);
  const allRecipients = (await listRoster(input.companyId))
    .filter(canReceiveGrant)
    .map((employee) => ({
      ...describeEmployee(employee),
      isJoined: Boolean(employee.walletUserId),
    }));
  const recipients =
    typeof input.department === 'string'
      ? allRecipients.filter((recipient) => recipient.department === input.department)
      : allRecipients;
  return {
    recipients: recipients.slice(0, LIMITS.grantRecipientCount),
    recipientCount: recipients.length,
    departments: countByDepartment(allRecipients),
  };
}
