import * as logger from 'firebase-functions/logger';

import { eventReceipts, reconciliationRecords, wallets } from './collections.js';
import { APPLIED, postEvent } from './event-postings.js';
import { settleBatch } from './settle-grants.js';
import { findRecord, stampDocumentAt, toRecord } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function createReconciliationRecord({ event, reason, now }) {
  return stampDocumentAt(now, {
    status: 'open',
    reason,
    note: '',
    companyId: event.companyId,
    eventType: event.type,
    transactionId: event.transactionId,
    amountFen: event.amountFen,
    employeeId: event.walletId ?? null,
    sequence: event.sequence ?? null,
    topUpId: event.topUpId ?? null,
  });
}

/**
 * The one path by which a partner's event changes a balance. A receipt under the transaction id
 * makes it apply once. An event that contradicts the ledger becomes a ReconciliationRecord.
 */
async function applyEvent({ getNow }, event) {
  const receiptReference = eventReceipts.doc(event.transactionId);
  const recordReference = reconciliationRecords.doc(event.transactionId);

  const outcome = await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(receiptReference, recordReference);
    const [receipt, record] = snapshots.map(toRecord);
    if (receipt) return APPLIED;

    const now = getNow();
    const posted = await postEvent(transaction, { event, now });
    if (posted.status === 'applied') {
      transaction.create(receiptReference, stampDocumentAt(now, { status: 'applied' }));
      if (record) transaction.update(recordReference, { status: 'applied', updatedAt: now });
    } else if (posted.status === 'conflict' && !record) {
      const { reason } = posted;
      transaction.create(recordReference, createReconciliationRecord({ event, reason, now }));
    }
    return posted;
  });

  if (outcome.status === 'conflict') {
    const { transactionId } = event;
    logger.warn('A partner event conflicts with the ledger', { transactionId, ...outcome });
  }
  return outcome;
}

/** Applies `event`, first settling the pending grants that it waits for. */
async function settleAndApplyEvent(context, event) {
  const outcome = await applyEvent(context, event);
  if (outcome.status !== 'waiting') return outcome;
  for (const batchId of new Set(outcome.batchIds)) await settleBatch(context, batchId);
  return applyEvent(context, event);
}

/** Fetches and applies the wallet's missing events, up to the first that cannot be applied. */
export async function syncWallet(context, walletId) {
  const wallet = await findRecord(wallets.doc(walletId));
  let afterSequence = wallet?.lastEventSequence ?? 0;
  let page;
  do {
    page = await context.paymentPartner.listEvents({ walletId, afterSequence });
    for (const event of page.events) {
      if ((await settleAndApplyEvent(context, event)).status !== 'applied') return;
      afterSequence = event.sequence;
    }
  } while (page.hasMore && page.events.length > 0);
}

/** Fetches and applies the top-up's event, if the partner has one. */
export async function syncTopUp(context, topUpId) {
  const { events } = await context.paymentPartner.listEvents({ topUpId });
  for (const event of events) await applyEvent(context, event);
}

/** Applies `event` after whatever must precede it. Returns the `status` of its outcome. */
export async function receiveEvent(context, event) {
  const { status } = await settleAndApplyEvent(context, event);
  if (status !== 'gap') return status;
  await syncWallet(context, event.walletId);
  return (await applyEvent(context, event)).status;
}
