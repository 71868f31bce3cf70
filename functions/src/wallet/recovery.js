import { requireCompanyRecord } from './access.js';
import {
  batches,
  eventReceipts,
  grants,
  reconciliationRecords,
  topUps,
  wallets,
} from './collections.js';
import { receiveEvent, syncTopUp, syncWallet } from './events.js';
import { completeRefund } from './refund-grants.js';
import { settleBatch } from './settle-grants.js';
import { resumeTopUp } from './top-ups.js';
import { ensureAdviser } from '../advisers/index.js';
import { getCompanyReference, requireOwnedRecord } from '../platform/access.js';
import { logError } from '../platform/callable.js';
import { findRecord, findRecords, listRecords, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

/** Each step has its own budget, so that a backlog in one cannot starve the next. */
const STEP_TIME_BUDGET_MS = 50_000;

const cursorReference = db.doc('PartnerCursor/events');

/** Resumes each record that `query` matches. One record's failure does not stop the others. */
async function resumeRecords(query, resumeRecord) {
  const timeout = AbortSignal.timeout(STEP_TIME_BUDGET_MS);
  for (const record of await listRecords(query)) {
    if (timeout.aborted) return;
    await resumeRecord(record).catch((error) => logError('Wallet recovery failed', error));
  }
}

async function tryApplyEvent(context, event) {
  try {
    return (await receiveEvent(context, event)) === 'applied';
  } catch (error) {
    logError('Reconciliation of an event failed', error);
    return false;
  }
}

/**
 * Applies every event after the cursor. The cursor stops before the first event that is not
 * applied, while later events, which mostly belong to other wallets, are still applied.
 */
async function reconcileEvents(context) {
  const timeout = AbortSignal.timeout(STEP_TIME_BUDGET_MS);
  let afterPosition = (await findRecord(cursorReference))?.position ?? 0;
  let isCursorBlocked = false;
  let page;
  do {
    page = await context.paymentPartner.listEvents({ afterPosition });
    const transactionIds = page.events.map((event) => event.transactionId);
    const receipts = await findRecords(eventReceipts, transactionIds);
    let cursorPosition = null;
    for (const [index, event] of page.events.entries()) {
      const isApplied = receipts[index] !== null || (await tryApplyEvent(context, event));
      isCursorBlocked ||= !isApplied;
      if (!isCursorBlocked) cursorPosition = event.position;
      afterPosition = event.position;
    }
    if (cursorPosition) {
      await cursorReference.set(stampDocumentAt(context.getNow(), { position: cursorPosition }));
    }
  } while (page.hasMore && !timeout.aborted);
}

/** Resumes every pending grant, requested refund and open top-up, then reconciles events. */
export async function recoverWallets(context) {
  await resumeRecords(batches.where('pendingCount', '>', 0), (batch) =>
    settleBatch(context, batch.id),
  );
  await resumeRecords(grants.where('refundRequestedAt', '>', ''), (grant) =>
    completeRefund(context, grant),
  );
  await resumeRecords(topUps.where('status', '==', 'open'), (topUp) => resumeTopUp(context, topUp));
  await reconcileEvents(context);
  // Only a company's adviser sees its reconciliation records.
  await resumeRecords(reconciliationRecords.where('status', '==', 'open'), ({ companyId }) =>
    ensureAdviser(getCompanyReference(companyId).path),
  );
}

/** Recovers one batch, top-up or wallet now, for a user who is waiting for it. */
export async function syncWithPartner(context, { userId, input: { batchId, topUpId, walletId } }) {
  if (batchId) {
    await requireCompanyRecord(userId, batches.doc(batchId));
    await settleBatch(context, batchId);
  } else if (topUpId) {
    await requireCompanyRecord(userId, topUps.doc(topUpId));
    await syncTopUp(context, topUpId);
  } else {
    await requireOwnedRecord(userId, wallets.doc(walletId));
    await syncWallet(context, walletId);
  }
}
