import {
  addHoursToTimestamp,
  AppError,
  canReceiveGrant,
  DUPLICATE_GRANT_WINDOW_HOURS,
  sumAmounts,
} from '@xincheng/domain';

import { requireCompanyRecord } from './access.js';
import { batches, employees, grants } from './collections.js';
import { assertFundsAvailable, assertSameRequest } from './funds.js';
import { postEntries } from './ledger.js';
import { describeEmployee } from './roster.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { findRecord, findRecords, listRecords, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { hashText } from '../platform/hash.js';

// Zero-padded, so that the order of ids is the order of the request.
const GRANT_INDEX_LENGTH = 4;

function hashValues(...values) {
  return hashText(JSON.stringify(values));
}

function hashRecipients(companyId, recipients) {
  const pairs = recipients.map(({ employeeId, amountFen }) => `${employeeId}:${amountFen}`);
  return hashValues(companyId, pairs.sort());
}

/** True when the batch `requestId` exists. Throws when its request had other content. */
async function isRepeatedRequest(transaction, requestId, requestHash) {
  const batch = await findRecord(batches.doc(requestId), transaction);
  if (batch) assertSameRequest(batch.requestHash === requestHash, requestId);
  return batch !== null;
}

/** Adds `employee` to each recipient: the Employee if it may receive a grant, otherwise null. */
async function attachEmployees(transaction, companyId, recipients) {
  const employeeIds = recipients.map((recipient) => recipient.employeeId);
  const records = await findRecords(employees, employeeIds, transaction);
  return records.map((employee, index) => ({
    ...recipients[index],
    employee: employee?.companyId === companyId && canReceiveGrant(employee) ? employee : null,
  }));
}

function assertAllEligible(recipients) {
  const employeeIds = recipients
    .filter((recipient) => !recipient.employee)
    .map((recipient) => recipient.employeeId);
  if (employeeIds.length > 0) {
    throw new AppError(
      'wallet_recipient_ineligible',
      `Employee ${employeeIds[0]} has left or is not on the company's roster`,
      { employeeIds, ineligibleCount: employeeIds.length },
    );
  }
}

async function assertNoRecentDuplicate(transaction, recipientsHash, now) {
  const query = batches
    .where('recipientsHash', '==', recipientsHash)
    .where('createdAt', '>', addHoursToTimestamp(now, -DUPLICATE_GRANT_WINDOW_HOURS))
    .limit(1);
  const [batch] = await listRecords(query, transaction);
  if (batch) {
    throw new AppError(
      'wallet_duplicate_grant',
      `Batch ${batch.id} has the same recipients and amounts, and isDuplicateConfirmed is false`,
      { batchId: batch.id, createdAt: batch.createdAt },
    );
  }
}

function createPendingGrant(transaction, { batch, recipient, index, now }) {
  const { employee, amountFen } = recipient;
  const { name, ...employeeFields } = describeEmployee(employee);
  transaction.create(
    grants.doc(`${batch.id}_${String(index).padStart(GRANT_INDEX_LENGTH, '0')}`),
    stampDocumentAt(now, {
      ...employeeFields,
      employeeName: name,
      companyId: batch.companyId,
      companyName: batch.companyName,
      batchId: batch.id,
      occasion: batch.occasion,
      note: batch.note,
      amountFen,
      spentFen: 0,
      status: 'pending',
      failureReason: null,
      sentAt: null,
      refundRequestedAt: null,
      refundedAt: null,
      resentBatchId: null,
    }),
  );
  if (!employee.hasGrants) transaction.update(employees.doc(employee.id), { hasGrants: true });
}

/** Reserves the total and writes the batch with its pending grants. Returns the total. */
function createBatch(transaction, { batchId, company, recipients, fields, now }) {
  const totalFen = sumAmounts(recipients);
  assertFundsAvailable(company, totalFen);

  const batch = {
    resendOfBatchId: null,
    ...fields,
    companyId: company.id,
    companyName: company.name,
    recipientsHash: hashRecipients(company.id, recipients),
    firstEmployeeName: recipients[0].employee.name,
    recipientCount: recipients.length,
    totalFen,
    pendingCount: recipients.length,
    pendingFen: totalFen,
    sentCount: 0,
    sentFen: 0,
    failedCount: 0,
    failedFen: 0,
    refundedCount: 0,
    refundedFen: 0,
    resentCount: 0,
    resentFen: 0,
    hasOpenFailures: false,
  };
  transaction.create(batches.doc(batchId), stampDocumentAt(now, batch));
  recipients.forEach((recipient, index) =>
    createPendingGrant(transaction, { batch: { ...batch, id: batchId }, recipient, index, now }),
  );
  const entries = [{ kind: 'reservation', sourceId: batchId, amountFen: totalFen }];
  postEntries(transaction, { companyId: company.id, entries, now });
  return totalFen;
}

/** Reserves a new batch, all or nothing. A repeat of `requestId` changes nothing. */
export function reserveGrants({ getNow }, { userId, input }) {
  const { companyId, requestId, occasion, note } = input;
  const recipientsHash = hashRecipients(companyId, input.recipients);
  const requestHash = hashValues(recipientsHash, occasion, note);

  return db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    if (await isRepeatedRequest(transaction, requestId, requestHash)) return;

    const now = getNow();
    const recipients = await attachEmployees(transaction, companyId, input.recipients);
    assertAllEligible(recipients);
    if (!input.isDuplicateConfirmed) {
      await assertNoRecentDuplicate(transaction, recipientsHash, now);
    }
    const fields = { occasion, note, requestHash, createdBy: userId };
    createBatch(transaction, { batchId: requestId, company, recipients, fields, now });
  });
}

/** Returns the batch's failed grants that can be resent, each with its `employee`. */
async function listResendableGrants(transaction, batch, grantId) {
  const query = grants.where('batchId', '==', batch.id).where('status', '==', 'failed');
  const failedGrants = (await listRecords(query, transaction)).filter(
    (grant) => !grant.resentBatchId && (!grantId || grant.id === grantId),
  );
  const recipients = await attachEmployees(transaction, batch.companyId, failedGrants);
  return recipients.filter((recipient) => recipient.employee);
}

/** Reserves a new batch for the failed grants of another. Each failed grant is resent once. */
export function reserveResentGrants({ getNow }, { userId, input }) {
  const { batchId, requestId, grantId } = input;
  const requestHash = hashValues(batchId, grantId);

  return db.runTransaction(async (transaction) => {
    const reference = batches.doc(batchId);
    const { record: batch, company } = await requireCompanyRecord(userId, reference, transaction);
    if (await isRepeatedRequest(transaction, requestId, requestHash)) return;

    const recipients = await listResendableGrants(transaction, batch, grantId);
    if (recipients.length === 0) {
      throw new AppError('wallet_nothing_to_resend', `Batch ${batchId} has no grant to resend`);
    }
    const now = getNow();
    const { occasion, note } = batch;
    const fields = { occasion, note, requestHash, createdBy: userId, resendOfBatchId: batchId };
    const totalFen = createBatch(transaction, {
      batchId: requestId,
      company,
      recipients,
      fields,
      now,
    });

    for (const { id } of recipients) {
      transaction.update(grants.doc(id), { resentBatchId: requestId, updatedAt: now });
    }
    const resentCount = batch.resentCount + recipients.length;
    transaction.update(reference, {
      resentCount,
      resentFen: batch.resentFen + totalFen,
      hasOpenFailures: batch.hasOpenFailures && resentCount < batch.failedCount,
      updatedAt: now,
    });
  });
}
