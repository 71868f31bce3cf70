import { sumAmounts } from '@xincheng/domain';

import { batches, grants, wallets } from './collections.js';
import { createEmptyWallet, describeGrantEntry, postEntries, toIncrements } from './ledger.js';
import { splitIntoChunks } from '../platform/chunks.js';
import { findRecords, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Grants in one request to the partner and in one transaction. */
const CHUNK_SIZE = 100;
// Chunks share only documents that they increment without reading, so they wait only to commit.
const CONCURRENT_CHUNK_COUNT = 3;

function confirmGrant(transaction, { grant, wallet, now }) {
  const { companyId, companyName, employeeName } = grant;
  transaction.update(grants.doc(grant.id), { status: 'sent', sentAt: now, updatedAt: now });
  return {
    ...describeGrantEntry(grant),
    kind: 'grant',
    walletFields: { ...(!wallet && createEmptyWallet(now)), companyId, companyName, employeeName },
  };
}

function rejectGrant(transaction, { grant, reason, now }) {
  const { id, amountFen } = grant;
  transaction.update(grants.doc(id), { status: 'failed', failureReason: reason, updatedAt: now });
  return { kind: 'release', sourceId: id, amountFen };
}

function updateBatchProgress(transaction, { batchId, entries, now }) {
  const sentEntries = entries.filter((entry) => entry.kind === 'grant');
  const failedEntries = entries.filter((entry) => entry.kind === 'release');
  transaction.update(batches.doc(batchId), {
    ...toIncrements({
      pendingCount: -entries.length,
      pendingFen: -sumAmounts(entries),
      sentCount: sentEntries.length,
      sentFen: sumAmounts(sentEntries),
      failedCount: failedEntries.length,
      failedFen: sumAmounts(failedEntries),
    }),
    ...(failedEntries.length > 0 && { hasOpenFailures: true }),
    updatedAt: now,
  });
}

/** Posts the confirmed grants of `chunk` and releases the rejected ones. The rest stay pending. */
function applyDecisions({ getNow }, chunk, decisions) {
  const decisionByGrantId = new Map(decisions.map((decision) => [decision.grantId, decision]));
  const decidedGrantIds = chunk.map((grant) => grant.id).filter((id) => decisionByGrantId.has(id));
  const [{ companyId, batchId }] = chunk;

  return db.runTransaction(async (transaction) => {
    // A concurrent call may have settled some of them since they were listed.
    const currentGrants = await findRecords(grants, decidedGrantIds, transaction);
    const pendingGrants = currentGrants.filter((grant) => grant.status === 'pending');
    if (pendingGrants.length === 0) return;
    const walletIds = pendingGrants.map((grant) => grant.employeeId);
    const currentWallets = await findRecords(wallets, walletIds, transaction);

    const now = getNow();
    const entries = pendingGrants.map((grant, index) => {
      const { status, reason } = decisionByGrantId.get(grant.id);
      return status === 'confirmed'
        ? confirmGrant(transaction, { grant, wallet: currentWallets[index], now })
        : rejectGrant(transaction, { grant, reason, now });
    });
    postEntries(transaction, { companyId, entries, now });
    updateBatchProgress(transaction, { batchId, entries, now });
  });
}

async function settleChunk(context, chunk) {
  const { decisions } = await context.paymentPartner.issueGrants({
    companyId: chunk[0].companyId,
    grants: chunk.map(({ id, employeeId, amountFen }) => ({
      grantId: id,
      walletId: employeeId,
      amountFen,
    })),
  });
  await applyDecisions(context, chunk, decisions);
}

/**
 * Issues the batch's pending grants and applies the partner's decisions. It is safe to repeat: the
 * partner keeps its first decision on a grant id. When a chunk fails, the chunks under way finish
 * and its error is thrown.
 */
export async function settleBatch(context, batchId) {
  const query = grants.where('batchId', '==', batchId).where('status', '==', 'pending');
  const chunks = splitIntoChunks(await listRecords(query), CHUNK_SIZE);
  for (const concurrentChunks of splitIntoChunks(chunks, CONCURRENT_CHUNK_COUNT)) {
    const results = await Promise.allSettled(
      concurrentChunks.map((chunk) => settleChunk(context, chunk)),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}
