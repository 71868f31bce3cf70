import { AppError, isGrantRefundable, sumAmounts } from '@xincheng/domain';
import pLimit from 'p-limit';

import { requireCompanyRecord } from './access.js';
import { batches, grants } from './collections.js';
import { receiveEvent } from './events.js';
import { tryPartnerRequest } from './partner-errors.js';
import { findRecords, getRecord, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const REVOCATION_CONCURRENCY = 8;

/** A call answers before the app's own timeout. Recovery completes the remaining refunds. */
const CALL_TIME_BUDGET_MS = 40_000;

/** Clears the request unless a newer one has replaced it. */
function clearRefundRequest({ getNow }, grant) {
  const reference = grants.doc(grant.id);
  return db.runTransaction(async (transaction) => {
    const { refundRequestedAt } = await getRecord(reference, transaction);
    if (refundRequestedAt !== grant.refundRequestedAt) return;
    transaction.update(reference, { refundRequestedAt: null, updatedAt: getNow() });
  });
}

/** Asks the partner to revoke `grant`. The partner decides, because a payment may be in flight. */
export async function completeRefund(context, grant) {
  const { status, event } = await context.paymentPartner.revokeGrant({ grantId: grant.id });
  if (status === 'revoked') await receiveEvent(context, event);
  else await clearRefundRequest(context, grant);
}

/** Completes refunds until the partner stops answering or the time budget is used. */
async function completeRefunds(context, requestedGrants) {
  const timeout = AbortSignal.timeout(CALL_TIME_BUDGET_MS);
  let isPartnerAnswering = true;
  await pLimit(REVOCATION_CONCURRENCY).map(requestedGrants, async (grant) => {
    if (!isPartnerAnswering || timeout.aborted) return;
    if (!(await tryPartnerRequest(completeRefund(context, grant)))) isPartnerAnswering = false;
  });
}

/** Returns the grant that `input` names, or the sent grants of the batch that it names. */
async function listTargetGrants(transaction, { userId, input: { grantId, batchId } }) {
  if (grantId) {
    const { record } = await requireCompanyRecord(userId, grants.doc(grantId), transaction);
    return [record];
  }
  await requireCompanyRecord(userId, batches.doc(batchId), transaction);
  const query = grants.where('batchId', '==', batchId).where('status', '==', 'sent');
  return listRecords(query, transaction);
}

/** Stores the request before the partner is called, so that recovery finds it after a crash. */
function requestRefunds({ getNow }, request) {
  return db.runTransaction(async (transaction) => {
    const targetGrants = await listTargetGrants(transaction, request);
    const now = getNow();
    const requestedGrants = targetGrants
      .filter(isGrantRefundable)
      .map((grant) => ({ ...grant, refundRequestedAt: now }));
    for (const { id } of requestedGrants) {
      transaction.update(grants.doc(id), { refundRequestedAt: now, updatedAt: now });
    }
    return { targetIds: targetGrants.map((grant) => grant.id), requestedGrants };
  });
}

const isRefundPending = (grant) => isGrantRefundable(grant) && grant.refundRequestedAt !== null;
const isRefundRefused = (grant) => grant.status === 'sent' && !isRefundPending(grant);

function assertRefundAccepted(grant) {
  if (grant.status === 'pending' || grant.status === 'failed') {
    throw new AppError('wallet_grant_not_sent', `Grant ${grant.id} has status ${grant.status}`);
  }
  if (isRefundRefused(grant)) {
    throw new AppError('wallet_grant_spent', `Grant ${grant.id} has been spent from`);
  }
}

export async function refundGrant(context, request) {
  const { targetIds, requestedGrants } = await requestRefunds(context, request);
  await completeRefunds(context, requestedGrants);

  const targetGrants = await findRecords(grants, targetIds);
  if (request.input.grantId) assertRefundAccepted(targetGrants[0]);
  const refundedGrants = targetGrants.filter((grant) => grant.status === 'refunded');
  return {
    refundedCount: refundedGrants.length,
    refundedFen: sumAmounts(refundedGrants),
    spentCount: targetGrants.filter(isRefundRefused).length,
    pendingCount: targetGrants.filter(isRefundPending).length,
  };
}
